import { randomUUID } from "node:crypto";
import { api } from "@nightlife/contract";
import Fastify from "fastify";
import { afterAll, beforeEach, expect, test, vi } from "vitest";
import { transact } from "../../platform/scope";
import { acceptOnlySigned } from "../../platform/signedHttp";
import { testServer } from "../../testing/testServer";
import { notify } from "../chat/notices";

const world = await testServer();

let received = [];
const gateway = Fastify();
acceptOnlySigned(gateway, world.platform.config.gateway.secret);
gateway.post("/codes", async () => ({}));
gateway.post("/push", async ({ body }) => {
  received.push(...body.notifications);
  return { invalidTokens: ["uninstalled"] };
});
world.platform.config.gateway.url = await gateway.listen({ port: 0, host: "127.0.0.1" });
afterAll(() => gateway.close());
beforeEach(() => void (received = []));

async function register({ token: accessToken }, token, language = "en") {
  const response = await fetch(world.url + api.registerDevice.path, {
    method: "PUT",
    headers: {
      authorization: `Bearer ${accessToken}`,
      "content-type": "application/json",
      "accept-language": language,
    },
    body: JSON.stringify({ platform: "ios", token }),
  });
  expect(response.status).toBe(200);
}

const tellOfRefund = ({ id }) =>
  transact(world.platform, (work) => notify(work, id, "refund_started", { amount: "¥5" }, { screen: "orders" }));
const tokensOf = async ({ id }) =>
  (await world.platform.db.selectFrom("pushDevices").select("token").where("userId", "=", id).execute()).map(
    ({ token }) => token,
  );

test("a notice reaches each of a person's phones in that phone's language", async () => {
  const ana = await world.person("Ana");
  await register(ana, "english");
  await register(await world.signIn(ana.phone), "chinese", "zh-CN");
  await tellOfRefund(await world.person("No phone"));
  await tellOfRefund(ana);
  await world.advance(0);

  expect(received.toSorted((a, b) => a.token.localeCompare(b.token))).toMatchObject([
    { token: "chinese", platform: "ios", body: expect.stringContaining("退"), data: { screen: "orders" } },
    { token: "english", body: expect.stringContaining("¥5"), data: { screen: "orders" } },
  ]);
});

test("a chat message reaches the other members, but not someone who blocked its writer", async () => {
  const [ana, ben, cy] = [await world.person("Ana"), await world.person("Ben"), await world.person("Cy")];
  const { id: eventId } = await world.event();
  const outing = await ana.call(api.startOuting, { body: { eventId, title: "Friday", maxPeople: 4 } });
  for (const joiner of [ben, cy]) await world.join(joiner, outing);
  await cy.call(api.block, { params: { id: ana.id } });
  await world.advance(0);
  for (const person of [ana, ben, cy]) await register(person, person.nickname);

  const { threadId } = outing;
  await (await world.connect(ana)).emit("message:send", { threadId, text: "Meet at ten", clientId: randomUUID() });
  await world.advance(0);
  expect(received).toMatchObject([
    { token: "Ben", title: "Ana", body: "Meet at ten", data: { screen: "thread", id: threadId } },
  ]);
});

test("a token goes on signing out, to the phone's next user, and when the gateway calls it invalid", async () => {
  const [ana, ben] = [await world.person(), await world.person()];
  const { demoCode: code } = await world.call(api.requestCode, { body: { phone: ana.phone } });
  const grant = await world.call(api.verifyCode, { body: { phone: ana.phone, code } });
  await register({ token: grant.accessToken }, "signed out");
  await world.call(api.signOut, { body: { refreshToken: grant.refreshToken } });
  await register(ana, "uninstalled");
  await register(ben, "uninstalled");
  expect(await tokensOf(ana)).toEqual([]);
  expect(await tokensOf(ben)).toEqual(["uninstalled"]);

  await tellOfRefund(ben);
  await vi.waitFor(async () => expect(await tokensOf(ben)).toEqual([]), { timeout: 10_000 });
});
