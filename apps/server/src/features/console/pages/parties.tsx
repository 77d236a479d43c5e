/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { loadPeople } from "../../accounts/people";
import { derive, selectOutings } from "../../outings/summaries";
import { Badge, More, PersonLink } from "../kit/parts";
import { newestFirst } from "../kit/reach";
import { eventTab } from "./frames";
import { ReopenForm, reopenRoute } from "./reopening";

const parties = eventTab("/parties", async (visit, event, base) => {
  const { t, scope, viewer } = visit;
  const booked = selectOutings(scope)
    .where("outings.eventId", "=", event.id)
    .where("bookings.depositOrderId", "is not", null);
  const { items, nextCursor } = await newestFirst(visit, "outings.id", booked);
  const personOf = await loadPeople(
    scope,
    items.flatMap(({ initiatorId, managerId }) => [initiatorId, managerId ?? initiatorId]),
  );
  return (
    <>
      {items.length === 0 && <p class="soft">{t("Nobody has booked a table.", "还没有人订桌。")}</p>}
      {items
        .map((row) => derive(row, scope.now))
        .map(({ id, title, state, tableLabel, memberCount, initiatorId, managerId, bookingState }) => (
          <section key={id} class="card stack">
            <h2>
              {tableLabel} · {title} <Badge of={state} />
            </h2>
            <p class="soft">
              <PersonLink {...personOf(initiatorId)} /> · {t(`party of ${memberCount}`, `${memberCount} 人`)} ·{" "}
              {t("Manager: ", "经理：")}
              {managerId ? <PersonLink {...personOf(managerId)} /> : t("none", "未分配")}
            </p>
            {viewer.role === "admin" && bookingState === "closed" && <ReopenForm base={base} outingId={id} />}
          </section>
        ))}
      <More cursor={nextCursor} />
    </>
  );
});

export const partyPages = [parties, reopenRoute(parties)];
