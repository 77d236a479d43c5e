import { languageOf, type Language } from "@nightlife/contract";
import { useTranslation } from "react-i18next";

export function useLanguage(): Language {
  return languageOf(useTranslation().i18n.language);
}
