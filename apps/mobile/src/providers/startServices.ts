import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { watchLinks } from "../navigation/pendingLink";
import { useConnectivity, watchConnectivity } from "../services/api/connectivity";
import { restoreSession } from "../services/api/session";
import { onReturn } from "../services/device/foreground";
import { applyLanguage } from "../services/i18n/language";
import { useDrafts } from "../services/storage/drafts";

/** Starts what runs for as long as the app does, and returns how to stop it. */
export function startServices() {
  onlineManager.setEventListener((setOnline) => useConnectivity.subscribe(({ online }) => setOnline(online)));
  const foreground = AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
  // Android keeps the app running when the phone's language changes.
  const stops = [watchConnectivity(), watchLinks(), onReturn(applyLanguage)];
  // Forms take their first values from drafts, so those are read before any page shows.
  void Promise.resolve(useDrafts.persist.rehydrate()).then(restoreSession);
  return () => {
    foreground.remove();
    stops.forEach((stop) => stop());
  };
}
