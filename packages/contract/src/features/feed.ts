import { z } from "zod";
import { byId, complain, done, id, instant, mediaUrl, pageOf, pageQuery, text } from "../core/fields";
import { limits } from "../core/limits";
import { refusal } from "../core/refusal";
import { route } from "../core/route";
import { gender, person } from "./accounts";
import { listedEvent } from "./catalogue";
import { eventSummary } from "./events";
import { storedImage } from "./media";
import { outingSummary } from "./outings";

const postLikes = z.object({ likeCount: z.int(), liked: z.boolean() });

export const post = postLikes.extend({
  id,
  authorId: id,
  author: person,
  text: z.string(),
  imageUrls: z.array(z.string()),
  images: z.array(storedImage),
  /** What it carries. Null again once that is private or over. */
  outing: outingSummary.nullable(),
  event: listedEvent.nullable(),
  createdAt: instant,
});
export type Post = z.input<typeof post>;

export const newPost = z
  .object({
    text: text(limits.postText).default(""),
    imageUrls: z.array(mediaUrl).max(limits.postImages).default([]),
    outingId: id.optional(),
    eventId: id.optional(),
  })
  .superRefine(({ text, imageUrls, outingId, eventId }, context) => {
    if (!text && imageUrls.length === 0)
      complain(context, { en: "Write something or add a photo.", zh: "请写点什么，或添加照片。" }, {}, ["text"]);
    if (outingId && eventId)
      complain(context, { en: "Attach an outing or an event, not both.", zh: "组局和活动只能附带一个。" }, {}, [
        "eventId",
      ]);
  });

export const publicProfile = person.extend({
  bio: z.string(),
  city: z.string(),
  gender: gender.nullable(),
  /** The viewer has blocked them. */
  blocked: z.boolean(),
});
export type PublicProfile = z.input<typeof publicProfile>;

const atEvent = z.object({ event: eventSummary });
const atTable = atEvent.extend({ outingId: id, tableLabel: z.string() });

/** Something that is waiting for the viewer. */
export const nextThing = z.discriminatedUnion("kind", [
  atTable.extend({ kind: z.literal("tableHold"), bookingId: id, heldUntil: instant }),
  atEvent.extend({ kind: z.literal("seatHold"), seatIds: z.array(id), heldUntil: instant }),
  atEvent.extend({ kind: z.literal("request"), requestId: id, amountFen: z.int(), dueAt: instant }),
  atTable.extend({ kind: z.literal("bill") }),
  atTable.extend({ kind: z.literal("pass") }),
  atEvent.extend({ kind: z.literal("ticket"), count: z.int() }),
]);
export type NextThing = z.input<typeof nextThing>;

export const feedRoutes = {
  getHome: route({
    method: "GET",
    path: "/home",
    summary:
      "Hot events, public outings, the latest posts and my next things; posts=none is for a client that pages /posts",
    access: "user",
    query: z.object({ posts: z.literal("none").optional() }),
    response: z.object({
      hotEvents: z.array(listedEvent),
      outings: z.array(outingSummary),
      posts: z.array(post),
      postsCursor: z.string().nullable(),
      next: z.array(nextThing),
    }),
  }),
  listPosts: route({
    method: "GET",
    path: "/posts",
    summary: "Featured hosts' posts, or one author's, latest first",
    access: "user",
    query: pageQuery.extend({ authorId: id.optional() }),
    response: pageOf(post),
  }),
  createPost: route({
    method: "POST",
    path: "/posts",
    summary: "Publish a post, as a featured host",
    access: "user",
    body: newPost,
    response: post,
  }),
  deletePost: route({
    method: "DELETE",
    path: "/posts/:id",
    summary: "Delete my post",
    access: "user",
    params: byId,
    response: done,
  }),
  likePost: route({
    method: "PUT",
    path: "/posts/:id/like",
    summary: "Like a post",
    access: "user",
    params: byId,
    response: postLikes,
  }),
  unlikePost: route({
    method: "DELETE",
    path: "/posts/:id/like",
    summary: "Take a like back",
    access: "user",
    params: byId,
    response: postLikes,
  }),
  getProfile: route({
    method: "GET",
    path: "/users/:id",
    summary: "Someone's public profile",
    access: "user",
    params: byId,
    response: publicProfile,
  }),
};

export const feedRefusals = {
  hosts_only: refusal(403, "Only featured hosts can post.", "只有达人可以发布动态。"),
  outing_not_attachable: refusal(
    422,
    "Attach one of your own public outings that isn't over.",
    "只能附带你发起的、尚未结束的公开组局。",
  ),
};
