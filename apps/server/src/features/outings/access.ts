import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { lockOuting } from "./records";
import type { OutingRecord } from "./summaries";

export function roleIn(outing: OutingRecord, userId: string) {
  if (outing.initiatorId === userId) return "initiator";
  if (outing.memberIds.includes(userId)) return "member";
  return outing.managerId === userId ? "manager" : "visitor";
}

/** To anyone else, a private outing doesn't exist. */
export function requireSight(outing: OutingRecord, userId: string, inviteCode?: string) {
  const role = roleIn(outing, userId);
  if (role === "visitor" && outing.visibility === "private" && inviteCode !== outing.inviteCode) refuse("not_found");
  return role;
}

/** A member or the manager. */
export function requireInsider(outing: OutingRecord, userId: string) {
  const role = requireSight(outing, userId);
  return role === "visitor" ? refuse("members_only") : role;
}

export function requireInitiator(outing: OutingRecord, userId: string): OutingRecord {
  return requireSight(outing, userId) === "initiator" ? outing : refuse("initiator_only");
}

export const lockAsInitiator = async (work: Work, userId: string, id: string) =>
  requireInitiator(await lockOuting(work, id), userId);

export const isOver = ({ state }: OutingRecord) => state === "settled" || state === "cancelled";

export function requireBeforeEvent(outing: OutingRecord): void {
  if (isOver(outing)) refuse("outing_over");
  if (outing.state !== "open" && outing.state !== "full") refuse("event_started");
}
