import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { useConnectivity, watchConnectivity } from "../services/api/connectivity";
import { restoreSession } from "../services/api/session";
import { useDrafts } from "../services/storage/drafts";

/** Starts what runs for as long as the app does, and returns how to stop it. */
export function startServices() {
  onlineManager.setEventListener((setOnline) => useConnectivity.subscribe(({ online }) => setOnline(online)));
  const foreground = AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
  const stopWatching = watchConnectivity();
  // Forms take their first values from drafts, so those are read before any page shows.
  void Promise.resolve(useDrafts.persist.rehydrate()).then(restoreSession);
  return () => {
    foreground.remove();
    stopWatching();
  };
}
