import { floorPlanFor, type venueMap } from "@nightlife/contract";
import { subHours } from "date-fns/subHours";
import type { z } from "zod";
import type { Scope } from "../../platform/scope";
import type { Actor } from "../accounts/adminLog";
import { requireVisible } from "../events/detail";
import { selectTables, tableStateOf } from "./tables";

export async function getMap(scope: Scope, viewer: Actor, eventId: string): Promise<z.output<typeof venueMap>> {
  const { db, now } = scope;
  const found = await db
    .selectFrom("events")
    .innerJoin("venues", "venues.id", "events.venueId")
    .leftJoin("tableWishes", (join) =>
      join.onRef("tableWishes.eventId", "=", "events.id").on("tableWishes.userId", "=", viewer.id),
    )
    .select(["status", "venueId", "startsAt", "layoutJson", "cutOffHours", "partySize", "budgetFen"])
    .where("events.id", "=", eventId)
    .executeTakeFirst();
  const { layoutJson, startsAt, cutOffHours, partySize, budgetFen } = await requireVisible(scope, viewer, found);

  const tables = await selectTables(scope).where("eventTables.eventId", "=", eventId).orderBy("position").execute();
  const seats = await db
    .selectFrom("seats")
    .select(["id", "label", "tierId", "sold", "heldBy", "heldUntil"])
    .where("eventId", "=", eventId)
    .orderBy("tierId")
    .orderBy("position")
    .execute();

  const labels = (places: { label: string }[]) => places.map(({ label }) => label);
  return {
    layoutJson: floorPlanFor(layoutJson, labels(tables), labels(seats)),
    tables: tables.map((table) => {
      const state = tableStateOf(table, now);
      const mine = table.initiatorId === viewer.id && (state === "held" || state === "locked");
      return {
        ...table,
        state,
        heldUntil: state === "held" ? table.heldUntil : null,
        ...(!mine && { bookingId: null, outingId: null }),
      };
    }),
    seats: seats.map(({ id, label, tierId, sold, heldBy, heldUntil }) => {
      const held = !sold && heldUntil !== null && heldUntil > now;
      const unsold = held ? "held" : "free";
      return {
        id,
        eventId,
        label,
        tierId,
        state: sold ? "sold" : unsold,
        heldUntil: held ? heldUntil : null,
        mine: held && heldBy === viewer.id,
      };
    }),
    cutOffAt: subHours(startsAt, cutOffHours),
    wish: partySize === null ? null : { partySize, budgetFen },
  };
}
