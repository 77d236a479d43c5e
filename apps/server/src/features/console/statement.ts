import { sumFen } from "@nightlife/contract";
import { stringify } from "csv-stringify/sync";
import { sql } from "kysely";
import type { Scope } from "../../platform/scope";
import type { LedgerKind } from "../payments/schema";
import { getVenue } from "../venues/venues";
import type { Translate } from "./kit/route";
import { termOf } from "./kit/terms";
import { shownTime } from "./kit/typed";

const KINDS: LedgerKind[] = ["payment", "refund", "venue", "coupon", "couponReturn", "writeOff", "transfer"];

/** A venue's night from the ledger, checked against the payments and refunds in the same snapshot. */
export async function loadStatement(scope: Scope, venueId: string, night: string) {
  const venue = await getVenue(scope, venueId);
  return scope.db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (db) => {
      const entries = await db
        .selectFrom("ledger")
        .innerJoin("events", "events.id", "ledger.eventId")
        .innerJoin("users", "users.id", "ledger.userId")
        .select([
          "ledger.at",
          "ledger.kind",
          "ledger.purpose",
          "ledger.amountFen",
          "ledger.orderId",
          "events.title",
          "users.nickname",
        ])
        .where("events.venueId", "=", venueId)
        .where("events.night", "=", night)
        .orderBy("ledger.id")
        .execute();
      const { rows } = await sql<{ fen: number }>`
      select coalesce(sum(moved.amount_fen), 0)::bigint as fen
      from (select order_id, amount_fen from payments union all select order_id, -amount_fen from refunds) moved
      join orders on orders.id = moved.order_id join events on events.id = orders.event_id
      where events.venue_id = ${venueId} and events.night = ${night}`.execute(db);

      const sumOf = (...kinds: LedgerKind[]) =>
        sumFen(entries.filter(({ kind }) => kinds.includes(kind)).map(({ amountFen }) => amountFen));
      const totals = KINDS.map((kind) => ({ kind, amountFen: sumOf(kind) })).filter(({ amountFen }) => amountFen !== 0);
      const differenceFen = sumOf("payment", "refund") - (rows[0]?.fen ?? 0);
      return {
        venue,
        night,
        entries,
        totals,
        takenFen: sumOf("payment", "refund", "venue"),
        totalFen: sumOf(...KINDS),
        differenceFen,
      };
    });
}

/** The byte-order mark makes Excel and WPS read Chinese, and text that starts like a formula is escaped. */
export function statementCsv(
  { venue, night, entries }: Awaited<ReturnType<typeof loadStatement>>,
  t: Translate,
): Buffer {
  const header = [
    t("Venue", "场地"),
    t("Night", "营业日"),
    t("Time", "时间"),
    t("Event", "活动"),
    t("Guest", "客人"),
    t("For", "内容"),
    t("Entry", "类型"),
    t("Amount (yuan)", "金额（元）"),
    t("Order", "订单"),
  ];
  const rows = entries.map(({ at, title, nickname, purpose, kind, amountFen, orderId }) => [
    venue.name,
    night,
    shownTime(at, venue.timeZone),
    title,
    nickname,
    termOf(purpose, t),
    termOf(kind, t),
    amountFen / 100,
    orderId,
  ]);
  return Buffer.from(
    stringify([header, ...rows], {
      bom: true,
      escape_formulas: true,
      quoted_string: true,
      record_delimiter: "windows",
    }),
  );
}
