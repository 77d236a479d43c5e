import type { EventStatus } from "@nightlife/contract";
import { refuse } from "../../platform/refusal";
import { statusOf } from "../events/summaries";

const REFUSALS = { draft: "not_found", cancelled: "event_not_on_sale", ended: "event_ended" } as const;

/** Tickets sell until the event ends, since people arrive all night. */
export function requireTicketsOnSale(event: { status: EventStatus; endsAt: Date }, now: Date): void {
  const status = statusOf(event, now);
  if (status !== "onSale") refuse(REFUSALS[status]);
}

export function refuseShortage(tier: string, left: number): never {
  return left > 0 ? refuse("too_few_tickets", { tier, left }) : refuse("sold_out", { tier });
}
