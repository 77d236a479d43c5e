import { useEffect, type ReactNode } from "react";
import { useLanguage } from "../hooks/useLanguage";

type DeviceRootProps = { children: ReactNode };

/** A browser needs neither the gesture root nor the keyboard provider, which keeps both out of the first download. */
export function DeviceRoot({ children }: DeviceRootProps) {
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language === "zh" ? "zh-Hans" : "en";
  }, [language]);
  return children;
}
