export const RETURN_TO: "app" | "web" = "web";

export async function openPayPage(payUrl: string): Promise<void> {
  // The address bar follows the app a moment later, and Back from the provider should find the result there.
  await new Promise((resolve) => setTimeout(resolve));
  window.location.assign(payUrl);
}

/** The provider's page replaces the app's, so the two are never open together. */
export function closePayPage() {}
