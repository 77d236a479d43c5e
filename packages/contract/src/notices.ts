import { phrase, type Language, type Wording } from "./core/language";
import type { Notice } from "./core/notice";
import { billNotices } from "./features/bills";
import { bookingNotices } from "./features/bookings";
import { catalogueNotices } from "./features/catalogue";
import { chatNotices } from "./features/chat";
import { consoleNotices } from "./features/console";
import { couponNotices } from "./features/coupons";
import { discoveryNotices } from "./features/discovery";
import { feedNotices } from "./features/feed";
import { floorNotices } from "./features/floor";
import { hostedLoginNotices } from "./features/hostedLogin";
import { hostingNotices } from "./features/hosting";
import { mediaNotices } from "./features/media";
import { membershipNotices } from "./features/membership";
import { moderationNotices } from "./features/moderation";
import { outingNotices } from "./features/outings";
import { paymentNotices } from "./features/payments";
import { pushNotices } from "./features/push";
import { ticketNotices } from "./features/tickets";

const notices = {
  ...billNotices,
  ...bookingNotices,
  ...catalogueNotices,
  ...chatNotices,
  ...consoleNotices,
  ...couponNotices,
  ...discoveryNotices,
  ...feedNotices,
  ...floorNotices,
  ...hostedLoginNotices,
  ...hostingNotices,
  ...mediaNotices,
  ...membershipNotices,
  ...moderationNotices,
  ...outingNotices,
  ...paymentNotices,
  ...pushNotices,
  ...ticketNotices,
};
export type NoticeKey = keyof typeof notices;

/** Undefined for a key from a newer server; show the message's `text` then. */
export function noticeText({ key, values }: Notice, language: Language): string | undefined {
  const wording = (notices as Record<string, Wording | undefined>)[key];
  return wording && phrase(wording, language, values);
}
