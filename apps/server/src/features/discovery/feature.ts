import type { Feature } from "../../platform/feature";

export const discovery: Feature = {};
