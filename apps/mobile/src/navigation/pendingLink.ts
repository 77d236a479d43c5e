import { hostedLoginLinks } from "@nightlife/contract";
import { addEventListener, getInitialURL } from "expo-linking";

let pending: Promise<string | null> | string | null = getInitialURL();
let follow: ((url: string) => void) | undefined;

addEventListener("url", ({ url }) => {
  // Android also reports the hosted login's return here, where it would push out a waiting invite.
  if (url.startsWith(hostedLoginLinks.phoneReturn)) return;
  if (follow) follow(url);
  else pending = url;
});

/** Holds a link that arrives before the tabs are there, through sign-in and profile setup. */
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
