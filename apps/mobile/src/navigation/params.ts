export type CheckoutParams = {
  kind: "deposit" | "share" | "billPayment" | "ticket";
  bookingId?: string;
  outingId?: string;
  inviteCode?: string;
  requestId?: string;
  /** Joined with commas. */
  seatIds?: string;
  tierId?: string;
  qty?: number;
  /** Another try after a failed payment brings its coupon along. */
  couponId?: string;
};

/** Every page, with its params. Any tab's stack can show any of them. */
export type PageParams = {
  Home: undefined;
  Profile: { userId: string };
  NewPost: undefined;
  Photos: { urls: string[]; index: number };
  BrowseOutings: undefined;
  Events: undefined;
  Event: { eventId: string };
  WantToGo: undefined;
  Recommended: undefined;
  BuyTickets: { eventId: string };
  MyTickets: undefined;
  Door: undefined;
  VenueMap: { eventId: string; outingId?: string; pick?: "tables" | "seats" };
  MyBookings: undefined;
  Pass: { outingId: string };
  Checkout: CheckoutParams;
  Result: { orderId: string };
  Orders: undefined;
  Coupons: undefined;
  StartOuting: { eventId?: string } | undefined;
  Outing: { outingId: string; invite?: string };
  Invitation: { code: string };
  Invite: { outingId: string };
  EditOuting: { outingId: string };
  MyOutings: undefined;
  Bill: { outingId: string };
  Split: { outingId: string };
  BillLog: { outingId: string };
  PayRequest: { requestId: string };
  MyRequests: undefined;
  Floor: undefined;
  FloorTable: { outingId: string };
  ScanPass: undefined;
  Inbox: undefined;
  Thread: { threadId: string };
  Support: undefined;
  Me: undefined;
  EditProfile: undefined;
  Settings: undefined;
  Blocked: undefined;
  Membership: undefined;
};

export type PageName = keyof PageParams;

/** Each tab's first page. */
export const TAB_PAGES = ["Home", "Events", "Inbox", "Me"] as const;
export type TabPage = (typeof TAB_PAGES)[number];

export const isTabPage = (name: string): name is TabPage => TAB_PAGES.includes(name as TabPage);
export const tabNameOf = (page: TabPage) => `${page}Tab`;

/** A page's component gets its params as props. */
export type PageProps<Name extends PageName> =
  NonNullable<PageParams[Name]> extends never ? object : NonNullable<PageParams[Name]>;

export type PageTarget<Name extends PageName> = undefined extends PageParams[Name]
  ? [name: Name, params?: PageParams[Name]]
  : [name: Name, params: PageParams[Name]];
