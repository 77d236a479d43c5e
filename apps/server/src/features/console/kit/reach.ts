import { sql } from "kysely";
import { idCursor, toPage } from "../../../platform/paging";
import type { Visit } from "./route";

const ROWS_PER_PAGE = 50;

/** An SQL condition: the venue in this column is one that the visitor may see. */
export const inReach = ({ viewer }: Visit, column: string) =>
  viewer.role === "admin"
    ? sql<boolean>`true`
    : sql<boolean>`${sql.ref(column)} in (select venue_id from venue_staff where user_id = ${viewer.id})`;

export const venuesInReach = (visit: Visit) =>
  visit.scope.db
    .selectFrom("venues")
    .select(["id", "name", "city", "address"])
    .where(inReach(visit, "id"))
    .orderBy("name")
    .execute();

export const pageWanted = ({ query }: Visit) => ({ cursor: query.cursor, limit: ROWS_PER_PAGE });

type Pageable<Row> = {
  where(condition: ReturnType<typeof inReach>): Pageable<Row>;
  orderBy(order: ReturnType<typeof sql>, direction: "desc"): Pageable<Row>;
  limit(count: number): Pageable<Row>;
  execute(): Promise<Row[]>;
};

/** One page of a query, by the id in `column`. */
export async function newestFirst<Row extends { id: string }>(visit: Visit, column: string, query: Pageable<Row>) {
  const wanted = pageWanted(visit);
  const before = idCursor(wanted);
  const older = before ? query.where(sql<boolean>`${sql.ref(column)} < ${before}`) : query;
  return toPage(
    await older
      .orderBy(sql.ref(column), "desc")
      .limit(ROWS_PER_PAGE + 1)
      .execute(),
    wanted,
    ({ id }) => id,
  );
}
