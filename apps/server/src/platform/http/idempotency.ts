import { hash } from "node:crypto";
import { sql } from "kysely";
import { refuse } from "../refusal";
import type { Work } from "../scope";
import { chore } from "../sweeps";

type Attempt = { userId: string; key: string; request: string };

/**
 * Runs a write once for each key, and gives a repeat the first answer. The key commits with the write, so a repeat
 * that overlaps the first waits for it, and a refused write leaves the key free.
 */
export async function once(
  { db }: Work,
  { userId, key, request }: Attempt,
  write: () => Promise<string>,
): Promise<string> {
  const fingerprint = hash("sha256", request, "base64url");
  const first = await db
    .insertInto("idempotencyKeys")
    .values({ userId, key, fingerprint })
    .onConflict((conflict) => conflict.doNothing())
    .returning("key")
    .executeTakeFirst();

  if (first) {
    const answer = await write();
    await db
      .updateTable("idempotencyKeys")
      .set({ answer })
      .where("userId", "=", userId)
      .where("key", "=", key)
      .execute();
    return answer;
  }
  const earlier = await db
    .selectFrom("idempotencyKeys")
    .select(["fingerprint", "answer"])
    .where("userId", "=", userId)
    .where("key", "=", key)
    .executeTakeFirst();
  return (earlier?.fingerprint === fingerprint && earlier.answer) || refuse("idempotency_key_reused");
}

export const forgetOldKeys = chore("forget old idempotency keys", 3600, ({ db }) =>
  db
    .deleteFrom("idempotencyKeys")
    .where("createdAt", "<", sql<Date>`now() - interval '30 days'`)
    .execute(),
);
