import { openBrowserAsync } from "expo-web-browser";
import { currentLanguage, serverUrl } from "../../../services";

export const LEGAL_PAGES = ["terms", "privacy"] as const;

export function openLegalPage(page: (typeof LEGAL_PAGES)[number]) {
  return openBrowserAsync(serverUrl(`/${page}?lang=${currentLanguage()}`));
}
