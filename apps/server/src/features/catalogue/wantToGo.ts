import { sql } from "kysely";
import type { PageQuery } from "../../platform/paging";
import type { Scope, Work } from "../../platform/scope";
import type { Viewer } from "../../platform/viewer";
import { requireVisible } from "../events/detail";
import { onSaleAt, rankedPage, selectListed } from "./listed";

export async function saveEvent(work: Work, viewer: Pick<Viewer, "id" | "role">, eventId: string): Promise<void> {
  const { db, now } = work;
  const event = await db
    .selectFrom("events")
    .select(["status", "venueId"])
    .where("id", "=", eventId)
    .executeTakeFirst();
  await requireVisible(work, viewer, event);
  await db
    .insertInto("wantToGo")
    .values({ userId: viewer.id, eventId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function unsaveEvent({ db }: Work, userId: string, eventId: string) {
  return db.deleteFrom("wantToGo").where("userId", "=", userId).where("eventId", "=", eventId).execute();
}

export function forgetSavedEvents({ db }: Work, { userId }: { userId: string }) {
  return db.deleteFrom("wantToGo").where("userId", "=", userId).execute();
}

export function listWantToGo(scope: Scope, userId: string, page: PageQuery) {
  const ranked = selectListed(scope, userId)
    .where("events.id", "in", scope.db.selectFrom("wantToGo").select("eventId").where("userId", "=", userId))
    .where("events.status", "!=", "draft")
    .orderBy(sql`case when ${onSaleAt(scope.now)} then events.starts_at end`)
    .orderBy("events.startsAt", "desc");
  return rankedPage(scope, ranked, page);
}
