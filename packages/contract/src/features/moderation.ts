import { z } from "zod";
import { byId, done, id, pageOf, pageQuery, text } from "../core/fields";
import { limits } from "../core/limits";
import { refusal } from "../core/refusal";
import { route } from "../core/route";
import { person } from "./accounts";

export const reportKind = z.enum(["post", "outing", "message", "person"]);
export type ReportKind = z.infer<typeof reportKind>;

export const reportReason = z.enum(["spam", "harassment", "sexual", "danger", "other"]);
export type ReportReason = z.infer<typeof reportReason>;

export const newReport = z.object({
  kind: reportKind,
  targetId: id,
  reason: reportReason,
  note: text(limits.reason).default(""),
});

export const moderationRoutes = {
  report: route({
    method: "POST",
    path: "/reports",
    summary: "Report a post, outing, message or person to operations",
    access: "user",
    body: newReport,
    response: done,
  }),
  listBlocks: route({
    method: "GET",
    path: "/me/blocks",
    summary: "The people that I blocked",
    access: "user",
    query: pageQuery,
    response: pageOf(person),
  }),
  block: route({
    method: "PUT",
    path: "/me/blocks/:id",
    summary: "Block someone",
    access: "user",
    params: byId,
    response: done,
  }),
  unblock: route({
    method: "DELETE",
    path: "/me/blocks/:id",
    summary: "Unblock someone",
    access: "user",
    params: byId,
    response: done,
  }),
};

export const moderationRefusals = {
  profanity: refusal(
    422,
    "“{word}” isn't allowed here. Reword it and try again.",
    "内容包含不允许使用的词语“{word}”，请修改后重试。",
  ),
  cannot_block_self: refusal(422, "You can't block yourself.", "不能拉黑自己。"),
  cannot_report_self: refusal(422, "You can't report yourself.", "不能举报自己。"),
  report_closed: refusal(409, "Someone has already dealt with this report.", "该举报已被处理。"),
};

export const moderationNotices = {
  post_removed: { en: "One of your posts was removed after a report.", zh: "你的一条动态因被举报已被移除。" },
  outing_hidden: {
    en: "After a report, your outing at {event} was made private and its text was removed.",
    zh: "你在“{event}”的组局因被举报已设为私密，文字内容已被移除。",
  },
};
