import { expect, screenshot, test } from "./support";

test("a guest buys tickets after the start, shows their QR codes and is admitted once", async ({ world, openApp }) => {
  const event = await world.event({ title: "Door Night", startsInHours: 1 });
  const [ana, manager] = [await world.person("Ana"), await world.manager(event.venueId)];
  await world.advanceTo(event.startsAt);

  const page = await openApp(ana, `events/${event.id}`);
  await expect(page.getByText("This event has started.")).toBeVisible();
  await expect(page.getByRole("button", { name: /Choose table|Start outing/ })).toHaveCount(0);
  await page.getByRole("button", { name: "Buy tickets" }).click();
  await page.getByRole("button", { name: "Increase Quantity" }).click();
  await screenshot(page, "buy-tickets");
  await page.getByRole("button", { name: "Check out · ¥600" }).click();
  await page.getByRole("button", { name: "Pay ¥600" }).click();
  await page.locator('button[value="paid"]').click();
  await page.getByRole("button", { name: /tickets/i }).click();

  await expect(page.getByRole("img", { name: "QR code for Door Night" })).toHaveCount(2);
  const printedCode = await page
    .getByText(/^(\w{4} ){3}\w{4}$/)
    .first()
    .innerText();
  await screenshot(page, "my-tickets");

  const door = await openApp(manager, "door");
  async function check(code, verdict) {
    await door.getByRole("textbox", { name: "Ticket code" }).fill(code);
    await door.getByRole("button", { name: "Check ticket" }).click();
    await expect(door.getByRole("alert").filter({ hasText: verdict })).toBeVisible();
  }
  await check("ABCD 1234", "Unknown ticket");
  await check(printedCode.toLowerCase(), /^Admitted.*Ana · General/);
  await screenshot(door, "door-admitted");
  await check(printedCode, /Already used.*It was admitted/);
  await screenshot(door, "door-used", { colorScheme: "dark", width: 360 });
});
