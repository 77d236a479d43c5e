import { defineWords } from "../../services/i18n/defineWords";

export const bookingWords = defineWords({ en: {}, zh: {} });
