import { hostedLoginLinks } from "@nightlife/contract";
import { addEventListener, getInitialURL } from "expo-linking";

let pending: Promise<string | null> | string | null = null;
let follow: ((url: string) => void) | undefined;

/** Runs each time the app mounts: Android can start it anew with another link while the code stays loaded. */
export function watchLinks() {
  pending = getInitialURL();
  const listening = addEventListener("url", ({ url }) => {
    // Android also reports the hosted login's return here, where it would push out a waiting invite.
    if (url.startsWith(hostedLoginLinks.phoneReturn)) return;
    pending = url;
    follow?.(url);
  });
  return () => listening.remove();
}

/** Holds the last link until the tabs are there, through sign-in and profile setup. */
export const pendingLink = {
  getInitialURL: async () => pending,
  subscribe: (listener: (url: string) => void) => {
    follow = listener;
    return () => void (follow = undefined);
  },
};

export function forgetLink() {
  pending = null;
}
