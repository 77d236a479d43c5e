import { hostedLoginLinks } from "@nightlife/contract";
import { openAuthSessionAsync } from "expo-web-browser";
import { beginLoginAttempt, finishLoginAttempt } from "./loginAttempt";

export const hostedLogin = {
  available: true,
  async open() {
    const attempt = await beginLoginAttempt(hostedLoginLinks.phoneReturn);
    const result = await openAuthSessionAsync(attempt.url, hostedLoginLinks.phoneReturn, {
      preferEphemeralSession: true,
    });
    if (result.type === "success") await finishLoginAttempt(attempt, result.url);
  },
  /** Only a browser leaves the app and comes back to finish. */
  async resume() {},
};
