import { accounts } from "./features/accounts/feature";
import { bills } from "./features/bills/feature";
import { bookings } from "./features/bookings/feature";
import { catalogue } from "./features/catalogue/feature";
import { chat } from "./features/chat/feature";
import { operationsConsole } from "./features/console/feature";
import { coupons } from "./features/coupons/feature";
import { discovery } from "./features/discovery/feature";
import { events } from "./features/events/feature";
import { feed } from "./features/feed/feature";
import { floor } from "./features/floor/feature";
import { hostedLogin } from "./features/hostedLogin/feature";
import { hosting } from "./features/hosting/feature";
import { media } from "./features/media/feature";
import { membership } from "./features/membership/feature";
import { moderation } from "./features/moderation/feature";
import { outings } from "./features/outings/feature";
import { payments } from "./features/payments/feature";
import { push } from "./features/push/feature";
import { tickets } from "./features/tickets/feature";
import { venues } from "./features/venues/feature";
import type { Feature } from "./platform/feature";
import { webApp } from "./platform/http/webApp";

/** What the demo and production share. The order is the one in which listeners and sweeps run. */
export const productFeatures: Feature[] = [
  accounts,
  media,
  venues,
  push,
  moderation,
  chat,
  events,
  coupons,
  payments,
  membership,
  outings,
  bookings,
  bills,
  floor,
  hosting,
  tickets,
  catalogue,
  discovery,
  feed,
  hostedLogin,
  operationsConsole,
  webApp,
];
