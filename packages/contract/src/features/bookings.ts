import { z } from "zod";
import { byId, done, fen, id, instant, pageOf, pageQuery, token } from "../core/fields";
import { limits } from "../core/limits";
import { refusal } from "../core/refusal";
import { route } from "../core/route";
import { person } from "./accounts";
import { eventSummary } from "./events";
import { layout } from "./venues";

export const tableState = z.enum(["free", "held", "locked", "released"]);
export const seatState = z.enum(["free", "held", "sold"]);
export type TableState = z.infer<typeof tableState>;
export type SeatState = z.infer<typeof seatState>;

const tableTerms = z.object({ label: z.string(), capacity: z.int(), minSpendFen: z.int(), depositFen: z.int() });

export const table = tableTerms.extend({
  id,
  eventId: id,
  state: tableState,
  heldUntil: instant.nullable(),
  /** Set only on a table that the viewer holds or has locked. */
  bookingId: id.nullable(),
  outingId: id.nullable(),
});
export type Table = z.input<typeof table>;

export const seat = z.object({
  id,
  eventId: id,
  label: z.string(),
  tierId: id,
  state: seatState,
  heldUntil: instant.nullable(),
  mine: z.boolean(),
});
export type Seat = z.input<typeof seat>;

export const tableWish = z.object({
  partySize: z.int().min(1).max(limits.people.max),
  /** The highest minimum spend that they would take. */
  budgetFen: fen.nullable().default(null),
});

export const venueMap = z.object({
  /** Places every table and seat below, by label. */
  layoutJson: layout,
  tables: z.array(table),
  seats: z.array(seat),
  cutOffAt: instant,
  /** What the viewer asked to be told about. */
  wish: tableWish.nullable(),
});
export type VenueMap = z.input<typeof venueMap>;

export const bookingState = z.enum(["held", "locked", "seated", "closed", "cancelled"]);
export type BookingState = z.infer<typeof bookingState>;

export const booking = z.object({
  id,
  tableId: id,
  outingId: id,
  initiatorId: id,
  state: bookingState,
  table: tableTerms,
  heldUntil: instant.nullable(),
  /** The deposit is refunded on cancelling until then. */
  cutOffAt: instant,
  managerId: id.nullable(),
  manager: person.nullable(),
  managerExpectedAt: instant.nullable(),
  checkedInAt: instant.nullable(),
  /** Both are null for a non-member. The pass is shown as a QR code. */
  depositOrderId: id.nullable(),
  passCode: z.string().nullable(),
});
export type Booking = z.input<typeof booking>;

export const listedBooking = booking.extend({ event: eventSummary, outingTitle: z.string() });
export type ListedBooking = z.input<typeof listedBooking>;

export const checkIn = z.object({
  outingId: id,
  outingTitle: z.string(),
  tableLabel: z.string(),
  partySize: z.int(),
  checkedInAt: instant,
  alreadyCheckedIn: z.boolean(),
});
export type CheckIn = z.input<typeof checkIn>;

export const bookingRoutes = {
  getMap: route({
    method: "GET",
    path: "/events/:id/map",
    summary: "The floor plan, with every table's and seat's state",
    access: "user",
    params: byId,
    response: venueMap,
  }),
  holdTable: route({
    method: "POST",
    path: "/tables/:id/hold",
    summary: "Hold a table for ten minutes; without an outing, one is created",
    access: "user",
    params: byId,
    body: z.object({ outingId: id.optional() }),
    response: z.object({ bookingId: id, outingId: id, heldUntil: instant }),
  }),
  releaseTable: route({
    method: "DELETE",
    path: "/tables/:id/hold",
    summary: "Give up my hold",
    access: "user",
    params: byId,
    response: done,
  }),
  wishForTable: route({
    method: "PUT",
    path: "/events/:id/table-wish",
    summary: "Tell me, once, when a table that fits frees up",
    access: "user",
    params: byId,
    body: tableWish,
    response: done,
  }),
  dropTableWish: route({
    method: "DELETE",
    path: "/events/:id/table-wish",
    summary: "Stop waiting for a table",
    access: "user",
    params: byId,
    response: done,
  }),
  listMyBookings: route({
    method: "GET",
    path: "/me/bookings",
    summary: "The tables of my outings",
    access: "user",
    query: pageQuery,
    response: pageOf(listedBooking),
  }),
  checkInByTap: route({
    method: "POST",
    path: "/outings/:id/check-in",
    summary: "Check a party in; any of the venue's staff may",
    access: "staff",
    params: byId,
    response: checkIn,
  }),
  checkInByPass: route({
    method: "POST",
    path: "/floor/check-in",
    summary: "Check a party in by its pass",
    access: "staff",
    body: z.object({ passCode: token() }),
    response: checkIn,
  }),
  handOver: route({
    method: "POST",
    path: "/outings/:id/handover",
    summary: "Give the table, its thread and its bill to another of the venue's managers",
    access: "staff",
    params: byId,
    body: z.object({ managerId: id }),
    response: done,
  }),
  withdrawTable: route({
    method: "PATCH",
    path: "/admin/tables/:id",
    summary: "Take a table off sale, or put it back",
    access: "staff",
    params: byId,
    body: z.object({ withdrawn: z.boolean() }),
    response: done,
  }),
};

export const bookingClientEvents = {
  /** A socket watches one map at a time, and must ask again after reconnecting. */
  "map:watch": { payload: z.object({ eventId: id }), answer: done },
  "map:unwatch": { payload: z.object({}), answer: done },
};

export const bookingServerEvents = {
  "seat:state": z.object({
    eventId: id,
    kind: z.enum(["table", "seat"]),
    id,
    state: z.union([tableState, seatState]),
    heldUntil: instant.nullable(),
  }),
};

export const bookingRefusals = {
  just_taken: refusal(409, "Just taken — pick another", "刚被别人选走了，请换一个"),
  table_off_sale: refusal(409, "This table is off sale.", "该桌台已停售。"),
  table_too_small: refusal(
    422,
    "This table seats {capacity}, and your outing already has {members}.",
    "该桌台可坐 {capacity} 人，而你的局已有 {members} 人。",
  ),
  table_other_event: refusal(422, "This table belongs to a different event.", "该桌台属于另一场活动。"),
  table_booked: refusal(
    409,
    "A party has this table. Cancel their outing first.",
    "该桌台已被预订，请先取消对应的局。",
  ),
  outing_has_table: refusal(409, "This outing already has its table.", "这个局已经订好桌台了。"),
  hold_expired: refusal(409, "Your hold has run out. Pick again on the map.", "保留时间已过，请回到座位图重新选择。"),
  pass_unknown: refusal(404, "That pass isn't one of your venue's.", "该入场码不属于本场地。"),
  booking_not_active: refusal(409, "This booking is cancelled or closed.", "该预订已取消或已结束。"),
  check_in_too_early: refusal(409, "This booking is for {time}.", "该预订的时间是 {time}。"),
  manager_not_at_venue: refusal(422, "That person isn't a manager at this venue.", "对方不是本场地的经理。"),
};

export const bookingNotices = {
  table_locked: {
    en: "Table {table} is locked. Deposit paid: {amount}.",
    zh: "{table} 号桌已锁定，已付订金 {amount}。",
  },
  manager_expected: {
    en: "Your manager will join by {time}. Write here, and they will read it then.",
    zh: "你的专属经理将在 {time} 前上线，留言会为其保留。",
  },
  manager_assigned: { en: "{name} is your manager for table {table}.", zh: "{name} 是 {table} 号桌的专属经理。" },
  manager_handed_over: { en: "{name} has taken over table {table}.", zh: "{table} 号桌已交由 {name} 负责。" },
  party_checked_in: { en: "Checked in at table {table}. Enjoy the night!", zh: "已在 {table} 号桌入座，玩得开心！" },
  table_freed: { en: "Table {table} at {event} has just freed up.", zh: "“{event}”的 {table} 号桌刚刚空出来了。" },
};
