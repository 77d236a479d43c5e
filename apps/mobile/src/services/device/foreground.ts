import { AppState } from "react-native";

/** Runs each time the app comes back from the background, but not after a system dialog. Returns how to stop. */
export function onReturn(run: () => void) {
  let away = false;
  const watching = AppState.addEventListener("change", (state) => {
    if (state === "active" && away) run();
    if (state !== "inactive") away = state === "background";
  });
  return () => watching.remove();
}
