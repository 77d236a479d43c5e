import { party } from "../apps/server/src/testing/party";
import { api, expect, screenshot, test } from "./support";
import { button, marked, shown } from "./support/outings";

const MENU = [
  { name: "Champagne", category: "Bottles", unitFen: 128_000 },
  { name: "Single malt, 12 years", category: "Bottles", unitFen: 168_000 },
  { name: "Fruit platter", category: "Food", unitFen: 28_800 },
  { name: "Soda", category: "Mixers", unitFen: 3_000 },
];
const API_CALLS = (url) => !url.pathname.startsWith("/app/");

async function addFromMenu(page, name) {
  await button(page, "Add item").click();
  await button(page.getByRole("dialog"), new RegExp(`^${name}`)).click();
  await button(page, /^Add · /).click();
}

/** Gives the page a camera that sees this picture. */
const showToCamera = (page, png) =>
  page.evaluate(
    async (source) => {
      const picture = Object.assign(new Image(), { src: source });
      await picture.decode();
      const canvas = Object.assign(document.createElement("canvas"), { width: 640, height: 480 });
      const pen = canvas.getContext("2d");
      setInterval(() => {
        pen.fillStyle = "white";
        pen.fillRect(0, 0, 640, 480);
        pen.drawImage(picture, 140, 60, 360, 360);
      }, 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream(10);
    },
    `data:image/png;base64,${png.toString("base64")}`,
  );

test("a manager scans a party in, deals with its questions and hands it over", async ({ world, openApp }) => {
  const { event, host, manager, outing, params, add, bill } = await party(world, { free: 2 });
  const colleague = await world.manager(event.venueId, "Wen");
  await world.lockTable(await world.person("Mina"), event.tables[1]);
  await world.advanceTo(event.startsAt);
  const guest = await openApp(host, `outings/${outing.id}/pass`);
  const pass = await guest.getByRole("img", { name: /A1/ }).screenshot();

  const page = await openApp(manager, "floor", { permissions: ["camera"], colorScheme: "dark" });
  const elsewhere = [];
  page.on(
    "request",
    (request) => /^http/.test(request.url()) && !request.url().startsWith(world.url) && elsewhere.push(request.url()),
  );
  await expect(marked(page, "floor-table")).toHaveText([/A1.*Party of 3.*Not here yet/, /A2.*Wen/]);
  await page.getByRole("radio", { name: "My tables" }).click();
  await expect(marked(page, "floor-table")).toHaveText([/A1/]);
  await showToCamera(page, pass);
  await button(page, "Scan a pass").click();
  await expect(page.getByText("Table A1 is checked in")).toBeVisible();
  expect(elsewhere).toEqual([]);
  await screenshot(page, "scan");
  await page.getByRole("textbox", { name: "Or type the code" }).fill("wrong");
  await button(page, "Check").click();
  await expect(page.getByText("That pass isn't one of your venue's.")).toBeVisible();

  await page.goto("floor");
  await add(30_000, 3);
  await guest.goto(`outings/${outing.id}/bill`);
  await marked(guest, "bill-item").click();
  await button(guest, "Question this item").click();
  await expect(marked(page, "floor-table").first()).toContainText(/¥900 of ¥3,000.*In at.*1 question/);
  await screenshot(page, "board");
  await marked(page, "floor-table").first().click();
  await marked(page, "bill-item").click();
  await button(page, "Answer").click();
  await button(page, "Checked: it was served").click();
  await button(page, "Send the answer").click();
  await expect(button(guest, "Question this item")).toBeVisible();

  await marked(page, "bill-item").click();
  await button(page, "Edit").click();
  await button(page, "Decrease Quantity").click();
  await button(page, "Save the change").click();
  await expect(page.getByText("Fill this in.")).toBeVisible();
  await button(page, "Wrong quantity").click();
  await screenshot(page, "edit", { width: 360 });
  await page.keyboard.press("Escape");
  await button(page, "Keep editing").click();
  await button(page, "Save the change").click();
  await expect(marked(page, "bill-item")).toContainText(/¥600.*Edited/);
  await marked(page, "bill-item").click();
  await button(page, "Void").click();
  await button(page, "On the house").click();
  await button(page, "Void this item").click();
  await expect(marked(page, "bill-item")).toContainText("Voided");
  expect((await bill()).subtotalFen).toBe(0);

  await button(page, "Hand over").click();
  await button(page, /Wen/).click();
  await button(page, "Hand over").last().click();
  await expect(page.getByText("Wen runs this table and its bill.")).toBeVisible();
  expect((await colleague.call(api.getBill, { params })).viewer.canAddItems).toBe(true);
});

test("a manager's night through a loss of signal, a restart and a lost reply", async ({ world, openApp }) => {
  const { event, manager, outing, bill, request } = await party(world, { free: 1 });
  await world.admin.call(api.replaceMenu, { params: { id: event.venueId }, body: { items: MENU } });
  await world.advanceTo(event.startsAt);
  const names = async () => (await bill()).items.map(({ name }) => name);

  const page = await openApp(manager, "floor", { width: 360 });
  const context = page.context();
  // No socket from here on, so that a lost reply leaves the phone truly unsure.
  await context.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await context.route(/socket\.io/, (route) => route.abort());
  await page.goto(`floor/${outing.id}`);
  await button(page, "Check in").click();
  await expect(marked(page, "floor-table")).toContainText("In at");
  await expect.poll(() => page.evaluate(() => localStorage.getItem("answers"))).toMatch(/Fruit platter/);

  const loseSignal = () => context.route(API_CALLS, (route) => route.abort());
  await loseSignal();
  await addFromMenu(page, "Champagne");
  await addFromMenu(page, "Soda");
  await expect(marked(page, "unsent-item")).toHaveText([/Champagne.*Unsent/, /Soda.*Unsent/]);
  await page.reload();
  await button(page, "Add item").click();
  await screenshot(page, "menu", { colorScheme: "dark" });
  await button(page, /^Single malt/).click();
  await button(page, "Increase Quantity").click();
  await button(page, "Add · ¥3,360").click();
  await button(page, "Yes, ¥3,360").click();
  await expect(marked(page, "unsent-item")).toHaveCount(3);
  await screenshot(page, "unsent", { colorScheme: "dark" });
  expect(await names()).toEqual([]);

  let lostReplies = 0;
  const loseReply = async (route) => {
    await route.fetch();
    lostReplies += 1;
    await route.abort();
  };
  await context.route("**/bill/items", loseReply, { times: 1 });
  await context.unroute(API_CALLS);
  await expect(marked(page, "unsent-item")).toHaveCount(0, { timeout: 20_000 });
  expect(lostReplies).toBe(1);
  expect(await names()).toEqual(["Champagne", "Soda", "Single malt, 12 years"]);

  // The bill closes while an item waits, and the manager's sign-in runs out meanwhile.
  await loseSignal();
  await addFromMenu(page, "Fruit platter");
  await addFromMenu(page, "Soda");
  await page.goto("settings");
  await button(page, /^Sign out/).click();
  await expect(page.getByRole("dialog")).toContainText("2 items aren't on their bills yet.");
  await button(page, "Cancel").click();
  await world.advanceTo(event.endsAt);
  await request();
  await context.clearCookies();
  await context.unroute(API_CALLS);
  await page.reload();
  await expect(page.getByRole("textbox", { name: /phone/i })).toBeVisible();
  const { demoCode: code } = await world.call(api.requestCode, { body: { phone: manager.phone } });
  await context.request.post(api.verifyCode.path, { data: { phone: manager.phone, code, useCookie: true } });
  await page.goto(`floor/${outing.id}`);

  const unsent = marked(page, "unsent-item");
  await expect(unsent).toHaveText([/Fruit platter.*Refused.*This bill is closed/, /Soda.*Refused/]);
  const secondTry = page.waitForResponse("**/bill/items");
  await button(unsent.last(), "Send again").click();
  expect((await secondTry).status()).toBe(409);
  await button(unsent.last(), "Discard").click();
  await button(page.getByRole("dialog"), "Discard").click();
  await expect(unsent).toHaveText([/Fruit platter/]);
  await screenshot(page, "refused");
  await button(page, "Reopen bill").click();
  await button(page, "Items were waiting for signal").click();
  await button(page.getByRole("dialog"), "Reopen bill").click();
  await expect(marked(page, "bill-item")).toHaveCount(4);
  await expect(marked(page, "unsent-item")).toHaveCount(0);
  expect(await names()).toEqual(["Champagne", "Soda", "Single malt, 12 years", "Fruit platter"]);
});

test("a manager takes a table that locked outside working hours", async ({ world, openApp }) => {
  const inHours = async (hours) => new Date((await world.now()) + hours * 3_600_000).toISOString().slice(11, 16);
  const venue = await world.venue({ timeZone: "UTC", workingHours: { from: await inHours(2), to: await inHours(4) } });
  const { manager, outing, read } = await party(world, { venueId: venue.id });
  const page = await openApp(manager, `floor/${outing.id}`);
  await expect(shown(page, "No manager yet")).toBeVisible();
  await button(page, "Take this table").click();
  await expect(button(page, /^Message the party/)).toBeVisible();
  await expect(button(page, "Take this table")).toBeHidden();
  expect((await read()).booking.manager.id).toBe(manager.id);
});
