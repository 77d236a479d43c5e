import type { EventStatus, newOuting } from "@nightlife/contract";
import type { z } from "zod";
import { inserter } from "../../platform/database/prepared";
import { newId, newSecretCode } from "../../platform/ids";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { nicknamesOf } from "../accounts/people";
import { pinAccount } from "../accounts/users";
import { postNotice } from "../chat/notices";
import { openThread } from "../chat/threads";
import { loadOuting, updateOuting } from "./records";
import type { OutingRecord } from "./summaries";

/** Outings are started, joined and given tables until the event starts. */
export function requireUpcoming(
  { status, startsAt, endsAt }: { status: EventStatus; startsAt: Date; endsAt: Date },
  now: Date,
) {
  if (status === "draft") refuse("not_found");
  if (status === "cancelled") refuse("event_not_on_sale");
  if (startsAt <= now) refuse(endsAt <= now ? "event_ended" : "event_started");
}

type Fields = z.output<typeof newOuting> & { bookingId?: string };

const insertOuting = inserter("outings");
const insertMember = inserter("outingMembers");

export async function createProvisionalOuting(work: Work, initiatorId: string, fields: Fields): Promise<string> {
  const id = newId();
  await insertOuting(work, {
    ...fields,
    id,
    initiatorId,
    provisional: true,
    inviteCode: newSecretCode(),
    createdAt: work.now,
  });
  await insertMember(work, { outingId: id, userId: initiatorId, role: "initiator", joinedAt: work.now });
  return id;
}

/** Something was done with the outing, so it no longer lapses with a hold, and its chat opens. */
export async function makeLasting(work: Work, outing: OutingRecord): Promise<OutingRecord & { threadId: string }> {
  if (outing.threadId) return { ...outing, threadId: outing.threadId };
  const threadId = await openThread(work, "outing", outing.id, outing.initiatorId);
  await updateOuting(work, outing.id, { provisional: false, threadId });
  postNotice(work, threadId, "outing_started", { name: await nicknamesOf(work, [outing.initiatorId]) });
  return { ...outing, provisional: false, threadId };
}

export async function startOuting(
  work: Work,
  initiatorId: string,
  fields: z.output<typeof newOuting>,
): Promise<OutingRecord> {
  if (!(await pinAccount(work, initiatorId))) refuse("unauthenticated");
  const event = await work.db
    .selectFrom("events")
    .select(["status", "startsAt", "endsAt"])
    .where("id", "=", fields.eventId)
    .executeTakeFirst();
  requireUpcoming(event ?? refuse("not_found"), work.now);
  const id = await createProvisionalOuting(work, initiatorId, fields);
  await makeLasting(work, await loadOuting(work, id));
  return loadOuting(work, id);
}
