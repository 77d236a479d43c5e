import { dismissAuthSession, openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

export const RETURN_TO: "app" | "web" = "app";

let isOpen = false;

/** Resolves when the provider's page has closed, which says nothing about whether it was paid. */
export async function openPayPage(payUrl: string): Promise<void> {
  if (isOpen) return;
  isOpen = true;
  try {
    await openAuthSessionAsync(payUrl, "nightlife://result", {
      // Sharing no cookies spares iOS's question about signing in.
      preferEphemeralSession: true,
      // Otherwise Android ends the page when the buyer leaves it for their bank's app or a text message.
      showInRecents: true,
    });
  } finally {
    isOpen = false;
  }
}

/** A wallet app can return straight to this one, which on iOS is still under the provider's page. */
export function closePayPage() {
  if (isOpen && Platform.OS === "ios") dismissAuthSession();
}
