import type pg from "pg";
import { Batch, type PreparedStatements } from "./batch";
import type { Connection, QueryOutcome } from "./connection";

/** Starts a statement that is run only for the lock that it takes. */
export const LOCK_ONLY = "/* lock */";

const NO_ANSWER: QueryOutcome = { command: "", rowCount: null, rows: [] };
const TRANSACTION_CONTROL = /^(begin$|commit$|rollback\b|savepoint )/;

const needsNoAnswer = (text: string) =>
  text.startsWith(LOCK_ONLY) ||
  (/^(begin$|savepoint |insert |update |delete )/.test(text) && !/\breturning\b/i.test(text));

const preparedOn = new WeakMap<pg.PoolClient, PreparedStatements>();

/**
 * Round trips are most of what a transaction costs. So inside one, a statement with nothing to answer isn't waited
 * for: it leaves in the same packet as the next that is, as do statements that are asked together. If it fails, that
 * next statement throws its error, the commit at the latest. To learn what a write changed, use `returning`.
 */
export function pipelined(client: pg.PoolClient): Connection {
  const known: PreparedStatements = preparedOn.get(client) ?? new Map();
  preparedOn.set(client, known);
  let inTransaction = false;
  let unsent: Batch | undefined;
  let leaving = false;
  let failed = false;

  function send() {
    if (unsent) client.query(unsent);
    unsent = undefined;
    leaving = false;
  }

  function fail(error: unknown): never {
    failed = true;
    throw error;
  }

  async function query(text: string, values: readonly unknown[]) {
    if (text === "begin") inTransaction = true;
    const waits = !inTransaction || !needsNoAnswer(text);
    if (text === "commit" || text === "rollback") inTransaction = false;
    if (text === "rollback" && !leaving) unsent = undefined;

    // Text with no values may be a script of several statements, which can't be prepared.
    if (values.length === 0 && !TRANSACTION_CONTROL.test(text)) {
      const earlier = unsent?.answered;
      send();
      await earlier;
      return client.query(text);
    }

    const batch = (unsent ??= new Batch(known));
    const outcome = batch.add(text, values);
    if (!waits) return NO_ANSWER;
    if (!leaving) process.nextTick(send);
    leaving = true;
    await batch.answered;
    return outcome;
  }

  return {
    query: (text, values = []) => query(text, values).catch(fail),
    // After a failure there is no knowing which statements the server has prepared.
    release: () => client.release(failed),
  };
}
