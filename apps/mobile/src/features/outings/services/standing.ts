import type { Outing } from "@nightlife/contract";

export const STAGES = ["plan", "locked", "tonight", "settle"] as const;

/** From this long before the start, the pass matters more than anything else. */
const TONIGHT_FROM_MS = 6 * 3_600_000;

/** The one thing to do in each situation. */
const NEXT_ACTIONS = {
  needsTable: "bookTable",
  awaitsTable: "invite",
  holding: "payDeposit",
  awaitsDeposit: "invite",
  gathering: "invite",
  ready: "pass",
  arriving: "pass",
  seated: "bill",
  liveNoTable: "chat",
  notCheckedIn: "managerChat",
  toRequest: "reviewBill",
  awaitsRequest: "bill",
  toPay: "payRequest",
  collecting: "whoPaid",
  hosting: "floor",
  canJoin: "joinFree",
  cannotJoin: "browse",
  paid: "bill",
  noTable: "browse",
  noShow: "browse",
  cancelled: "browse",
  eventCancelled: "browse",
  lapsed: "pickTable",
} as const;

export type Situation = keyof typeof NEXT_ACTIONS;
export type NextAction = (typeof NEXT_ACTIONS)[Situation] | "payShare";

export const isBeforeEvent = ({ state }: Outing) => state === "open" || state === "full";
export const isFinished = ({ state }: Outing) => state === "settled" || state === "cancelled";
export const hasLockedTable = ({ booking }: Outing) => !!booking && !["held", "cancelled"].includes(booking.state);

const isTonight = ({ event }: Outing, now: number) => Date.parse(event.startsAt) - now <= TONIGHT_FROM_MS;
const hasEnded = ({ event }: Outing, now: number) => Date.parse(event.endsAt) <= now;

/** An index into STAGES; one past the end when everything is done. */
function stageOf(outing: Outing, now: number): number {
  if (isFinished(outing)) return STAGES.length;
  if (outing.state === "settling" || hasEnded(outing, now)) return STAGES.indexOf("settle");
  if (outing.state === "live") return STAGES.indexOf("tonight");
  if (!hasLockedTable(outing)) return STAGES.indexOf("plan");
  return STAGES.indexOf(isTonight(outing, now) ? "tonight" : "locked");
}

function situationOf(outing: Outing, now: number): Situation {
  const { state, booking, viewer, ending } = outing;
  const leads = viewer.role === "initiator";
  if (viewer.role === "visitor") return viewer.joinRefusal ? "cannotJoin" : "canJoin";
  if (isFinished(outing)) return ending ?? (state === "settled" ? "paid" : "cancelled");
  if (viewer.role === "manager") return "hosting";
  if (state === "settling") return viewer.openRequest ? "toPay" : "collecting";
  if (booking?.state === "held") return leads ? "holding" : "awaitsDeposit";
  if (!booking) return state === "live" ? "liveNoTable" : leads ? "needsTable" : "awaitsTable";
  if (hasEnded(outing, now) && booking.state === "locked") return "notCheckedIn";
  if (hasEnded(outing, now)) return leads ? "toRequest" : "awaitsRequest";
  if (state === "live" && booking.state === "seated") return "seated";
  if (state === "live" || isTonight(outing, now)) return "arriving";
  return outing.seatsLeft > 0 ? "gathering" : "ready";
}

function actionIn(situation: Situation, outing: Outing): NextAction {
  const action = NEXT_ACTIONS[situation];
  if (action === "joinFree" && outing.shareFen > 0) return "payShare";
  if (action === "managerChat" && !outing.managerThreadId) return "chat";
  return action === "invite" && outing.seatsLeft === 0 ? "chat" : action;
}

/** Where an outing stands for whoever is looking, and their one next action. */
export function standingOf(outing: Outing, now: number) {
  const situation = situationOf(outing, now);
  return { stage: stageOf(outing, now), situation, action: actionIn(situation, outing) };
}

export type Standing = ReturnType<typeof standingOf>;
