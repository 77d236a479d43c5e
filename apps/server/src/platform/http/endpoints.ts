import { errorBody, IDEMPOTENCY_HEADER, languageOf, token, type Language, type Route } from "@nightlife/contract";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import type { Authenticator } from "../feature";
import { refuse } from "../refusal";
import { scopeOf, transact, type Platform, type Scope, type Work } from "../scope";
import { requireAccess, type Viewer } from "../viewer";
import { parseInput } from "./errors";
import { once } from "./idempotency";
import { serialise } from "./serialise";

type Parsed<R, Key extends string> = R extends Record<Key, infer Schema> ? z.output<Schema> : undefined;

export type Call<R extends Route> = {
  params: Parsed<R, "params">;
  query: Parsed<R, "query">;
  body: Parsed<R, "body">;
  viewer: R["access"] extends "public" ? undefined : Viewer;
  language: Language;
  origin: string;
  idempotencyKey: string | undefined;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Handler<R extends Route, Context> = (context: Context, call: Call<R>) => Promise<z.output<R["response"]>>;

export type Endpoint = {
  route: Route;
  /** Gives the answer as JSON text. */
  answer(platform: Platform, call: Call<Route>): Promise<string>;
};

/** Serves a route outside any transaction. */
export function read<R extends Route>(route: R, handle: Handler<R, Scope>): Endpoint {
  return {
    route,
    answer: async (platform, call) => serialise(route.response, await handle(scopeOf(platform), call as Call<R>)),
  };
}

/** Serves a route in one transaction, once for each Idempotency-Key. */
export function write<R extends Route>(route: R, handle: Handler<R, Work>): Endpoint {
  const answer: Endpoint["answer"] = (platform, call) => {
    const run = async (work: Work) => serialise(route.response, await handle(work, call as Call<R>));
    const { viewer, idempotencyKey: key, request, body } = call;
    if (!viewer || !key) return transact(platform, run);
    return once(platform, { userId: viewer.id, key, request: JSON.stringify([route.method, request.url, body]) }, run);
  };
  return { route, answer };
}

export const ok = { ok: true } as const;

export const languageOfRequest = (request: FastifyRequest) => languageOf(request.headers["accept-language"]);

export function originOf({ config }: Platform, request: FastifyRequest): string {
  return config.publicUrl ?? `${request.protocol}://${request.host}`;
}

const keyHeader = z.object({ [IDEMPOTENCY_HEADER]: token().optional() });

export function mountEndpoint(
  app: FastifyInstance,
  platform: Platform,
  authenticator: Authenticator,
  { route, answer }: Endpoint,
) {
  const viewers = new WeakMap<FastifyRequest, Viewer>();
  const described = { params: route.params, querystring: route.query, body: route.body };

  app.route({
    method: route.method,
    url: route.path,
    // For OpenAPI only: input is parsed below, where the request's language is known.
    schema: {
      summary: route.summary,
      security: route.access === "public" ? [] : [{ bearer: [] }],
      ...Object.fromEntries(Object.entries(described).filter(([, schema]) => schema)),
      response: { 200: route.response, "4xx": errorBody },
    },
    validatorCompiler: () => () => true,
    compress: {},
    // Before the body is read, so that a stranger can't make the server take an upload.
    async onRequest(request) {
      if (route.access === "public") return;
      const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? refuse("unauthenticated");
      const viewer = await authenticator.byToken(platform, accessToken);
      requireAccess(viewer, route.access);
      viewers.set(request, viewer);
    },
    async handler(request, reply) {
      const language = languageOfRequest(request);
      const parse = (schema: z.ZodType | undefined, input: unknown) => schema && parseInput(schema, input, language);
      const params = route.params?.safeParse(request.params);
      const call = {
        params: params && (params.data ?? refuse("not_found")),
        query: parse(route.query, request.query),
        body: parse(route.body, request.body ?? {}),
        viewer: viewers.get(request),
        language,
        origin: originOf(platform, request),
        idempotencyKey: parseInput(keyHeader, request.headers, language)[IDEMPOTENCY_HEADER],
        request,
        reply,
      };
      const json = await answer(platform, call as Call<Route>);
      return reply.type("application/json").header("cache-control", "no-store").send(json);
    },
  });
}
