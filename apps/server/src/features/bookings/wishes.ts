import type { tableWish } from "@nightlife/contract";
import type { z } from "zod";
import { prepared } from "../../platform/database/prepared";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { notify } from "../chat/notices";
import { announcePlace } from "../events/mapWatch";
import { requireUpcoming } from "../outings/starting";
import { loadTable } from "./tables";

export async function wishForTable(
  { db, now }: Work,
  userId: string,
  eventId: string,
  wish: z.output<typeof tableWish>,
) {
  const event = await db
    .selectFrom("events")
    .select(["status", "startsAt", "endsAt"])
    .where("id", "=", eventId)
    .executeTakeFirst();
  requireUpcoming(event ?? refuse("not_found"), now);
  await db
    .insertInto("tableWishes")
    .values({ eventId, userId, ...wish })
    .onConflict((conflict) => conflict.columns(["eventId", "userId"]).doUpdateSet(wish))
    .execute();
}

export const dropWishes = prepared(({ db }, { userId, eventId }: { userId: string; eventId?: string }) => {
  const theirs = db.deleteFrom("tableWishes").where("userId", "=", userId);
  return eventId ? theirs.where("eventId", "=", eventId) : theirs;
});

/** Tells the map about a table's state now, and, if it is free, those who were waiting for one like it. */
export async function announceTable(work: Work, tableId: string): Promise<void> {
  const table = await loadTable(work, tableId);
  const { id, eventId, state } = table;
  announcePlace(work, { eventId, kind: "table", id, state, heldUntil: state === "held" ? table.heldUntil : null });
  if (state !== "free" || table.status !== "onSale" || table.startsAt <= work.now) return;

  const waiting = await work.db
    .deleteFrom("tableWishes")
    .where("eventId", "=", eventId)
    .where("partySize", "<=", table.capacity)
    .where((eb) => eb("budgetFen", "is", null).or("budgetFen", ">=", table.minSpendFen))
    .returning("userId")
    .execute();
  for (const { userId } of waiting) {
    await notify(
      work,
      userId,
      "table_freed",
      { table: table.label, event: table.eventTitle },
      { screen: "map", id: eventId },
    );
  }
}
