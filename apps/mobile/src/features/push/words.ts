import { defineWords } from "../../services/i18n/defineWords";

export const pushWords = defineWords({ en: {}, zh: {} });
