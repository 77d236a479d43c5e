import { accountFeature } from "../features/account/pages";
import { billsFeature } from "../features/bills/pages";
import { bookingFeature } from "../features/booking/pages";
import { chatFeature } from "../features/chat/pages";
import { checkoutFeature } from "../features/checkout/pages";
import { demoFeature } from "../features/demo/pages";
import { discoveryFeature } from "../features/discovery/pages";
import { eventsFeature } from "../features/events/pages";
import { feedFeature } from "../features/feed/pages";
import { floorFeature } from "../features/floor/pages";
import { mediaFeature } from "../features/media/pages";
import { membershipFeature } from "../features/membership/pages";
import { moderationFeature } from "../features/moderation/pages";
import { outingsFeature } from "../features/outings/pages";
import { profileFeature } from "../features/profile/pages";
import { pushFeature } from "../features/push/pages";
import { ticketsFeature } from "../features/tickets/pages";
import type { PageEntry } from "./defineFeature";
import type { PageName } from "./params";

const features = [
  accountFeature,
  billsFeature,
  bookingFeature,
  chatFeature,
  checkoutFeature,
  demoFeature,
  discoveryFeature,
  eventsFeature,
  feedFeature,
  floorFeature,
  mediaFeature,
  membershipFeature,
  moderationFeature,
  outingsFeature,
  profileFeature,
  pushFeature,
  ticketsFeature,
];

export const pageEntries: Record<PageName, PageEntry<object>> = Object.assign(
  {},
  ...features.map(({ pages }) => pages),
);

export const companions = features.flatMap(({ whileSignedIn }) => whileSignedIn ?? []);

export const useMessagesBadge = chatFeature.useTabBadge ?? (() => 0);
