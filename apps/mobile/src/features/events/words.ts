import { defineWords } from "../../services/i18n/defineWords";

export const eventsWords = defineWords({ en: {}, zh: {} });
