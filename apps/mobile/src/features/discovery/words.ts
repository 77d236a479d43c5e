import { defineWords } from "../../services/i18n/defineWords";

export const discoveryWords = defineWords({ en: {}, zh: {} });
