import { defineWords } from "../../services/i18n/defineWords";

export const chatWords = defineWords({ en: {}, zh: {} });
