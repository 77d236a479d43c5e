import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { ok, read, write } from "../../platform/http/endpoints";
import { refusalOf, refuse } from "../../platform/refusal";
import { clearRefreshCookie, deliverGrant, refreshCookieOf } from "./refreshCookie";
import { migrations } from "./schema";
import { endIdleSessions, endSession, refreshSession, startSession } from "./sessions";
import { deliverCode, forgetOldCodes, redeemCode, sendCode } from "./signInCodes";
import { readRefreshToken } from "./tokens";
import { changeStanding, deleteAccount, getUser, updateProfile } from "./users";

export const accounts: Feature = {
  migrations,
  sweeps: [deliverCode, forgetOldCodes, endIdleSessions],
  endpoints: [
    write(api.requestCode, (work, { body, language, request }) => sendCode(work, body.phone, language, request.ip)),
    read(api.verifyCode, async ({ platform }, { body, reply }) =>
      deliverGrant(reply, await redeemCode(platform, body, startSession), body.useCookie),
    ),
    read(api.refreshTokens, async ({ platform }, { body, request, reply }) => {
      const token = body.refreshToken ?? refreshCookieOf(request) ?? refuse("unauthenticated");
      return deliverGrant(reply, await refreshSession(platform, token), body.useCookie || !body.refreshToken);
    }),
    write(api.signOut, async (work, { body, request, reply }) => {
      const token = body.refreshToken ?? refreshCookieOf(request) ?? "";
      // A token that is no good is as signed out as it can be.
      await refusalOf(() => endSession(work, readRefreshToken(work.platform.config, token).sessionId));
      clearRefreshCookie(reply);
      return ok;
    }),
    read(api.getMe, (scope, { viewer }) => getUser(scope, viewer.id)),
    write(api.updateMe, (work, { viewer, body }) => updateProfile(work, viewer.id, body)),
    write(api.deleteMe, async (work, { viewer, reply }) => {
      await deleteAccount(work, viewer.id);
      clearRefreshCookie(reply);
      return ok;
    }),
    write(api.updateUser, (work, { viewer, params, body }) => changeStanding(work, viewer, params.id, body)),
  ],
};
