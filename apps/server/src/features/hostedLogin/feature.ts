import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { read } from "../../platform/http/endpoints";
import { provide } from "../../platform/slots";
import { deliverGrant } from "../accounts/refreshCookie";
import { accountClosing } from "../accounts/users";
import { serveLegalPages } from "./legalPages";
import { serveLogin } from "./login";
import { exchangeLoginCode, forgetOldLoginCodes } from "./loginCodes";
import { migrations } from "./schema";

export const hostedLogin: Feature = {
  migrations,
  sweeps: [forgetOldLoginCodes],
  provides: [
    provide(accountClosing, ({ db }, { userId }) => db.deleteFrom("loginCodes").where("userId", "=", userId).execute()),
  ],
  endpoints: [
    read(api.exchangeLoginCode, async (scope, { body, reply }) =>
      deliverGrant(reply, await exchangeLoginCode(scope, body.code, body.codeVerifier), body.useCookie),
    ),
  ],
  async mount(app, platform) {
    serveLegalPages(app, platform);
    await serveLogin(app, platform);
  },
};
