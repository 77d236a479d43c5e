import { useMemo } from "react";
import { dateFormats } from "../services/i18n/dateFormats";
import { useLanguage } from "./useLanguage";

export function useDates() {
  const language = useLanguage();
  return useMemo(() => dateFormats(language), [language]);
}
