import { api, expect, screenshot, test } from "./support";

test("check 10: membership", async ({ world, openApp }) => {
  const event = await world.event();
  const ana = await world.person("Ana");
  const expiresAt = new Date((await world.now()) + 90 * 86_400_000).toISOString();
  const coupon = await world.admin.call(api.issueCoupon, {
    body: { userId: ana.id, title: "Members' night", discountFen: 5_000, memberOnly: true, expiresAt },
  });
  const { id: tierId } = event.tiers.find(({ name }) => name === "General");
  const tooEarly = world.pay(ana, { kind: "ticket", tierId, qty: 1, couponId: coupon.id });
  await expect(tooEarly).rejects.toMatchObject({ code: "coupon_members_only" });

  const second = await openApp(ana, "membership", { locale: "zh-CN", colorScheme: "dark", width: 360 });
  await second.getByRole("button", { name: "恢复购买" }).click();
  await expect(second.getByText("没有可恢复的有效会员。")).toBeVisible();
  await screenshot(second, "membership-zh");

  const page = await openApp(ana, "membership");
  await expect(page.getByRole("radio")).toHaveText([/Monthly.*¥30/, /Quarterly.*¥78/, /Yearly.*¥258/]);
  await screenshot(page, "membership");
  await page.getByRole("button", { name: "Subscribe for ¥30 a month" }).click();
  await expect(page.getByText("You're a member now.")).toBeVisible();
  const [, day, year] = /(\d+) \w+ (\d{4})/.exec(await page.getByText("Ends on").innerText());
  await screenshot(page, "member");
  await page.getByLabel(/back/i).click();
  await expect(page.getByText("Member", { exact: true }).filter({ visible: true })).toBeVisible();
  await screenshot(page, "me-member");
  await page.getByRole("button", { name: "Coupons" }).click();
  await expect(page.getByText("Members' night")).toBeVisible();
  await page.goto(`checkout?kind=ticket&tierId=${tierId}&qty=1`);
  await page.getByRole("button", { name: /^Coupon/ }).click();
  await page.getByRole("radio", { name: /Members' night/ }).click();
  const pay = page.getByRole("button", { name: "Pay ¥250", exact: true });
  await pay.click();
  await page.waitForURL(/sandbox/);
  await pay.click();
  await expect(page.getByRole("heading", { name: "Your tickets are ready" })).toBeVisible();

  await second.getByRole("button", { name: "恢复购买" }).click();
  await expect(second.getByText("会员已恢复。")).toBeVisible();
  await expect(second.getByText("连续包月")).toBeVisible();
  await expect(second.getByText(new RegExp(`${year}年\\d+月${day}日到期`))).toBeVisible();

  await second.route("**/info", (route) => route.fulfill({ json: { now: expiresAt, demo: null } }));
  await second.getByRole("button", { name: "结束演示会员" }).click();
  await expect(second.getByText("你的会员已于")).toBeVisible();
  await second.reload();
  await expect(second.getByText("请在 Nightlife 手机应用中开通会员")).toBeVisible();
  await expect(second.getByRole("radio")).toHaveCount(0);
});
