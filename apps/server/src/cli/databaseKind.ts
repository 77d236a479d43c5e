import { sql } from "kysely";
import type { Db } from "../platform/database/tables";

export type DatabaseKind = "empty" | "demo" | "production" | "foreign";

// The mark is a table's name, so that it is made in one step, before any migration.
const MARKS = { demo: "nightlife_demo", production: "nightlife_production" } as const;

export async function databaseKind(db: Db): Promise<DatabaseKind> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`.execute(db);
  const names = rows.map(({ name }) => name);
  if (names.includes(MARKS.production)) return "production";
  if (names.includes(MARKS.demo)) return "demo";
  return names.length === 0 ? "empty" : "foreign";
}

export async function markDatabase(db: Db, kind: keyof typeof MARKS): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('mark the database'))`.execute(transaction);
    await sql`create table if not exists ${sql.id(MARKS[kind])} ()`.execute(transaction);
  });
}
