import type { FastifyReply, FastifyRequest } from "fastify";
import { SESSION_IDLE_DAYS, type Grant } from "./sessions";

const NAME = "nightlife_refresh";
const OPTIONS = { path: "/auth", sameSite: "strict" } as const;

/** In a browser the refresh token goes where scripts can't read it. */
export function deliverGrant(reply: FastifyReply, grant: Grant, useCookie: boolean) {
  if (!useCookie) return grant;
  void reply.setCookie(NAME, grant.refreshToken, { ...OPTIONS, maxAge: SESSION_IDLE_DAYS * 86_400 });
  return { ...grant, refreshToken: null };
}

export const refreshCookieOf = (request: FastifyRequest) => request.cookies[NAME];

export const clearRefreshCookie = (reply: FastifyReply) => void reply.clearCookie(NAME, OPTIONS);
