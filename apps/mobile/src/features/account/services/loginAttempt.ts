import { api, hostedLoginLinks, refusals } from "@nightlife/contract";
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from "expo-crypto";
import { v4 as uuid } from "uuid";
import { acceptGrant, call, CallError, currentLanguage, serverUrl } from "../../../services";
import { tokenVault } from "../../../services/storage/tokenVault";

export type LoginAttempt = { url: string; state: string; codeVerifier: string };

/** One try at the hosted login, under PKCE: the page gets only the verifier's hash. */
export async function beginLoginAttempt(returnTo: string): Promise<LoginAttempt> {
  const state = uuid();
  const codeVerifier = uuid() + uuid();
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, { encoding: CryptoEncoding.BASE64 });
  const query = new URLSearchParams({
    redirect_uri: returnTo,
    state,
    code_challenge: hash.replace(/\+/g, "-").replace(/\//g, "_").replace(/=/g, ""),
    code_challenge_method: "S256",
    lang: currentLanguage(),
  });
  return { url: serverUrl(`${hostedLoginLinks.page}?${query}`), state, codeVerifier };
}

export async function finishLoginAttempt({ state, codeVerifier }: LoginAttempt, returnedUrl: string) {
  const returned = new URL(returnedUrl).searchParams;
  const code = returned.get("code");
  if (!code || returned.get("state") !== state)
    throw new CallError("login_expired", refusals.login_expired[currentLanguage()]);
  await acceptGrant(
    await call(api.exchangeLoginCode, { body: { code, codeVerifier, useCookie: tokenVault.useCookie } }),
  );
}
