import { sql } from "kysely";
import { anyOf } from "../../platform/database/tables";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { nicknamesOf } from "../accounts/people";
import { noticeContent } from "../chat/notices";
import { isOver } from "./access";
import { selectMyOutings } from "./mine";
import { derive } from "./summaries";

const NOBODY = "—";
/** The values of a notice that hold one nickname, or several with commas between. */
const NAME_VALUES = ["name", "names", "payer", "guest"];

/** Notices, order lines and remembered answers keep a copy of the nickname of whoever they are about. */
async function eraseName(work: Work, userId: string) {
  const { db } = work;
  const nickname = await nicknamesOf(work, [userId]);
  const theirOutings = sql`
    select outing_id from outing_members where user_id = ${userId}
    union select outing_id from former_members where user_id = ${userId}
    union select outing_id from bookings where manager_id = ${userId}`;
  const companions = sql`
    select user_id from outing_members where outing_id in (${theirOutings})
    union select manager_id from bookings where outing_id in (${theirOutings})`;

  await sql`
    update orders set lines = jsonb_set(lines, '{0,label}', to_jsonb(${NOBODY}::text))
    where outing_id in (${theirOutings}) and kind = 'billPayment' and credited_to = ${userId}`.execute(db);
  if (nickname === "") return;

  // Edited rather than deleted, so that a friend's retry still does nothing twice.
  for (const field of ["nickname", "label"]) {
    const [named, blank] = [nickname, NOBODY].map((value) => `"${field}":${JSON.stringify(value)}`);
    await sql`
      update idempotency_keys set answer = replace(answer, ${named}, ${blank})
      where user_id in (${companions}) and strpos(answer, ${named}) > 0`.execute(db);
  }

  const threads = await sql<{ id: string }>`
    select id from threads where outing_id in (${theirOutings})
    union select id from threads where kind = 'system' and owner_id in (${companions})`.execute(db);
  const mentions = await db
    .selectFrom("messages")
    .select(["threadId", "seq", "notice"])
    .where("threadId", "=", anyOf(threads.rows.map(({ id }) => id)))
    .where(sql<boolean>`notice is not null and strpos(text, ${nickname}) > 0`)
    .execute();
  const erased = (names: string) => `, ${names}, `.replaceAll(`, ${nickname}, `, `, ${NOBODY}, `).slice(2, -2);
  for (const { threadId, seq, notice } of mentions) {
    const values = Object.entries(notice?.values ?? {}).map(([key, value]) => [
      key,
      NAME_VALUES.includes(key) ? erased(String(value)) : value,
    ]);
    const content = noticeContent({ ...notice, values: Object.fromEntries(values) } as Parameters<
      typeof noticeContent
    >[0]);
    await db.updateTable("messages").set(content).where("threadId", "=", threadId).where("seq", "=", seq).execute();
  }
}

export async function onAccountClosing(work: Work, { userId }: { userId: string }): Promise<void> {
  const rows = await selectMyOutings(work, userId).where("outings.phase", "in", ["open", "settling"]).execute();
  const unsettled = rows.find((row) => !isOver(derive(row, work.now)));
  if (unsettled) refuse("account_has_outing", { title: unsettled.title });

  await eraseName(work, userId);
  // Friends keep their receipts, under the event's name instead of this person's words.
  await work.db
    .updateTable("outings")
    .set((eb) => ({
      note: "",
      visibility: "private",
      title: eb.selectFrom("events").select("events.title").whereRef("events.id", "=", "outings.eventId"),
    }))
    .where("initiatorId", "=", userId)
    .execute();
}
