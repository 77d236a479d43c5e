import { party } from "../apps/server/src/testing/party";
import { api, expect, screenshot, test } from "./support";
import { button, marked, payAtCheckout, shown } from "./support/outings";

async function payRequest(page, amount) {
  await payAtCheckout(page, amount);
  await expect(shown(page, "Paid, thank you")).toBeVisible();
}

test("check 7: live bill sync", async ({ world, openApp }) => {
  const { event, host, manager, outing } = await party(world, { free: 2 });
  await world.advanceTo(event.startsAt);
  const bill = await openApp(host, `outings/${outing.id}/bill`);
  const staff = await openApp(manager, `outings/${outing.id}/bill`);
  await expect(bill.getByText("¥3,000 to go")).toBeVisible();

  await button(staff, "Open in staff mode").click();
  await button(staff, "Add item").click();
  const sheet = staff.getByRole("dialog");
  await sheet.getByRole("textbox", { name: "Item" }).fill("Champagne");
  await sheet.getByRole("textbox", { name: "Price each" }).fill("1.234");
  await button(sheet, "Add item").click();
  await expect(sheet.getByText("An amount has at most two decimal places.")).toBeVisible();
  await sheet.getByRole("textbox", { name: "Price each" }).fill("３００");
  await button(sheet, "Increase Quantity").click();
  // With reads cut off, only the socket's payload can bring the item.
  await bill.route("**/bill", (route) => route.abort());
  await button(sheet, "Add · ¥600").click();

  await expect(marked(bill, "bill-item")).toContainText(/Champagne¥6002 × ¥300/, { timeout: 5000 });
  await expect(bill.getByText("¥2,400 to go")).toBeVisible();
  await expect(marked(bill, "line-due")).toContainText("¥2,000");
});

test("check 8: split math", async ({ world, openApp }) => {
  const { host, outing, drink, add, bill } = await party(world, { free: 2 });
  await drink(200_000);
  const page = await openApp(host, `outings/${outing.id}/bill`);
  await button(page, "Request payment").click();

  await add(50_000);
  await expect(page.getByText("The bill has just changed.")).toBeVisible();
  await screenshot(page, "request-preview");
  await button(page, "I've checked the new amounts").click();
  await button(page, "Send requests for ¥2,000").click();

  await expect(marked(page, "request")).toHaveText([/\(you\).*¥666\.68/, /¥666\.66/, /¥666\.66/]);
  await expect(marked(page, "line-subtotal")).toContainText("¥2,500");
  expect((await bill()).requests.map(({ amountFen }) => amountFen)).toEqual([66_668, 66_666, 66_666]);

  // Requests are out, so a cap is final, and is asked about first.
  await button(page, /^How it is split/).click();
  const cap = page.getByRole("textbox", { name: "Cap per guest" });
  await cap.fill("50");
  await button(page, "Save split").click();
  await expect(page.getByRole("dialog")).toContainText(/Cap each guest at ¥50\?.*your own night comes to ¥2,900/);
  await button(page, "Cancel").click();
  await cap.fill("¥500");
  await button(page, "Save split").click();
  await button(page, "Set the cap").click();
  await expect(shown(page, "Saved, and announced in the chat")).toBeVisible();
  expect((await bill()).requests.map(({ amountFen }) => amountFen)).toEqual([100_000, 50_000, 50_000]);
  await cap.fill("600");
  await button(page, "Save split").click();
  await expect(shown(page, "Payment has been requested, so the split is fixed.")).toBeVisible();
  await button(page, "Undo").click();
  await expect(cap).toHaveValue("500");
});

test("a large party's lists start short, and a no-show's bill says what was kept", async ({ world, openApp }) => {
  const table = { capacity: 10, minSpendFen: 300_000, depositFen: 100_000 };
  const { event, host, outing } = await party(world, { free: 8, paying: 1, table });
  await world.advanceTo(event.endsAt);
  const page = await openApp(host, `outings/${outing.id}`);
  await expect(shown(page, "Nobody has checked in")).toBeVisible();
  await button(page, "Bill").click();
  await expect(shown(page, /nothing on the bill.*otherwise as a no-show/)).toBeVisible();
  await expect(marked(page, "person-row")).toHaveCount(8);
  await button(page, "Show more (2)").click();
  await expect(marked(page, "person-row")).toHaveCount(10);

  await world.advance(24 * 3600);
  await expect(shown(page, "The venue kept the ¥1,000 deposit.")).toBeVisible();
  await expect(marked(page, "refund")).toContainText("¥100");
});

test("a birthday party with a drop-out, a non-drinker and a late payer", async ({ world, openApp }) => {
  const table = { capacity: 5, minSpendFen: 300_000, depositFen: 100_000 };
  const { event, people, manager, outing, params, bill } = await party(world, { paying: 4, table });
  const [ana, ben, cai, dee, eli] = people;
  for (const [index, nickname] of ["Ana", "Ben", "Cai", "Dee", "Eli"].entries())
    await people[index].call(api.updateMe, { body: { nickname } });

  const dropOut = await openApp(eli, `outings/${outing.id}`);
  await button(dropOut, "Leave outing").click();
  await button(dropOut, "Leave").click();
  await expect.poll(async () => (await bill()).split.length).toBe(4);

  await world.advanceTo(event.startsAt);
  const order = (name, qty, unitFen) => manager.call(api.addItem, { params, body: { name, qty, unitFen } });
  await order("Champagne", 3, 110_000);
  await order("Cigars", 1, 60_000);
  await order("Lime soda", 2, 5_000);

  // Cai doesn't drink: the soda is hers, and she is left out of the rest.
  const sober = await openApp(cai, `outings/${outing.id}/bill`, { width: 360 });
  await button(sober, /^Lime soda/).click();
  await screenshot(sober, "item-member");
  await button(sober, "Add me to this item").click();
  await expect(button(sober, /^Lime soda/)).toContainText("Cai");

  const host = await openApp(ana, `outings/${outing.id}/bill`);
  await button(host, /^Change the split/).click();
  await button(host, /^Cigars/).click();
  await host.getByRole("dialog").getByRole("checkbox", { name: /^Ben/ }).click();
  await screenshot(host, "item-initiator", { colorScheme: "dark" });
  await button(host, "Close").click();
  await button(host, "Keep editing").click();
  await button(host, "Save").click();
  await expect(host.getByRole("dialog")).toBeHidden();
  await host.getByRole("checkbox", { name: /^Cai/ }).click();
  await host.getByRole("switch", { name: "Share the deposit" }).click();
  await expect(host.getByRole("checkbox")).toHaveText([/Ben.*¥1,700/, /Cai.*¥100/, /Dee.*¥1,100/]);
  await screenshot(host, "split");
  await button(host, "Save split").click();
  await expect(marked(sober, "headline")).toContainText("Coming back to you so far¥100");
  await screenshot(sober, "bill-live", { height: 1250, colorScheme: "dark" });

  await world.advanceTo(event.endsAt);
  await host.goto(`outings/${outing.id}/bill`);
  await button(host, "Request payment").click();
  await button(host, /^Send requests/).click();
  await expect(host.getByText("1 of 4 paid")).toBeVisible();
  await world.advance(0);
  await expect(marked(sober, "refund").filter({ hasText: "Cai" })).toContainText("¥100");

  // Ben joined before the deposit was shared, so he may pay an even part of the rest: ¥750, less his ¥200 share.
  const guest = await openApp(ben, "me/requests");
  await marked(guest, "request").click();
  await expect(marked(guest, "line-own")).toContainText("¥600");
  await expect(marked(guest, "line-toPay")).toContainText("¥1,500");
  await screenshot(guest, "request", { height: 1000 });
  await button(guest, "Pay my agreed part, ¥550").click();
  await payRequest(guest, "¥550");

  await world.advance(49 * 3600);
  await host.reload();
  await expect(marked(host, "request").filter({ hasText: "Ana" })).toHaveCount(1);
  const late = marked(host, "request").filter({ hasText: "Dee" });
  await expect(late).toContainText("Overdue");
  await button(late, "Remind").click();
  await expect(button(late, "Reminded")).toBeDisabled();
  await screenshot(host, "bill-settling");
  await button(late, "Cover").click();
  await payRequest(host, "¥900");
  const { requests } = await bill();
  await world.pay(ana, { kind: "billPayment", requestId: requests.find(({ state }) => state === "open").id });
  await expect(sober.getByText("This bill is settled.")).toBeVisible();
  await button(sober, "Bill history").click();
  await expect(sober.getByText("Ana requested payment")).toBeVisible();
  await screenshot(sober, "log");

  const receiptId = requests.find(({ payerId }) => payerId === dee.id).id;
  const permissions = ["clipboard-read", "clipboard-write"];
  const receipt = await openApp(dee, `requests/${receiptId}`, { locale: "zh-CN", width: 360, permissions });
  await button(receipt, "分享收据").click();
  await expect
    .poll(() => receipt.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Ana 已于.*代付[^]*本次支付: ¥900/);
  await screenshot(receipt, "receipt-zh");
  await world.advance(0);
  expect(await world.admin.call(api.audit)).toEqual({ ok: true, problems: [] });
});
