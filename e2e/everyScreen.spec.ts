import { createRequire } from "node:module";
import { DEMO_PHONES } from "../apps/server/src/features/demo/accounts";
import { api, expect, screenshot, test } from "./support";
import { audit } from "./support/audit";

test.use({ emptyDemo: false });

// The app is a CommonJS package.
const { PATHS } = createRequire(import.meta.url)("../apps/mobile/src/navigation/paths.ts");

const LOOKS = {
  "light English, 360 wide": { locale: "en-US", colorScheme: "light", width: 360 },
  "dark Chinese, 430 wide": { locale: "zh-CN", colorScheme: "dark", width: 430 },
};

/** Each page's params, under the person who has most to see on it. The guest visits every page not named. */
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

  const [ofLive, ofComing, ofEvent] = [{ outingId: live.id }, { outingId: coming.id }, { eventId: event.id }];
  const others = [
    [friend, { MyRequests: {}, PayRequest: { requestId: request.id } }],
    [host, { NewPost: {}, Invite: ofComing, EditOuting: ofComing }],
    [manager, { Floor: {}, FloorTable: ofLive, ScanPass: {}, Door: {} }],
  ];
  const guestParams = {
    Profile: { userId: host.id },
    Photos: { index: 0, urls: event.posterUrl },
    StartOuting: ofEvent,
    Outing: ofLive,
    Invitation: { code: coming.inviteCode },
    Pass: ofLive,
    Bill: ofLive,
    Split: ofLive,
    BillLog: ofLive,
    Event: ofEvent,
    BuyTickets: ofEvent,
    VenueMap: ofEvent,
    Checkout: { kind: "share", ...ofComing },
    Result: { orderId: order.id },
    Thread: { threadId: thread.id },
  };
  const rest = Object.keys(PATHS).filter((name) => !others.some(([, pages]) => name in pages));
  tours = [[guest, Object.fromEntries(rest.map((name) => [name, guestParams[name]]))], ...others];
});

function addressOf(name, params) {
  const query = new URLSearchParams(params);
  const path = (PATHS[name].path ?? PATHS[name]).replace(/:(\w+)/g, (_, key) => {
    const value = query.get(key);
    expect(value, `${name}'s ${key}`).toBeTruthy();
    query.delete(key);
    return value;
  });
  return `${path}?${query}`;
}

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
    const faults = [];

    for (const [who, pages] of tours) {
      const page = await openApp(who, "me", options);
      await expect(page.getByRole("tablist")).toBeVisible();
      const logged = [];
      page.on("console", (message) => message.type() === "error" && logged.push(`logged: ${message.text()}`));

      for (const [name, params] of Object.entries(pages)) {
        await moveTo(page, addressOf(name, params));
        await screenshot(page, `${options.locale}-${name}`);
        faults.push(...[...(await audit(page)), ...logged.splice(0)].map((fault) => `${name}: ${fault}`));
      }
    }
    expect(faults).toEqual([]);
  });
}

test("a link to a staff page, or to something that is gone, offers the way back", async ({ openApp }) => {
  const [[guest], , , [, staffPages]] = tours;
  const page = await openApp(guest, "me");
  await expect(page.getByRole("tablist")).toBeVisible();
  const links = [
    ...Object.entries(staffPages).map((target) => [addressOf(...target), "This page is for venue staff"]),
    [addressOf("Outing", { outingId: crypto.randomUUID() }), "This isn't available"],
  ];
  for (const [address, title] of links) {
    await moveTo(page, address);
    await expect(page.getByText(title)).toBeVisible();
    await page.getByText("Back", { exact: true }).click();
    await expect(page.getByText(title)).toBeHidden();
  }
});
