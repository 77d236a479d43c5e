import { defineWords } from "../../services/i18n/defineWords";

export const billsWords = defineWords({ en: {}, zh: {} });
