import { api, expect, screenshot, test } from "./support";

test("check 1: empty Home", async ({ world, openApp }) => {
  const event = await world.event({ title: "Opening Night" });
  const ana = await world.person("Ana");
  const page = await openApp(ana);
  const hot = page.getByTestId("hot-events").getByRole("link");
  await expect(hot).toHaveText([/Opening Night/]);
  await expect(page.getByText("No outings yet — start one")).toBeVisible();
  await screenshot(page, "home-empty");

  await test.step("its button starts an outing", async () => {
    await page.getByRole("button", { name: "Start outing" }).click();
    await expect(page).toHaveURL(/outings\/new/);
  });

  await test.step("a running hold is on top on the way back, and leads to paying", async () => {
    await ana.call(api.holdTable, { params: { id: event.tables[0].id } });
    await page.goBack();
    await page.getByRole("link", { name: /Table A1 is held for \d+:\d\d/ }).click();
    await expect(page.getByRole("button", { name: "Pay ¥1,000" })).toBeVisible();
  });
});
