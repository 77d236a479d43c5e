import type { newPost } from "@nightlife/contract";
import type { z } from "zod";
import { newId } from "../../platform/ids";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import type { Viewer } from "../../platform/viewer";
import { pinAccount } from "../accounts/users";
import { requireOwnImages } from "../media/store";
import { requireClean } from "../moderation/profanity";
import { loadShownEvents, loadShownOutings } from "./attachments";
import { removeUnusedImages } from "./pictures";
import { getPost } from "./reading";

export async function createPost(work: Work, author: Viewer, draft: z.output<typeof newPost>) {
  const { text, imageUrls, outingId, eventId } = draft;
  if (!author.isFeaturedHost) refuse("hosts_only");
  if (!(await pinAccount(work, author.id))) refuse("unauthenticated");
  requireClean(text, "text");
  await requireOwnImages(work, author.id, imageUrls, "imageUrls");
  if (outingId && (await loadShownOutings(work, author.id, [outingId])).get(outingId)?.initiatorId !== author.id)
    refuse("outing_not_attachable", {}, "outingId");
  if (eventId && !(await loadShownEvents(work, author.id, [eventId])).has(eventId))
    refuse("event_not_on_sale", {}, "eventId");

  const id = newId();
  await work.db
    .insertInto("posts")
    .values({ id, authorId: author.id, createdAt: work.now, ...draft })
    .execute();
  return getPost(work, author.id, id);
}

/** Gives the post that went, if it was still there. */
export async function removePost(work: Work, id: string) {
  const post = await work.db
    .deleteFrom("posts")
    .where("id", "=", id)
    .returning(["authorId", "imageUrls"])
    .executeTakeFirst();
  if (post) await removeUnusedImages(work, post.authorId, post.imageUrls);
  return post;
}

export async function deleteOwnPost(work: Work, userId: string, id: string): Promise<void> {
  const post = await work.db.selectFrom("posts").select("authorId").where("id", "=", id).executeTakeFirst();
  if ((post ?? refuse("not_found")).authorId !== userId) refuse("forbidden");
  await removePost(work, id);
}

/** Asking twice changes nothing. */
export async function setLiked({ db }: Work, userId: string, postId: string, liked: boolean) {
  const post = db.selectFrom("posts").select("likeCount").where("id", "=", postId).forNoKeyUpdate();
  const before = (await post.executeTakeFirst()) ?? refuse("not_found");
  const change = liked
    ? db
        .insertInto("postLikes")
        .values({ postId, userId })
        .onConflict((conflict) => conflict.doNothing())
        .returning("postId")
    : db.deleteFrom("postLikes").where("postId", "=", postId).where("userId", "=", userId).returning("postId");
  const likeCount = before.likeCount + (await change.execute()).length * (liked ? 1 : -1);
  await db.updateTable("posts").set({ likeCount }).where("id", "=", postId).execute();
  return { likeCount, liked };
}

export async function forgetPostsOf({ db }: Work, { userId }: { userId: string }): Promise<void> {
  await db.deleteFrom("posts").where("authorId", "=", userId).execute();
  await db
    .with("unliked", (db) => db.deleteFrom("postLikes").where("userId", "=", userId).returning("postId"))
    .updateTable("posts")
    .set((eb) => ({ likeCount: eb("likeCount", "-", 1) }))
    .where("id", "in", (eb) => eb.selectFrom("unliked").select("postId"))
    .execute();
}
