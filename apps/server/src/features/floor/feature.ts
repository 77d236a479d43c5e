import type { Feature } from "../../platform/feature";

export const floor: Feature = {};
