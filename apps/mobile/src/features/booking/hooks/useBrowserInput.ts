import type { RefObject } from "react";
import type { View } from "react-native";

/** A phone has no wheel, and no click after a touch. */
export function useBrowserInput(_area: RefObject<View | null>, _zoom: (by: number, x: number, y: number) => void) {}
