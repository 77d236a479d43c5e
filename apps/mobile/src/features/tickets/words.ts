import { defineWords } from "../../services/i18n/defineWords";

export const ticketsWords = defineWords({ en: {}, zh: {} });
