import { hash, timingSafeEqual } from "node:crypto";
import type { FastifyInstance } from "fastify";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import { refuse } from "../refusal";
import type { Platform } from "../scope";

const SECONDS = [0.005, 0.01, 0.03, 0.1, 0.4, 1, 5];
const digest = (text: string) => hash("sha256", text, "buffer");

/** This process's figures, in Prometheus's format, for whoever has the token. */
export function serveMetrics(app: FastifyInstance, { io }: Platform, token: string): void {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });
  const sockets = new Gauge({ name: "nightlife_sockets", help: "Connected sockets", registers });
  const labelNames = ["method", "route", "status"] as const;
  const requests = new Histogram({
    name: "nightlife_request_seconds",
    help: "Time to answer",
    labelNames,
    buckets: SECONDS,
    registers,
  });

  app.addHook("onResponse", (request, reply, done) => {
    requests.observe(
      { method: request.method, route: request.routeOptions.url ?? "none", status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });
  app.get("/metrics", async ({ headers }, reply) => {
    if (!timingSafeEqual(digest(headers.authorization ?? ""), digest(`Bearer ${token}`))) refuse("unauthenticated");
    sockets.set(io.engine.clientsCount);
    return reply.type(register.contentType).send(await register.metrics());
  });
}
