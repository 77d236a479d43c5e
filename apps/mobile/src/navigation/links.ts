import { findFocusedRoute, getPathFromState, getStateFromPath, type PathConfig } from "@react-navigation/native";
import { LINK_BASE } from "../constants/environment";
import { isTabPage, TAB_PAGES, tabNameOf, type PageName, type PageParams, type TabPage } from "./params";

type Link = string | Pick<PathConfig<object>, "path" | "parse" | "stringify">;

/** Each page's path, under the tab that a link to it opens in. */
const LINKS = {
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

const screens: Record<PageName, Link> = { ...LINKS.Home, ...LINKS.Events, ...LINKS.Inbox, ...LINKS.Me };
const config = { screens } as Parameters<typeof getStateFromPath<PageParams>>[1];

export const PAGE_NAMES = Object.keys(screens) as PageName[];

export const homeTabOf = (page: string) => TAB_PAGES.find((tab) => page in LINKS[tab]) ?? "Home";

/** The navigation state for a path: its page, on top of its tab's first page so that there is a way back. */
export function stateOfPath(path: string) {
  const page = getStateFromPath(path.replace(/^\/?app(?=$|[/?])/, ""), config)?.routes[0];
  if (!page) return undefined;
  const tab = homeTabOf(page.name);
  const routes = isTabPage(page.name) ? [{ name: tab }] : [{ name: tab }, { name: page.name, params: page.params }];
  return { routes: [{ name: tabNameOf(tab), state: { index: routes.length - 1, routes } }] };
}

export function pathOfState(state: Parameters<typeof getPathFromState>[0]) {
  const { name = "Home", params } = findFocusedRoute(state) ?? {};
  // A tab that has only just opened has no stack of its own yet.
  const tab = TAB_PAGES.find((page) => tabNameOf(page) === name);
  return LINK_BASE + getPathFromState({ routes: [tab ? { name: tab } : { name, params }] }, config);
}
