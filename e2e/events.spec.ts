import { api, expect, screenshot, test } from "./support";

const rowsOf = (page) => page.getByRole("link").filter({ hasText: /江边仓库|Attic/ });

test("the events list filters by night and city, searches in Chinese, and keeps a heart", async ({
  world,
  openApp,
}) => {
  const warehouse = await world.venue({ name: "江边仓库", city: "Chongqing" });
  const attic = await world.venue({ name: "Attic", city: "Suzhou" });
  await world.event({ venueId: warehouse.id, title: "霓虹电音之夜", startsInHours: 1 });
  await world.event({ venueId: warehouse.id, title: "Slow Jams", performers: [{ name: "锦鲤" }], startsInHours: 25 });
  await world.event({ venueId: attic.id, title: "Attic Disco", startsInHours: 25 });
  const ana = await world.person("Ana", { city: "Chongqing" });
  const page = await openApp(ana, "events");

  await page.getByRole("button", { name: "City", exact: true }).click();
  await page.getByRole("radio", { name: "Chongqing" }).click();
  await expect(rowsOf(page)).toHaveText([/霓虹电音之夜.*From ¥300/, /Slow Jams/]);
  const { nights } = await ana.call(api.getEventChoices);
  const [, later] = (await ana.call(api.listEvents, { query: { city: "Chongqing" } })).items;
  await page.getByRole("button", { name: "Any night" }).locator("~ *").nth(nights.indexOf(later.night)).click();
  await expect(rowsOf(page)).toHaveText([/Slow Jams/]);

  await page.getByRole("textbox").fill("电音");
  await expect(page.getByText("No events match")).toBeVisible();
  await page.getByRole("button", { name: "Clear filters" }).click();
  await page.getByRole("textbox").fill("锦鲤");
  await expect(rowsOf(page)).toHaveText([/Slow Jams/]);

  await page.getByRole("button", { name: "Want to go: Slow Jams", exact: true }).click();
  await expect.poll(async () => (await ana.call(api.listWantToGo)).items.length).toBe(1);
  await page.getByRole("tab", { name: "Me", exact: true }).click();
  await page.getByText("Recommended").click();
  await expect(rowsOf(page)).toHaveText([/Slow Jams/, /霓虹电音之夜/]);
  await page.goBack();
  await page.getByText("Want to go").click();
  await expect(rowsOf(page)).toHaveText([/Slow Jams/]);
  await rowsOf(page).click();
  await page.getByRole("button", { name: "Remove from Want to go: Slow Jams" }).click();
  await page.goBack();
  await expect(page.getByText("Nothing saved yet")).toBeVisible();
});

test("check 11: offline", async ({ world, openApp }) => {
  const performers = [{ name: "Mira Volt", bio: "Live synths." }];
  const event = await world.event({ title: "Basement Night", performers });
  const ana = await world.person("Ana");
  const page = await openApp(ana, "events");
  const row = page.getByRole("link", { name: /Basement Night/ });
  const button = (name) => page.getByRole("button", { name });
  await row.click();
  await expect(button("Buy tickets")).toBeEnabled();
  await page.goBack();

  // Bought elsewhere and never opened here, so only the app's own caching can show it later.
  await world.pay(ana, { kind: "ticket", tierId: event.tiers[0].id, qty: 1 });
  const [{ code }] = (await ana.call(api.listMyTickets)).items;
  await expect.poll(() => page.evaluate(() => localStorage.getItem("answers"))).toContain(code);

  async function expectCachedEvent() {
    await expect(page.getByText("Live synths.")).toBeVisible();
    await expect(page.getByText("Offline").filter({ visible: true })).toBeVisible();
    for (const name of ["Buy tickets", "Choose table", "Start outing"]) await expect(button(name)).toBeDisabled();
  }
  await page.context().setOffline(true);
  await row.click();
  await expectCachedEvent();
  await screenshot(page, "event-offline");
  await page.context().setOffline(false);
  await expect(button("Buy tickets")).toBeEnabled();

  // A cold start. A phone has the app's code installed, so here the code still loads and nothing else does.
  await page.route(
    (url) => !url.pathname.startsWith("/app/"),
    (route) => route.abort("internetdisconnected"),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expectCachedEvent();
  await page.goto("me/tickets");
  await expect(page.getByRole("img", { name: "QR code for Basement Night" })).toBeVisible();
});

test("a list fetches its next page when it is scrolled, and never while another page covers it", async ({
  world,
  openApp,
}) => {
  const { id: venueId } = await world.venue({ city: "Harbin" });
  const nights = Array.from({ length: 45 }, (_, index) => ({
    venueId,
    title: `Far ${index}`,
    startsInHours: 9000 + index,
  }));
  const [first] = await Promise.all(nights.map((fields) => world.event(fields)));
  const page = await openApp(await world.person(), "../health");
  const laterPages = [];
  page.on("request", (request) => /\/events\?.*cursor/.test(request.url()) && laterPages.push(request.url()));
  await page.goto(`events/${first.id}`);
  await expect(page.getByRole("button", { name: "Choose table" })).toBeVisible();
  // Nothing marks the moment at which a request was not made.
  await page.waitForTimeout(2000);
  expect(laterPages).toEqual([]);

  await page.getByLabel(/back/i).filter({ visible: true }).first().click();
  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText("Far 44", { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 30_000 });
});
