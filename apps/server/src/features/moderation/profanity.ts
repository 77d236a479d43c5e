import { assignIncrementingIds, englishRecommendedTransformers, parseRawPattern, RegExpMatcher } from "obscenity";
import { refuse } from "../../platform/refusal";
import { CHINESE, CHINESE_ALLOWED, ENGLISH, SIMPLIFIED } from "./wordLists";

const english = new RegExpMatcher({
  blacklistedTerms: assignIncrementingIds(ENGLISH.map(parseRawPattern)),
  ...englishRecommendedTransformers,
});

const GAP = /[\s.*_\-·~/+\p{Extended_Pictographic}]+/gu;
// Only runs of single letters are closed up, so that "the DJ's hit" stays three words.
const SPELLED_OUT = new RegExp(`(?<![a-z'’])(?:[a-z]${GAP.source}){2,}[a-z](?![a-z])`, "gu");
const ALLOWED = new RegExp(CHINESE_ALLOWED.join("|"), "g");

function findEnglish(plain: string) {
  const closedUp = plain.replace(SPELLED_OUT, (run) => {
    const letters = run.replace(GAP, "");
    // The first letter may be a word of its own: "a s h i t night".
    return `${letters} ${letters.slice(1)}`;
  });
  const [match] = english.getAllMatches(closedUp, true);
  return match && closedUp.slice(match.startIndex, match.endIndex + 1);
}

function findChinese(plain: string) {
  const closedUp = plain
    .replace(GAP, "")
    .replace(/\p{Script=Han}/gu, (character) => SIMPLIFIED[character] ?? character)
    .replace(ALLOWED, " ");
  return CHINESE.find((word) => closedUp.includes(word));
}

/** The first word that isn't allowed, seen through full-width forms, accents, spacing and invisible characters. */
export function findProfanity(text: string): string | undefined {
  const plain = text
    .normalize("NFKD")
    .replace(/[\p{Mark}\p{Format}]/gu, "")
    .toLowerCase();
  return findEnglish(plain) ?? findChinese(plain);
}

export function requireClean(text: string, field: string): void {
  const word = findProfanity(text);
  if (word) refuse("profanity", { word }, field);
}
