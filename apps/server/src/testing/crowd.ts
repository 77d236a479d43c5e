import { randomInt } from "node:crypto";
import { signTokens } from "../features/accounts/tokens";
import { newId } from "../platform/ids";

const BATCH = 2000;

/** Many signed-in people at once, written straight to the database: signing each in would outlast the test. */
export async function createCrowd({ db, config }, clientFor, count) {
  const prefix = `+1${randomInt(1e6, 1e7)}`;
  const people = Array.from({ length: count }, (_, index) => ({
    id: newId(),
    sessionId: newId(),
    phone: prefix + index,
  }));
  const now = new Date();
  for (let start = 0; start < count; start += BATCH) {
    const batch = people.slice(start, start + BATCH);
    const profile = { nickname: "Guest", city: "Shanghai", termsAcceptedAt: now, createdAt: now };
    await db
      .insertInto("users")
      .values(batch.map(({ id, phone }) => ({ id, phone, ...profile })))
      .execute();
    await db
      .insertInto("sessions")
      .values(batch.map(({ id, sessionId }) => ({ id: sessionId, userId: id, refreshedAt: now })))
      .execute();
  }
  return people.map((person) => {
    const { accessToken: token } = signTokens(config, person.sessionId, 1);
    return { ...person, token, call: clientFor(token) };
  });
}
