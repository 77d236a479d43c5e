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

test("a pull shows what is new, and every next thing can be reached", async ({ world, openApp }) => {
  const ana = await world.person("Ana", { isFeaturedHost: true });
  for (const title of ["Early set", "Main set", "After hours"]) {
    const { tiers } = await world.event({ title, startsInHours: 5 });
    await world.pay(ana, { kind: "ticket", tierId: tiers[0].id, qty: 1 });
  }
  const page = await openApp(ana);
  const tickets = page.getByRole("link", { name: /Your ticket/ });
  await expect(tickets).toHaveCount(2);
  await page.getByRole("button", { name: "Show 1 more" }).click();
  await expect(tickets).toHaveCount(3);
  await page.getByRole("button", { name: "Show fewer" }).click();

  await world.event({ title: "Just announced" });
  await ana.call(api.createPost, { body: { text: "Doors at ten" } });
  const finger = await page.context().newCDPSession(page);
  const touch = (type, ...ys) =>
    finger.send("Input.dispatchTouchEvent", { type, touchPoints: ys.map((y) => ({ x: 180, y })) });
  await expect(page.getByText(/Just announced|Doors at ten/)).toHaveCount(0);
  await touch("touchStart", 120);
  for (const y of [160, 220, 300]) await touch("touchMove", y);
  await touch("touchEnd");
  await expect(page.getByText(/Just announced|Doors at ten/)).toHaveCount(2);
});
