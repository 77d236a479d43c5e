import { defineWords } from "../../services/i18n/defineWords";

export const moderationWords = defineWords({ en: {}, zh: {} });
