import { hash } from "node:crypto";
import { addSeconds } from "date-fns/addSeconds";
import { newSecretCode } from "../../platform/ids";
import { refuse } from "../../platform/refusal";
import { transact, type Scope, type Work } from "../../platform/scope";
import { chore } from "../../platform/sweeps";
import { startSession } from "../accounts/sessions";

const LIFE_SECONDS = 60;

const sha256 = (text: string) => hash("sha256", text, "base64url");

export async function issueLoginCode({ db, now }: Work, userId: string, challenge: string): Promise<string> {
  const code = newSecretCode();
  const expiresAt = addSeconds(now, LIFE_SECONDS);
  await db
    .insertInto("loginCodes")
    .values({ digest: sha256(code), userId, challenge, expiresAt })
    .execute();
  return code;
}

/** The code is spent before it is judged, so a wrong verifier gets no second try. */
export async function exchangeLoginCode({ db, now, platform }: Scope, code: string, verifier: string) {
  const issued = await db.deleteFrom("loginCodes").where("digest", "=", sha256(code)).returningAll().executeTakeFirst();
  if (!issued || issued.expiresAt <= now || issued.challenge !== sha256(verifier)) refuse("login_expired");
  return transact(platform, (work) => startSession(work, issued.userId));
}

export const forgetOldLoginCodes = chore("forget old login codes", 600, ({ db, now }) =>
  db.deleteFrom("loginCodes").where("expiresAt", "<=", now).execute(),
);
