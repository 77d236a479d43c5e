import type { paymentRequest } from "@nightlife/contract";
import { sql, type InferResult } from "kysely";
import type { z } from "zod";
import { anyOf } from "../../platform/database/tables";
import { numberCursor, toPage, type PageQuery } from "../../platform/paging";
import { refuse } from "../../platform/refusal";
import type { Scope } from "../../platform/scope";
import { loadPeople } from "../accounts/people";
import { loadEvents } from "../events/summaries";
import { roleIn } from "../outings/access";
import { loadOuting } from "../outings/records";
import type { RequestRow } from "./schema";

export function agreedAmountOf({ state, working: { agreedPartFen, partFen, paidFen } }: RequestRow): number | null {
  return state === "open" && agreedPartFen !== null && agreedPartFen < partFen
    ? Math.max(0, agreedPartFen - paidFen)
    : null;
}

export const selectRequests = ({ db }: Scope) =>
  db
    .selectFrom("paymentRequests")
    .innerJoin("outings", "outings.id", "paymentRequests.outingId")
    .selectAll("paymentRequests")
    .select(["outings.title as outingTitle", "outings.eventId"]);

export async function viewRequests(
  scope: Scope,
  rows: InferResult<ReturnType<typeof selectRequests>>,
): Promise<z.output<typeof paymentRequest>[]> {
  const personOf = await loadPeople(
    scope,
    rows.flatMap(({ payerId, paidById }) => [payerId, paidById]),
  );
  const eventOf = await loadEvents(
    scope,
    rows.map(({ eventId }) => eventId),
  );
  return rows.map((row) => ({
    ...row,
    payer: personOf(row.payerId),
    paidBy: row.paidById ? personOf(row.paidById) : null,
    agreedAmountFen: agreedAmountOf(row),
    event: eventOf(row.eventId),
  }));
}

export async function viewRequestsById(scope: Scope, ids: string[]) {
  return viewRequests(
    scope,
    await selectRequests(scope).where("paymentRequests.id", "=", anyOf(ids)).orderBy("paymentRequests.id").execute(),
  );
}

export const viewRequest = async (scope: Scope, id: string) =>
  (await viewRequestsById(scope, [id]))[0] ?? refuse("not_found");

export async function getRequest(scope: Scope, userId: string, id: string) {
  const request = await viewRequest(scope, id);
  return roleIn(await loadOuting(scope, request.outingId), userId) === "visitor" ? refuse("not_found") : request;
}

export async function listMyRequests(scope: Scope, userId: string, page: PageQuery) {
  const offset = numberCursor(page) ?? 0;
  const rows = await selectRequests(scope)
    .where("payerId", "=", userId)
    .where("state", "!=", "cancelled")
    .orderBy(sql`state <> 'open'`)
    .orderBy("paymentRequests.id", "desc")
    .offset(offset)
    .limit(page.limit + 1)
    .execute();
  return toPage(await viewRequests(scope, rows), page, () => offset + page.limit);
}
