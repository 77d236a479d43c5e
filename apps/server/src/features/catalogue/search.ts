import { sql, type RawBuilder } from "kysely";

const fold = (typed: string) => typed.normalize("NFKC").toLowerCase();

/** `text` in the form of `folded`. SQL's `lower` knows only ASCII in some locales, so other capitals are spelt out. */
function foldLike(text: RawBuilder<unknown>, folded: string) {
  const hasCapital = (letter: string) =>
    letter.toUpperCase() !== letter && letter.toUpperCase().length === letter.length;
  const letters = [...new Set(folded)].filter((letter) => letter > "z" && hasCapital(letter)).join("");
  // Checking is several times quicker than normalising, and most text needs none.
  const lowered = sql`lower(case when ${text} is nfkc normalized then ${text} else normalize(${text}, nfkc) end)`;
  return letters ? sql`translate(${lowered}, ${letters.toUpperCase()}, ${letters})` : lowered;
}

/**
 * A filter that PostgreSQL has no statistics for. It would guess that hardly any row passes, and so read and sort them
 * all. Wrapped, it guesses half, and walks the list's index until the page is full.
 */
export const likelyMet = (condition: RawBuilder<unknown>) => sql<boolean>`coalesce(${condition}, false)`;

/** Every typed word is somewhere in `text`, whatever its case or width. No character is a wildcard. */
export function hasWords(text: RawBuilder<unknown>, typed: string) {
  const folded = fold(typed);
  const patterns = folded.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`);
  return likelyMet(sql`${foldLike(text, folded)} like all(${patterns}::text[])`);
}

/** For a query that has `events`. People type their city, so case and width don't count. */
export const inCity = (city: string) =>
  likelyMet(
    sql`events.venue_id in (select id from venues where ${foldLike(sql`venues.city`, fold(city))} = ${fold(city)})`,
  );
