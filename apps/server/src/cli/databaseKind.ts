import { sql } from "kysely";
import { openDatabase } from "../platform/database/database";
import type { Db } from "../platform/database/tables";
import { StartupError } from "../platform/startupError";

type DatabaseKind = "empty" | "demo" | "production" | "foreign";

// The mark is a table's name, so that it is there before any migration.
const MARKS = { demo: "nightlife_demo", production: "nightlife_production" } as const;

const WHY_NOT = {
  demo: "DATABASE_URL holds data that is not a demo's. The demo signs anyone in, so it won't open it.",
  production: "DATABASE_URL holds a demo's or another program's data. Give production an empty database of its own.",
};

async function databaseKind(db: Db): Promise<DatabaseKind> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`
    .execute(db)
    .catch((error: Error & { code?: string }) =>
      Promise.reject(new StartupError(`DATABASE_URL can't be opened: ${error.message || error.code}`)),
    );
  const names = rows.map(({ name }) => name);
  if (names.includes(MARKS.production)) return "production";
  if (names.includes(MARKS.demo)) return "demo";
  return names.length === 0 ? "empty" : "foreign";
}

/** Marks an empty database as this kind's. One of any other kind is refused untouched, and closed. */
export async function claimDatabase(db: Db, kind: keyof typeof MARKS): Promise<void> {
  try {
    if ((await databaseKind(db)) === kind) return;
    await db.transaction().execute(async (transaction) => {
      await sql`select pg_advisory_xact_lock(hashtext('claim the database'))`.execute(transaction);
      const found = await databaseKind(transaction);
      if (found === "empty") await sql`create table ${sql.id(MARKS[kind])} ()`.execute(transaction);
      else if (found !== kind) throw new StartupError(WHY_NOT[kind]);
    });
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function kindAt(url: string): Promise<DatabaseKind> {
  const { db } = await openDatabase({ url });
  return databaseKind(db).finally(() => db.destroy());
}
