import { randomUUID } from "node:crypto";
import { clientEvents, limits, pathOf } from "@nightlife/contract";
import pMap from "p-map";
import { request } from "undici";
import { expect, test } from "vitest";
import { z } from "zod";
import { everyRoute } from "./testing/everyRoute";
import { expectBalancedBooks } from "./testing/party";
import { testServer } from "./testing/testServer";

const world = await testServer();
const { calls, socketCalls, host } = await everyRoute(world);

const ODD_TEXT = [
  "",
  " ",
  "\0",
  "\ud800",
  "%_\\'\";--",
  "<b>",
  "-1",
  "9999999999999",
  "0000-01-01",
  "x".repeat(3000),
  randomUUID(),
];
const ODD_VALUES = [
  ...ODD_TEXT,
  ...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z"],
  ...[undefined, null, true, 0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, {}, [], [null], [randomUUID()]],
];

/** Every field that a schema names, as a path, with the first element standing for a list. */
function fieldsOf(schema) {
  const walk = (node) => [
    ...(node.anyOf ?? node.oneOf ?? node.allOf ?? []).flatMap(walk),
    ...Object.entries({ ...node.properties, ...(node.items && { 0: node.items }) }).flatMap(([key, child]) => [
      [key],
      ...walk(child).map((path) => [key, ...path]),
    ]),
  ];
  const paths = schema ? walk(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" })) : [];
  return [...new Map(paths.map((path) => [path.join(), path])).values()];
}

function replaced(value, [key, ...rest], odd) {
  const copy = key === "0" ? [...(value ?? [])] : { ...value };
  copy[key] = rest.length > 0 ? replaced(value?.[key], rest, odd) : odd;
  return copy;
}

const spoiled = (schema, good, odds) =>
  fieldsOf(schema).flatMap((path) => odds.map((odd) => replaced(good, path, odd)));

const ODD_BODIES = ["{", "null", "[]", '{"__proto__":{"role":"admin"}}', "[".repeat(50_000) + "]".repeat(50_000)];

async function statusOf({ route, caller }, { params, query, body }, headers = {}) {
  const wellFormed = Object.fromEntries(
    Object.entries(params ?? {}).map(([key, value]) => [key, String(value).toWellFormed()]),
  );
  const response = await request(`${world.url}${pathOf(route, wellFormed)}?${new URLSearchParams(query)}`, {
    method: route.method,
    headers: {
      authorization: `Bearer ${caller?.token}`,
      ...(route.method !== "GET" && { "content-type": "application/json" }),
      ...headers,
    },
    body: route.method === "GET" ? undefined : typeof body === "string" ? body : JSON.stringify(body ?? {}),
  });
  const answer = await response.body.json();
  if (response.statusCode !== 200)
    expect(answer.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  return response.statusCode;
}

test.each(socketCalls)("the socket event $name answers whatever it is sent", async ({ name, payload }) => {
  const odd = [...ODD_VALUES, Buffer.from("bytes"), ...spoiled(clientEvents[name].payload, payload, ODD_VALUES)];
  const { emit } = await world.connect(host);
  for (const given of odd) expect((await emit(name, given)).error?.code, JSON.stringify(given)).not.toBe("internal");
});

test("a socket that sends too much is dropped", async () => {
  const { socket } = await world.connect(host);
  socket.emit("message:send", { text: "x".repeat(200_000) });
  await expect.poll(() => socket.connected).toBe(false);
});

test("a body past the limit is refused as too large", async () => {
  const call = calls.find(({ name }) => name === "updateMe");
  expect(await statusOf(call, { body: { bio: "x".repeat(limits.jsonBytes) } })).toBe(413);
});

test.each(calls)("$name never fails on odd input", async (call) => {
  const { route, input = {} } = call;
  const inputs = [
    ...spoiled(route.params, input.params, ODD_TEXT).map((params) => ({ ...input, params })),
    ...spoiled(route.query, input.query, ODD_TEXT).map((query) => ({ ...input, query })),
    ...[...spoiled(route.body, input.body, ODD_VALUES), ...(route.body ? ODD_BODIES : [])].map((body) => ({
      ...input,
      body,
    })),
  ];
  const statuses = await pMap(inputs, (odd) => statusOf(call, odd), { concurrency: 8 });
  expect(inputs.filter((_, index) => statuses[index] >= 500).map((odd) => JSON.stringify(odd).slice(0, 300))).toEqual(
    [],
  );
  expect(await statusOf(call, input, { "content-type": "text/odd", "idempotency-key": "k".repeat(500) })).toBeLessThan(
    500,
  );
});

test("the books still balance", () => expectBalancedBooks(world));
