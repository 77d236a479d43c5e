import type { Language } from "@nightlife/contract";
import { initReactI18next } from "react-i18next";
import { commonWords } from "../constants/commonWords";
import { accountWords } from "../features/account/words";
import { billsWords } from "../features/bills/words";
import { bookingWords } from "../features/booking/words";
import { chatWords } from "../features/chat/words";
import { checkoutWords } from "../features/checkout/words";
import { demoWords } from "../features/demo/words";
import { discoveryWords } from "../features/discovery/words";
import { eventsWords } from "../features/events/words";
import { feedWords } from "../features/feed/words";
import { floorWords } from "../features/floor/words";
import { mediaWords } from "../features/media/words";
import { membershipWords } from "../features/membership/words";
import { moderationWords } from "../features/moderation/words";
import { outingsWords } from "../features/outings/words";
import { profileWords } from "../features/profile/words";
import { pushWords } from "../features/push/words";
import { ticketsWords } from "../features/tickets/words";
import { applyLanguage, currentLanguage, i18n, useLanguageChoice } from "../services/i18n/language";

const catalogues = {
  common: commonWords,
  account: accountWords,
  bills: billsWords,
  booking: bookingWords,
  chat: chatWords,
  checkout: checkoutWords,
  demo: demoWords,
  discovery: discoveryWords,
  events: eventsWords,
  feed: feedWords,
  floor: floorWords,
  media: mediaWords,
  membership: membershipWords,
  moderation: moderationWords,
  outings: outingsWords,
  profile: profileWords,
  push: pushWords,
  tickets: ticketsWords,
};

export type WordNamespace = keyof typeof catalogues;

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: { [Name in WordNamespace]: (typeof catalogues)[Name]["en"] };
  }
}

const wordsIn = (language: Language) =>
  Object.fromEntries(Object.entries(catalogues).map(([name, words]) => [name, words[language]]));

export function startTranslations() {
  void i18n.use(initReactI18next).init({
    lng: currentLanguage(),
    fallbackLng: "en",
    defaultNS: "common",
    resources: { en: wordsIn("en"), zh: wordsIn("zh") },
    initAsync: false,
    // React shows text as text.
    interpolation: { escapeValue: false },
  });
  useLanguageChoice.subscribe(applyLanguage);
}
