import { formatYuan, type SplitTerms } from "@nightlife/contract";
import { refuse } from "../../platform/refusal";
import type { Scope, Work } from "../../platform/scope";
import { deadlineSweep, SWEEP_BATCH } from "../../platform/sweeps";
import { nicknamesOf } from "../accounts/people";
import { pinAccount } from "../accounts/users";
import { addToThread } from "../chat/threads";
import { isBlockedBetween } from "../moderation/blocks";
import type { Seller } from "../payments/sellers";
import { isOver, requireBeforeEvent, requireSight } from "./access";
import { announceOuting, tellParty } from "./announcements";
import { changeMemberCount, loadOuting, lockOuting } from "./records";
import { makeLasting } from "./starting";
import type { OutingRecord } from "./summaries";

async function requireWelcome(scope: Scope, outing: OutingRecord, userId: string) {
  if (outing.memberIds.includes(userId)) refuse("already_member");
  if (isOver(outing) || outing.state === "settling") refuse("outing_over");
  const ban = scope.db
    .selectFrom("outingBans")
    .select("userId")
    .where("outingId", "=", outing.id)
    .where("userId", "=", userId);
  if ((await ban.executeTakeFirst()) || (await isBlockedBetween(scope, outing.initiatorId, userId)))
    refuse("cannot_join");
}

/** Whether this person could take a place now, leaving aside the share. */
export async function requirePlaceFor(scope: Scope, outing: OutingRecord, userId: string, inviteCode?: string) {
  requireSight(outing, userId, inviteCode);
  await requireWelcome(scope, outing, userId);
  requireBeforeEvent(outing);
  if (outing.seatsLeft === 0 && !outing.payingIds.includes(userId)) refuse("outing_full");
}

const termsOf = ({ shareDeposit, capFen }: OutingRecord): SplitTerms => ({ shareDeposit, capFen });

const placeHoldOf = (work: Work, outingId: string, userId: string) =>
  work.db.deleteFrom("placeHolds").where("outingId", "=", outingId).where("userId", "=", userId);

async function admit(work: Work, joined: OutingRecord, userId: string, terms: SplitTerms, shareOrderId: string | null) {
  const outing = await makeLasting(work, joined);
  const agreed = { agreedShareDeposit: terms.shareDeposit, agreedCapFen: terms.capFen };
  await work.db
    .insertInto("outingMembers")
    .values({ outingId: outing.id, userId, role: "member", joinedAt: work.now, shareOrderId, ...agreed })
    .execute();
  await placeHoldOf(work, outing.id, userId).execute();
  await changeMemberCount(work, { id: outing.id, by: 1 });
  await addToThread(work, outing.threadId, userId, "fromNow");
  tellParty(work, outing, "member_joined", { name: await nicknamesOf(work, [userId]) });
  return announceOuting(work, outing);
}

export async function joinForFree(
  work: Work,
  userId: string,
  outingId: string,
  inviteCode?: string,
): Promise<OutingRecord> {
  if (!(await pinAccount(work, userId))) refuse("unauthenticated");
  const outing = await lockOuting(work, outingId);
  await requirePlaceFor(work, outing, userId, inviteCode);
  if (outing.shareFen > 0) refuse("share_due", { amount: formatYuan(outing.shareFen) });
  return admit(work, outing, userId, termsOf(outing), null);
}

async function requireShareDue(work: Work, outing: OutingRecord, userId: string, inviteCode?: string) {
  await requirePlaceFor(work, outing, userId, inviteCode);
  if (outing.shareFen === 0) refuse("no_share_due");
}

export const shareSeller: Seller<"share"> = {
  kind: "share",

  async offer(work, buyer, { outingId, inviteCode }) {
    const outing = await lockOuting(work, outingId);
    await requireShareDue(work, outing, buyer.id, inviteCode);
    const holds = work.db.selectFrom("placeHolds").select("heldUntil").where("outingId", "=", outing.id);
    const hold = await holds.where("userId", "=", buyer.id).where("heldUntil", ">", work.now).executeTakeFirst();
    return {
      subject: `share ${outing.id}`,
      lines: [{ label: outing.title, qty: 1, unitFen: outing.shareFen }],
      eventId: outing.eventId,
      outingId: outing.id,
      heldUntil: hold?.heldUntil,
      cutOffAt: outing.booking?.cutOffAt,
      terms: termsOf(outing),
    };
  },

  async reserve(work, { userId, purchase: { outingId }, expiresAt: heldUntil }) {
    await work.db
      .insertInto("placeHolds")
      .values({ outingId, userId, heldUntil })
      .onConflict((conflict) => conflict.columns(["outingId", "userId"]).doUpdateSet({ heldUntil }))
      .execute();
    await announceOuting(work, await loadOuting(work, outingId));
  },

  async fulfil(work, { id, userId, purchase, terms }) {
    const outing = await lockOuting(work, purchase.outingId);
    // A place that is still held is theirs, even if the invite was reset or the doors opened while they paid.
    const stillHeld = outing.payingIds.includes(userId) && outing.memberCount < outing.peopleLimit;
    if (stillHeld) await requireWelcome(work, outing, userId);
    else await requireShareDue(work, outing, userId, purchase.inviteCode);
    if (outing.memberCount >= outing.peopleLimit) refuse("outing_full");
    await admit(work, outing, userId, terms as SplitTerms, id);
  },
};

/** Only tells watchers: the place was free from the instant that its hold ran out. */
export const freeHeldPlaces = deadlineSweep(
  "free held places",
  5,
  ({ db, now }) =>
    db
      .selectFrom("placeHolds")
      .select("outingId as id")
      .distinct()
      .where("heldUntil", "<=", now)
      .limit(SWEEP_BATCH)
      .execute(),
  async (work, { id }) => {
    const outing = await lockOuting(work, id);
    await work.db.deleteFrom("placeHolds").where("outingId", "=", id).where("heldUntil", "<=", work.now).execute();
    await announceOuting(work, outing);
  },
);
