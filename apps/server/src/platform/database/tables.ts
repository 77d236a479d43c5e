import { sql, type ColumnType, type Generated, type Kysely } from "kysely";

/** Each feature's `schema.ts` adds its own tables to this interface. Columns are snake_case in SQL. */
export interface Tables {
  settings: { name: string; value: string };
  idempotencyKeys: {
    userId: string;
    key: string;
    fingerprint: string;
    answer: string;
    createdAt: Generated<Date>;
  };
}

export type Db = Kysely<Tables>;

/** A jsonb column: read as its value, written as `JSON.stringify(value)`. */
export type Json<Value> = ColumnType<
  Value,
  null extends Value ? string | null : string,
  null extends Value ? string | null : string
>;

/** For `where(column, "=", anyOf(ids))`. The subquery hides how many there are, or each list would be planned anew. */
export const anyOf = (ids: readonly string[]) => sql<string>`any((select ${ids}::uuid[])::uuid[])`;

export const platformMigrations = {
  "0001-platform": `
    create table settings (name text primary key, value text not null);
    create table idempotency_keys (
      user_id uuid not null,
      key text not null,
      fingerprint text not null,
      answer text not null,
      created_at timestamptz not null default now(),
      primary key (user_id, key)
    );
    create index on idempotency_keys using brin (created_at);
  `,
};
