import { LINK_BASE } from "../constants/environment";

// The address bar holds the link until the tabs are there to read it.
export const pendingLink = {};
export const watchLinks = () => () => {};

export function forgetLink() {
  window.history.replaceState(null, "", `${LINK_BASE}/`);
}
