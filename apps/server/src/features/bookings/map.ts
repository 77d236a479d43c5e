import { floorPlanFor, type venueMap } from "@nightlife/contract";
import { subHours } from "date-fns/subHours";
import { sql } from "kysely";
import type { z } from "zod";
import type { Scope } from "../../platform/scope";
import type { Actor } from "../accounts/adminLog";
import { requireVisible } from "../events/detail";
import { selectTables, tableStateOf } from "./tables";

type ServedMap = z.output<typeof venueMap>;

async function tablesOf(scope: Scope, viewerId: string, eventId: string): Promise<ServedMap["tables"]> {
  const tables = await selectTables(scope).where("eventTables.eventId", "=", eventId).orderBy("position").execute();
  return tables.map((table) => {
    const state = tableStateOf(table, scope.now);
    const mine = table.initiatorId === viewerId && (state === "held" || state === "locked");
    const heldUntil = state === "held" ? table.heldUntil : null;
    return Object.assign(table, { state, heldUntil }, !mine && { bookingId: null, outingId: null });
  });
}

type TierSeats = {
  tierId: string;
  ids: string[];
  labels: string[];
  sold: boolean[];
  holds: Record<string, { by: string; until: string }> | null;
};

async function seatsOf({ db, now }: Scope, viewerId: string, eventId: string): Promise<ServedMap["seats"]> {
  // A few long lists are read faster than thousands of rows.
  const tiers = await sql<TierSeats>`
    select tier_id, json_agg(id order by position, id) as ids, json_agg(label order by position, id) as labels,
      json_agg(sold order by position, id) as sold,
      json_object_agg(id, json_build_object('by', held_by, 'until', held_until)) filter (where held_until > ${now}) as holds
    from seats where event_id = ${eventId} group by tier_id order by tier_id`.execute(db);
  return tiers.rows.flatMap(({ tierId, ids, labels, sold, holds }) =>
    ids.map((id, place) => {
      const hold = holds?.[id];
      const unsold = hold ? "held" : "free";
      return {
        id,
        eventId,
        label: labels[place] ?? "",
        tierId,
        state: sold[place] ? "sold" : unsold,
        heldUntil: hold ? new Date(hold.until) : null,
        mine: hold?.by === viewerId,
      };
    }),
  );
}

export async function getMap(scope: Scope, viewer: Actor, eventId: string): Promise<ServedMap> {
  const event = scope.db
    .selectFrom("events")
    .innerJoin("venues", "venues.id", "events.venueId")
    .leftJoin("tableWishes", (join) =>
      join.onRef("tableWishes.eventId", "=", "events.id").on("tableWishes.userId", "=", viewer.id),
    )
    .select(["status", "venueId", "startsAt", "layoutJson", "cutOffHours", "partySize", "budgetFen"])
    .where("events.id", "=", eventId);
  const [seats, tables, found] = await Promise.all([
    seatsOf(scope, viewer.id, eventId),
    tablesOf(scope, viewer.id, eventId),
    event.executeTakeFirst(),
  ]);
  const { layoutJson, startsAt, cutOffHours, partySize, budgetFen } = await requireVisible(scope, viewer, found);

  const labels = (places: { label: string }[]) => places.map(({ label }) => label);
  return {
    layoutJson: floorPlanFor(layoutJson, labels(tables), labels(seats)),
    tables,
    seats,
    cutOffAt: subHours(startsAt, cutOffHours),
    wish: partySize === null ? null : { partySize, budgetFen },
  };
}
