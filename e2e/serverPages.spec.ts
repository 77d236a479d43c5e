import { hostedLoginLinks } from "@nightlife/contract";
import { consoleTable } from "../apps/server/src/features/console/table";
import { party } from "../apps/server/src/testing/party";
import { upload } from "../apps/server/src/testing/pictures";
import { connectSocket } from "../apps/server/src/testing/sockets";
import { api, expect, screenshot, test } from "./support";
import { audit } from "./support/audit";
import { loggedErrors } from "./support/loggedErrors";

const LONG_TITLE = "Wolfeschlegelsteinhausenbergerdorff 周六深夜电子音乐狂欢派对";
const LOOKS = [
  { locale: "en-US", colorScheme: "light", viewport: { width: 1280, height: 800 } },
  { locale: "zh-CN", colorScheme: "dark", viewport: { width: 360, height: 740 } },
];

/** Something for every page to show, under long names. */
async function setScene(world) {
  const venue = await world.venue({ name: LONG_TITLE, address: LONG_TITLE });
  const past = await party(world, { free: 1, title: LONG_TITLE, venueId: venue.id });
  await past.drink(400_000);
  await past.request();
  await world.advance(49 * 3600);
  const performers = [{ name: "DJ Wolfeschlegelsteinhausen", bio: "", photoUrl: "" }];
  const { event, host, outing } = await party(world, { title: LONG_TITLE, venueId: venue.id, performers });

  const guest = await world.person("Wolfeschlegelsteinha");
  const order = await guest.call(api.placeOrder, { body: { kind: "ticket", tierId: event.tiers[0].id, qty: 1 } });
  await host.call(api.report, { body: { kind: "person", targetId: guest.id, reason: "spam", note: LONG_TITLE } });
  const { threadId } = await guest.call(api.openSupportThread);
  const { socket, emit } = await connectSocket(world.url, guest);
  await emit("message:send", { threadId, imageUrl: (await upload(world, guest)).url, clientId: "1" });
  await emit("message:send", { threadId, text: LONG_TITLE.repeat(5), clientId: "2" });
  socket.close();

  const ids = { venues: venue.id, events: event.id, people: guest.id, support: threadId, money: venue.id };
  const consolePages = consoleTable
    .filter(({ method, path }) => method === "GET" && !/(console\/?|sign-in|csv)$/.test(path))
    .map(({ path }) => `${path.replace(":id", ids[path.split("/")[2]])}?night=${past.event.night}`);
  const login = new URLSearchParams({
    redirect_uri: hostedLoginLinks.phoneReturn,
    state: "state",
    code_challenge: "c".repeat(43),
    code_challenge_method: "S256",
  });
  return [
    ...consolePages,
    `/console/events/${past.event.id}/parties`,
    `${hostedLoginLinks.page}?${login}`,
    ...[hostedLoginLinks.page, "/terms", "/privacy", `/i/${outing.inviteCode}`, "/i/reset", order.payUrl],
  ];
}

test("every page that the server draws passes the audit and logs no error", async ({ world, browser }) => {
  const paths = await setScene(world);
  for (const look of LOOKS) {
    const context = await browser.newContext({ baseURL: world.url, ...look });
    const page = await context.newPage();
    const errors = loggedErrors(page);
    await page.goto("/console");
    expect(await audit(page)).toEqual([]);
    await page.locator("[name=phone]").fill(world.admin.phone);
    await page.keyboard.press("Enter");
    await page.locator("[name=code]").fill(await page.locator(".banner strong").innerText());
    await page.keyboard.press("Enter");
    await page.waitForURL(/events/);

    for (const [index, path] of paths.entries()) {
      const response = await page.goto(path);
      expect(response.headers()["content-type"], path).toContain("text/html");
      expect(response.ok(), path).toBe(!/\*|reset$|login$/.test(path));
      await page.locator("details").evaluateAll((folds) => folds.forEach((fold) => (fold.open = true)));
      expect.soft(await audit(page), path).toEqual([]);
      await screenshot(page, `page-${look.locale}-${index}`);
    }
    await page.goto(paths.find((path) => path.includes("code_challenge")));
    await page.locator("[name=phone]").fill(world.freshPhone());
    await page.keyboard.press("Enter");
    await page.locator("[name=code]").fill("1");
    await page.keyboard.press("Enter");
    await expect(page.getByRole("alert")).toBeVisible();
    expect(await audit(page), "a wrong code").toEqual([]);
    await screenshot(page, `page-${look.locale}-wrong-code`);
    expect(errors).toEqual([]);
    await context.close();
  }
});
