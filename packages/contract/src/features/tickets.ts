import { z } from "zod";
import { byId, done, id, instant, pageOf, pageQuery, text } from "../core/fields";
import { refusal } from "../core/refusal";
import { route } from "../core/route";
import { eventSummary } from "./events";

export const ticket = z.object({
  id,
  userId: id,
  eventId: id,
  seatId: id.nullable(),
  tierId: id,
  orderId: id,
  /** Shown as a QR code. Staff can also type it, in any case and spacing. */
  code: z.string(),
  state: z.enum(["valid", "used", "refunded"]),
  usedAt: instant.nullable(),
  tierName: z.string(),
  seatLabel: z.string().nullable(),
  event: eventSummary,
});
export type Ticket = z.input<typeof ticket>;

/** Long enough for whatever other QR code is held up to the scanner. */
export const doorCode = z.object({ code: text(5000, 1) });

export const doorVerdict = z.object({
  outcome: z.enum(["admitted", "alreadyUsed", "refunded", "otherNight", "unknown"]),
  /** Null when the code is unknown, as another venue's is. */
  ticket: ticket.omit({ code: true, orderId: true }).extend({ nickname: z.string() }).nullable(),
});
export type DoorVerdict = z.input<typeof doorVerdict>;

export const ticketRoutes = {
  holdSeat: route({
    method: "POST",
    path: "/seats/:id/hold",
    summary: "Hold a seat for ten minutes; asking again does not extend it",
    access: "user",
    params: byId,
    response: z.object({ heldUntil: instant }),
  }),
  releaseSeat: route({
    method: "DELETE",
    path: "/seats/:id/hold",
    summary: "Give up my hold on a seat",
    access: "user",
    params: byId,
    response: done,
  }),
  listMyTickets: route({
    method: "GET",
    path: "/me/tickets",
    summary: "My tickets, those that can still be used first",
    access: "user",
    query: pageQuery,
    response: pageOf(ticket),
  }),
  admitTicket: route({
    method: "POST",
    path: "/door/admit",
    summary: "Admit a ticket of my venue by its code, once",
    access: "staff",
    body: doorCode,
    response: doorVerdict,
  }),
};

export const ticketRefusals = {
  too_many_seats: refusal(422, "You can hold up to {max} seats at a time.", "一次最多保留 {max} 个座位。"),
  tickets_unspecified: refusal(
    400,
    "A ticket order takes seatIds, or tierId and qty.",
    "门票订单需提供 seatIds，或 tierId 和 qty。",
  ),
  tier_needs_seats: refusal(422, "Pick seats on the map for “{tier}”.", "“{tier}”需要在座位图上选座。"),
  seats_of_two_events: refusal(422, "These seats belong to different events.", "这些座位属于不同的活动。"),
  sold_out: refusal(409, "“{tier}” is sold out.", "“{tier}”已售罄。"),
  too_few_tickets: refusal(409, "“{tier}” has only {left} left.", "“{tier}”仅剩 {left} 张。"),
};

export const ticketNotices = {
  tickets_cancelled: {
    en: "{event} is cancelled, so your tickets are refunded.",
    zh: "“{event}”已取消，你的门票已退票。",
  },
};
