import { defineWords } from "../../services/i18n/defineWords";

export const mediaWords = defineWords({ en: {}, zh: {} });
