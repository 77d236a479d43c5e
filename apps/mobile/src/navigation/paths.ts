import type { PathConfig } from "@react-navigation/native";
import type { PageName, TabPage } from "./params";

type Link = string | Pick<PathConfig<object>, "path" | "parse" | "stringify">;

/** Each page's path, under the tab that a link to it opens in. */
export const PATHS_BY_TAB = {
  Home: {
    Home: "",
    Profile: "people/:userId",
    NewPost: "posts/new",
    Photos: {
      path: "photos",
      parse: { urls: (joined: string) => joined.split(","), index: Number },
      stringify: { urls: (urls: string[]) => urls.join(",") },
    },
    BrowseOutings: "outings",
    StartOuting: "outings/new",
    Outing: "outings/:outingId",
    Invitation: "i/:code",
    Invite: "outings/:outingId/invite",
    EditOuting: "outings/:outingId/edit",
    Pass: "outings/:outingId/pass",
    Bill: "outings/:outingId/bill",
    Split: "outings/:outingId/split",
    BillLog: "outings/:outingId/bill/log",
    PayRequest: "requests/:requestId",
  },
  Events: {
    Events: "events",
    Event: "events/:eventId",
    BuyTickets: "events/:eventId/tickets",
    VenueMap: "events/:eventId/map",
    Checkout: { path: "checkout", parse: { qty: Number } },
    Result: "result/:orderId",
  },
  Inbox: {
    Inbox: "messages",
    Thread: "threads/:threadId",
    Support: "support",
    Floor: "floor",
    ScanPass: "floor/scan",
    FloorTable: "floor/:outingId",
  },
  Me: {
    Me: "me",
    EditProfile: "me/edit",
    MyOutings: "me/outings",
    MyBookings: "me/bookings",
    MyRequests: "me/requests",
    MyTickets: "me/tickets",
    Orders: "me/orders",
    Coupons: "me/coupons",
    WantToGo: "me/want-to-go",
    Recommended: "me/recommended",
    Membership: "membership",
    Settings: "settings",
    Blocked: "settings/blocked",
    Door: "door",
  },
} satisfies Record<TabPage, Partial<Record<PageName, Link>>>;

export const PATHS: Record<PageName, Link> = {
  ...PATHS_BY_TAB.Home,
  ...PATHS_BY_TAB.Events,
  ...PATHS_BY_TAB.Inbox,
  ...PATHS_BY_TAB.Me,
};
