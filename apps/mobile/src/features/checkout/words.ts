import { defineWords } from "../../services/i18n/defineWords";

export const checkoutWords = defineWords({ en: {}, zh: {} });
