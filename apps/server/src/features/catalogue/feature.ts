import type { Feature } from "../../platform/feature";

export const catalogue: Feature = {};
