export type Language = "en" | "zh";

/** One sentence in both languages. `{name}` marks where a value goes. */
export type Wording = Record<Language, string>;
export type WordingValues = Record<string, string | number>;

export function phrase(wording: Wording, language: Language, values: WordingValues = {}): string {
  return wording[language].replace(/\{(\w+)\}/g, (_, name: string) => String(values[name] ?? ""));
}

/** Takes a locale tag or an Accept-Language header. */
export function languageOf(tag: string | null | undefined): Language {
  return tag?.toLowerCase().startsWith("zh") ? "zh" : "en";
}
