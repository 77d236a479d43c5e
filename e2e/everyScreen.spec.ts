import { readFileSync } from "node:fs";
import { DEMO_PHONES } from "../apps/server/src/features/demo/accounts";
import { api, expect, screenshot, test } from "./support";
import { audit } from "./support/audit";

test.use({ emptyDemo: false });

const PARAMS = readFileSync("apps/mobile/src/navigation/params.ts", "utf8");
const PAGE_NAMES = /type PageParams = \{(.*?)^\};/ms.exec(PARAMS)[1].match(/(?<=^ {2})\w+(?=:)/gm);

const LOOKS = {
  "light English": { locale: "en-US", colorScheme: "light" },
  "dark Chinese": { locale: "zh-CN", colorScheme: "dark" },
};

/** Each page's path, under the person who has most to see on it. */
let tours;

test.beforeAll(async ({ world }) => {
  const [guest, friend, host, manager] = await Promise.all(
    ["guest", "friend", "host", "manager"].map((role) => world.signIn(DEMO_PHONES[role])),
  );
  const outingOf = async (who, title) => {
    const { id } = (await who.call(api.listMyOutings)).items.find((outing) => outing.title === title);
    return who.call(api.getOuting, { params: { id } });
  };
  const live = await outingOf(guest, "After work, again");
  const ended = await outingOf(guest, "Kai's birthday");
  const coming = await outingOf(host, "Front booth for Neon Drive");
  const event = await guest.call(api.getEvent, { params: { id: coming.event.id } });
  const { version } = await guest.call(api.getBill, { params: { id: ended.id } });
  await guest.call(api.requestPayment, { params: { id: ended.id }, body: { billVersion: version } });
  const [request] = (await friend.call(api.listMyRequests)).items;
  const [order] = (await guest.call(api.listMyOrders)).items;
  const thread = (await guest.call(api.listThreads)).items.find(({ kind }) => kind === "manager");

  const guestPages = {
    Home: "",
    Profile: `people/${host.id}`,
    Photos: `photos?index=0&urls=${encodeURIComponent(event.posterUrl)}`,
    BrowseOutings: "outings",
    StartOuting: `outings/new?eventId=${event.id}`,
    Outing: `outings/${live.id}`,
    Invitation: `i/${coming.inviteCode}`,
    Pass: `outings/${live.id}/pass`,
    Bill: `outings/${live.id}/bill`,
    Split: `outings/${live.id}/split`,
    BillLog: `outings/${live.id}/bill/log`,
    Events: "events",
    Event: `events/${event.id}`,
    BuyTickets: `events/${event.id}/tickets`,
    VenueMap: `events/${event.id}/map`,
    Checkout: `checkout?kind=share&outingId=${coming.id}`,
    Result: `result/${order.id}`,
    Inbox: "messages",
    Thread: `threads/${thread.id}`,
    Support: "support",
    Me: "me",
    EditProfile: "me/edit",
    MyOutings: "me/outings",
    MyBookings: "me/bookings",
    MyTickets: "me/tickets",
    Orders: "me/orders",
    Coupons: "me/coupons",
    WantToGo: "me/want-to-go",
    Recommended: "me/recommended",
    Membership: "membership",
    Settings: "settings",
    Blocked: "settings/blocked",
  };
  tours = [
    [guest, guestPages],
    [friend, { MyRequests: "me/requests", PayRequest: `requests/${request.id}` }],
    [host, { NewPost: "posts/new", Invite: `outings/${coming.id}/invite`, EditOuting: `outings/${coming.id}/edit` }],
    [manager, { Floor: "floor", FloorTable: `floor/${live.id}`, ScanPass: "floor/scan", Door: "door" }],
  ];
});

/** Moves as the browser's own buttons do, which is much quicker than loading the app again. */
async function moveTo(page, path) {
  await page.evaluate(async (address) => {
    history.pushState(null, "", address);
    dispatchEvent(new PopStateEvent("popstate"));
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  }, `/app/${path}`);
  await expect(page.getByRole("progressbar", { name: /loading|加载/i })).toHaveCount(0);
}

for (const [look, options] of Object.entries(LOOKS)) {
  test(`every page is accessible, translated, quiet and within the screen in ${look}`, async ({ openApp }) => {
    test.slow();
    expect(tours.flatMap(([, pages]) => Object.keys(pages)).sort()).toEqual([...PAGE_NAMES].sort());
    const faults = [];

    for (const [who, pages] of tours) {
      const page = await openApp(who, "me", { ...options, width: 360 });
      await expect(page.getByRole("tablist")).toBeVisible();
      const logged = [];
      page.on("console", (message) => message.type() === "error" && logged.push(`logged: ${message.text()}`));

      for (const [name, path] of Object.entries(pages)) {
        await moveTo(page, path);
        await screenshot(page, `${options.locale}-${name}`);
        faults.push(...[...(await audit(page)), ...logged.splice(0)].map((fault) => `${name}: ${fault}`));
      }
    }
    expect(faults).toEqual([]);
  });
}
