import { changeStanding } from "../accounts/users";
import { notify, postNotice } from "../chat/notices";
import { ownThread } from "../chat/threads";
import type { Reportable } from "../moderation/reports";
import { announceOuting } from "../outings/announcements";
import { loadOuting, lockOuting, updateOuting } from "../outings/records";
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
    if (removed) await postNotice(work, await ownThread(work, "system", removed.authorId), "post_removed");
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

const person: Reportable = {
  kind: "person",
  async describe(scope, reporterId, id) {
    const { nickname, bio, avatarUrl } = await getProfile(scope, reporterId, id);
    return { authorId: id, text: lines(nickname, bio), imageUrls: avatarUrl ? [avatarUrl] : [] };
  },
  remove: (work, actor, id) => changeStanding(work, actor, id, { suspended: true }),
};

/** Chat provides messages itself. */
export const reportableKinds = [post, outing, person];
