import { sql, type RawBuilder } from "kysely";
import type { Scope } from "../../platform/scope";
import type { Viewer } from "../../platform/viewer";
import { onSaleAt, selectListed, toListed } from "./listed";
import { inCity } from "./search";

const HOT_EVENTS = 10;
export const HOTTEST_FIRST = sql`events.hot_score desc, events.starts_at, events.id`;

/** The most popular events on sale, those of the viewer's city first. */
export async function listHotEvents(scope: Scope, viewer: Pick<Viewer, "id" | "city">) {
  const hottest = (where: RawBuilder<boolean>, count: number) =>
    selectListed(scope, viewer.id)
      .where(onSaleAt(scope.now))
      .where(where)
      .orderBy(HOTTEST_FIRST)
      .limit(count)
      .execute();
  const local = await hottest(inCity(viewer.city), HOT_EVENTS);
  const others = await hottest(sql`not ${inCity(viewer.city)}`, HOT_EVENTS - local.length);
  return toListed(scope, [...local, ...others]);
}
