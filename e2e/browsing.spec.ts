import { api, expect, screenshot, test } from "./support";
import { button, publishOuting, shown } from "./support/outings";

test("a guest filters and searches outings, sees seats go, and joins in two taps", async ({ world, openApp }) => {
  await world.event();
  const venueId = (await world.venue({ city: "Hangzhou" })).id;
  const { tables } = await world.event({ venueId });
  const [ana, lei] = [await world.person("Ana", { isFeaturedHost: true }), await world.person("小雷")];
  const techno = await publishOuting(world, ana, tables[0], { title: "Techno table" });
  await publishOuting(world, lei, tables[1], { title: "周五生日派对", sharesEnabled: false });
  const page = await openApp(await world.person("Ben"), "outings");
  const card = (name) => page.getByRole("link", { name });

  await button(page, "City").click();
  await page.getByRole("radio", { name: "Hangzhou" }).click();
  await expect(card("Techno table")).toContainText(/Ana.*3 seats left.*Public.*¥250 share/);
  await screenshot(page, "browse");
  await world.join(await world.person(), techno);
  await expect(card("Techno table")).toContainText("2 seats left");
  await screenshot(page, "browse-dark", { colorScheme: "dark", width: 360 });
  await ana.call(api.changeOuting, { params: { id: techno.id }, body: { visibility: "private" } });
  await expect(card("Techno table")).toBeHidden();

  await button(page, "Seats").click();
  await page.getByRole("radio", { name: "6 or more seats" }).click();
  await expect(shown(page, "No outings match")).toBeVisible();
  await button(page, "Clear filters").click();
  const search = page.getByRole("textbox", { name: "Search outings" });
  await search.fill("A pasted essay. ".repeat(20));
  await expect(shown(page, "No outings match")).toBeVisible();
  await search.fill("生日派对");
  await card("周五生日派对").click();
  await page.getByRole("button", { name: "Join", exact: true }).click();
  await expect(shown(page, "Ben (you)")).toBeVisible();

  await page.goBack();
  await expect(card("周五生日派对")).toContainText("You're in");
  await button(page, "Start outing").click();
  await card("Test Night").first().click();
  await expect(button(page, "Create outing")).toBeVisible();
});
