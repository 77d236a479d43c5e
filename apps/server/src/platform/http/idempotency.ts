import { hash } from "node:crypto";
import { sql } from "kysely";
import { inserter } from "../database/prepared";
import { refuse } from "../refusal";
import { transact, type Platform, type Work } from "../scope";
import { chore } from "../sweeps";

type Attempt = { userId: string; key: string; request: string };

const storeKey = inserter("idempotencyKeys");

/**
 * Commits a write at most once for each key, and gives a repeat the first answer. The key is stored with the write,
 * so a repeat fails on it, if a rule hasn't refused it already, and is undone. A refused write leaves the key free.
 */
export async function once(
  platform: Platform,
  { userId, key, request }: Attempt,
  write: (work: Work) => Promise<string>,
): Promise<string> {
  const fingerprint = hash("sha256", request, "base64url");
  try {
    return await transact(platform, async (work) => {
      const answer = await write(work);
      await storeKey(work, { userId, key, fingerprint, answer });
      return answer;
    });
  } catch (error) {
    const earlier = await platform.db
      .selectFrom("idempotencyKeys")
      .select(["fingerprint", "answer"])
      .where("userId", "=", userId)
      .where("key", "=", key)
      .executeTakeFirst();
    if (!earlier) throw error;
    return earlier.fingerprint === fingerprint ? earlier.answer : refuse("idempotency_key_reused");
  }
}

export const forgetOldKeys = chore("forget old idempotency keys", 3600, ({ db }) =>
  db
    .deleteFrom("idempotencyKeys")
    .where("createdAt", "<", sql<Date>`now() - interval '30 days'`)
    .execute(),
);
