import { commonRefusals } from "./core/refusal";
import { accountRefusals } from "./features/accounts";
import { billRefusals } from "./features/bills";
import { bookingRefusals } from "./features/bookings";
import { chatRefusals } from "./features/chat";
import { consoleRefusals } from "./features/console";
import { couponRefusals } from "./features/coupons";
import { eventRefusals } from "./features/events";
import { feedRefusals } from "./features/feed";
import { hostedLoginRefusals } from "./features/hostedLogin";
import { hostingRefusals } from "./features/hosting";
import { mediaRefusals } from "./features/media";
import { membershipRefusals } from "./features/membership";
import { moderationRefusals } from "./features/moderation";
import { outingRefusals } from "./features/outings";
import { paymentRefusals } from "./features/payments";
import { ticketRefusals } from "./features/tickets";
import { venueRefusals } from "./features/venues";

/** Every error code, with its status and wording. */
export const refusals = {
  ...commonRefusals,
  ...accountRefusals,
  ...billRefusals,
  ...bookingRefusals,
  ...chatRefusals,
  ...consoleRefusals,
  ...couponRefusals,
  ...eventRefusals,
  ...feedRefusals,
  ...hostedLoginRefusals,
  ...hostingRefusals,
  ...mediaRefusals,
  ...membershipRefusals,
  ...moderationRefusals,
  ...outingRefusals,
  ...paymentRefusals,
  ...ticketRefusals,
  ...venueRefusals,
};
export type RefusalCode = keyof typeof refusals;
