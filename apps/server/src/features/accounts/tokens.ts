import { hkdfSync, subtle, type webcrypto } from "node:crypto";
import { jwtVerify, SignJWT } from "jose";
import type { Config } from "../../platform/config";
import { refuse } from "../../platform/refusal";

const ACCESS_LIFETIME = "15m";

const keys = new WeakMap<Config, Promise<webcrypto.CryptoKey>>();

function keyOf(config: Config) {
  const derive = () => hkdfSync("sha256", config.secret, "", "tokens", 32);
  const key =
    keys.get(config) ?? subtle.importKey("raw", derive(), { name: "HMAC", hash: "SHA-256" }, false, ["sign", "verify"]);
  keys.set(config, key);
  return key;
}

/** The refresh token depends on the session and generation alone, so a lost one can be issued again. */
export async function signTokens(config: Config, sessionId: string, generation: number) {
  const key = await keyOf(config);
  const token = (audience: string) =>
    new SignJWT({ generation }).setProtectedHeader({ alg: "HS256" }).setSubject(sessionId).setAudience(audience);
  return {
    accessToken: await token("access").setExpirationTime(ACCESS_LIFETIME).sign(key),
    refreshToken: await token("refresh").sign(key),
  };
}

export async function readToken(config: Config, audience: "access" | "refresh", token: string) {
  const { payload } = await jwtVerify<{ sub: string; generation: number }>(token, await keyOf(config), {
    audience,
    algorithms: ["HS256"],
  }).catch(() => refuse("unauthenticated"));
  return { sessionId: payload.sub, generation: payload.generation };
}
