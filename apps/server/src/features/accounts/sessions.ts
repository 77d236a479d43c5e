import { subDays } from "date-fns/subDays";
import { prepared } from "../../platform/database/prepared";
import type { Authenticator } from "../../platform/feature";
import { newId } from "../../platform/ids";
import { disconnect, sessionRoom } from "../../platform/realtime";
import { refuse } from "../../platform/refusal";
import { scopeOf, transact, type Platform, type Work } from "../../platform/scope";
import { chore } from "../../platform/sweeps";
import { readRefreshToken, sessionOfAccessToken, signTokens } from "./tokens";
import { getUser } from "./users";

export const SESSION_IDLE_DAYS = 90;

async function grantFor(work: Work, session: { id: string; userId: string; generation: number }) {
  const user = await getUser(work, session.userId);
  if (user.suspendedAt) refuse("account_suspended");
  return { ...signTokens(work.platform.config, session.id, session.generation), sessionId: session.id, user };
}

export type Grant = Awaited<ReturnType<typeof grantFor>>;

export async function startSession(work: Work, userId: string): Promise<Grant> {
  const insert = work.db.insertInto("sessions").values({ id: newId(), userId, refreshedAt: new Date() });
  return grantFor(work, await insert.returningAll().executeTakeFirstOrThrow());
}

export async function endSession(work: Work, sessionId: string): Promise<void> {
  await work.db.deleteFrom("sessions").where("id", "=", sessionId).execute();
  disconnect(work, sessionRoom(sessionId));
}

/**
 * The current token moves the session on. The one before it gets the current one again, since its reply may have been
 * lost. Anything older means that two parties hold this sign-in, so it ends.
 */
export async function refreshSession(platform: Platform, refreshToken: string): Promise<Grant> {
  const { sessionId, generation } = readRefreshToken(platform.config, refreshToken);
  const grant = await transact(platform, async (work) => {
    const session = await work.db
      .updateTable("sessions")
      .set({ generation: generation + 1, refreshedAt: new Date() })
      .where("id", "=", sessionId)
      .where("generation", "in", [generation, generation + 1])
      .returningAll()
      .executeTakeFirst();
    return session ? grantFor(work, session) : endSession(work, sessionId);
  });
  return grant ?? refuse("unauthenticated");
}

const ownerOfSession = prepared(({ db }, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["users.id", "role", "nickname", "city", "isFeaturedHost", "suspendedAt"])
    .where("sessions.id", "=", sessionId),
);

export const authenticator: Authenticator = {
  async byToken(platform, accessToken) {
    return authenticator.bySession(platform, sessionOfAccessToken(platform.config, accessToken));
  },
  async bySession(platform, sessionId) {
    const [found] = await ownerOfSession(scopeOf(platform), { sessionId });
    const { suspendedAt, ...viewer } = found ?? refuse("unauthenticated");
    return suspendedAt ? refuse("account_suspended") : { ...viewer, sessionId };
  },
};

export const endIdleSessions = chore("end idle sessions", 3600, ({ db }) =>
  db.deleteFrom("sessions").where("refreshedAt", "<", subDays(new Date(), SESSION_IDLE_DAYS)).execute(),
);
