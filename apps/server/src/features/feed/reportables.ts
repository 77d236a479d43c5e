import { refuse } from "../../platform/refusal";
import { changeStanding } from "../accounts/users";
import { notify, postNotice } from "../chat/notices";
import { removeMessage } from "../chat/removal";
import { ownThread } from "../chat/threads";
import type { Reportable } from "../moderation/reports";
import { announceOuting } from "../outings/announcements";
import { loadOuting, lockOuting, updateOuting } from "../outings/records";
import { removeUnusedImages } from "./pictures";
import { removePost } from "./posting";
import { getPost, getProfile } from "./reading";

const lines = (...parts: string[]) => parts.filter(Boolean).join("\n");

const post: Reportable = {
  kind: "post",
  async describe(scope, reporterId, id) {
    const { authorId, text, imageUrls } = await getPost(scope, reporterId, id);
    return { authorId, text, imageUrls };
  },
  async remove(work, _actor, id) {
    const removed = await removePost(work, id);
    if (removed) postNotice(work, await ownThread(work, "system", removed.authorId), "post_removed");
  },
};

const outing: Reportable = {
  kind: "outing",
  // Someone who only holds an invite can report it too, and a report tells them nothing about it.
  async describe(scope, _reporterId, id) {
    const { initiatorId, title, note } = await loadOuting(scope, id);
    return { authorId: initiatorId, text: lines(title, note), imageUrls: [] };
  },
  // People have paid into it, so the outing itself goes on, under its event's name.
  async remove(work, _actor, id) {
    const before = await lockOuting(work, id);
    await updateOuting(work, id, { visibility: "private", title: before.eventTitle, note: "" });
    await notify(work, before.initiatorId, "outing_hidden", { event: before.eventTitle }, { screen: "outing", id });
    await announceOuting(work, before);
  },
};

const message: Reportable = {
  kind: "message",
  async describe({ db }, reporterId, id) {
    const row = await db
      .selectFrom("messages")
      .innerJoin("threadMembers", "threadMembers.threadId", "messages.threadId")
      .select(["senderId", "text", "imageUrl"])
      .where("messages.id", "=", id)
      .where("senderId", "is not", null)
      .where("removed", "=", false)
      .where("threadMembers.userId", "=", reporterId)
      .whereRef("seq", ">", "afterSeq")
      .executeTakeFirst();
    if (!row?.senderId) return refuse("not_found");
    return { authorId: row.senderId, text: row.text, imageUrls: row.imageUrl ? [row.imageUrl] : [] };
  },
  async remove(work, _actor, id) {
    const sent = work.db.selectFrom("messages").select(["senderId", "imageUrl"]).where("senderId", "is not", null);
    const row = await sent.where("id", "=", id).executeTakeFirst();
    await removeMessage(work, id);
    if (row?.senderId && row.imageUrl) await removeUnusedImages(work, row.senderId, [row.imageUrl]);
  },
};

const person: Reportable = {
  kind: "person",
  async describe(scope, reporterId, id) {
    const { nickname, bio, avatarUrl } = await getProfile(scope, reporterId, id);
    return { authorId: id, text: lines(nickname, bio), imageUrls: avatarUrl ? [avatarUrl] : [] };
  },
  remove: (work, actor, id) => changeStanding(work, actor, id, { suspended: true }),
};

export const reportableKinds = [post, outing, message, person];
