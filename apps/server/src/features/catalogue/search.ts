import { sql, type RawBuilder } from "kysely";
import { anyOf } from "../../platform/database/tables";
import type { Scope } from "../../platform/scope";

const fold = (typed: string) => typed.normalize("NFKC").toLowerCase();

const hasForeignCapital = (letter: string) =>
  letter > "z" && letter.toUpperCase() !== letter && letter.toUpperCase().length === letter.length;

/** `text` in the form of `folded`. SQL's `lower` knows only ASCII in some locales, so other capitals are spelt out. */
function foldLike(text: RawBuilder<unknown>, folded: string) {
  const letters = [...new Set(folded)].filter(hasForeignCapital).join("");
  // Checking is several times quicker than normalising, and most text needs none.
  const lowered = sql`lower(case when ${text} is nfkc normalized then ${text} else normalize(${text}, nfkc) end)`;
  return letters ? sql`translate(${lowered}, ${letters.toUpperCase()}, ${letters})` : lowered;
}

/**
 * A filter that PostgreSQL has no statistics for. It would guess that hardly any row passes, and so read and sort them
 * all. Wrapped, it guesses half, and walks the list's index until the page is full.
 */
export const likelyMet = (condition: RawBuilder<unknown>) => sql<boolean>`coalesce(${condition}, false)`;

/** What `search_keys` gives for any text that has this word: its letters, and its pairs of them. */
function keysOf(word: string): string[] {
  const letters = [...word];
  const pairs = letters.slice(1).map((letter, index) => letters[index] + letter);
  return (pairs.length > 0 ? pairs : letters).filter((key) => ![...key].some(hasForeignCapital));
}

export type Searchable = {
  id: RawBuilder<unknown>;
  text: RawBuilder<unknown>;
  /** Selects the id of every row whose text may have these keys, through the indexes on `search_keys`. */
  candidates(keys: RawBuilder<unknown>, now: Date): RawBuilder<unknown>;
};

const FEW_ROWS = 200;
const WORDS_LOOKED_UP = 3;

/**
 * A filter: every typed word is somewhere in the text, whatever its case or width. No character is a wildcard.
 * Common words fill a page early in the list. A rare one would read all of it, so its few rows are looked up first.
 */
export async function hasWords({ db, now }: Scope, { id, text, candidates }: Searchable, typed: string) {
  const folded = fold(typed);
  const words = folded.split(/\s+/);
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`);
  const matches = likelyMet(sql`${foldLike(text, folded)} like all(${patterns}::text[])`);

  const longestFirst = words.map(keysOf).toSorted((a, b) => b.length - a.length);
  for (const keys of longestFirst.filter(({ length }) => length > 0).slice(0, WORDS_LOOKED_UP)) {
    const found = sql<{ id: string }>`${candidates(sql`(select ${keys}::text[])`, now)} limit ${sql.lit(FEW_ROWS)}`;
    const ids = (await found.execute(db)).rows.map((row) => row.id);
    if (ids.length < FEW_ROWS) return sql<boolean>`(${id} = ${anyOf(ids)} and ${matches})`;
  }
  return matches;
}

/** For a query that has `events`. People type their city, so case and width don't count. */
export const inCity = (city: string) =>
  likelyMet(
    sql`events.venue_id in (select id from venues where ${foldLike(sql`venues.city`, fold(city))} = ${fold(city)})`,
  );
