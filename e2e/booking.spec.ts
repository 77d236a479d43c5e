import { api, expect, screenshot, test } from "./support";
import { boxOfPlace, expectDrawn, tapPlace } from "./support/plan";

const button = (page, name) => page.getByRole("button", { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

test("check 3: table hold expiry", async ({ world, openApp }) => {
  const event = await world.event();
  const [ana, ben] = [await world.person("Ana"), await world.person("Ben")];
  const [anas, bens] = await Promise.all([ana, ben].map((who) => openApp(who, `events/${event.id}/map`)));
  await expectDrawn(bens, "A1", "free");
  await tapPlace(bens, "A1");
  await expect(button(bens, "Hold this table")).toBeEnabled();

  await tapPlace(anas, "A1");
  await expect(anas.getByRole("dialog")).toContainText(/4 people.*¥3,000.*¥750.*¥1,000.*Cancel by/);
  await screenshot(anas, "table-sheet");
  await button(anas, "Hold this table").click();
  await expect(anas.getByRole("timer")).toHaveText(/^(10:00|9:\d\d)$/);
  await screenshot(anas, "checkout-deposit");

  await expect(shown(bens, "Just taken — pick another")).toBeVisible();
  await button(bens, "Back to the tables").click();
  await expectDrawn(bens, "A1", "held");

  await world.advance(600);
  await expectDrawn(bens, "A1", "free");
  await expect(shown(anas, "Your hold has run out")).toBeVisible();
  await screenshot(anas, "checkout-expired");
  await button(anas, "Back to the map").click();
  await expectDrawn(anas, "A1", "free");

  await tapPlace(bens, "A1");
  await button(bens, "Hold this table").click();
  await expect(button(bens, "Pay ¥1,000")).toBeEnabled();
  await bens.goto("me/bookings");
  await button(bens, "Pay deposit").click();
  await expect(button(bens, "Pay ¥1,000")).toBeEnabled();
  await bens.goto(`events/${event.id}/map`);
  await button(bens, "Continue to checkout").click();
  await expect(button(bens, "Pay ¥1,000")).toBeEnabled();
  await bens.goBack();
  await expectDrawn(bens, "A1", "mine");
  await screenshot(bens, "map-my-hold");
  await button(bens, "Give up").click();
  await expectDrawn(bens, "A1", "free");
});

test("check 4: deposit lock", async ({ world, openApp }) => {
  const event = await world.event();
  await world.manager(event.venueId, "Mia");
  const ana = await world.person("Ana");
  const page = await openApp(ana, `events/${event.id}`);

  await button(page, "Choose table").click();
  await tapPlace(page, "A1");
  await button(page, "Hold this table").click();
  await button(page, "Pay ¥1,000").click();
  await page.waitForURL(/sandbox/);
  await button(page, "Pay ¥1,000").click();

  await expect(page.getByRole("heading", { name: "Table A1 is yours" })).toBeVisible();
  await expect(shown(page, "Mia is your manager")).toBeVisible();
  await screenshot(page, "result-deposit");
  const [booking] = (await ana.call(api.listMyBookings)).items;
  expect(booking).toMatchObject({ state: "locked", table: { depositFen: 100_000 } });

  await button(page, "Open outing").click();
  await page.getByRole("switch", { name: /Public outing/ }).click();
  await expect
    .poll(async () => (await ana.call(api.getOuting, { params: { id: booking.outingId } })).visibility)
    .toBe("public");

  await page.goto("messages");
  await expect(shown(page, /Mia/).first()).toBeVisible();

  await page.goto("me/bookings");
  await expect(shown(page, "Locked")).toBeVisible();
  await screenshot(page, "bookings");
  await page.waitForLoadState("networkidle");
  await page.context().setOffline(true);
  await button(page, "Pass").click();
  await expect(page.getByRole("img", { name: "QR pass for table A1" })).toBeVisible();
  await screenshot(page, "pass");
});

test("check 5: seat race", async ({ world, openApp }) => {
  const event = await world.event();
  const people = [await world.person("Ana"), await world.person("Ben")];
  const pages = await Promise.all(people.map((who) => openApp(who, `events/${event.id}/map?pick=seats`)));
  await Promise.all(pages.map((page) => expectDrawn(page, "S1", "free")));

  const statuses = await Promise.all(
    pages.map(async (page) => {
      const [answer] = await Promise.all([page.waitForResponse(/\/seats\/.*\/hold/), tapPlace(page, "S1")]);
      return answer.status();
    }),
  );
  expect(statuses.toSorted()).toEqual([200, 409]);
  const [winner, loser] = statuses[0] === 200 ? pages : pages.toReversed();
  await expect(shown(loser, "Just taken — pick another")).toBeVisible();
  await expectDrawn(loser, "S1", "held");
  await expectDrawn(winner, "S1", "mine");

  await button(winner, "Show as a list").click();
  await winner.getByRole("checkbox", { name: /Seat S2/ }).click();
  await expect(button(winner, "Check out · ¥1,200")).toBeEnabled();
  await screenshot(winner, "seat-list");
  await winner.getByRole("checkbox", { name: /Seat S1/ }).click();
  await expectDrawn(loser, "S1", "free");

  await button(winner, "Check out · ¥600").click();
  await expect(shown(winner, "Balcony · S2")).toBeVisible();
  await button(winner, "Pay ¥600").click();
  await winner.waitForURL(/sandbox/);
  await button(winner, "Pay ¥600").click();
  await expect(winner.getByRole("heading", { name: "Your tickets are ready" })).toBeVisible();
  await expectDrawn(loser, "S2", "taken");
});

test("with no WebGL the map still draws, zooms and pans; when what fits is gone, a guest can wait", async ({
  world,
  openApp,
}) => {
  const event = await world.event();
  const [ana, ben] = [await world.person("Ana"), await world.person("Ben")];
  const outing = await world.lockTable(ben, event.tables[1]);
  const page = await openApp(ana, "/health");
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      return kind.startsWith("webgl") ? null : getContext.call(this, kind, ...rest);
    };
  });
  await page.goto(`events/${event.id}/map`);
  await expectDrawn(page, "A2", "taken");
  await expectDrawn(page, "A1", "free");

  const fitted = await boxOfPlace(page, "A2");
  await page.mouse.move(fitted.x + fitted.width / 2, fitted.y);
  await page.mouse.wheel(0, -200);
  await expect.poll(async () => (await boxOfPlace(page, "A2")).width).toBeGreaterThan(fitted.width * 1.4);
  const zoomed = await boxOfPlace(page, "A2");
  await page.mouse.down();
  await page.mouse.move(fitted.x + fitted.width / 2 + 90, fitted.y, { steps: 6 });
  await page.mouse.up();
  await expect.poll(async () => (await boxOfPlace(page, "A2")).x).toBeGreaterThan(zoomed.x + 40);
  await expectDrawn(page, "A1", "free");
  await button(page, "Show the whole plan").click();
  await expect.poll(async () => (await boxOfPlace(page, "A2")).width).toBeCloseTo(fitted.width, 0);

  await button(page, "Party size").click();
  await page.getByRole("textbox", { name: "Party size" }).fill("30");
  await button(page, "Show tables").click();
  await button(page, "Clear filters").click();
  await expect(shown(page, "2 tables free")).toBeVisible();

  await button(page, "Party size").click();
  await page.getByRole("textbox", { name: "Party size" }).fill("5");
  await page.getByRole("textbox", { name: "Budget" }).fill("6.000");
  await button(page, "Show tables").click();
  await expect(page.getByRole("dialog").getByRole("alert")).toBeVisible();
  await screenshot(page, "filter");
  await page.getByRole("textbox", { name: "Budget" }).fill("¥６,０００");
  await button(page, "Show tables").click();
  await screenshot(page, "all-gone");
  await button(page, "Tell me when one frees up").click();
  await expect(button(page, "Stop waiting")).toBeVisible();
  expect((await ana.call(api.getMap, { params: { id: event.id } })).wish).toEqual({ partySize: 5, budgetFen: 600_000 });

  await ben.call(api.cancelOuting, { params: { id: outing.id }, body: {} });
  await expect(shown(page, "1 table free")).toBeVisible();
  await button(page, "Show as a list").click();
  await expect(button(page, /^Table /)).toHaveText([/A2.*Free/]);

  await button(page, "Stop waiting").click();
  await expect(button(page, "Stop waiting")).toBeHidden();
  const mine = await world.lockTable(ana, event.tables[1]);
  await page.reload();
  await button(page, "Party size").click();
  await page.getByRole("textbox", { name: "Party size" }).fill("5");
  await page.getByRole("textbox", { name: "Budget" }).fill("6000");
  await button(page, "Show tables").click();
  await expect(shown(page, "You have table A2")).toBeVisible();
  await button(page, "Open outing").click();
  await expect(page).toHaveURL(new RegExp(mine.id));
});
