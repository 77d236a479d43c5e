import { openAuthSessionAsync } from "expo-web-browser";

export const RETURN_TO: "app" | "web" = "app";

/** Resolves when the provider's page has closed, which says nothing about whether it was paid. */
export async function openPayPage(payUrl: string): Promise<void> {
  // Sharing no cookies spares iOS's question about signing in.
  await openAuthSessionAsync(payUrl, "nightlife://result", { preferEphemeralSession: true });
}
