import type { EventSummary, TicketTier } from "@nightlife/contract";

export type EventStage = "upcoming" | "started" | "ended" | "cancelled" | "draft";

export const STAGE_TONES = { started: "accent", ended: "neutral", cancelled: "danger", draft: "warning" } as const;

/** From the clock as well as the status, since a cached event keeps the status that it was loaded with. */
export function stageOfEvent({ status, startsAt, endsAt }: EventSummary, now: number): EventStage {
  if (status !== "onSale") return status;
  if (now >= Date.parse(endsAt)) return "ended";
  return now >= Date.parse(startsAt) ? "started" : "upcoming";
}

export const sellsTickets = (stage: EventStage) => stage === "upcoming" || stage === "started";

export const ticketsLeft = ({ quota, sold }: TicketTier) => Math.max(0, quota - sold);
