import { sql } from "kysely";
import type { Tables } from "../../platform/database/tables";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { noticeContent } from "../chat/notices";
import { isOver } from "./access";
import { selectMyOutings } from "./mine";
import { derive } from "./summaries";

const NOBODY = "—";

/** Where each kind of name is copied: the values of notices, and the fields of remembered answers. */
const COPIES = {
  nickname: { values: ["name", "names", "payer", "guest"], fields: ["nickname", "label"] },
  title: { values: ["title"], fields: ["title", "outingTitle", "label"] },
};

type Name = Pick<Tables["formerNames"], "kind" | "name">;

const outingsOf = (userId: string) => sql`
  select outing_id from outing_members where user_id = ${userId}
  union select outing_id from former_members where user_id = ${userId}
  union select outing_id from bookings where manager_id = ${userId}`;

const companionsOf = (userId: string) => sql`
  select user_id from outing_members where outing_id in (${outingsOf(userId)})
  union select user_id from former_members where outing_id in (${outingsOf(userId)})
  union select manager_id from bookings where outing_id in (${outingsOf(userId)})`;

/** Edited rather than deleted, so that a friend's retry still does nothing twice. */
async function eraseFromAnswers({ db }: Work, userId: string, { kind, name }: Name) {
  for (const field of COPIES[kind].fields) {
    const [named, blank] = [name, NOBODY].map((value) => `"${field}":${JSON.stringify(value)}`);
    await sql`
      update idempotency_keys set answer = replace(answer, ${named}, ${blank})
      where user_id in (${companionsOf(userId)}) and strpos(answer, ${named}) > 0`.execute(db);
  }
}

async function eraseFromNotices({ db }: Work, userId: string, { kind, name }: Name) {
  const threadIds = sql<string>`any(array(
    select id from threads where outing_id in (${outingsOf(userId)})
    union select id from threads where kind = 'system' and owner_id in (${companionsOf(userId)})))`;
  const mentions = await db
    .selectFrom("messages")
    .select(["threadId", "seq", "notice"])
    .where("threadId", "=", threadIds)
    .where(sql<boolean>`exists (select from jsonb_each_text(notice -> 'values') where strpos(value, ${name}) > 0)`)
    .execute();
  // A value holds one name, or several with commas between.
  const erased = (names: string) => `, ${names}, `.replaceAll(`, ${name}, `, `, ${NOBODY}, `).slice(2, -2);
  for (const { threadId, seq, notice } of mentions) {
    const values = Object.entries(notice?.values ?? {}).map(([key, value]) => [
      key,
      COPIES[kind].values.includes(key) ? erased(String(value)) : value,
    ]);
    const content = noticeContent({ ...notice, values: Object.fromEntries(values) } as Parameters<
      typeof noticeContent
    >[0]);
    await db.updateTable("messages").set(content).where("threadId", "=", threadId).where("seq", "=", seq).execute();
  }
}

/** Others' notices, order lines and remembered answers keep copies of every name that this person has used. */
async function eraseNames(work: Work, userId: string) {
  const { db } = work;
  await sql`
    update orders set lines = jsonb_set(lines, '{0,label}', to_jsonb(case kind when 'share' then outings.title else ${NOBODY} end))
    from outings where outings.id = orders.outing_id and outings.id in (${outingsOf(userId)})
      and ((kind = 'billPayment' and credited_to = ${userId}) or (kind = 'share' and initiator_id = ${userId}))`.execute(
    db,
  );

  const { rows: names } = await sql<Name>`
    with former as (delete from former_names where user_id = ${userId} returning kind, name)
    select kind, name from former
    union select 'nickname', nickname from users where id = ${userId} and nickname <> ''`.execute(db);
  for (const name of names) {
    await eraseFromAnswers(work, userId, name);
    await eraseFromNotices(work, userId, name);
  }
}

export async function onAccountClosing(work: Work, { userId }: { userId: string }): Promise<void> {
  const rows = await selectMyOutings(work, userId).where("outings.phase", "in", ["open", "settling"]).execute();
  const unsettled = rows.find((row) => !isOver(derive(row, work.now)));
  if (unsettled) refuse("account_has_outing", { title: unsettled.title });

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
  await eraseNames(work, userId);
}
