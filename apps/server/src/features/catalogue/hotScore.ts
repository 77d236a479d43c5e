import { sql, type RawBuilder } from "kysely";
import type { Scope, Work } from "../../platform/scope";
import { chore } from "../../platform/sweeps";
import { logChange, type Actor } from "../accounts/adminLog";
import { getEvent } from "../events/detail";
import { onSaleAt } from "./listed";

const POINTS = { save: 1, ticket: 2, outingMember: 3 };

function rescore({ db }: Scope, which: RawBuilder<boolean>) {
  return sql`
    with fresh as materialized (
      select events.id,
        ${sql.lit(POINTS.save)} * (select count(*) from want_to_go where event_id = events.id)
        + ${sql.lit(POINTS.ticket)} * (select count(*) from tickets where event_id = events.id and state <> 'refunded')
        + ${sql.lit(POINTS.outingMember)} * (
          select count(*) from outings join outing_members on outing_members.outing_id = outings.id
          where outings.event_id = events.id and outings.phase <> 'cancelled' and not outings.provisional)
        + coalesce((select boost from event_boosts where event_id = events.id), 0) as score
      from events where ${which}
    )
    update events set hot_score = score from fresh where fresh.id = events.id and hot_score <> score`.execute(db);
}

/** A sweep, so that an event's buyers never queue on its row. */
export const rescoreEvents = chore("score events", 30, (scope) => rescore(scope, onSaleAt(scope.now)));

export async function boostEvent(work: Work, actor: Actor, eventId: string, boost: number) {
  const { venueId, title } = await getEvent(work, actor, eventId);
  await work.db
    .insertInto("eventBoosts")
    .values({ eventId, boost })
    .onConflict((conflict) => conflict.column("eventId").doUpdateSet({ boost }))
    .execute();
  await rescore(work, sql`events.id = ${eventId}`);
  await logChange(work, actor, "event.boost", { subjectId: eventId, venueId, detail: { title, boost } });
  return { boost, hotScore: (await getEvent(work, actor, eventId)).hotScore };
}
