import { languageOf, type Language } from "@nightlife/contract";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { createDeviceStore } from "../storage/createUserStore";

export const i18n = createInstance();

/** The language chosen in the app, or null to follow the phone. */
export const useLanguageChoice = createDeviceStore<{ choice: Language | null }>("language", { choice: null });

export function chooseLanguage(choice: Language | null) {
  useLanguageChoice.setState({ choice });
}

export function currentLanguage(): Language {
  return useLanguageChoice.getState().choice ?? languageOf(getLocales()[0]?.languageTag);
}

export function applyLanguage() {
  if (i18n.language !== currentLanguage()) void i18n.changeLanguage(currentLanguage());
}
