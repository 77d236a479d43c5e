import { languageOf, type Language } from "@nightlife/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { DEVICE_KEY_PREFIX } from "../storage/userStorage";

export const i18n = createInstance();

/** The language chosen in the app, or null to follow the phone. */
export const useLanguageChoice = create<{ choice: Language | null }>()(
  persist((): { choice: Language | null } => ({ choice: null }), {
    name: `${DEVICE_KEY_PREFIX}language`,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function chooseLanguage(choice: Language | null) {
  useLanguageChoice.setState({ choice });
}

export function currentLanguage(): Language {
  return useLanguageChoice.getState().choice ?? languageOf(getLocales()[0]?.languageTag);
}
