import { z } from "zod";
import { byId, done, fen, id, instant, pageOf, pageQuery, text, wholeNumber } from "../core/fields";
import { limits } from "../core/limits";
import { refusal } from "../core/refusal";
import { route } from "../core/route";
import { person } from "./accounts";
import { eventSummary } from "./events";
import { outingState } from "./outings";
import { refund } from "./payments";

export const itemFields = z.object({
  name: text(limits.itemName, 1),
  qty: wholeNumber(1, limits.itemQty),
  unitFen: fen,
});
export type ItemFields = z.output<typeof itemFields>;
const itemFacts = z.object({ name: z.string(), qty: z.int(), unitFen: z.int() });

export const billItem = itemFacts.extend({
  id,
  outingId: id,
  addedBy: id,
  addedAt: instant,
  /** Empty when the item is a common cost. */
  forUserIds: z.array(id),
  /** Members whose question the manager has not yet answered. */
  questionedBy: z.array(id),
  edited: z.boolean(),
  voided: z.boolean(),
  /** The Idempotency-Key that it was added with, so that a phone can match it to its unsent copy. */
  clientKey: z.string().nullable(),
});
export type BillItem = z.input<typeof billItem>;

const splitTerms = z.object({ shareDeposit: z.boolean(), capFen: z.int().nullable() });

/** The figures of `SplitLine`. */
const splitLine = z.object({
  userId: id,
  ownItemsFen: z.int(),
  commonFen: z.int(),
  proportionalFen: z.int(),
  partFen: z.int(),
  agreedPartFen: z.int().nullable(),
  depositCreditFen: z.int(),
  paidFen: z.int(),
  requestFen: z.int(),
  refundFen: z.int(),
  nightCostFen: z.int(),
});

const totals = splitTerms.extend({
  subtotalFen: z.int(),
  minSpendFen: z.int(),
  totalFen: z.int(),
  depositFen: z.int(),
  dueFen: z.int(),
  potFen: z.int(),
});

/** The arithmetic behind a request, as it stood when its amount was set. */
export const working = z.object({
  ...totals.shape,
  ...splitLine.shape,
  memberCount: z.int(),
  leftOut: z.boolean(),
  paysAgreedPart: z.boolean(),
  isInitiator: z.boolean(),
});
export type Working = z.infer<typeof working>;

const requestResolution = z.enum(["online", "venue", "writeOff", "nothingDue"]);

export const paymentRequest = z.object({
  id,
  outingId: id,
  payerId: id,
  payer: person,
  amountFen: z.int(),
  orderId: id.nullable(),
  state: z.enum(["open", "paid", "cancelled"]),
  dueAt: instant,
  /** How a paid request was paid, when, and by whom: another member may have covered it. */
  resolution: requestResolution.nullable(),
  paidAt: instant.nullable(),
  paidBy: person.nullable(),
  remindedAt: instant.nullable(),
  /** What the request would be at the payer's agreed part, while that is less. */
  agreedAmountFen: z.int().nullable(),
  working,
  outingTitle: z.string(),
  event: eventSummary,
});
export type PaymentRequest = z.input<typeof paymentRequest>;

/** With `members: split`, a bill is also a `SplitInput`, so a screen can preview other terms with `splitBill`. */
export const bill = totals.extend({
  outingId: id,
  outingTitle: z.string(),
  event: eventSummary,
  tableLabel: z.string().nullable(),
  state: outingState,
  /** Rises with every change to the items, members or terms. */
  version: z.int(),
  items: z.array(billItem),
  voidedItems: z.array(billItem),
  /** The initiator first. */
  split: z.array(
    splitLine.extend({ person, leftOut: z.boolean(), agreedTerms: splitTerms, paysAgreedPart: z.boolean() }),
  ),
  /** Open and paid ones, oldest first. A member has several if the bill rose after they paid. */
  requests: z.array(paymentRequest),
  refunds: z.array(refund),
  /** When requests go out by themselves. */
  autoRequestAt: instant,
  viewer: z.object({
    role: z.enum(["initiator", "member", "manager"]),
    canAddItems: z.boolean(),
    canChangeSplit: z.boolean(),
    canRequestPayment: z.boolean(),
    canReopen: z.boolean(),
  }),
});
export type Bill = z.input<typeof bill>;

export const billLogEntry = z.object({
  id,
  at: instant,
  action: z.enum(["added", "edited", "voided", "assigned", "questioned", "answered", "requested", "reopened"]),
  /** Null when the server acted by itself. */
  by: person.nullable(),
  itemId: id.nullable(),
  before: itemFacts.nullable(),
  after: itemFacts.nullable(),
  forUserIds: z.array(id).nullable(),
  reason: z.string(),
});
export type BillLogEntry = z.input<typeof billLogEntry>;

const byItem = z.object({ id, itemId: id });
const reason = text(limits.reason, 1);

export const billRoutes = {
  getBill: route({
    method: "GET",
    path: "/outings/:id/bill",
    summary: "The bill, for members and the manager",
    access: "user",
    params: byId,
    response: bill,
  }),
  listBillLog: route({
    method: "GET",
    path: "/outings/:id/bill/log",
    summary: "Every change to the bill, newest first",
    access: "user",
    params: byId,
    query: pageQuery,
    response: pageOf(billLogEntry),
  }),
  addItem: route({
    method: "POST",
    path: "/outings/:id/bill/items",
    summary: "Add an item; only the assigned manager, and only while the outing is live",
    access: "user",
    params: byId,
    body: itemFields,
    response: billItem,
  }),
  editItem: route({
    method: "PATCH",
    path: "/outings/:id/bill/items/:itemId",
    summary: "Correct an item, with a reason",
    access: "user",
    params: byItem,
    body: itemFields.partial().extend({ reason }),
    response: billItem,
  }),
  voidItem: route({
    method: "POST",
    path: "/outings/:id/bill/items/:itemId/void",
    summary: "Void an item, with a reason",
    access: "user",
    params: byItem,
    body: z.object({ reason }),
    response: billItem,
  }),
  assignItem: route({
    method: "PUT",
    path: "/outings/:id/bill/items/:itemId/for",
    summary: "Say whom an item is for; a member may only add themselves",
    access: "user",
    params: byItem,
    body: z.object({ userIds: z.array(id).max(limits.people.max) }),
    response: billItem,
  }),
  claimItem: route({
    method: "POST",
    path: "/outings/:id/bill/items/:itemId/for/me",
    summary: "Add myself to an item",
    access: "user",
    params: byItem,
    response: billItem,
  }),
  questionItem: route({
    method: "POST",
    path: "/outings/:id/bill/items/:itemId/question",
    summary: "Ask the manager about an item",
    access: "user",
    params: byItem,
    response: billItem,
  }),
  answerQuestion: route({
    method: "POST",
    path: "/outings/:id/bill/items/:itemId/answer",
    summary: "Tell those who asked why an item stands",
    access: "user",
    params: byItem,
    body: z.object({ reason }),
    response: billItem,
  }),
  requestPayment: route({
    method: "POST",
    path: "/outings/:id/request-payment",
    summary: "Close the previewed bill and ask each member for their part",
    access: "user",
    params: byId,
    body: z.object({ billVersion: z.int() }),
    response: z.object({ requests: z.array(paymentRequest) }),
  }),
  reopenBill: route({
    method: "POST",
    path: "/outings/:id/bill/reopen",
    summary: "Reopen a bill: an admin at any time, its manager within 24 hours",
    access: "staff",
    params: byId,
    body: z.object({ reason }),
    response: done,
  }),
  listMyRequests: route({
    method: "GET",
    path: "/me/payment-requests",
    summary: "Requests to me, open ones first",
    access: "user",
    query: pageQuery,
    response: pageOf(paymentRequest),
  }),
  getRequest: route({
    method: "GET",
    path: "/payment-requests/:id",
    summary: "A request, for any member of its outing",
    access: "user",
    params: byId,
    response: paymentRequest,
  }),
  chooseAgreedPart: route({
    method: "POST",
    path: "/payment-requests/:id/agreed",
    summary: "Lower my request to my agreed part; the initiator carries the difference",
    access: "user",
    params: byId,
    response: paymentRequest,
  }),
  remindPayer: route({
    method: "POST",
    path: "/payment-requests/:id/remind",
    summary: "Remind the payer, at most once an hour",
    access: "user",
    params: byId,
    response: paymentRequest,
  }),
  resolveRequest: route({
    method: "POST",
    path: "/admin/payment-requests/:id/resolve",
    summary: "Record a request as paid at the venue, or written off",
    access: "admin",
    params: byId,
    body: z.object({ resolution: requestResolution.extract(["venue", "writeOff"]) }),
    response: paymentRequest,
  }),
};

export const billServerEvents = {
  /** An item was added or changed. A `version` more than one ahead means that something was missed. */
  "bill:item": billItem.extend({ version: z.int() }),
};

export const billRefusals = {
  manager_only: refusal(403, "Only this table's manager can do that.", "只有本桌经理可以进行此操作。"),
  bill_not_open_yet: refusal(409, "The bill opens when the event starts.", "活动开始后才能记账。"),
  bill_closed: refusal(409, "This bill is closed. Reopen it to change it.", "账单已结算，需重新打开才能修改。"),
  bill_too_large: refusal(
    422,
    "A bill takes at most {items} items and {amount}.",
    "一张账单最多 {items} 项、{amount}。",
  ),
  bill_changed: refusal(409, "The bill has changed. Check it again.", "账单有变动，请重新确认。"),
  bill_empty: refusal(409, "There is nothing on the bill yet.", "账单上还没有消费记录。"),
  event_not_over: refusal(409, "You can request payment once the event has ended.", "活动结束后才能发起收款。"),
  bill_not_closed: refusal(409, "This bill isn't closed.", "该账单尚未结算。"),
  reopen_too_late: refusal(
    409,
    "After 24 hours only operations can reopen a bill.",
    "超过 24 小时后只能由运营重新打开账单。",
  ),
  item_voided: refusal(409, "That item was voided.", "该项已作废。"),
  only_add_yourself: refusal(403, "You can add only yourself to an item.", "你只能把自己加入某一项。"),
  request_not_open: refusal(409, "This request is already paid or was withdrawn.", "该收款已支付或已撤回。"),
  nothing_above_agreed: refusal(422, "This request is already within your agreed part.", "该收款未超过你的约定份额。"),
  reminded_recently: refusal(429, "They were reminded within the last hour.", "一小时内已经提醒过了。"),
};

export const billNotices = {
  item_assigned: { en: "{item} is now for {names}.", zh: "“{item}”现在由 {names} 承担。" },
  item_common: { en: "{item} is now a common cost.", zh: "“{item}”现在是公共费用。" },
  item_questioned: {
    en: "{name} asks about {qty} × {item} ({amount}).",
    zh: "{name} 对 {qty} × {item}（{amount}）有疑问。",
  },
  item_answered: { en: "The manager on {item}: {reason}", zh: "经理关于“{item}”的答复：{reason}" },
  payment_requested: { en: "The bill is closed at {amount}. Requests are out.", zh: "账单共 {amount}，已发起收款。" },
  request_opened: { en: "Your part of “{title}”: {amount} to pay.", zh: "“{title}”你需支付 {amount}。" },
  request_changed: { en: "Your request for “{title}” is now {amount}.", zh: "“{title}”的应付金额已变为 {amount}。" },
  request_reminder: {
    en: "Reminder: {amount} for “{title}” is due {time}.",
    zh: "提醒：“{title}”的 {amount} 请在 {time} 前支付。",
  },
  request_overdue: { en: "{amount} for “{title}” is overdue.", zh: "“{title}”的 {amount} 已逾期。" },
  request_paid: { en: "{name} paid {amount}.", zh: "{name} 已支付 {amount}。" },
  request_covered: { en: "{name} paid {amount} for {payer}.", zh: "{name} 替 {payer} 支付了 {amount}。" },
  request_paid_at_venue: { en: "{name} paid {amount} at the venue.", zh: "{name} 已在现场支付 {amount}。" },
  request_written_off: { en: "{name}'s {amount} was written off.", zh: "{name} 的 {amount} 已核销。" },
  agreed_part_chosen: {
    en: "{name} pays their agreed part. The other {amount} falls on the initiator.",
    zh: "{name} 选择支付约定份额，差额 {amount} 由发起人承担。",
  },
  collect_at_venue: {
    en: "The venue owes you {amount} of what you paid there for “{title}”. Ask your manager for it.",
    zh: "你在现场为“{title}”多付了 {amount}，请向经理领取。",
  },
  bill_reopened: {
    en: "The bill was reopened: {reason}. What you paid is credited.",
    zh: "账单已重新打开：{reason}。已付款项会抵扣。",
  },
  outing_settled: { en: "Everything is paid. This outing is settled.", zh: "所有款项已付清，本局已结清。" },
  outing_no_show: {
    en: "Nobody checked in for “{title}”. The venue keeps the deposit, and shares are refunded.",
    zh: "“{title}”无人到场，订金归场地所有，份额将原路退回。",
  },
};
