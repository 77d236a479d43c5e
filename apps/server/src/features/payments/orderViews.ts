import type { order, refund } from "@nightlife/contract";
import type { Selectable } from "kysely";
import type { z } from "zod";
import { groupBy } from "../../platform/collections";
import { anyOf, type Tables } from "../../platform/database/tables";
import { idCursor, toPage, type PageQuery } from "../../platform/paging";
import { refuse } from "../../platform/refusal";
import type { Scope } from "../../platform/scope";
import { signatureFor } from "../../platform/signedHttp";
import { loadEvents, type ServedEvent } from "../events/summaries";
import type { PayLinkPayload } from "./protocol";
import type { OrderRow } from "./schema";

function payUrlOf({ platform }: Scope, row: OrderRow, event: ServedEvent, origin: string): string {
  const { url, secret, onThisServer } = platform.config.gateway;
  const payload = JSON.stringify({
    providerRef: row.providerRef,
    amountFen: row.amountFen,
    description: `${event.title} · ${event.venue.name}`,
    expiresAt: row.expiresAt.toISOString(),
    returnUrl: `${row.returnTo === "app" ? "nightlife://" : `${origin}/app/`}result/${row.id}`,
  } satisfies PayLinkPayload);
  const base = onThisServer ? origin + new URL(url).pathname : url;
  return `${base}/pay?${new URLSearchParams({ payload, ...signatureFor(secret, payload, row.providerRef, row.createdAt) })}`;
}

export function toRefund(row: Selectable<Tables["refunds"]> & { userId: string }): z.output<typeof refund> {
  const unfinished = row.lastError === null ? "pending" : "delayed";
  return { ...row, state: row.doneAt ? "done" : unfinished };
}

export const selectRefunds = ({ db }: Scope) =>
  db
    .selectFrom("refunds")
    .innerJoin("orders", "orders.id", "refunds.orderId")
    .selectAll("refunds")
    .select("orders.userId")
    .orderBy("refunds.id");

type Details = { order: OrderRow; event: ServedEvent; refunds?: z.output<typeof refund>[] };

export function toOrder(
  scope: Scope,
  { order: row, event, refunds = [] }: Details,
  origin: string,
): z.output<typeof order> {
  const lapsed = row.state === "pending" && row.expiresAt <= scope.now;
  return {
    ...row,
    ...(lapsed && { state: "failed", failure: "lapsed" }),
    event,
    discountFen: row.faceFen - row.amountFen,
    refundedFen: Math.min(row.returnedFen, row.amountFen),
    refunds,
    payUrl: row.state === "pending" && !lapsed ? payUrlOf(scope, row, event, origin) : null,
  };
}

async function presenter(scope: Scope, rows: OrderRow[], origin: string) {
  const eventOf = await loadEvents(
    scope,
    rows.map(({ eventId }) => eventId),
  );
  const charged = rows.filter(({ state }) => state !== "pending").map(({ id }) => id);
  const refunds =
    charged.length === 0 ? [] : await selectRefunds(scope).where("orderId", "=", anyOf(charged)).execute();
  const refundsOf = groupBy(refunds.map(toRefund), ({ orderId }) => orderId);
  return (row: OrderRow) =>
    toOrder(scope, { order: row, event: eventOf(row.eventId), refunds: refundsOf.get(row.id) }, origin);
}

export const viewOrder = async (scope: Scope, row: OrderRow, origin: string) =>
  (await presenter(scope, [row], origin))(row);

export const ownOrder = ({ db }: Scope, userId: string, id: string) =>
  db.selectFrom("orders").selectAll().where("id", "=", id).where("userId", "=", userId);

export async function getOrder(scope: Scope, userId: string, id: string, origin: string) {
  return viewOrder(scope, (await ownOrder(scope, userId, id).executeTakeFirst()) ?? refuse("not_found"), origin);
}

export async function listOrders(scope: Scope, userId: string, page: PageQuery, origin: string) {
  const before = idCursor(page);
  const mine = scope.db.selectFrom("orders").selectAll().where("userId", "=", userId);
  const rows = await (before ? mine.where("id", "<", before) : mine)
    .orderBy("id", "desc")
    .limit(page.limit + 1)
    .execute();
  return toPage(rows.map(await presenter(scope, rows, origin)), page, ({ id }) => id);
}
