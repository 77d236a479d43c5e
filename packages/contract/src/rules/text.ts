// Hermes has no Intl.Segmenter.
import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

/** Characters as people see them: an emoji is one. */
export function countCharacters(value: string): number {
  return countGraphemes(value);
}

export function firstCharacters(value: string, count: number): string {
  const kept: string[] = [];
  for (const character of splitGraphemes(value)) {
    if (kept.length === count) break;
    kept.push(character);
  }
  return kept.join("");
}

/** The digits of something typed or pasted, full-width ones included. */
export function digitsOf(typed: string): string {
  return typed.normalize("NFKC").replace(/\D/g, "");
}
