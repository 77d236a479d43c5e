import { defineWords } from "../../services/i18n/defineWords";

export const feedWords = defineWords({ en: {}, zh: {} });
