import type { Translate } from "./route";

type Term = [en: string, zh: string, tone?: "success" | "warning" | "danger"];

/** The stored words for states and kinds, as people read them. */
const TERMS: Record<string, Term> = {
  draft: ["Draft", "草稿"],
  onSale: ["On sale", "售卖中", "success"],
  ended: ["Ended", "已结束"],
  cancelled: ["Cancelled", "已取消", "danger"],
  free: ["Free", "可订", "success"],
  held: ["Held", "占位中", "warning"],
  locked: ["Booked", "已订"],
  released: ["Off sale", "已下架"],
  pending: ["Pending", "待支付", "warning"],
  paid: ["Paid", "已支付", "success"],
  failed: ["Failed", "失败", "danger"],
  refunded: ["Refunded", "已退款"],
  ticket: ["Tickets", "门票"],
  deposit: ["Deposit", "订金"],
  share: ["Share", "拼桌份额"],
  billPayment: ["Bill", "账单"],
  payment: ["Paid online", "线上收款"],
  refund: ["Refunds", "退款"],
  coupon: ["Coupons", "优惠券"],
  couponReturn: ["Coupons returned", "优惠券退回"],
  transfer: ["Moved between guests", "客人间转记"],
  venue: ["Paid at the venue", "现场收款"],
  writeOff: ["Written off", "已核销"],
  user: ["Guest", "普通用户"],
  manager: ["Manager", "经理"],
  admin: ["Admin", "管理员"],
  featured: ["Featured host", "推荐达人", "success"],
  suspended: ["Suspended", "已停用", "danger"],
  unused: ["Unused", "未使用", "success"],
  used: ["Used", "已使用"],
  expired: ["Expired", "已过期"],
  waiting: ["Waiting", "待回复", "warning"],
  answered: ["Answered", "已回复"],
  post: ["Post", "动态"],
  outing: ["Outing", "组局"],
  message: ["Message", "消息"],
  person: ["Person", "用户"],
  spam: ["Spam", "垃圾信息"],
  harassment: ["Harassment", "骚扰", "danger"],
  sexual: ["Sexual content", "色情内容", "danger"],
  danger: ["Danger", "危险行为", "danger"],
  other: ["Other", "其他"],
  round: ["Round table", "圆桌"],
  booth: ["Booth", "卡座"],
  stage: ["Stage", "舞台"],
  bar: ["Bar", "吧台"],
  danceFloor: ["Dance floor", "舞池"],
  entrance: ["Entrance", "入口"],
  zone: ["Zone", "区域"],
  "venue.create": ["Created a venue", "创建场地"],
  "venue.change": ["Changed a venue", "修改场地"],
  "venue.menu": ["Saved a menu", "保存酒单"],
  "event.create": ["Created an event", "创建活动"],
  "event.change": ["Changed an event", "修改活动"],
  "event.publish": ["Published an event", "发布活动"],
  "event.cancel": ["Cancelled an event", "取消活动"],
  "event.boost": ["Boosted an event", "调整活动热度"],
  "table.save": ["Saved tables", "保存桌台"],
  "table.delete": ["Deleted a table", "删除桌台"],
  "table.withdraw": ["Withdrew a table", "下架桌台"],
  "table.restore": ["Put a table on sale", "上架桌台"],
  "tier.save": ["Saved a tier", "保存票档"],
  "tier.delete": ["Deleted a tier", "删除票档"],
  "user.change": ["Changed someone's access", "修改用户权限"],
  "coupon.issue": ["Issued a coupon", "发放优惠券"],
  "support.reply": ["Answered support", "回复客服消息"],
  "report.removed": ["Removed reported content", "移除被举报内容"],
  "report.dismissed": ["Dismissed a report", "驳回举报"],
  "refund.retry": ["Retried a refund", "重试退款"],
  "request.venue": ["Recorded a payment at the venue", "记录现场收款"],
  "request.writeOff": ["Wrote off a request", "核销付款请求"],
  "bill.reopen": ["Reopened a bill", "重开账单"],
};

export function termOf(word: string, t: Translate): string {
  const [en, zh] = TERMS[word] ?? [word, word];
  return t(en, zh);
}

export const toneOf = (word: string) => TERMS[word]?.[2] ?? "";

export const termOptions = (words: readonly string[], t: Translate) =>
  words.map((word): [string, string] => [word, termOf(word, t)]);
