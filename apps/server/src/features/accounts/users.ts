import type { api, profileFields } from "@nightlife/contract";
import type { Selectable } from "kysely";
import type { z } from "zod";
import { prepared } from "../../platform/database/prepared";
import type { Tables } from "../../platform/database/tables";
import { newId } from "../../platform/ids";
import { disconnect, userRoom } from "../../platform/realtime";
import { refuse } from "../../platform/refusal";
import { takeTurnOn, type Scope, type Work } from "../../platform/scope";
import { send, signal } from "../../platform/slots";
import { logChange, type Actor } from "./adminLog";
import { isMember } from "./people";

type UserRow = Selectable<Tables["users"]>;

/** Operations changed someone's role or suspension, or gave them these venues. */
export const standingChanged = signal<{ userId: string; venueIds: string[] | undefined }>("standing changed");

export const profileChanged = signal<{ userId: string; avatarUrl: string | null | undefined }>("profile changed");

/** The account is about to be anonymised. Listeners remove what they keep about it, or refuse. */
export const accountClosing = signal<{ userId: string }>("account closing");

function toUser(row: UserRow, now: Date) {
  return {
    ...row,
    phone: row.phone ?? "",
    isMember: isMember(row, now),
    needsSetup: row.nickname === "" || row.termsAcceptedAt === null,
  };
}

export async function getUser({ db, now }: Scope, id: string) {
  const row = await db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", id)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  return toUser(row ?? refuse("not_found"), now);
}

/** `phone` is in E.164 form. */
export async function findOrCreateUser({ db, now }: Work, phone: string) {
  const row = await db
    .insertInto("users")
    .values({ id: newId(), phone, createdAt: now })
    .onConflict((conflict) => conflict.column("phone").doUpdateSet({ createdAt: (eb) => eb.ref("users.createdAt") }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row, now);
}

const lockActiveAccount = prepared(({ db }, { userId }: { userId: string }) =>
  db
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .where("deletedAt", "is", null)
    .where("suspendedAt", "is", null)
    .forNoKeyUpdate(),
);

/** Keeps the account from being deleted until the transaction ends, and says whether it can still act. */
export async function pinAccount(work: Work, userId: string): Promise<boolean> {
  return (await lockActiveAccount(work, { userId })).length > 0;
}

export async function updateProfile(work: Work, userId: string, changes: Partial<z.output<typeof profileFields>>) {
  const { acceptsTerms, ...profile } = changes;
  await work.db
    .updateTable("users")
    .set((eb) => ({
      ...profile,
      termsAcceptedAt: eb.fn.coalesce("termsAcceptedAt", eb.val(acceptsTerms ? work.now : null)),
    }))
    .where("id", "=", userId)
    .execute();
  await send(work, profileChanged, { userId, avatarUrl: profile.avatarUrl });
  return getUser(work, userId);
}

async function requireAnotherAdmin(work: Work, userId: string) {
  await takeTurnOn(work, "admins");
  const admins = work.db.selectFrom("users").select("id").where("role", "=", "admin").where("suspendedAt", "is", null);
  if (!(await admins.where("id", "!=", userId).executeTakeFirst())) refuse("last_admin");
}

export async function changeStanding(
  work: Work,
  actor: Actor | null,
  userId: string,
  changes: z.output<typeof api.updateUser.body>,
) {
  const before = await getUser(work, userId);
  const {
    role = before.role,
    isFeaturedHost = before.isFeaturedHost,
    suspended = before.suspendedAt !== null,
  } = changes;
  if (before.role === "admin" && (role !== "admin" || suspended)) await requireAnotherAdmin(work, userId);

  const suspendedAt = suspended ? (before.suspendedAt ?? work.now) : null;
  await work.db.updateTable("users").set({ role, isFeaturedHost, suspendedAt }).where("id", "=", userId).execute();
  await send(work, standingChanged, { userId, venueIds: changes.venueIds });
  await logChange(work, actor, "user.change", { subjectId: userId, detail: changes });
  if (suspended) disconnect(work, userRoom(userId));
  return getUser(work, userId);
}

/** The row stays, with nothing that names the person, so that orders and the ledger still add up. */
export async function deleteAccount(work: Work, userId: string): Promise<void> {
  const { db, now } = work;
  await pinAccount(work, userId);
  const { role, phone } = await getUser(work, userId);
  if (role === "admin") await requireAnotherAdmin(work, userId);
  await send(work, accountClosing, { userId });

  const blank = { phone: null, nickname: "", avatarUrl: null, bio: "", city: "", gender: null, memberUntil: null };
  await db
    .updateTable("users")
    .set({ ...blank, role: "user", isFeaturedHost: false, deletedAt: now })
    .where("id", "=", userId)
    .execute();
  await send(work, standingChanged, { userId, venueIds: [] });
  await db.deleteFrom("sessions").where("userId", "=", userId).execute();
  await db.deleteFrom("idempotencyKeys").where("userId", "=", userId).execute();
  await db.deleteFrom("signInCodes").where("phone", "=", phone).execute();
  disconnect(work, userRoom(userId));
}
