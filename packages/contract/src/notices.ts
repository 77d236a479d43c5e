import { phrase, type Language, type Wording } from "./core/language";
import type { Notice } from "./core/notice";
import { billNotices } from "./features/bills";
import { bookingNotices } from "./features/bookings";
import { couponNotices } from "./features/coupons";
import { hostingNotices } from "./features/hosting";
import { moderationNotices } from "./features/moderation";
import { outingNotices } from "./features/outings";
import { paymentNotices } from "./features/payments";
import { ticketNotices } from "./features/tickets";

const notices = {
  ...billNotices,
  ...bookingNotices,
  ...couponNotices,
  ...hostingNotices,
  ...moderationNotices,
  ...outingNotices,
  ...paymentNotices,
  ...ticketNotices,
};
export type NoticeKey = keyof typeof notices;

/** Undefined for a key from a newer server; show the message's `text` then. */
export function noticeText({ key, values }: Notice, language: Language): string | undefined {
  const wording = (notices as Record<string, Wording | undefined>)[key];
  return wording && phrase(wording, language, values);
}
