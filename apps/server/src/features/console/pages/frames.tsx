/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren } from "preact";
import type { Work } from "../../../platform/scope";
import { getEvent } from "../../events/detail";
import { getVenue } from "../../venues/venues";
import { isEditable, lockEditable, type EditedEvent } from "../editing/event";
import { Badge, When } from "../kit/parts";
import { page, type ConsoleAccess, type Visit } from "../kit/route";
import { Shell, type Link } from "../kit/Shell";

export type VenueRecord = Awaited<ReturnType<typeof getVenue>>;

/** What goes under the tabs. `base` is the page's own address, which its forms post under. */
type Content<Subject> = (
  visit: Visit,
  subject: Subject,
  base: string,
) => ComponentChildren | Promise<ComponentChildren>;

export function venueTab(tab: string, content: Content<VenueRecord>) {
  return page(`/venues/:id${tab}`, "venue", async (visit) => {
    const { t } = visit;
    const venue = await getVenue(visit.scope, visit.id);
    const root = `/console/venues/${venue.id}`;
    const tabs: Link[] = [
      [root, t("Details", "资料")],
      [`${root}/plan`, t("Floor plan", "平面图")],
      [`${root}/menu`, t("Menu", "酒单")],
      [`${root}/staff`, t("Staff", "员工")],
    ];
    return (
      <Shell title={venue.name} about={venue.city} tabs={tabs}>
        {await content(visit, venue, root + tab)}
      </Shell>
    );
  });
}

export function eventTab(tab: string, content: Content<EditedEvent>) {
  return page(`/events/:id${tab}`, "event", async (visit) => {
    const { t } = visit;
    const event = await getEvent(visit.scope, visit.viewer, visit.id);
    const root = `/console/events/${event.id}`;
    const tabs: Link[] = [
      [root, t("Details", "详情")],
      [`${root}/tables`, t("Tables", "桌台")],
      [`${root}/tiers`, t("Tickets", "门票")],
      [`${root}/performers`, t("Performers", "演出阵容")],
      [`${root}/parties`, t("Parties", "预订")],
    ];
    const about = (
      <>
        <Badge of={event.status} /> {event.venueName} · <When at={event.startsAt} zone={event.timeZone} />
      </>
    );
    return (
      <Shell title={event.title} about={about} tabs={tabs}>
        {await content(visit, event, root + tab)}
      </Shell>
    );
  });
}

/** A tab of forms, which can only be read once the event is over or cancelled. */
export const editorTab = (tab: string, content: Content<EditedEvent>) =>
  eventTab(tab, async (visit, event, base) => (
    <fieldset class="stack" disabled={!isEditable(event)}>
      {!isEditable(event) && (
        <p class="banner">
          {visit.t(
            "This event can't be changed any more. Copy it from its Details tab.",
            "此活动已无法修改，可在“详情”页复制到另一晚。",
          )}
        </p>
      )}
      {await content(visit, event, base)}
    </fieldset>
  ));

export function moneyTab(tab: string, access: ConsoleAccess, content: (visit: Visit) => Promise<ComponentChildren>) {
  return page(`/money${tab}`, access, async (visit) => {
    const { t } = visit;
    const tabs: Link[] = [
      ["/console/money", t("Statements", "对账单")],
      ["/console/money/orders", t("Orders", "订单")],
      ["/console/money/refunds", t("Refunds", "退款")],
      ["/console/money/overdue", t("Overdue", "逾期请求")],
    ];
    if (visit.viewer.role === "admin") tabs.push(["/console/money/audit", t("Audit", "账目核查")]);
    return (
      <Shell title={t("Money", "财务")} tabs={tabs}>
        {await content(visit)}
      </Shell>
    );
  });
}

/** The first arguments of every edit of the visited event. */
export const editing = async (work: Work, { viewer, id }: Visit) =>
  [work, viewer, await lockEditable(work, viewer, id)] as const;
