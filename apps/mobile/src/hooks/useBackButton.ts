import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Gives Android's back button to a step that is not a page of its own, while that is mounted. */
export function useBackButton(goBack: () => void) {
  const onBack = useEffectEvent(goBack);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const listening = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listening.remove();
  }, []);
}
