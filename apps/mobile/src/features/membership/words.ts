import { defineWords } from "../../services/i18n/defineWords";

export const membershipWords = defineWords({ en: {}, zh: {} });
