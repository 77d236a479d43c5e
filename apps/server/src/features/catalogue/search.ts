import { sql, type RawBuilder } from "kysely";

const fold = (typed: string) => typed.normalize("NFKC").toLowerCase();

/** `text` in the form of `folded`. SQL's `lower` knows only ASCII in some locales, so other capitals are spelt out. */
function foldLike(text: RawBuilder<unknown>, folded: string) {
  const letters = [...new Set(folded)].filter((letter) => letter.toUpperCase().length === letter.length).join("");
  return sql`translate(lower(normalize(${text}, nfkc)), ${letters.toUpperCase()}, ${letters})`;
}

/** Every typed word is somewhere in `text`, whatever its case or width. No character is a wildcard. */
export function hasWords(text: RawBuilder<unknown>, typed: string) {
  const folded = fold(typed);
  const patterns = folded.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`);
  return sql<boolean>`${foldLike(text, folded)} like all(${patterns}::text[])`;
}

/** For a query that has `venues`. People type their city, so case and width don't count. */
export const inCity = (city: string) => sql<boolean>`${foldLike(sql`venues.city`, fold(city))} = ${fold(city)}`;
