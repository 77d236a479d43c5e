import compress from "@fastify/compress";
import cookie from "@fastify/cookie";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import { limits, SERVER_TIME_HEADER } from "@nightlife/contract";
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from "fastify";
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import helmet from "helmet";
import { sql } from "kysely";
import type { Config } from "../config";
import { loggerOptions } from "../logging";
import { Refusal } from "../refusal";
import type { Platform } from "../scope";
import { languageOfRequest } from "./endpoints";
import { asRefusal } from "./errors";
import { serveMetrics } from "./metrics";

const SLOWEST_UPLOAD_MS = 120_000;
const LAST_REQUESTS_MS = 10_000;

function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error, request.log);
  void reply
    .status(refusal.status)
    .type("application/json")
    .send({ error: refusal.describe(languageOfRequest(request)) });
}

export function createHttp(config: Config): FastifyInstance {
  return Fastify({
    logger: loggerOptions(config.logLevel),
    trustProxy: config.trustProxy,
    requestTimeout: SLOWEST_UPLOAD_MS,
    // While it closes, requests on open connections are still answered.
    return503OnClosing: false,
    bodyLimit: limits.jsonBytes,
    forceCloseConnections: "idle",
    frameworkErrors: sendRefusal,
  });
}

/** What every route shares: headers, errors, JSON, health and the API's description. */
export async function equipHttp(app: FastifyInstance, platform: Platform): Promise<void> {
  const https = platform.config.publicUrl?.startsWith("https:") ?? false;
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) => sendRefusal(new Refusal("not_found"), request, reply));

  // Clients often label a request as JSON and send nothing.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body: string, done) =>
    body === "" ? done(null, undefined) : void parseJson(request, body, done),
  );

  app.addHook("onSend", (_request, reply, payload, done) => {
    void reply.header(SERVER_TIME_HEADER, platform.clock.now().toISOString());
    done(null, payload);
  });

  const { perAddress, metricsToken } = platform.config;
  if (metricsToken) serveMetrics(app, platform, metricsToken);
  if (perAddress) {
    await app.register(rateLimit, { global: false });
    const limit = app.rateLimit({ max: perAddress.requestsPerMinute, timeWindow: "1 minute" });
    // Every guest's payment comes back from the gateway's one address.
    app.addHook("onRequest", async (request, reply) => {
      if (!request.routeOptions.url?.startsWith("/gateway/")) await limit.call(app, request, reply);
    });
  }

  // For the API's answers. The lightest level does nearly all that a heavier one would to JSON.
  await app.register(compress, {
    global: false,
    encodings: ["gzip"],
    threshold: 2000,
    zlibOptions: { level: 1, chunkSize: 2 ** 17 },
  });
  await app.register(cookie, { secret: platform.config.secret, parseOptions: { httpOnly: true, secure: https } });
  // Helmet's Fastify plugin would work the headers out again for every request.
  const setSafeHeaders = helmet({
    hsts: https,
    contentSecurityPolicy: {
      directives: {
        // Skia is WebAssembly on the web, and picked photos are blobs until they are uploaded.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", "data:", "blob:", "https:"],
        connectSrc: ["'self'", "data:", "blob:", "https:"],
        workerSrc: ["'self'", "blob:"],
        formAction: ["'self'", "nightlife:"],
        upgradeInsecureRequests: https ? [] : null,
      },
    },
  });
  app.addHook("onRequest", (request, reply, done) => setSafeHeaders(request.raw, reply.raw, () => done()));
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Nightlife", version: "1" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: (route) => (route.schema?.summary ? jsonSchemaTransform(route) : { ...route, schema: { hide: true } }),
  });

  app.get("/openapi.json", async () => app.swagger());
  app.get("/health", async () => {
    await sql`select 1`.execute(platform.db);
    return { ok: true };
  });
}

/** Lets requests finish. Their connections would then stay open, and a stalled download would hold one for ever. */
export async function closeHttp(app: FastifyInstance): Promise<void> {
  const idle = setInterval(() => app.server.closeIdleConnections(), 100);
  const stalled = setTimeout(() => app.server.closeAllConnections(), LAST_REQUESTS_MS);
  await app.close();
  clearInterval(idle);
  clearTimeout(stalled);
}
