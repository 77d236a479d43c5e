type Catalogue = { [key: string]: string | Catalogue };

/**
 * A feature's words. Chinese must have every English key, `_one` forms included:
 * Hermes has no Intl.PluralRules, so i18next applies the English rule to both languages there.
 */
export function defineWords<English extends Catalogue>(words: { en: English; zh: NoInfer<English> }) {
  return words;
}
