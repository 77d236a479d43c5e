import { z } from "zod";
import { token } from "../core/fields";
import { refusal } from "../core/refusal";
import { route } from "../core/route";
import { tokenGrant } from "./accounts";

/** The page, and the only two places that it returns to: the phone app, and the web app on the same server. */
export const hostedLoginLinks = { page: "/login", phoneReturn: "nightlife://signed-in", webReturn: "/app/" };

export const hostedLoginRoutes = {
  exchangeLoginCode: route({
    method: "POST",
    path: "/auth/exchange",
    summary: "Sign in with the hosted login's one-time code and its PKCE verifier",
    access: "public",
    body: z.object({ code: token(), codeVerifier: token(128).min(43), useCookie: z.boolean().default(false) }),
    response: tokenGrant,
  }),
};

export const hostedLoginRefusals = {
  login_expired: refusal(401, "That sign-in has expired or was used. Start again.", "本次登录已失效，请重新登录。"),
};
