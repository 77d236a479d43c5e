import type { Compilable, CompiledQuery, Insertable, RawBuilder, Updateable } from "kysely";
import type { Db, Tables } from "./tables";

/** As much of a scope as a query is built from. */
export type Querying = { db: Db; now: Date };

/** Takes the place of a value while its query is built. */
class StandIn {
  constructor(readonly read: (scope: Querying, values: Record<string, unknown>) => unknown) {}

  [Symbol.toPrimitive](): never {
    throw new Error("A prepared query's values can only be passed to the query");
  }
}

const NOW = new StandIn(({ now }) => now);

const shapesQuery = (value: unknown) => value === undefined || value === null || typeof value === "boolean";

function shapeOf(values: Record<string, unknown>): string {
  let shape = "";
  for (const name in values) shape += shapesQuery(values[name]) ? `${name}=${values[name]},` : `${name},`;
  return shape;
}

/**
 * A query that is built once, since building one costs more than running it. `build` sees null, undefined, true and
 * false as they are, and runs again for each mix of them. `now` and every other value are stand-ins: hand them to the
 * query whole, and neither test them nor compute with them.
 */
export function prepared<Values extends object, Row>(
  build: (scope: Querying, values: Values) => Compilable<Row> | RawBuilder<Row>,
): (scope: Querying, values: Values) => Promise<Row[]> {
  const byShape = new Map<string, CompiledQuery<Row>>();

  function compile(db: Db, values: Record<string, unknown>) {
    const standIns = Object.entries(values).map(([name, value]) => [
      name,
      shapesQuery(value) ? value : new StandIn((_scope, given) => given[name]),
    ]);
    const query = build({ db, now: NOW as unknown as Date }, Object.fromEntries(standIns));
    return query.compile(db);
  }

  return async (scope, given) => {
    const values = given as Record<string, unknown>;
    const shape = shapeOf(values);
    const query = byShape.get(shape) ?? compile(scope.db, values);
    byShape.set(shape, query);
    const parameters = query.parameters.map((value) => (value instanceof StandIn ? value.read(scope, values) : value));
    return (await scope.db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** A prepared insert of one row of plain values. */
export const inserter = <Table extends keyof Tables>(table: Table) =>
  prepared(({ db }, row: Insertable<Tables[Table]>) => db.insertInto(table).values(row as never));

/** A prepared update of the row with this id, to plain values. */
export const updater = <Table extends keyof Tables>(table: Table) =>
  prepared(({ db }, { id, ...changes }: Updateable<Tables[Table]> & { id: string }) =>
    db
      .updateTable<keyof Tables>(table)
      .set(changes as never)
      .where("id", "=", id),
  );
