import { z } from "zod";
import { byId, complain, fen, id, instant, mediaUrl, text } from "../core/fields";
import { refusal } from "../core/refusal";
import { route } from "../core/route";
import { placeLabel, venueSummary } from "./venues";

export const eventStatus = z.enum(["draft", "onSale", "ended", "cancelled"]);
export type EventStatus = z.infer<typeof eventStatus>;

const pictureUrl = z.union([mediaUrl, z.url({ protocol: /^https?$/ }).max(500), z.literal("")]);

export const performer = z.object({ name: text(60, 1), photoUrl: pictureUrl.default(""), bio: text(300).default("") });
export type Performer = z.output<typeof performer>;

export const eventSummary = z.object({
  id,
  venueId: id,
  title: z.string(),
  startsAt: instant,
  endsAt: instant,
  night: z.string(),
  /** Empty when the event has no poster. */
  posterUrl: z.string(),
  status: eventStatus,
  hotScore: z.int(),
  venue: venueSummary,
});
export type EventSummary = z.input<typeof eventSummary>;

export const ticketTier = z.object({
  id,
  eventId: id,
  name: z.string(),
  priceFen: z.int(),
  quota: z.int(),
  sold: z.int(),
  /** Its tickets are bought by picking seats on the map. */
  seated: z.boolean(),
});
export type TicketTier = z.input<typeof ticketTier>;

export const eventDetail = eventSummary.extend({
  description: z.string(),
  performers: z.array(z.object({ name: z.string(), photoUrl: z.string(), bio: z.string() })),
  tiers: z.array(ticketTier),
  tableCount: z.int(),
  lowestMinSpendFen: z.int().nullable(),
  wantToGo: z.boolean(),
});
export type EventDetail = z.input<typeof eventDetail>;

export const tableFields = z.object({
  label: placeLabel,
  capacity: z.int().min(1).max(100),
  minSpendFen: fen,
  depositFen: fen,
});
export type TableFields = z.output<typeof tableFields>;

export const tierFields = z.object({
  name: text(60, 1),
  priceFen: fen,
  quota: z.int().min(0).max(1_000_000),
  seats: z.array(placeLabel).max(5000).default([]),
});
export type TierFields = z.output<typeof tierFields>;

export const eventFields = z.object({
  venueId: id,
  title: text(80, 1),
  description: text(2000).default(""),
  startsAt: instant,
  endsAt: instant,
  status: z.enum(["draft", "onSale"]).default("draft"),
  posterUrl: pictureUrl.default(""),
  performers: z.array(performer).max(30).default([]),
  tables: z.array(tableFields).max(500).default([]),
  tiers: z.array(tierFields).max(30).default([]),
});

function firstRepeat(labels: string[]): string | undefined {
  const seen = new Set<string>();
  return labels.find((label) => seen.size === seen.add(label).size);
}

export const newEvent = eventFields.superRefine((event, context) => {
  if (event.endsAt <= event.startsAt) {
    complain(context, { en: "The end must come after the start.", zh: "结束时间必须晚于开始时间。" }, {}, ["endsAt"]);
  }
  const labelsByField = {
    tables: event.tables.map(({ label }) => label),
    tiers: event.tiers.flatMap(({ seats }) => seats),
  };
  for (const [field, labels] of Object.entries(labelsByField)) {
    const label = firstRepeat(labels);
    if (label) complain(context, { en: "“{label}” appears twice.", zh: "“{label}”重复了。" }, { label }, [field]);
  }
});
export type NewEvent = z.output<typeof newEvent>;

export const eventRoutes = {
  getEvent: route({
    method: "GET",
    path: "/events/:id",
    summary: "An event with its performers and tiers",
    access: "user",
    params: byId,
    response: eventDetail,
  }),
  createEvent: route({
    method: "POST",
    path: "/admin/events",
    summary: "Create an event with its tables and tiers",
    access: "admin",
    body: newEvent,
    response: eventDetail,
  }),
  cancelEvent: route({
    method: "POST",
    path: "/admin/events/:id/cancel",
    summary: "Cancel an event and refund every ticket, deposit and share",
    access: "admin",
    params: byId,
    response: eventDetail,
  }),
};

export const eventRefusals = {
  event_not_on_sale: refusal(409, "This event is no longer on sale.", "该活动已停止售卖。"),
  event_started: refusal(409, "The event has already started.", "活动已经开始。"),
  event_ended: refusal(409, "The event has already ended.", "活动已经结束。"),
};
