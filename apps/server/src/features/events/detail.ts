import { sql } from "kysely";
import { anyOf } from "../../platform/database/tables";
import { refuse } from "../../platform/refusal";
import type { Scope } from "../../platform/scope";
import type { Actor } from "../accounts/adminLog";
import { mayActAt } from "../venues/staff";
import { selectEvents, toEventSummary } from "./summaries";

/** A draft exists only for the venue's staff. */
export async function requireVisible<Row extends { status: string; venueId: string }>(
  scope: Scope,
  viewer: Actor,
  event: Row | undefined,
): Promise<Row> {
  return event && (event.status !== "draft" || (await mayActAt(scope, viewer, event.venueId)))
    ? event
    : refuse("not_found");
}

export function listTiers({ db }: Scope, ...eventIds: string[]) {
  return db
    .selectFrom("ticketTiers")
    .select(["id", "eventId", "name", "priceFen", "quota", "seated"])
    .select(
      sql<number>`sold + (select count(*) from seats where seats.tier_id = ticket_tiers.id and seats.sold)`.as("sold"),
    )
    .where("eventId", "=", anyOf(eventIds))
    .orderBy("position")
    .execute();
}

export async function getEvent(scope: Scope, viewer: Actor, id: string) {
  const tablesOnSale = sql`from event_tables where event_id = events.id and not withdrawn`;
  const row = await selectEvents(scope)
    .select(["events.description", "events.performers"])
    .select(sql<number>`(select count(*) ${tablesOnSale})`.as("tableCount"))
    .select(sql<number | null>`(select min(min_spend_fen) ${tablesOnSale})`.as("lowestMinSpendFen"))
    .select(
      sql<boolean>`exists (select from want_to_go where event_id = events.id and user_id = ${viewer.id})`.as(
        "wantToGo",
      ),
    )
    .where("events.id", "=", id)
    .executeTakeFirst();
  const event = toEventSummary(await requireVisible(scope, viewer, row), scope.now);
  return { ...event, tiers: await listTiers(scope, id) };
}
