import type pg from "pg";
import type { Connection, QueryOutcome } from "./connection";

/** Starts a statement that is run only for the lock that it takes. */
export const LOCK_ONLY = "/* lock */";

const NO_ANSWER: QueryOutcome = { command: "", rowCount: null, rows: [] };

const needsNoAnswer = (text: string) =>
  text.startsWith(LOCK_ONLY) ||
  (/^(begin$|savepoint |insert |update |delete )/.test(text) && !/\breturning\b/i.test(text));

/**
 * Round trips are most of what a transaction costs. So inside one, a statement with nothing to answer isn't waited
 * for: it leaves in the same packet as the next that is, and the server still runs them in order. If it fails, that
 * next statement throws its error, the commit at the latest. To learn what a write changed, use `returning`.
 */
export function pipelined(client: pg.PoolClient, nameOf: (text: string) => string | undefined): Connection {
  const { stream } = client.connection;
  let inTransaction = false;
  let unanswered: Promise<unknown> | undefined;
  let failure: unknown;
  const remember = (error: unknown) => void (failure ??= error);

  return {
    async query(text, values) {
      if (text === "begin") inTransaction = true;
      const waits = !inTransaction || !needsNoAnswer(text);
      if (text === "commit" || text === "rollback") inTransaction = false;

      if (!waits && !stream.writableCorked) stream.cork();
      const answer = values?.length
        ? client.query({ name: nameOf(text), text, values: [...values] })
        : client.query(text);
      if (!waits) {
        unanswered = answer.catch(remember);
        return NO_ANSWER;
      }
      if (stream.writableCorked) stream.uncork();

      // Answers come in order, so the first failure is the one that is remembered.
      const outcome = await answer.catch(remember);
      await unanswered;
      if (failure !== undefined && text !== "rollback") throw failure;
      return outcome ?? NO_ANSWER;
    },
    // After a failure the driver can't know which statements the server has prepared.
    release: () => client.release(failure !== undefined),
  };
}
