/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import csrfProtection from "@fastify/csrf-protection";
import formbody from "@fastify/formbody";
import multipart from "@fastify/multipart";
import { id, languageOf, limits, token } from "@nightlife/contract";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { VNode } from "preact";
import { z } from "zod";
import { asRefusal } from "../../platform/http/errors";
import { sendPage } from "../../platform/http/page";
import { wholeFile } from "../../platform/http/wholeFile";
import { Refusal, refuse } from "../../platform/refusal";
import { scopeOf, type Platform } from "../../platform/scope";
import type { Viewer } from "../../platform/viewer";
import { admit, COOKIE_OPTIONS, SIGN_IN_PATH, viewerOf } from "./access";
import { VisitContext } from "./kit/Form";
import type { ConsoleRoute, Visit } from "./kit/route";
import { Shell } from "./kit/Shell";
import { FormProblems } from "./kit/typed";
import { consoleTable } from "./table";

const LANGUAGE_COOKIE = "nightlife_console_language";
// Above what any form accepts, so that a file a little too large is refused beside its field, with the typing kept.
const UPLOAD_BYTES = 30 * 1024 * 1024;

const pathIds = z.object({ id: id.optional(), part: id.optional() });
const queryWords = z
  .record(
    token(),
    z
      .string()
      .max(200)
      .regex(/^[^\0]*$/)
      .optional()
      .catch(undefined),
  )
  .catch({});
const formBody = z.record(z.string(), z.unknown()).catch({});

function visitOf(
  platform: Platform,
  request: FastifyRequest,
  reply: FastifyReply,
  viewer: Viewer | undefined,
  route?: ConsoleRoute,
): Visit {
  const query = queryWords.parse(request.query);
  const language = languageOf(query.lang ?? request.cookies[LANGUAGE_COOKIE] ?? request.headers["accept-language"]);
  if (query.lang) void reply.setCookie(LANGUAGE_COOKIE, language, { path: "/console", maxAge: 365 * 86_400 });
  const ids = pathIds.safeParse(request.params).data;
  return {
    scope: scopeOf(platform),
    get viewer() {
      return viewer ?? refuse("unauthenticated");
    },
    signedIn: viewer !== undefined,
    language,
    t: (en, zh) => (language === "zh" ? zh : en),
    path: request.url.replace(/\?.*/s, ""),
    pagePath: (route?.from ?? route)?.path.replace(":id", ids?.id ?? "") ?? "/console",
    id: ids?.id ?? "",
    part: ids?.part ?? "",
    query,
    body: formBody.parse(request.body),
    csrf: reply.generateCsrf(),
    reply,
  };
}

function send(visit: Visit, answer: VNode | string | Buffer) {
  if (typeof answer === "string") return visit.reply.redirect(answer, 303);
  if (Buffer.isBuffer(answer)) return visit.reply.header("cache-control", "no-store").send(answer);
  return sendPage(visit.reply, <VisitContext.Provider value={visit}>{answer}</VisitContext.Provider>);
}

/** A refused form comes back on its own page, with what was typed. */
async function respond({ answer, from }: ConsoleRoute, visit: Visit) {
  try {
    return await answer(visit);
  } catch (error) {
    if (!from) throw error;
    const refusal = error instanceof FormProblems ? error : asRefusal(error, visit.scope.platform.log);
    const causes =
      refusal instanceof Refusal ? { [refusal.field ?? ""]: refusal.describe(visit.language).message } : refusal.causes;
    void visit.reply.status(refusal instanceof Refusal ? refusal.status : 400);
    const areMarked = refusal instanceof FormProblems && Object.keys(causes).every((name) => name in visit.body);
    visit.refused = { action: visit.path, typed: visit.body, causes, areMarked };
    return from.answer(visit);
  }
}

export async function serveConsole(app: FastifyInstance, platform: Platform): Promise<void> {
  const viewers = new WeakMap<FastifyRequest, Viewer | undefined>();
  await app.register(formbody);
  await app.register(multipart, {
    attachFieldsToBody: "keyValues",
    async onFile(part) {
      await wholeFile(this.server, part);
    },
    limits: { fileSize: UPLOAD_BYTES, files: 1, fields: 30, fieldSize: limits.jsonBytes },
  });
  await app.register(csrfProtection, {
    cookieKey: "nightlife_console_csrf",
    cookieOpts: COOKIE_OPTIONS,
    logLevel: "debug",
  });

  app.setErrorHandler((error, request, reply) => {
    const stale = (error as { code?: string }).code?.startsWith("FST_CSRF");
    const refusal = stale ? new Refusal("form_expired") : asRefusal(error, request.log);
    if (refusal.code === "unauthenticated") return reply.redirect(SIGN_IN_PATH, 303);
    const visit = visitOf(platform, request, reply.status(refusal.status), viewers.get(request));
    return send(
      visit,
      <Shell title={visit.t("That didn't work", "操作未成功")}>
        <p class="banner danger" role="alert">
          {refusal.describe(visit.language).message}
        </p>
        <a href="/console">{visit.t("Back to the console", "返回控制台")}</a>
      </Shell>,
    );
  });

  for (const route of consoleTable) {
    app.route({
      method: route.method,
      url: route.path,
      config: route.access === "public" ? { multipartOptions: { limits: { files: 0 } } } : {},
      // Before the body is read, so that a stranger can't make the server take an upload.
      async onRequest(request) {
        const viewer = await viewerOf(platform, request);
        viewers.set(request, viewer);
        const ids = pathIds.safeParse(request.params).data ?? refuse("not_found");
        await admit(scopeOf(platform), viewer, route.access, ids.id ?? "");
      },
      preHandler: route.method === "POST" ? app.csrfProtection : [],
      async handler(request, reply) {
        const visit = visitOf(platform, request, reply, viewers.get(request), route);
        return send(visit, await respond(route, visit));
      },
    });
  }
}
