import { api, expect, screenshot, test } from "./support";
import { button, payAtCheckout, publishOuting, shown } from "./support/outings";

test("check 2: start outing", async ({ world, openApp }) => {
  const event = await world.event();
  const ana = await world.person("Ana");
  const page = await openApp(ana, `events/${event.id}`);
  await button(page, "Start outing").click();
  await page.getByRole("textbox", { name: "Maximum people" }).fill("31");
  await button(page, "Create outing").click();
  await expect(page.getByRole("alert")).toHaveText(["Fill this in.", "Enter a whole number from 2 to 30."]);
  await page.getByRole("textbox", { name: "Title" }).fill("Ana's birthday");
  await page.getByRole("textbox", { name: "Maximum people" }).fill("6");
  await page.reload();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Ana's birthday");
  await screenshot(page, "start-outing");
  await button(page, "Create outing").click();

  await expect(page.getByRole("heading", { name: "Ana's birthday" })).toBeVisible();
  await expect(shown(page, /^Private$/)).toBeVisible();
  await expect(shown(page, "Who's going · 1/6")).toBeVisible();
  await expect(page.getByRole("switch", { name: "Public outing" })).toBeDisabled();
  await screenshot(page, "outing-plan");

  // Friends are bound by the terms that they join on, so those can be set before there is a table.
  await button(page, /^Split terms/).click();
  await page.getByRole("switch", { name: "Share the deposit" }).click();
  await page.getByRole("textbox", { name: "Cap per guest" }).fill("1,200");
  await button(page, "Save split").click();
  await expect(button(page, "Save split")).toBeHidden();
  await page.goBack();
  await expect(button(page, /^Split terms/)).toContainText("Deposit shared · at most ¥1,200 a guest");

  const [{ id }] = (await ana.call(api.listMyOutings)).items;
  await ana.call(api.holdTable, { params: { id: event.tables[1].id }, body: { outingId: id } });
  await expect(button(page, "Pay ¥1,500 deposit")).toBeVisible();
  await screenshot(page, "outing-held", { colorScheme: "dark", width: 360 });
  await world.advance(600);
  await expect(button(page, "Book a table")).toBeVisible();

  await button(page, "Edit outing").click();
  await page.getByRole("textbox", { name: "Note" }).fill("Meet at the north gate");
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Ana's birthday" })).toBeVisible();
  await expect(shown(page, "Meet at the north gate")).toBeVisible();

  await page.goto("me");
  await button(page, "My outings").click();
  await expect(page.getByRole("link", { name: /Ana's birthday.*5 seats left.*Private/ })).toBeVisible();
});

test("check 6: shared table join", async ({ world, openApp }) => {
  const event = await world.event();
  await world.manager(event.venueId, "Mia");
  const body = { title: "Room for three", capFen: 80_000 };
  const outing = await publishOuting(world, await world.person("Ana"), event.tables[0], body);
  const page = await openApp(await world.person("Ben"), `outings/${outing.id}`);

  await expect(shown(page, "Paid by the initiator")).toBeVisible();
  await expect(shown(page, "Likely total for your night: ¥500 – ¥800")).toBeVisible();
  await screenshot(page, "outing-visitor");
  await button(page, "Pay ¥250 share and join").click();
  await payAtCheckout(page, "¥250");
  await button(page, "Open outing").click();
  await expect(page.getByRole("link", { name: /Ben \(you\).*Paid ¥250 share/ })).toBeVisible();
  await expect(shown(page, "Who's going · 2/4")).toBeVisible();
  await screenshot(page, "outing-member", { width: 360 });
});

test("leaving, removing and cancelling each say first what comes back", async ({ world, openApp }) => {
  const event = await world.event();
  const people = [];
  for (const name of ["Ana", "Ben", "Cai", "Dee"]) people.push(await world.person(name));
  const [ana, ben] = people;
  const outing = await world.lockTable(ana, event.tables[0]);
  for (const friend of people.slice(1)) await world.join(friend, outing);
  const [anas, bens] = await Promise.all([ana, ben].map((who) => openApp(who, `outings/${outing.id}`)));
  await expect(shown(anas, "Who's going · 4/4")).toBeVisible();
  await screenshot(anas, "outing-initiator", { height: 1400 });

  await anas.getByRole("switch", { name: "Joiners pay a share" }).click();
  await expect(shown(anas, "Joining is free")).toBeVisible();

  await button(bens, "Leave outing").click();
  await expect(bens.getByRole("dialog")).toContainText("Your ¥250 share comes back");
  await button(bens, "Leave").click();
  await expect(shown(anas, "Who's going · 3/4")).toBeVisible();

  await button(anas, "Remove Cai").click();
  await expect(anas.getByRole("dialog")).toContainText("Their ¥250 share is refunded");
  await button(anas, "Remove").click();
  await expect(shown(anas, "Who's going · 2/4")).toBeVisible();

  await world.advanceTo(outing.booking.cutOffAt);
  await world.advance(60);
  await button(anas, "Cancel outing").click();
  const sheet = anas.getByRole("dialog");
  await expect(sheet).toContainText(/Deposit back to you¥0.*keeps the ¥1,000 deposit.*Share back to Dee¥250/);
  await screenshot(anas, "outing-cancel");
  await sheet.getByRole("button", { name: "Cancel outing" }).click();
  await expect(shown(anas, "This outing was cancelled")).toBeVisible();
  await button(anas, "Refunds").click();
  await expect(shown(anas, "The venue kept the ¥1,000 deposit.")).toBeVisible();
  await expect(shown(anas, "¥250 to Dee")).toBeVisible();
});

test("an invite leads to a private outing and a free join, until it is reset", async ({ world, openApp }) => {
  const { id: eventId } = await world.event({ title: "霓虹之夜" });
  const host = await world.person("小雷");
  const outing = await host.call(api.startOuting, { body: { eventId, title: "周五喝一杯", maxPeople: 4 } });
  const page = await openApp(await world.person("阿美"), `/i/${outing.inviteCode}`, { locale: "zh-CN", width: 360 });
  await screenshot(page, "invite-landing-zh");
  await page.getByRole("link", { name: "在浏览器中继续" }).click();
  await button(page, "加入").click();
  await expect(shown(page, "阿美（我）")).toBeVisible();
  await screenshot(page, "outing-zh", { colorScheme: "dark" });

  const inviting = await openApp(host, `outings/${outing.id}/invite`, {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await button(inviting, "Reset link").click();
  await button(inviting.getByRole("dialog"), "Reset link").click();
  await expect(shown(inviting, "The link is new")).toBeVisible();
  await button(inviting, "Copy link").click();
  const { inviteCode } = await host.call(api.getOuting, { params: { id: outing.id } });
  await expect.poll(() => inviting.evaluate(() => navigator.clipboard.readText())).toBe(`${world.url}/i/${inviteCode}`);
  await page.goto(`i/${outing.inviteCode}`);
  await expect(shown(page, "这个邀请已失效")).toBeVisible();
});
