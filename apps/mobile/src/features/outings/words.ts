import { defineWords } from "../../services/i18n/defineWords";

export const outingsWords = defineWords({ en: {}, zh: {} });
