import { api } from "@nightlife/contract";
import type { Page } from "@playwright/test";

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

/** From Checkout, through the sandbox's pay page. */
export async function payAtCheckout(page: Page, amount: string) {
  await page.waitForURL(/checkout/);
  await page.getByRole("button", { name: `Pay ${amount}`, exact: true }).click();
  await page.waitForURL(/sandbox/);
  await button(page, `Pay ${amount}`).click();
}

/** Locks the table and makes its outing public. */
export async function publishOuting(world, host, table, body = {}) {
  const { id } = await world.lockTable(host, table);
  return host.call(api.changeOuting, { params: { id }, body: { visibility: "public", ...body } });
}
