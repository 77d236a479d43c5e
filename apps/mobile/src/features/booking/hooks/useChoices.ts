import { useEffect, useReducer } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import type { PlaceKind, TableFilter } from "../services/marks";

export type Choices = { kind: PlaceKind; asList: boolean; filter: TableFilter; tierId: string | null };

const changed = (choices: Choices, changes: Partial<Choices>) => ({ ...choices, ...changes });

/** What someone is looking for, and how. A screen reader starts with the list. */
export function useChoices(kind: PlaceKind, filter: TableFilter) {
  const [choices, choose] = useReducer(changed, { kind, filter, asList: false, tierId: null });
  useEffect(() => {
    // A browser can't tell, and always answers yes.
    if (Platform.OS !== "web")
      void AccessibilityInfo.isScreenReaderEnabled().then((on) => on && choose({ asList: true }));
  }, []);
  return [choices, choose] as const;
}
