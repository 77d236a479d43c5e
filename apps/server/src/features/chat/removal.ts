import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { removeImages } from "../media/store";
import type { Reportable } from "../moderation/reports";
import { announceChange } from "./delivery";

// The row stays, so that the sequence has no gap.
const ERASED = { removed: true, text: "", imageUrl: null, notice: null, request: null };

export const reportableMessages: Reportable = {
  kind: "message",

  async describe({ db }, reporterId, id) {
    const message = await db
      .selectFrom("messages")
      .innerJoin("threadMembers as reader", "reader.threadId", "messages.threadId")
      .select(["senderId", "text", "imageUrl"])
      .where("id", "=", id)
      .where("senderId", "is not", null)
      .where("removed", "=", false)
      .where("reader.userId", "=", reporterId)
      .whereRef("seq", ">", "reader.afterSeq")
      .executeTakeFirst();
    if (!message?.senderId) return refuse("not_found");
    return { authorId: message.senderId, text: message.text, imageUrls: message.imageUrl ? [message.imageUrl] : [] };
  },

  async remove(work, _actor, id) {
    const row = await work.db
      .selectFrom("messages")
      .selectAll()
      .where("id", "=", id)
      .where("senderId", "is not", null)
      .executeTakeFirst();
    if (!row) return;
    const { threadId, seq, imageUrl } = row;
    await work.db
      .updateTable("messages")
      .set(ERASED)
      .where((eb) => eb.and({ threadId, seq }))
      .execute();
    await removeImages(work, imageUrl ? [imageUrl] : []);
    await announceChange(work, { ...row, ...ERASED });
  },
};

export async function forgetMessages({ db }: Work, { userId }: { userId: string }): Promise<void> {
  await db.deleteFrom("threads").where("ownerId", "=", userId).execute();
  await db.deleteFrom("threadMembers").where("userId", "=", userId).execute();
  await db.updateTable("messages").set(ERASED).where("senderId", "=", userId).execute();
}
