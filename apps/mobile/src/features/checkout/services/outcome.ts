import type { Order } from "@nightlife/contract";
import type { Tone } from "../../../constants/tokens";

export const OUTCOME_TONES = {
  pending: "warning",
  paid: "success",
  failed: "danger",
  cancelled: "neutral",
  lapsed: "neutral",
  late: "accent",
  refunded: "accent",
} as const satisfies Record<string, Tone>;
export type Outcome = keyof typeof OUTCOME_TONES;

export function outcomeOf({ state, failure, fulfilled }: Order): Outcome {
  if (state === "pending") return state;
  if (state === "failed") return failure ?? state;
  return fulfilled ? state : "late";
}
