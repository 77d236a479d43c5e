import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import { CallError } from "../../services/api/CallError";
import { haptics } from "../../services/device/haptics";

export const useToast = create<{ shown?: { message: string; failed: boolean } }>(() => ({}));

function show(message: string, failed: boolean) {
  useToast.setState({ shown: { message, failed } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  show: (message: string) => show(message, false),
  /** Takes a message, or whatever a call threw. */
  failure: (error: unknown) => {
    haptics.refusal();
    show(typeof error === "string" ? error : CallError.from(error).message, true);
  },
};
