import { fastifyCookie } from "@fastify/cookie";
import type { Config } from "../../platform/config";
import { refuse } from "../../platform/refusal";

const ACCESS_LIFETIME_MS = 15 * 60_000;

type Purpose = "access" | "refresh";

// A key for each purpose, so that one kind of token never passes for another.
const keyFor = ({ secret }: Config, purpose: Purpose) => `${purpose} ${secret}`;

/** The refresh token depends on the session and generation alone, so a lost one can be issued again. */
export function signTokens(config: Config, sessionId: string, generation: number) {
  const sign = (purpose: Purpose, figure: number) =>
    fastifyCookie.sign(`${sessionId}_${figure}`, keyFor(config, purpose));
  return { accessToken: sign("access", Date.now() + ACCESS_LIFETIME_MS), refreshToken: sign("refresh", generation) };
}

function open(config: Config, purpose: Purpose, token: string) {
  const [sessionId, figure] = fastifyCookie.unsign(token, keyFor(config, purpose)).value?.split("_") ?? [];
  return sessionId ? { sessionId, figure: Number(figure) } : refuse("unauthenticated");
}

export function sessionOfAccessToken(config: Config, token: string): string {
  const { sessionId, figure: expiresAt } = open(config, "access", token);
  return expiresAt > Date.now() ? sessionId : refuse("unauthenticated");
}

export function readRefreshToken(config: Config, token: string) {
  const { sessionId, figure: generation } = open(config, "refresh", token);
  return { sessionId, generation };
}
