export type QueryOutcome = { command: string; rowCount: number | null; rows: unknown[] };

export type Connection = {
  query(text: string, values?: readonly unknown[]): Promise<QueryOutcome>;
  release(): void;
};

/** The little that Kysely and pg-boss need of a pool, so that both run on either engine. */
export type ConnectionPool = { connect(): Promise<Connection>; end(): Promise<void> };

// Sums of fen come back as int8 or numeric, and stay far below 2^53.
export const NUMBER_TYPES = { int8: 20, numeric: 1700 };
