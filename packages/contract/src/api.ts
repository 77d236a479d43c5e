import { accountRoutes } from "./features/accounts";
import { billRoutes } from "./features/bills";
import { bookingRoutes } from "./features/bookings";
import { catalogueRoutes } from "./features/catalogue";
import { chatRoutes } from "./features/chat";
import { consoleRoutes } from "./features/console";
import { couponRoutes } from "./features/coupons";
import { demoRoutes } from "./features/demo";
import { discoveryRoutes } from "./features/discovery";
import { eventRoutes } from "./features/events";
import { feedRoutes } from "./features/feed";
import { floorRoutes } from "./features/floor";
import { hostedLoginRoutes } from "./features/hostedLogin";
import { hostingRoutes } from "./features/hosting";
import { mediaRoutes } from "./features/media";
import { membershipRoutes } from "./features/membership";
import { moderationRoutes } from "./features/moderation";
import { outingRoutes } from "./features/outings";
import { paymentRoutes } from "./features/payments";
import { pushRoutes } from "./features/push";
import { ticketRoutes } from "./features/tickets";
import { venueRoutes } from "./features/venues";

/** Every REST route. The server, the app's calls and OpenAPI all come from this. */
export const api = {
  ...accountRoutes,
  ...billRoutes,
  ...bookingRoutes,
  ...catalogueRoutes,
  ...chatRoutes,
  ...consoleRoutes,
  ...couponRoutes,
  ...demoRoutes,
  ...discoveryRoutes,
  ...eventRoutes,
  ...feedRoutes,
  ...floorRoutes,
  ...hostedLoginRoutes,
  ...hostingRoutes,
  ...mediaRoutes,
  ...membershipRoutes,
  ...moderationRoutes,
  ...outingRoutes,
  ...paymentRoutes,
  ...pushRoutes,
  ...ticketRoutes,
  ...venueRoutes,
};
