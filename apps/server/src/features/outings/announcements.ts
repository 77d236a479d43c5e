import type { Destination, NoticeKey, WordingValues } from "@nightlife/contract";
import { anyOf } from "../../platform/database/tables";
import { ok } from "../../platform/http/endpoints";
import { emit, onSocket, userRoom, watchOnly } from "../../platform/realtime";
import type { Work } from "../../platform/scope";
import { notify, postNotice } from "../chat/notices";
import { isOver } from "./access";
import { loadOuting } from "./records";
import type { OutingRecord } from "./summaries";

const ROOM_PREFIX = "outing:";

export const insiderRooms = ({ memberIds, managerId }: OutingRecord) =>
  [...memberIds, ...(managerId ? [managerId] : [])].map(userRoom);

/** Tells those who were in the outing before and those who are now. */
export function announceChange(work: Work, before: OutingRecord, after: OutingRecord): void {
  const { id: outingId, version, state, memberCount, seatsLeft } = after;
  emit(work, [...insiderRooms(before), ...insiderRooms(after)], "outing:changed", { outingId, version });

  if (before.visibility === "public" || after.visibility === "public") {
    const listed = after.visibility === "public" && !isOver(after) && after.endsAt > work.now;
    emit(work, [ROOM_PREFIX + outingId], "outing:seats", { outingId, state, memberCount, seatsLeft, listed });
  }
}

/** Call it last, with the outing as it was before. It gives the outing as it is now. */
export async function announceOuting(work: Work, before: OutingRecord): Promise<OutingRecord> {
  const after = await loadOuting(work, before.id);
  announceChange(work, before, after);
  return after;
}

/** A notice in the outing's chat. */
export function tellParty(
  work: Work,
  { threadId }: OutingRecord,
  key: NoticeKey,
  values?: WordingValues,
  opens?: Destination,
) {
  if (threadId) postNotice(work, threadId, key, values, opens);
}

/** For news that nobody must miss: a notice in the chat, and one to each member by themselves. */
export async function tellEachMember(work: Work, outing: OutingRecord, key: NoticeKey) {
  const values = { title: outing.title, event: outing.eventTitle };
  tellParty(work, outing, key, values);
  for (const userId of outing.memberIds.toSorted())
    await notify(work, userId, key, values, { screen: "outing", id: outing.id });
}

export const watchOutings = onSocket("outings:watch", async ({ db }, { socket, payload }) => {
  const listed = await db
    .selectFrom("outings")
    .select("id")
    .where("id", "=", anyOf(payload.outingIds))
    .where("visibility", "=", "public")
    .execute();
  await watchOnly(
    socket,
    ROOM_PREFIX,
    listed.map(({ id }) => ROOM_PREFIX + id),
  );
  return ok;
});
