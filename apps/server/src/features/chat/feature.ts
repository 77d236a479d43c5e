import type { Feature } from "../../platform/feature";
import { migrations } from "./schema";

export const chat: Feature = { migrations };
