import { hostedLoginLinks } from "@nightlife/contract";
import { serverUrl } from "../../../services";
import { beginLoginAttempt, finishLoginAttempt, type LoginAttempt } from "./loginAttempt";

const KEY = "loginAttempt";

/** The tab itself goes to the page and back, since phones' browsers block pop-ups. */
export const hostedLogin = {
  // Browsers hash only on HTTPS and localhost.
  available: window.isSecureContext,
  async open() {
    const attempt = await beginLoginAttempt(serverUrl(hostedLoginLinks.webReturn));
    sessionStorage.setItem(KEY, JSON.stringify({ ...attempt, from: location.href }));
    location.assign(attempt.url);
  },
  async resume() {
    const returnedUrl = location.href;
    const stored = sessionStorage.getItem(KEY);
    if (!stored || !new URL(returnedUrl).searchParams.has("code")) return;
    const attempt: LoginAttempt & { from: string } = JSON.parse(stored);
    sessionStorage.removeItem(KEY);
    history.replaceState(null, "", attempt.from);
    await finishLoginAttempt(attempt, returnedUrl);
  },
};
