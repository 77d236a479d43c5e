import type { Feature } from "../../platform/feature";

export const bills: Feature = {};
