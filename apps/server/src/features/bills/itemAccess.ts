import type { Updateable } from "kysely";
import type { Tables } from "../../platform/database/tables";
import { emit } from "../../platform/realtime";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { insiderRooms } from "../outings/announcements";
import { updateOuting } from "../outings/records";
import type { OutingRecord } from "../outings/summaries";
import type { ItemRow } from "./schema";

export function requireLive({ state }: OutingRecord): void {
  if (state === "cancelled") refuse("outing_over");
  if (state === "open" || state === "full") refuse("bill_not_open_yet");
  if (state !== "live") refuse("bill_closed");
}

export async function findItem({ db }: Work, outing: OutingRecord, itemId: string): Promise<ItemRow> {
  const item = await db
    .selectFrom("billItems")
    .selectAll()
    .where("id", "=", itemId)
    .where("outingId", "=", outing.id)
    .executeTakeFirst();
  if (!item) refuse("not_found");
  return item.voided ? refuse("item_voided") : item;
}

export function saveItem({ db }: Work, { id }: ItemRow, changes: Updateable<Tables["billItems"]>): Promise<ItemRow> {
  return db.updateTable("billItems").set(changes).where("id", "=", id).returningAll().executeTakeFirstOrThrow();
}

/** Sends the item to the party and its manager. A change to the money makes a new version of the bill. */
export async function publishItem(
  work: Work,
  outing: OutingRecord,
  item: ItemRow,
  { changesMoney = true } = {},
): Promise<ItemRow> {
  const version = outing.version + Number(changesMoney);
  if (changesMoney) await updateOuting(work, outing.id, { version });
  emit(work, insiderRooms(outing), "bill:item", { ...item, version });
  return item;
}
