import { formatYuan, type outingChanges } from "@nightlife/contract";
import { sql } from "kysely";
import type { z } from "zod";
import { anyOf } from "../../platform/database/tables";
import { newSecretCode } from "../../platform/ids";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { send, signal } from "../../platform/slots";
import { nicknamesOf } from "../accounts/people";
import { isOver, lockAsInitiator } from "./access";
import { announceOuting, tellParty } from "./announcements";
import { listMembers, updateOuting, type MemberRow } from "./records";
import { makeLasting } from "./starting";
import type { OutingRecord } from "./summaries";

type Changes = z.output<typeof outingChanges>;

/** The cap was set or lowered after requests went out. */
export const capChangedWhileSettling = signal<{ outingId: string }>("cap changed while settling");

export function isCapPromised({ capFen, payingIds }: OutingRecord, members: MemberRow[]): boolean {
  return capFen !== null && (payingIds.length > 0 || members.some(({ agreedCapFen }) => agreedCapFen !== null));
}

export const leftOutOf = (members: MemberRow[]) => members.filter(({ leftOut }) => leftOut).map(({ userId }) => userId);

async function lockForChange(work: Work, userId: string, id: string): Promise<OutingRecord> {
  const outing = await lockAsInitiator(work, userId, id);
  return isOver(outing) ? refuse("outing_over") : makeLasting(work, outing);
}

/** Each of these three says whether it changed the split. */
async function setShareDeposit(work: Work, outing: OutingRecord, shareDeposit = outing.shareDeposit) {
  if (shareDeposit === outing.shareDeposit) return false;
  if (outing.state === "settling") refuse("split_closed");
  await updateOuting(work, outing.id, { shareDeposit });
  tellParty(
    work,
    outing,
    shareDeposit ? "deposit_shared" : "deposit_not_shared",
    {},
    { screen: "bill", id: outing.id },
  );
  return true;
}

async function setCap(work: Work, outing: OutingRecord, members: MemberRow[], capFen = outing.capFen) {
  if (capFen === outing.capFen) return false;
  if (outing.capFen !== null && (capFen ?? Infinity) > outing.capFen) {
    if (isCapPromised(outing, members)) refuse("cap_promised", { amount: formatYuan(outing.capFen) }, "capFen");
    if (outing.state === "settling") refuse("split_closed");
  }
  await updateOuting(work, outing.id, { capFen });
  const opens = { screen: "bill", id: outing.id } as const;
  tellParty(work, outing, capFen === null ? "cap_removed" : "cap_set", { amount: formatYuan(capFen ?? 0) }, opens);
  return true;
}

async function setLeftOut(work: Work, outing: OutingRecord, members: MemberRow[], userIds = leftOutOf(members)) {
  if (userIds.includes(outing.initiatorId)) refuse("initiator_stays", {}, "leftOut");
  if (userIds.some((userId) => !outing.memberIds.includes(userId))) refuse("not_a_member", {}, "leftOut");
  if (members.every(({ userId, leftOut }) => leftOut === userIds.includes(userId))) return false;
  if (outing.state === "settling") refuse("split_closed");

  await work.db
    .updateTable("outingMembers")
    .set({ leftOut: sql`user_id = ${anyOf(userIds)}` })
    .where("outingId", "=", outing.id)
    .execute();
  const names = await nicknamesOf(work, [...new Set(userIds)]);
  tellParty(
    work,
    outing,
    userIds.length > 0 ? "left_out_set" : "left_out_cleared",
    { names },
    { screen: "bill", id: outing.id },
  );
  return true;
}

export async function changeOuting(work: Work, userId: string, id: string, changes: Changes): Promise<OutingRecord> {
  const outing = await lockForChange(work, userId, id);
  const { shareDeposit, capFen, leftOut, ...details } = changes;
  const taken = outing.memberCount + outing.payingIds.length;
  if (details.visibility === "public" && !outing.paidBooking) refuse("needs_locked_table", {}, "visibility");
  if (details.maxPeople !== undefined && details.maxPeople < taken)
    refuse("too_many_members", { members: taken }, "maxPeople");

  const members = await listMembers(work, id);
  const splitChanges = [
    await setShareDeposit(work, outing, shareDeposit),
    await setCap(work, outing, members, capFen),
    await setLeftOut(work, outing, members, leftOut),
  ];
  const splitChanged = splitChanges.includes(true);
  await updateOuting(work, id, { ...details, version: outing.version + Number(splitChanged) });

  if (details.sharesEnabled === !outing.sharesEnabled)
    tellParty(work, outing, details.sharesEnabled ? "shares_on" : "shares_off");
  if (splitChanged && outing.state === "settling") await send(work, capChangedWhileSettling, { outingId: id });
  return announceOuting(work, outing);
}

export async function resetInvite(work: Work, userId: string, id: string): Promise<OutingRecord> {
  const outing = await lockForChange(work, userId, id);
  await updateOuting(work, id, { inviteCode: newSecretCode() });
  return announceOuting(work, outing);
}
