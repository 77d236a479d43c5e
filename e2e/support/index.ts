export { api } from "@nightlife/contract";
export { expect } from "@playwright/test";
export { test } from "./fixtures";
export { screenshot } from "./screenshot";
