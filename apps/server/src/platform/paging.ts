import { validate } from "uuid";
import { refuse } from "./refusal";

export type PageQuery = { cursor?: string; limit: number };

export const refuseCursor = (): never =>
  refuse("malformed", { cause: "cursor: use the nextCursor of a page." }, "cursor");

export function idCursor({ cursor }: PageQuery): string | undefined {
  return cursor === undefined || validate(cursor) ? cursor : refuseCursor();
}

/** For a sequence number, or an offset into one person's short list. */
export function numberCursor({ cursor }: PageQuery): number | undefined {
  if (cursor === undefined) return undefined;
  return /^\d{1,9}$/.test(cursor) ? Number(cursor) : refuseCursor();
}

/** Makes a page of rows that were fetched with `limit + 1`. */
export function toPage<Row>(rows: Row[], { limit }: PageQuery, cursorAfter: (last: Row) => string | number) {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? String(cursorAfter(last)) : null };
}

export const wholeList = <Item>(items: Item[]) => ({ items, nextCursor: null });
