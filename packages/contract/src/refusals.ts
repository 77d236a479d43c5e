import { commonRefusals } from "./core/refusal";
import { accountRefusals } from "./features/accounts";

/** Every error code, with its status and wording. */
export const refusals = { ...commonRefusals, ...accountRefusals };
export type RefusalCode = keyof typeof refusals;
