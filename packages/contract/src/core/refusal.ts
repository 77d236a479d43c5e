import { z } from "zod";
import type { Wording } from "./language";

type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503;
type RefusalEntry = Wording & { status: RefusalStatus };

export function refusal(status: RefusalStatus, en: string, zh: string): RefusalEntry {
  return { status, en, zh };
}

/** `message` is in the language of the request's Accept-Language. `field` names the input at fault. */
export const errorBody = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }),
});
export type ErrorBody = z.infer<typeof errorBody>;

export const commonRefusals = {
  malformed: refusal(400, "{cause}", "{cause}"),
  unauthenticated: refusal(401, "Sign in to continue.", "请先登录。"),
  forbidden: refusal(403, "You are not allowed to do that.", "你没有权限进行此操作。"),
  not_found: refusal(404, "We can't find that. It may have been removed.", "找不到该内容，可能已被移除。"),
  too_large: refusal(413, "That is too large to send.", "内容过大，无法发送。"),
  idempotency_key_reused: refusal(
    422,
    "This Idempotency-Key was already used for a different request.",
    "该 Idempotency-Key 已用于另一个请求。",
  ),
  rate_limited: refusal(429, "Too many tries. Wait a moment and try again.", "操作过于频繁，请稍后再试。"),
  internal: refusal(500, "Something went wrong on our side. Try again.", "服务器出了点问题，请重试。"),
  unavailable: refusal(503, "The service is busy. Try again in a moment.", "服务繁忙，请稍后重试。"),
};
