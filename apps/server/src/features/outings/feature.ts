import type { Feature } from "../../platform/feature";

export const outings: Feature = {};
