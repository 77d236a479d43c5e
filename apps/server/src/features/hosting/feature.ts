import type { Feature } from "../../platform/feature";

export const hosting: Feature = {};
