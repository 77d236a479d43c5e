import type { Work } from "../../platform/scope";
import { announceChange } from "./delivery";

// The row stays, so that the sequence has no gap.
const ERASED = { removed: true, text: "", imageUrl: null, notice: null, request: null };

export async function removeMessage(work: Work, messageId: string): Promise<void> {
  const row = await work.db
    .updateTable("messages")
    .set(ERASED)
    .where("id", "=", messageId)
    .where("senderId", "is not", null)
    .returningAll()
    .executeTakeFirst();
  if (row) await announceChange(work, row);
}

export async function forgetMessages({ db }: Work, { userId }: { userId: string }): Promise<void> {
  await db.deleteFrom("threads").where("ownerId", "=", userId).execute();
  await db.deleteFrom("threadMembers").where("userId", "=", userId).execute();
  await db.updateTable("messages").set(ERASED).where("senderId", "=", userId).execute();
}
