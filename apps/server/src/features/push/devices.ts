import type { Language, PushDevice } from "@nightlife/contract";
import { sql, type RawBuilder } from "kysely";
import type { Work } from "../../platform/scope";
import type { Viewer } from "../../platform/viewer";

export const hasDevice = (userId: RawBuilder<unknown>) =>
  sql<boolean>`exists (select from push_devices where push_devices.user_id = ${userId})`;

export async function unregisterDevice({ db }: Work, { sessionId }: Viewer): Promise<void> {
  await db.deleteFrom("pushDevices").where("sessionId", "=", sessionId).execute();
}

/** A sign-in has one token, and a token belongs to whoever signed in on that phone last. */
export async function registerDevice(work: Work, viewer: Viewer, { token, platform }: PushDevice, language: Language) {
  await unregisterDevice(work, viewer);
  const owner = { sessionId: viewer.sessionId, userId: viewer.id, platform, language };
  await work.db
    .insertInto("pushDevices")
    .values({ token, ...owner })
    .onConflict((conflict) => conflict.column("token").doUpdateSet(owner))
    .execute();
}
