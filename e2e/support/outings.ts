import { api } from "@nightlife/contract";
import type { Locator, Page } from "@playwright/test";

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("button", { name, exact: true });
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
export const marked = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

export async function toProvider(page: Page, label: string) {
  await page.waitForURL(/checkout/);
  await button(page, label).click();
  await page.waitForURL(/sandbox/);
}

/** From Checkout, through the sandbox's pay page. */
export async function payAtCheckout(page: Page, amount: string) {
  await toProvider(page, `Pay ${amount}`);
  await button(page, `Pay ${amount}`).click();
}

/** Locks the table and makes its outing public. */
export async function publishOuting(world, host, table, body = {}) {
  const { id } = await world.lockTable(host, table);
  return host.call(api.changeOuting, { params: { id }, body: { visibility: "public", ...body } });
}
