import { setTimeout } from "node:timers/promises";
import type { Page, WebSocketRoute } from "@playwright/test";
import sharp from "sharp";
import { connectSocket } from "../apps/server/src/testing/sockets";
import { api, expect, screenshot, test } from "./support";
import { audit } from "./support/audit";

/** Carries a page's socket, so that the test can cut it or lose one announcement. */
async function tapLine(page: Page) {
  const line = { up: true, lose: "", open: [] as WebSocketRoute[] };
  await page.routeWebSocket(/socket\.io/, async (client) => {
    while (!line.up) await setTimeout(50);
    const server = client.connectToServer();
    server.onMessage((frame) => (line.lose && String(frame).includes(line.lose) ? undefined : client.send(frame)));
    line.open.push(client, server);
  });
  const cut = () => {
    line.up = false;
    return Promise.all(line.open.splice(0).map((end) => end.close()));
  };
  return Object.assign(line, { cut });
}

const said = (page: Page) => page.getByTestId("said").filter({ visible: true });
const composer = (page: Page) => page.getByRole("textbox", { name: "Message" });
const press = (page: Page, name: string) => page.getByRole("button", { name, exact: true }).click();

/** By position: a recycling list keeps no order in the DOM. */
const transcript = (page: Page) =>
  said(page).evaluateAll((bubbles) =>
    bubbles
      .toSorted((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((bubble) => bubble.textContent),
  );

async function write(page: Page, text: string) {
  await composer(page).fill(text);
  await press(page, "Send");
}

test("a guest and their manager talk through a dropped connection", async ({ world, openApp }) => {
  const event = await world.event();
  const mia = await world.manager(event.venueId, "Mia");
  const ana = await world.person("Ana");
  await world.lockTable(ana, event.tables[0]);

  const [guest, manager] = await Promise.all([openApp(ana, "../health"), openApp(mia, "messages")]);
  const line = await tapLine(guest);
  await guest.goto("messages");
  await expect(guest.getByText("Mia · Table A1")).toBeVisible();
  await screenshot(guest, "inbox");
  await guest.getByRole("link", { name: /Mia · Table A1/ }).click();
  await expect(guest.getByText(/1 person · Min. spend ¥3,000/)).toBeVisible();
  await expect(said(guest)).toHaveText([/^Hi Ana, I'm Mia/]);

  await press(guest, "More ice");
  await expect(guest.getByText(/· Sent$/)).toBeVisible();
  await expect(manager.getByText("Waiting")).toBeVisible();
  await screenshot(manager, "inbox-staff", { width: 360, colorScheme: "dark" });
  await manager.getByRole("link", { name: /Table A1 · Ana/ }).click();
  await expect(guest.getByText(/· Read$/)).toBeVisible();
  await composer(manager).fill("One mo");
  await expect(guest.getByText("Mia is typing…")).toBeVisible();
  await screenshot(manager, "thread-staff", { width: 360, colorScheme: "dark" });

  await line.cut();
  await write(guest, "We are at the door");
  await expect(guest.getByText(/^Not sent\. It goes/)).toBeVisible();
  await screenshot(guest, "thread-unsent", { width: 360 });
  await write(manager, "One moment");
  await press(manager, "Mark done: More ice");
  await press(manager, "Saved replies");
  await expect(manager.getByText("Coming right over.")).toBeVisible();
  await screenshot(manager, "saved-replies");
  await manager.getByText("Coming right over.").click();
  await expect(manager.getByText(/· Sent$/)).toHaveCount(2);

  line.up = true;
  const conversation = ["More ice", "One moment", "Coming right over.", "We are at the door"];
  for (const page of [guest, manager])
    await expect.poll(async () => (await transcript(page)).slice(1), { timeout: 15_000 }).toEqual(conversation);
  await expect(guest.getByText("Done", { exact: true })).toBeVisible();

  line.lose = "Lost on the way";
  await write(manager, "Lost on the way");
  await write(manager, "Shows the gap");
  await expect.poll(async () => (await transcript(guest)).slice(-2)).toEqual(["Lost on the way", "Shows the gap"]);

  const picture = sharp({ create: { width: 600, height: 400, channels: 3, background: "#7c3aed" } });
  await guest.route("**/media", (route) => route.abort(), { times: 1 });
  const [chooser] = await Promise.all([guest.waitForEvent("filechooser"), press(guest, "Send a photo")]);
  await chooser.setFiles({ name: "door.png", mimeType: "image/png", buffer: await picture.png().toBuffer() });
  await press(guest, "Try again");
  for (const page of [manager, guest])
    await expect(page.locator('img[alt="Photo"][src*="/media/"]')).toBeInViewport({ ratio: 0.9 });
  await screenshot(guest, "thread");

  await line.cut();
  await write(guest, "Written before a restart");
  await composer(guest).fill("Half a thought");
  line.up = true;
  await guest.reload();
  await expect(composer(guest)).toHaveValue("Half a thought");
  await expect(said(manager).filter({ hasText: "Written before a restart" })).toHaveCount(1);

  await test.step("the manager saves a reply, which outlasts closing the sheet, and deletes it", async () => {
    const field = manager.getByLabel("New saved reply");
    await press(manager, "Saved replies");
    await field.fill("Cake at midnight");
    await press(manager, "Close");
    await press(manager, "Saved replies");
    await press(manager, "Save");
    await expect(field).toHaveValue("");
    await press(manager, "Cake at midnight");
    await expect(said(guest).filter({ hasText: "Cake at midnight" })).toBeVisible();
    await press(manager, "Saved replies");
    await press(manager, "Delete saved reply: Cake at midnight");
    await expect(manager.getByRole("dialog").getByText("Cake at midnight")).toBeHidden();
  });
});

test("a member copies, reports and blocks from a thread, and deletes an unsent message", async ({ world, openApp }) => {
  const [ana, ben] = [await world.person("Ana"), await world.person("Ben")];
  const outing = await world.lockTable(ana, (await world.event()).tables[0]);
  await world.join(ben, outing);
  const { id: threadId } = (await ana.call(api.listThreads)).items.find(({ kind }) => kind === "outing");
  const text = `Cheap tickets at https://example.com/${"x".repeat(80)}`;
  const bensPhone = await connectSocket(world.url, ben);
  await bensPhone.emit("message:send", { threadId, text, clientId: "spam" });
  bensPhone.socket.close();

  const page = await openApp(ana, "../health", { width: 360, permissions: ["clipboard-read", "clipboard-write"] });
  const line = await tapLine(page);
  await page.goto(`threads/${threadId}`);
  await said(page).click();
  expect(await audit(page)).toEqual([]);
  await press(page, "Copy text");
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(text);

  await said(page).click();
  await press(page, "View profile");
  await expect(page.getByRole("heading", { name: "Ben" })).toBeVisible();
  await page.goBack();

  await said(page).click();
  await press(page, "Report this message");
  await page.getByLabel("Details").fill("Third time tonight");
  await page.keyboard.press("Escape");
  await said(page).click();
  await press(page, "Report this message");
  await page.getByRole("radio", { name: "Spam or a scam" }).click();
  const [report] = await Promise.all([page.waitForResponse("**/reports"), press(page, "Send report")]);
  expect(report.request().postDataJSON()).toMatchObject({ kind: "message", note: "Third time tonight" });
  await expect(page.getByText("We'll look into it")).toBeVisible();

  await said(page).click();
  await press(page, "Block this person");
  expect(await audit(page)).toEqual([]);
  await press(page, "Block");
  await expect(page.getByText("Message from someone you blocked").filter({ visible: true })).toBeVisible();
  await expect(said(page)).toHaveCount(0);

  const height = async () => (await composer(page).boundingBox()).height;
  const oneLine = await height();
  await composer(page).fill("One\nTwo\nThree");
  expect(await height()).toBeGreaterThan(oneLine);
  await composer(page).fill("Never mind");
  expect(await height()).toBe(oneLine);
  await line.cut();
  await press(page, "Send");
  await press(page, "Delete");
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(said(page)).toHaveCount(0);
  line.up = true;

  await ana.call(api.cancelOuting, { params: { id: outing.id } });
  await page.goto("messages");
  await expect(page.getByRole("link", { name: /Your manager · Table A1/ })).toContainText("Cancelled");
});

test("a long thread pages back with few rows mounted, and an empty one catches up", async ({ world, openApp }) => {
  const ana = await world.person("Ana");
  const page = await openApp(ana, "../health");
  const line = await tapLine(page);
  await page.goto("messages");
  await press(page, "Contact support");
  await expect(page.getByText("How can we help?")).toBeVisible();
  await screenshot(page, "support");
  await expect.poll(() => line.open.length).toBeGreaterThan(0);
  await line.cut();

  const { threadId } = await ana.call(api.openSupportThread);
  const otherPhone = await connectSocket(world.url, ana);
  for (let number = 1; number <= 110; number++)
    await otherPhone.emit("message:send", { threadId, text: `Line ${number}`, clientId: String(number) });
  otherPhone.socket.close();
  line.up = true;
  await expect(page.getByText("Line 110", { exact: true })).toBeInViewport({ timeout: 15_000 });

  /** Opened afresh, it holds its last page only. */
  async function reopen() {
    await page.goBack();
    await press(page, "Contact support");
    await expect(page.getByText("Line 110", { exact: true })).toBeInViewport();
  }

  await test.step("an earlier page that failed is tried again, and the reader keeps their place", async () => {
    await reopen();
    await page.route(/before=/, (route) => route.abort());
    const retry = page.getByRole("button", { name: /^Earlier messages didn't load/ });
    await page.mouse.move(150, 400);
    await expect(async () => {
      await page.mouse.wheel(0, -1500);
      await expect(retry).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [50] });
    await page.unroute(/before=/);
    await retry.click();
    await expect(page.getByText("Line 60", { exact: true })).toBeAttached();
    await expect(page.getByText("Line 61", { exact: true })).toBeInViewport();
  });

  await test.step("a reader who stays at the very top gets every page", async () => {
    await reopen();
    const pinning = await page
      .getByTestId("transcript")
      .evaluate((list) => setInterval(() => [list, ...list.children].forEach((part) => (part.scrollTop = 0)), 10));
    await expect(page.getByText("Line 1", { exact: true })).toBeInViewport();
    await page.evaluate((timer) => clearInterval(timer), pinning);
  });
  expect(await said(page).count()).toBeLessThan(60);
  await press(page, "Go to the latest message");
  await expect(page.getByText("Line 110", { exact: true })).toBeInViewport();
});
