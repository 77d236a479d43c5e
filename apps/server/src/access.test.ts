import { subscribe } from "node:diagnostics_channel";
import { api, clientEvents } from "@nightlife/contract";
import { expect, test } from "vitest";
import { everyRoute } from "./testing/everyRoute";
import { outcomeOf, testServer } from "./testing/testServer";

const served = new Set();
subscribe("fastify.initialization", ({ fastify }) =>
  fastify.addHook("onRoute", ({ method, url }) =>
    [method].flat().forEach((verb) => verb === "HEAD" || served.add(`${verb} ${url}`)),
  ),
);

const world = await testServer({
  APP_ID: "example.app",
  APPLE_TEAM_ID: "ABCDE12345",
  ANDROID_CERT_SHA256: Array(32).fill("AB").join(":"),
});
const { calls, socketCalls, host } = await everyRoute(world);
const callers = {
  stranger: world,
  guest: await world.person(),
  otherManager: await world.manager((await world.venue()).id),
  admin: await world.person("Admin", { role: "admin" }),
};

/** Which of those four each rule lets in. */
const LETS_IN = {
  anyone: ["stranger", "guest", "otherManager", "admin"],
  signedIn: ["guest", "otherManager", "admin"],
  staff: ["otherManager", "admin"],
  venue: ["admin"],
  admin: ["admin"],
  theirs: [],
};

/** Routes outside the contract, and what stands in for a token. The console's are in its own table and test. */
const OTHER_ROUTES = {
  "open to all": [
    ...["/", "/app", "/app/*", "/health", "/openapi.json", "/terms", "/privacy"],
    ...["/.well-known/apple-app-site-association", "/.well-known/assetlinks.json"],
  ].map((path) => `GET ${path}`),
  "an address that can't be guessed": ["GET /i/*", "GET /media/:name"],
  "a sign-in code": ["GET /login", "POST /login"],
  "a signature": [
    "POST /gateway/payments",
    "GET /sandbox/pay",
    ...["pay", "status", "refunds", "statement", "codes", "push"].map((path) => `POST /sandbox/${path}`),
  ],
};

test("every route and socket event has a stated rule", () => {
  expect(calls.map(({ name }) => name).sort()).toEqual(Object.keys(api).sort());
  expect(socketCalls.map(({ name }) => name).sort()).toEqual(Object.keys(clientEvents).sort());
  const stated = [
    ...Object.values(api).map(({ method, path }) => `${method} ${path}`),
    ...Object.values(OTHER_ROUTES).flat(),
  ];
  expect([...served].filter((route) => !/^\w+ \/console/.test(route)).sort()).toEqual(stated.sort());
});

const isTurnedAway = (outcome) => /^(401|403|404)/.test(outcome);

test.each(socketCalls)("the socket event $name is for: $rule", async ({ name, rule, payload }) => {
  await expect(world.connect({ token: "none" })).rejects.toThrow("unauthenticated");
  const isAccepted = async (who) => !(await (await world.connect(who)).emit(name, payload)).error;
  for (const kind of LETS_IN.signedIn)
    expect([kind, await isAccepted(callers[kind])]).toEqual([kind, LETS_IN[rule].includes(kind)]);
  expect(await isAccepted(host)).toBe(true);
});

// These take their credential in the body, and here it is a wrong one.
const SIGNS_IN = ["verifyCode", "refreshTokens", "exchangeLoginCode"];

test.each(calls)("$name is for: $rule", async ({ name, route, rule, caller = world, input }) => {
  const [allowed, barred] = [true, false].map((wanted) =>
    Object.keys(callers).filter((kind) => LETS_IN[rule].includes(kind) === wanted),
  );
  for (const kind of barred) {
    expect(await outcomeOf(callers[kind].call(route, input)), kind).toMatch(
      kind === "stranger" ? /^401/ : /^(403|404)/,
    );
  }
  // The rightful caller shows that it was the asker, and not the input, that was turned away.
  for (const who of [caller, ...allowed.map((kind) => callers[kind])]) {
    const outcome = await outcomeOf(who.call(route, input));
    expect(isTurnedAway(outcome) && outcome).toEqual(SIGNS_IN.includes(name) ? expect.stringMatching(/^401/) : false);
  }
});

test("the API's description has every route", async () => {
  const { paths } = await (await fetch(`${world.url}/openapi.json`)).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(Object.keys(api).length);
});
