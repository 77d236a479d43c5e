import type { RefObject } from "react";
import type { View } from "react-native";

/** A phone has no wheel. */
export function useWheelZoom(_area: RefObject<View | null>, _zoom: (by: number, x: number, y: number) => void) {}
