import type { Scope } from "../../platform/scope";
import type { Viewer } from "../../platform/viewer";
import { onSaleAt, selectListed, toListed } from "./listed";
import { inCity } from "./search";

const HOT_EVENTS = 10;

/** The most popular events on sale, those of the viewer's city first. */
export async function listHotEvents(scope: Scope, viewer: Pick<Viewer, "id" | "city">) {
  const rows = await selectListed(scope, viewer.id)
    .where(onSaleAt(scope.now))
    .orderBy(inCity(viewer.city), "desc")
    .orderBy("events.hotScore", "desc")
    .orderBy("events.startsAt")
    .orderBy("events.id")
    .limit(HOT_EVENTS)
    .execute();
  return toListed(scope, rows);
}
