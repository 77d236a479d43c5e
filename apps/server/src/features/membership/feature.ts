import type { Feature } from "../../platform/feature";

export const membership: Feature = {};
