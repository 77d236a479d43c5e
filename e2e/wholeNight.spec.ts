import { api, expect, screenshot, test } from "./support";
import { button, payAtCheckout, shown } from "./support/outings";
import { expectDrawn, tapPlace } from "./support/plan";

async function signUp(page, phone, nickname) {
  await page.getByLabel("Phone number").fill(phone);
  await button(page, "Get a code").click();
  const [code] = /\d{6}/.exec(await page.getByText("Your code is").innerText());
  await page.keyboard.type(code);
  await page.getByLabel("Nickname").fill(nickname);
  await page.getByLabel("City").fill("Shanghai");
  await page.getByRole("checkbox").click();
  await button(page, "Continue").click();
}

test("a whole night out, from signing in to a settled bill", async ({ world, openApp }) => {
  test.slow();
  const event = await world.event({ title: "Midnight Orchard", performers: [{ name: "DJ Plum" }] });
  const manager = await world.manager(event.venueId, "Mia");
  const ana = await openApp(null);

  await test.step("sign in and reach the tabs", async () => {
    await signUp(ana, world.freshPhone(), "Ana");
    await expect(ana.getByRole("tab")).toHaveText([/Home/, /Events/, /Messages/, /Me/]);
  });

  const outingId = await test.step("open an event and start an outing", async () => {
    await ana.getByRole("tab", { name: "Events" }).click();
    await ana.getByRole("textbox", { name: /Search/ }).fill("Orchard");
    await ana.getByRole("link", { name: "Midnight Orchard" }).last().click();
    await expect(shown(ana, "DJ Plum")).toBeVisible();
    await button(ana, "Start outing").click();
    await ana.getByRole("textbox", { name: "Title" }).fill("Orchard night");
    await button(ana, "Create outing").click();
    await ana.waitForURL(/outings\/[\da-f-]{36}/);
    return /[\da-f-]{36}/.exec(ana.url())[0];
  });

  await test.step("choose a table and pay its deposit", async () => {
    await button(ana, "Book a table").click();
    await expectDrawn(ana, "A1", "free");
    await tapPlace(ana, "A1");
    await button(ana, "Hold this table").click();
    await expect(ana.getByRole("timer")).toHaveText(/^(10:00|9:\d\d)$/);
    await payAtCheckout(ana, "¥1,000");
    await expect(shown(ana, "Mia is your manager")).toBeVisible();
    await button(ana, "Open outing").click();
    await expect(button(ana, "Manager chat")).toBeVisible();
  });

  const ben = await test.step("go public and invite a friend, who signs up and pays the share", async () => {
    await ana.getByRole("switch", { name: "Public outing" }).click();
    await expect(shown(ana, /^Public$/)).toBeVisible();
    await button(ana, "Invite friends").click();
    await expect(ana.getByRole("img", { name: "QR code of the invite link" })).toBeVisible();
    await screenshot(ana, "invite");
    const page = await openApp(null, await ana.getByTestId("invite-link").innerText());
    await ana.goBack();

    await page.getByRole("link", { name: "Continue in the browser" }).click();
    await signUp(page, world.freshPhone(), "Ben");
    await button(page, "Pay ¥250 share and join").click();
    await payAtCheckout(page, "¥250");
    await button(page, "Open outing").click();
    await expect(shown(ana, "Who's going · 2/4")).toBeVisible();
    return page;
  });

  await test.step("the manager adds an item, which both see at once", async () => {
    await world.advanceTo(event.startsAt);
    for (const page of [ana, ben]) await button(page, "Bill").click();
    const mia = await openApp(manager, `floor/${outingId}`);
    await button(mia, "Add item").click();
    await mia.getByRole("textbox", { name: "Item", exact: true }).fill("Champagne");
    await mia.getByRole("textbox", { name: "Price each" }).fill("1,200");
    await mia.getByRole("dialog").getByRole("button", { name: /^Add/ }).click();
    for (const page of [ana, ben]) await expect(shown(page, /Champagne/)).toBeVisible();
  });

  await test.step("request payment; each pays, and the outing is settled", async () => {
    await world.advanceTo(event.endsAt);
    await ana.reload();
    await button(ana, "Request payment").click();
    await button(ana, "Send requests for ¥1,750").click();
    for (const [page, amount] of [
      [ben, "¥750"],
      [ana, "¥1,000"],
    ]) {
      await page.goto(`outings/${outingId}`);
      await button(page, `Pay ${amount}`).click();
      await page.waitForURL(/requests/);
      await button(page, `Pay ${amount}`).click();
      await payAtCheckout(page, amount);
      await expect(shown(page, "Paid, thank you")).toBeVisible();
    }
    await ana.goto("me/outings");
    await ana.getByRole("link", { name: /Orchard night.*Settled/ }).click();
    await expect(shown(ana, "All settled")).toBeVisible();
    await screenshot(ana, "outing-settled");
    await ana.goto("me/bookings");
    await expect(shown(ana, /A1/)).toBeVisible();
    expect(await world.admin.call(api.audit)).toMatchObject({ ok: true, problems: [] });
  });
});
