import formBody from "@fastify/formbody";
import { hostedLoginLinks, token } from "@nightlife/contract";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { originOf } from "../../platform/http/endpoints";
import { asRefusal, parseInput } from "../../platform/http/errors";
import { sendPage } from "../../platform/http/page";
import { transact, type Platform } from "../../platform/scope";
import { redeemCode, sendCode } from "../accounts/signInCodes";
import { issueLoginCode } from "./loginCodes";
import { loginPage, type LoginState } from "./LoginPage";
import { pageLanguageOf } from "./pageLanguage";

const appRequest = z.object({
  redirect_uri: z.string(),
  state: token().min(1),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal("S256"),
});
const loginForm = z.object({ phone: z.string().max(60), code: z.string().optional(), intent: z.string().optional() });

export async function serveLogin(app: FastifyInstance, platform: Platform) {
  async function answer(request: FastifyRequest, reply: FastifyReply) {
    const language = pageLanguageOf(request);
    const show = (state: LoginState, status = 200) => sendPage(reply.status(status), loginPage(language, state));

    const asked = appRequest.safeParse(request.query).data;
    const ownApps = [hostedLoginLinks.phoneReturn, originOf(platform, request) + hostedLoginLinks.webReturn];
    if (!asked || !ownApps.includes(asked.redirect_uri)) return show({ step: "badLink" }, 400);
    if (request.method !== "POST") return show({ step: "phone" });

    const { phone, code, intent } = parseInput(loginForm, request.body, language);
    try {
      if (intent !== "verify")
        return show({
          step: "code",
          ...(await transact(platform, (work) => sendCode(work, phone, language, request.ip))),
        });
      const loginCode = await redeemCode(platform, { phone, code: code ?? "" }, (work, userId) =>
        issueLoginCode(work, userId, asked.code_challenge),
      );
      return reply.redirect(
        `${asked.redirect_uri}?${new URLSearchParams({ code: loginCode, state: asked.state })}`,
        303,
      );
    } catch (error) {
      const refusal = asRefusal(error, request.log);
      const step = code === undefined ? "phone" : "code";
      return show({ step, phone, problem: refusal.describe(language).message }, refusal.status);
    }
  }

  await app.register(async (scope) => {
    await scope.register(formBody);
    scope.route({ method: ["GET", "POST"], url: hostedLoginLinks.page, handler: answer });
  });
}
