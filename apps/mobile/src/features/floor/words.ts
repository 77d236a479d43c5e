import { defineWords } from "../../services/i18n/defineWords";

export const floorWords = defineWords({ en: {}, zh: {} });
