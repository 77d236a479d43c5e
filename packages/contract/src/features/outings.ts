import { z } from "zod";
import { byId, done, fen, id, instant, pageOf, pageQuery, text, token, wholeNumber } from "../core/fields";
import { limits } from "../core/limits";
import { refusal } from "../core/refusal";
import { route } from "../core/route";
import { person } from "./accounts";
import { booking } from "./bookings";
import { eventSummary } from "./events";

/** A draft lives only on the phone, so the server never answers with one. */
export const outingState = z.enum(["open", "full", "live", "settling", "settled", "cancelled"]);
export type OutingState = z.infer<typeof outingState>;
const visibility = z.enum(["public", "private"]);

/** What a card shows. */
export const outingSummary = z.object({
  id,
  eventId: id,
  initiatorId: id,
  title: z.string(),
  note: z.string(),
  maxPeople: z.int(),
  visibility,
  state: outingState,
  event: eventSummary,
  initiator: person,
  memberCount: z.int(),
  /** The smaller of maxPeople and the table's capacity. */
  peopleLimit: z.int(),
  /** Places held by people who are paying their share are not left. */
  seatsLeft: z.int(),
  /** What joining costs now: 0 until a table is locked, or with shares switched off. */
  shareFen: z.int(),
  /** Set once a table is locked. */
  tableLabel: z.string().nullable(),
  joined: z.boolean(),
});
export type OutingSummary = z.input<typeof outingSummary>;

export const outingMember = z.object({
  outingId: id,
  userId: id,
  role: z.enum(["initiator", "member"]),
  joinedAt: instant,
  person,
  /** Null for a viewer who is not a member. */
  shareOrderId: id.nullable(),
  sharePaidFen: z.int().nullable(),
});
export type OutingMember = z.input<typeof outingMember>;

export const outing = outingSummary.extend({
  members: z.array(outingMember),
  /** Null with no table, and once a hold has run out. */
  booking: booking.nullable(),
  sharesEnabled: z.boolean(),
  shareDeposit: z.boolean(),
  capFen: z.int().nullable(),
  /** Someone joined under the cap, so it can only be lowered. */
  capPromised: z.boolean(),
  leftOut: z.array(id),
  /** How a cancelled or settled outing ended. */
  ending: z.enum(["paid", "noTable", "noShow", "cancelled", "eventCancelled", "lapsed"]).nullable(),
  /** These three are null for whoever has no right to them. */
  inviteCode: z.string().nullable(),
  threadId: id.nullable(),
  managerThreadId: id.nullable(),
  viewer: z.object({
    role: z.enum(["initiator", "member", "manager", "visitor"]),
    /** Why a visitor can't join, as an error code and in words. */
    joinRefusal: z.object({ code: z.string(), message: z.string() }).nullable(),
    /** A guest's night at the minimum spend, share included: with the party so far, and with every place taken. */
    likelyTotal: z.object({ nowFen: z.int(), whenFullFen: z.int() }).nullable(),
    /** What leaving now brings back. The rest of their share goes to the initiator. */
    leaveRefundFen: z.int(),
    openRequest: z.object({ id, amountFen: z.int() }).nullable(),
  }),
});
export type Outing = z.input<typeof outing>;

export const outingFields = z.object({
  title: text(limits.outingTitle, 1),
  maxPeople: wholeNumber(limits.people.min, limits.people.max),
  note: text(limits.outingNote),
});
export const newOuting = outingFields.extend({ eventId: id, note: outingFields.shape.note.default("") });

export const outingChanges = outingFields
  .extend({
    visibility,
    sharesEnabled: z.boolean(),
    shareDeposit: z.boolean(),
    capFen: fen.nullable(),
    leftOut: z.array(id).max(limits.people.max),
  })
  .partial();

const cancellation = z.object({
  cutOffAt: instant.nullable(),
  depositRefundFen: z.int(),
  depositForfeitFen: z.int(),
  shares: z.array(z.object({ person, refundFen: z.int() })),
});

export const inviteCode = token(64);

/** The refund that the person was shown. If it is no longer true, nothing happens. */
const expectedRefund = z.object({ expectedRefundFen: z.int().optional() });

export const outingRoutes = {
  startOuting: route({
    method: "POST",
    path: "/outings",
    summary: "Start an outing, open and private",
    access: "user",
    body: newOuting,
    response: outing,
  }),
  getOuting: route({
    method: "GET",
    path: "/outings/:id",
    summary: "An outing; a private one needs membership or the invite code",
    access: "user",
    params: byId,
    query: z.object({ invite: inviteCode.optional() }),
    response: outing,
  }),
  openInvite: route({
    method: "GET",
    path: "/invites/:code",
    summary: "The outing behind an invite code",
    access: "user",
    params: z.object({ code: inviteCode }),
    response: outing,
  }),
  changeOuting: route({
    method: "PATCH",
    path: "/outings/:id",
    summary: "Change the details, visibility or split terms",
    access: "user",
    params: byId,
    body: outingChanges,
    response: outing,
  }),
  joinOuting: route({
    method: "POST",
    path: "/outings/:id/join",
    summary: "Join for free; where a share is due, order one instead",
    access: "user",
    params: byId,
    body: z.object({ inviteCode: inviteCode.optional() }),
    response: outing,
  }),
  leaveOuting: route({
    method: "POST",
    path: "/outings/:id/leave",
    summary: "Leave before the event",
    access: "user",
    params: byId,
    body: expectedRefund,
    response: done,
  }),
  removeMember: route({
    method: "DELETE",
    path: "/outings/:id/members/:userId",
    summary: "Remove someone and refund their share; they can't rejoin",
    access: "user",
    params: z.object({ id, userId: id }),
    response: outing,
  }),
  previewCancellation: route({
    method: "GET",
    path: "/outings/:id/cancellation",
    summary: "What comes back if the initiator cancels now",
    access: "user",
    params: byId,
    response: cancellation,
  }),
  cancelOuting: route({
    method: "POST",
    path: "/outings/:id/cancel",
    summary: "Cancel before the event; expectedRefundFen is the deposit's",
    access: "user",
    params: byId,
    body: expectedRefund,
    response: outing,
  }),
  resetInvite: route({
    method: "POST",
    path: "/outings/:id/invite/reset",
    summary: "Replace the invite code",
    access: "user",
    params: byId,
    response: outing,
  }),
  listMyOutings: route({
    method: "GET",
    path: "/me/outings",
    summary: "My outings: unfinished ones by date, then the past",
    access: "user",
    query: pageQuery,
    response: pageOf(outingSummary),
  }),
};

export const outingClientEvents = {
  /** For cards on screen. It replaces the socket's list, and takes public outings only. */
  "outings:watch": { payload: z.object({ outingIds: z.array(id).max(limits.maxPageSize) }), answer: done },
};

export const outingServerEvents = {
  /** To members and the manager: something about the outing, its bill or its requests is different. */
  "outing:changed": z.object({ outingId: id, version: z.int() }),
  /** To watchers. `listed` is false once it is private or over. */
  "outing:seats": z.object({
    outingId: id,
    state: outingState,
    memberCount: z.int(),
    seatsLeft: z.int(),
    listed: z.boolean(),
  }),
};

export const outingRefusals = {
  initiator_only: refusal(403, "Only the initiator can do that.", "只有发起人可以进行此操作。"),
  members_only: refusal(403, "Only members of this outing can see that.", "仅本局成员可见。"),
  outing_over: refusal(409, "This outing is over.", "这个局已经结束。"),
  outing_full: refusal(409, "This outing is full.", "这个局已满员。"),
  already_member: refusal(409, "You are already in this outing.", "你已经在这个局里了。"),
  cannot_join: refusal(403, "You can't join this outing.", "你无法加入这个局。"),
  share_due: refusal(422, "Pay the share of {amount} to join.", "需支付 {amount} 的份额才能加入。"),
  no_share_due: refusal(422, "There is no share to pay. Join for free.", "无需支付份额，可直接加入。"),
  not_a_member: refusal(422, "That person isn't in this outing.", "对方不在这个局里。"),
  initiator_stays: refusal(422, "The initiator can't leave or be left out.", "发起人不能退出，也不能被排除在外。"),
  needs_locked_table: refusal(409, "Lock a table first.", "请先锁定桌台。"),
  too_many_members: refusal(422, "{members} people are already in or paying.", "已有 {members} 人加入或正在付款。"),
  cap_promised: refusal(
    422,
    "Someone joined under the cap of {amount}, so it can only be lowered.",
    "已有人按 {amount} 的封顶加入，封顶只能调低。",
  ),
  split_closed: refusal(409, "Payment has been requested, so the split is fixed.", "已发起收款，分账方式不能再修改。"),
  refund_changed: refusal(409, "The refund is now {amount}. Check it again.", "退款金额已变为 {amount}，请重新确认。"),
};

export const outingNotices = {
  outing_started: { en: "{name} started this outing.", zh: "{name} 发起了这个局。" },
  member_joined: { en: "{name} joined.", zh: "{name} 加入了。" },
  member_left: { en: "{name} left.", zh: "{name} 退出了。" },
  member_left_late: {
    en: "{name} left after the cut-off, so their {amount} share counts toward the initiator's part.",
    zh: "{name} 在截止时间后退出，其 {amount} 份额计入发起人名下。",
  },
  member_removed: { en: "{name} was removed.", zh: "{name} 已被移出。" },
  you_were_removed: { en: "You were removed from “{title}”.", zh: "你已被移出“{title}”。" },
  deposit_shared: { en: "The deposit is now shared by everyone.", zh: "订金现在由所有人分摊。" },
  deposit_not_shared: { en: "The initiator now carries the deposit.", zh: "订金现在由发起人承担。" },
  cap_set: { en: "No guest will pay more than {amount}.", zh: "每位成员最多支付 {amount}。" },
  cap_removed: { en: "There is no longer a cap per guest.", zh: "已取消每人封顶。" },
  left_out_set: { en: "Left out of the common costs: {names}.", zh: "不分摊公共费用：{names}。" },
  left_out_cleared: { en: "Everyone now shares the common costs.", zh: "公共费用现在由所有人分摊。" },
  shares_on: { en: "Joiners now pay a share up front.", zh: "新成员需预付份额。" },
  shares_off: { en: "Joining is now free; everyone pays after the night.", zh: "现在可免费加入，结束后再分账。" },
  outing_cancelled: { en: "“{title}” was cancelled. Shares are refunded.", zh: "“{title}”已取消，份额将原路退回。" },
  outing_event_cancelled: {
    en: "The venue cancelled {event}. Everything paid for “{title}” is refunded.",
    zh: "场地取消了“{event}”，“{title}”的所有款项将原路退回。",
  },
};
