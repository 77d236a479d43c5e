import type { Feature } from "../../platform/feature";

export const hostedLogin: Feature = {};
