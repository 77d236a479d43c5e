import { api, expect, screenshot, test } from "./support";
import { button, toProvider } from "./support/outings";

const heading = (page, name) => page.getByRole("heading", { name });

const issueCoupon = async (world, { id }, fields) =>
  world.admin.call(api.issueCoupon, {
    body: { userId: id, expiresAt: new Date((await world.now()) + 30 * 86_400_000).toISOString(), ...fields },
  });
const holdFirstTable = (who, event) => who.call(api.holdTable, { params: { id: event.tables[0].id }, body: {} });
const statesOfOrders = async (who) => (await who.call(api.listMyOrders)).items.map(({ state }) => state);

test("check 9: coupon rule", async ({ world, openApp }) => {
  const event = await world.event();
  const ana = await world.person("Ana");
  await issueCoupon(world, ana, { title: "Big night", discountFen: 10_000, minSpendFen: 50_000 });
  await issueCoupon(world, ana, { title: "On the house", discountFen: 40_000 });
  const page = await openApp(ana, `checkout?kind=ticket&tierId=${event.tiers[0].id}&qty=1`);

  await page.getByRole("button", { name: /^Coupon/ }).click();
  await page.getByRole("radio", { name: /Big night/ }).click();
  await expect(page.getByRole("alert")).toHaveText("This coupon needs an order of ¥500 or more.");
  await expect(page.getByRole("radio", { name: "No coupon" })).toBeChecked();
  await expect(page.getByTestId("total")).toContainText("¥300");
  await screenshot(page, "coupon-refused");

  await page.getByRole("radio", { name: /On the house/ }).click();
  await expect(button(page, "Confirm, nothing to pay")).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, "Confirm, nothing to pay")).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, "Confirm, nothing to pay").click();
  await expect(heading(page, "Your tickets are ready")).toBeVisible();

  await page.goto("me/coupons");
  await expect(page.getByText(/^(Used|Ready to use)$/)).toHaveText(["Used", "Ready to use"]);
  await screenshot(page, "coupons");
});

test("a failed payment keeps the hold and the coupon, and one left midway is resumed", async ({ world, openApp }) => {
  const event = await world.event();
  const ana = await world.person("Ana");
  await issueCoupon(world, ana, { title: "Welcome", discountFen: 10_000 });
  const { bookingId } = await holdFirstTable(ana, event);
  const page = await openApp(ana, `checkout?kind=deposit&bookingId=${bookingId}`);

  await page.getByRole("button", { name: /^Coupon/ }).click();
  await page.getByRole("radio", { name: /Welcome/ }).click();
  await toProvider(page, "Pay ¥900");
  await button(page, "Decline the payment").click();
  await expect(heading(page, "Payment failed")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText(/^[89]:\d\d$/);
  await screenshot(page, "result-failed");

  await button(page, "Try again").click();
  await toProvider(page, "Pay ¥900");
  await page.goto("");
  await expect(heading(page, "Confirming your payment")).toBeVisible();
  await screenshot(page, "result-pending");

  await button(page, "Back to checkout").click();
  await expect(page.getByText("You started paying for this earlier.")).toBeVisible();
  await screenshot(page, "checkout-resumed", { colorScheme: "dark", width: 360 });
  await toProvider(page, "Pay ¥900");
  await button(page, "Pay, but lose the callback").click();
  await expect(heading(page, "Confirming your payment")).toBeVisible();
  await world.advance(120);
  await expect(heading(page, "Table A1 is yours")).toBeVisible();
  expect(await statesOfOrders(ana)).toEqual(["paid", "failed"]);
});

test("money that comes after the table has gone is shown as refunded", async ({ world, openApp }) => {
  const event = await world.event();
  const [ana, ben] = [await world.person("Ana"), await world.person("Ben")];
  const { bookingId } = await holdFirstTable(ana, event);
  const page = await openApp(ana, `checkout?kind=deposit&bookingId=${bookingId}`);

  await toProvider(page, "Pay ¥1,000");
  await world.advance(600);
  await world.lockTable(ben, event.tables[0]);
  await button(page, "Pay ¥1,000").click();
  await expect(heading(page, "Paid too late")).toBeVisible();
  await expect(button(page, "Back to the map")).toBeVisible();
  await screenshot(page, "result-late");

  await world.advance(0);
  await page.goto("me/orders");
  await expect(page.getByRole("link", { name: /Deposit for table A1/ })).toContainText(/Refund of ¥1,000.*Returned/);
  await screenshot(page, "orders");
});

test("a joiner sees the terms before paying, and dropping a coupon gives up its order", async ({ world, openApp }) => {
  const event = await world.event();
  const [ana, ben] = [await world.person("Ana"), await world.person("Ben")];
  const { id, inviteCode } = await world.lockTable(ana, event.tables[0]);
  await ana.call(api.changeOuting, { params: { id }, body: { capFen: 80_000 } });
  const coupon = await issueCoupon(world, ben, { title: "Welcome", discountFen: 5_000 });
  await ben.call(api.placeOrder, { body: { kind: "share", outingId: id, inviteCode, couponId: coupon.id } });
  const page = await openApp(ben, `checkout?kind=share&outingId=${id}&inviteCode=${inviteCode}`, { locale: "zh-CN" });

  await expect(button(page, "支付 ¥200")).toBeEnabled();
  await expect(page.getByText("由发起人承担")).toBeVisible();
  await expect(page.getByText("每人封顶").locator("../..")).toContainText("¥800");
  await expect(page.getByText("你的预计总花费").locator("../..")).toContainText("¥800");
  await screenshot(page, "checkout-share", { width: 360, height: 1000 });

  await page.getByRole("button", { name: /^优惠券/ }).click();
  await page.getByRole("radio", { name: "不使用优惠券" }).click();
  await toProvider(page, "支付 ¥250");
  await button(page, "支付 ¥250").click();
  await expect(heading(page, "加入成功")).toBeVisible();
  expect(await statesOfOrders(ben)).toEqual(["paid", "failed"]);
  expect((await ben.call(api.listMyCoupons)).items[0].state).toBe("unused");
});

test("someone who goes back while their order is placed stays there, and can cancel later", async ({
  world,
  openApp,
}) => {
  const ana = await world.person("Ana");
  const { outingId } = await holdFirstTable(ana, await world.event());
  const page = await openApp(ana, `outings/${outingId}`);
  await button(page, "Pay ¥1,000 deposit").click();

  const placing = new Promise((held) => void page.route("**/orders", held, { times: 1 }));
  await button(page, "Pay ¥1,000").click();
  const request = await placing;
  await page.goBack();
  await expect(button(page, "Pay ¥1,000 deposit")).toBeVisible();
  await Promise.all([page.waitForResponse("**/orders"), request.continue()]);

  await button(page, "Pay ¥1,000 deposit").click();
  await expect(page.getByText("You started paying for this earlier.")).toBeVisible();
  await toProvider(page, "Pay ¥1,000");
  await page.locator('button[value="cancelled"]').click();
  await expect(heading(page, "Payment cancelled")).toBeVisible();
  expect(await statesOfOrders(ana)).toEqual(["failed"]);
});
