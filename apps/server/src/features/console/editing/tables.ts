import type { TableFields } from "@nightlife/contract";
import { newId } from "../../../platform/ids";
import { refuse } from "../../../platform/refusal";
import type { Scope, Work } from "../../../platform/scope";
import type { Actor } from "../../accounts/adminLog";
import { lockTable } from "../../bookings/tables";
import { withdrawTable } from "../../bookings/withdrawing";
import { logEdit, type EditedEvent } from "./event";

const tablesOf = ({ db }: Scope, eventId: string) =>
  db
    .selectFrom("eventTables")
    .select(["id", "label", "position"])
    .where("eventId", "=", eventId)
    .orderBy("id")
    .execute();

/** Tables are matched by label. A booking keeps its own copy of the terms, so new ones reach later bookings only. */
async function writeTables({ db }: Work, eventId: string, tables: (TableFields & { position: number })[]) {
  await db
    .insertInto("eventTables")
    .values(tables.map((table) => ({ ...table, id: newId(), eventId })))
    .onConflict((conflict) =>
      conflict.columns(["eventId", "label"]).doUpdateSet(({ ref }) => ({
        position: ref("excluded.position"),
        capacity: ref("excluded.capacity"),
        minSpendFen: ref("excluded.minSpendFen"),
        depositFen: ref("excluded.depositFen"),
      })),
    )
    .execute();
}

/** `tableId` is the table being changed; without it, the label must be new. */
export async function saveTable(work: Work, actor: Actor, event: EditedEvent, table: TableFields, tableId?: string) {
  const tables = await tablesOf(work, event.id);
  const namesake = tables.find(({ label }) => label === table.label);
  if (namesake?.id !== tableId) refuse(tableId ? "not_found" : "place_label_taken", { label: table.label }, "label");
  const position = namesake?.position ?? Math.max(-1, ...tables.map((each) => each.position)) + 1;
  await writeTables(work, event.id, [{ ...table, position }]);
  await logEdit(work, actor, event, "table.save", table);
}

export async function lockTableOf(work: Work, event: EditedEvent, tableId: string) {
  const table = await lockTable(work, tableId);
  return table.eventId === event.id ? table : refuse("not_found");
}

/** Deletes a table that nobody ever booked, and withdraws one that has a past. One that a party has now stays. */
export async function removeTable(work: Work, actor: Actor, event: EditedEvent, tableId: string): Promise<void> {
  const { label, state } = await lockTableOf(work, event, tableId);
  if (state === "held" || state === "locked") refuse("place_in_use", { label });
  if (await work.db.selectFrom("bookings").select("id").where("tableId", "=", tableId).limit(1).executeTakeFirst())
    return withdrawTable(work, actor, tableId, true);
  await work.db.deleteFrom("eventTables").where("id", "=", tableId).execute();
  await logEdit(work, actor, event, "table.delete", { label });
}

export async function replaceTables(
  work: Work,
  actor: Actor,
  event: EditedEvent,
  tables: TableFields[],
): Promise<void> {
  const wanted = new Set(tables.map(({ label }) => label));
  for (const { id, label } of await tablesOf(work, event.id))
    if (!wanted.has(label)) await removeTable(work, actor, event, id);
  await writeTables(
    work,
    event.id,
    tables.map((table, position) => ({ ...table, position })),
  );
  await logEdit(work, actor, event, "table.save", { count: tables.length });
}
