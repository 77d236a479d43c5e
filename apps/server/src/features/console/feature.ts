import type { Feature } from "../../platform/feature";

export const operationsConsole: Feature = {};
