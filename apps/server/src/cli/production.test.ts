import { randomBytes } from "node:crypto";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { api } from "@nightlife/contract";
import Fastify from "fastify";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { acceptOnlySigned, postSigned } from "../platform/signedHttp";
import { clientOf } from "../testing/client";
import { nightlife } from "../testing/commands";
import { postgresPrograms } from "../testing/postgres";
import { freshDatabaseUrl, onPostgres, outcomeOf } from "../testing/testServer";
import { auditBooks, makeAdmin } from "./tasks";
import { backUp, restore } from "./backup";
import { startProduction } from "./production";
import { startDemo } from "./startDemo";

const folder = await mkdtemp(join(tmpdir(), "nightlife-production-"));
afterAll(() => rm(folder, { recursive: true }));
const strong = () => randomBytes(32).toString("base64");
const GATEWAY_SECRET = `whsec_${strong()}`;
const ADMIN_PHONE = "+8613912345678";

/** An operator's gateway that only takes codes, and reports the charges that the test made. */
const gateway = Fastify();
const [codes, entries] = [new Map(), []];
acceptOnlySigned(gateway, GATEWAY_SECRET);
gateway.post("/codes", async ({ body }) => ({ sent: codes.set(body.phone, body.code).size }));
gateway.post("/statement", async () => ({ entries, nextCursor: null }));
const GATEWAY_URL = await gateway.listen({ host: "127.0.0.1", port: 0 });
afterAll(() => gateway.close());

const settings = async (changes = {}) => ({
  ...{ GATEWAY_URL, GATEWAY_SECRET },
  DATABASE_URL: await freshDatabaseUrl(),
  MEDIA_DIR: await mkdtemp(join(folder, "media-")),
  PUBLIC_URL: "https://nightlife.example",
  TOKEN_SECRET: strong(),
  PORT: "0",
  ...changes,
});

async function serve(env) {
  const server = await startProduction(env);
  onTestFinished(server.close);
  return server;
}

async function signIn(url, phone) {
  codes.delete(phone);
  expect(await clientOf(url)(api.requestCode, { body: { phone } })).not.toHaveProperty("demoCode");
  await expect.poll(() => codes.has(phone)).toBe(true);
  return clientOf(url)(api.verifyCode, { body: { phone, code: codes.get(phone) } });
}

const withPostgres = test.runIf(onPostgres);

test("serve names every missing or weak setting", async () => {
  const env = {
    TOKEN_SECRET: "a".repeat(40),
    PUBLIC_URL: "http://club.example",
    GATEWAY_SECRET: "secret",
    GATEWAY_URL: "nope",
    PORT: "x",
    TRUST_PROXY: "true",
    REQUESTS_PER_MINUTE: "0",
  };
  const { message } = await startProduction(env).catch((error) => error);
  const named = [...message.matchAll(/^ {2}(\w+)/gm)].map(([, name]) => name);
  expect(named).toEqual([
    "DATABASE_URL",
    "MEDIA_DIR",
    "PUBLIC_URL",
    "TOKEN_SECRET",
    "GATEWAY_URL",
    "GATEWAY_SECRET",
    "PORT",
    "TRUST_PROXY",
    "REQUESTS_PER_MINUTE",
  ]);
});

withPostgres("production and the demo refuse each other's database", async () => {
  const DATABASE_URL = await freshDatabaseUrl();
  await (await startDemo({ port: 0, data: "memory", empty: true, env: { DATABASE_URL } })).close();
  await expect(startProduction(await settings({ DATABASE_URL }))).rejects.toThrow("holds a demo's");
  const env = await settings();
  await makeAdmin(ADMIN_PHONE, env);
  await expect(startDemo({ port: 0, data: "memory", env })).rejects.toThrow("not a demo's");
});

withPostgres(
  "processes that start together migrate once, share sign-ins, log no secret and stop cleanly",
  async () => {
    const env = await settings({ LOG_LEVEL: "info" });
    const servers = [nightlife(["serve"], env), nightlife(["serve"], env), nightlife(["serve"], env)];
    onTestFinished(() => Promise.all(servers.map((server) => server.stop())));
    const urls = await Promise.all(servers.map((server) => server.listening()));

    const { accessToken } = await signIn(urls[0], ADMIN_PHONE);
    const call = clientOf(urls[1], accessToken);
    expect(await call(api.getServerInfo)).toMatchObject({ demo: null });
    expect(await outcomeOf(call(api.openInvite, { params: { code: "a-private-invite" } }))).toBe("404 not_found");
    expect(await outcomeOf(call(api.advanceClock, { body: { advanceSeconds: 1 } }))).toBe("404 not_found");
    for (const path of ["/sandbox/pay", "/metrics"]) expect((await fetch(urls[2] + path)).status).toBe(404);

    const ends = await Promise.all(servers.map((server) => server.stop("SIGTERM")));
    expect(ends.map(({ code }) => code)).toEqual([0, 0, 0]);
    const log = ends.map(({ printed }) => printed).join();
    expect(log).toContain("/invites/:code");
    for (const secret of [ADMIN_PHONE.slice(3), accessToken, "a-private-invite", env.TOKEN_SECRET])
      expect(log).not.toContain(secret);
  },
  180_000,
);

withPostgres("one address is limited, metrics need their token, and answers carry security headers", async () => {
  const METRICS_TOKEN = strong();
  const { url } = await serve(await settings({ REQUESTS_PER_MINUTE: "6", CODES_PER_HOUR: "2", METRICS_TOKEN }));
  const ask = (digit) => outcomeOf(clientOf(url)(api.requestCode, { body: { phone: `1391234560${digit}` } }));
  expect((await Promise.all([1, 2, 3].map(ask))).sort()).toEqual(["429 rate_limited", "ok", "ok"]);

  expect((await fetch(`${url}/metrics`)).status).toBe(401);
  const metrics = await fetch(`${url}/metrics`, { headers: { authorization: `Bearer ${METRICS_TOKEN}` } });
  expect(await metrics.text()).toContain(
    'nightlife_request_seconds_count{method="POST",route="/auth/code",status="200"} 2',
  );

  const { headers } = await fetch(`${url}/health`);
  expect([headers.has("strict-transport-security"), headers.get("x-content-type-options")]).toEqual([true, "nosniff"]);
  expect((await fetch(`${url}/health`)).status).toBe(429);
  expect((await fetch(`${url}/health`, { headers: { "x-forwarded-for": "192.0.2.1" } })).status).toBe(200);
});

withPostgres("a backup restores the accounts, the money and the media", async () => {
  process.env.PATH = postgresPrograms() + delimiter + process.env.PATH;
  const env = await settings();
  await makeAdmin("139 1234 5678", env);
  const { url } = await serve(env);
  const { accessToken } = await signIn(url, ADMIN_PHONE);
  const call = clientOf(url, accessToken);
  const venue = await call(api.createVenue, { body: { name: "Club", city: "Shanghai", address: "" } });
  const [startsAt, endsAt] = [1, 2].map((days) => new Date(Date.now() + days * 86_400_000).toISOString());
  const tables = [{ label: "A1", capacity: 4, minSpendFen: 500, depositFen: 100 }];
  const event = await call(api.createEvent, {
    body: { venueId: venue.id, title: "Night", startsAt, endsAt, status: "onSale", tables },
  });
  const [table] = (await call(api.getMap, { params: { id: event.id } })).tables;
  const { bookingId, outingId } = await call(api.holdTable, { params: { id: table.id } });
  const { payUrl, providerRef } = await call(api.placeOrder, { body: { kind: "deposit", bookingId } });
  expect(payUrl.startsWith(`${GATEWAY_URL}/pay?`)).toBe(true);
  entries.push({ type: "charge", ref: "c1", providerRef, amountFen: 100 });
  await postSigned(`${url}/gateway/payments`, GATEWAY_SECRET, {
    outcome: "paid",
    providerRef,
    chargeRef: "c1",
    amountFen: 100,
  });
  await writeFile(join(env.MEDIA_DIR, "photo.webp"), "pixels");

  const backup = join(folder, "backup");
  await expect(backUp(backup, { ...env, DATABASE_URL: `${env.DATABASE_URL}_gone` })).rejects.toThrow("pg_dump failed");
  await backUp(backup, env);
  await expect(restore(backup, env)).rejects.toThrow("not empty");
  const elsewhere = await settings({ TOKEN_SECRET: env.TOKEN_SECRET });
  await restore(backup, elsewhere);

  const restored = clientOf((await serve(elsewhere)).url, accessToken);
  expect((await restored(api.getOuting, { params: { id: outingId } })).booking.state).toBe("locked");
  expect(await readFile(join(elsewhere.MEDIA_DIR, "photo.webp"), "utf8")).toBe("pixels");
  expect(await auditBooks("unused", elsewhere)).toEqual({ ok: true, problems: [] });
});
