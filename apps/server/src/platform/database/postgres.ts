import pg from "pg";
import { NUMBER_TYPES, type ConnectionPool } from "./connection";
import { pipelined } from "./pipeline";

const POOL_SIZE = 16;
const MAX_PREPARED_STATEMENTS = 1000;

for (const type of Object.values(NUMBER_TYPES)) pg.types.setTypeParser(type, Number);

export function createDriver(connectionString: string, max: number): pg.Pool {
  const driver = new pg.Pool({
    connectionString,
    // Compiling a query takes longer than any of ours runs.
    options: "-c jit=off",
    max,
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 60_000,
  });
  // A lost connection fails the query that was using it. Left unheard, it would also end the process.
  const ignore = () => undefined;
  return driver.on("error", ignore).on("connect", (client) => client.on("error", ignore));
}

export function openPostgres(connectionString: string): ConnectionPool {
  const driver = createDriver(connectionString, POOL_SIZE);

  // Naming a statement has PostgreSQL plan it once for each connection.
  const names = new Map<string, string>();
  function nameOf(text: string) {
    if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS) names.set(text, `s${names.size}`);
    return names.get(text);
  }

  return {
    connect: async () => pipelined(await driver.connect(), nameOf),
    end: () => driver.end(),
  };
}
