import { api } from "@nightlife/contract";
import { expect, test } from "vitest";
import { clientOf } from "../../testing/client";
import { outcomeOf, testServer } from "../../testing/testServer";

const world = await testServer();
const codeFor = async (phone) => (await world.call(api.requestCode, { body: { phone } })).demoCode;
const verify = (phone, code, rest = {}) => world.call(api.verifyCode, { body: { phone, code, ...rest } });
const refresh = (refreshToken) => world.call(api.refreshTokens, { body: { refreshToken } });
const signIn = async (phone = world.freshPhone()) => verify(phone, await codeFor(phone));
const otherThan = (code) => (code === "000000" ? "111111" : "000000");

test("every spelling of a number is one account", async () => {
  const spellings = [
    "13800138000",
    "+86 138 0013 8000",
    "0086-138-0013-8000",
    "１３８００１３８０００",
    "\u202d138 0013 8000\u202c",
  ];
  const users = [];
  for (const phone of spellings) users.push((await signIn(phone)).user);
  expect(new Set(users.map(({ id }) => id)).size).toBe(1);
  expect(users[0]).toMatchObject({ phone: "+8613800138000", needsSetup: true });
  expect((await signIn("+44 7911 123456")).user.phone).toBe("+447911123456");
  expect(await outcomeOf(codeFor("12345"))).toBe("400 phone_invalid");
});

test("a code works once, in full-width digits too, and only for five minutes", async () => {
  const phone = world.freshPhone();
  const code = await codeFor(phone);
  expect(
    await outcomeOf(
      verify(
        phone,
        code.replace(/\d/g, (digit) => "０１２３４５６７８９"[digit]),
      ),
    ),
  ).toBe("ok");
  expect(await outcomeOf(verify(phone, code))).toBe("401 code_expired");

  const next = await codeFor(phone);
  await world.advance(301);
  expect(await outcomeOf(verify(phone, next))).toBe("401 code_expired");
});

test("guesses and sends are limited, even when they come all at once", async () => {
  const phone = world.freshPhone();
  const code = await codeFor(phone);
  const guesses = await Promise.all(Array.from({ length: 9 }, () => outcomeOf(verify(phone, otherThan(code)))));
  expect(guesses.filter((outcome) => outcome === "401 code_wrong")).toHaveLength(5);
  expect(await outcomeOf(verify(phone, code))).toBe("429 code_guess_limit");

  const sends = await Promise.all(Array.from({ length: 7 }, () => outcomeOf(codeFor(phone))));
  expect(sends.filter((outcome) => outcome === "ok")).toHaveLength(4);
});

test("a refresh survives a lost reply, and a stale token ends the sign-in", async () => {
  const first = await signIn();
  const lost = await refresh(first.refreshToken);
  const retried = await refresh(first.refreshToken);
  expect(retried.refreshToken).toBe(lost.refreshToken);
  expect(retried.refreshToken).not.toBe(first.refreshToken);

  const third = await refresh(retried.refreshToken);
  expect(await outcomeOf(refresh(first.refreshToken))).toBe("401 unauthenticated");
  expect(await outcomeOf(clientOf(world.url, third.accessToken)(api.getMe))).toBe("401 unauthenticated");
});

test("a refresh token is no access token", async () => {
  expect(await outcomeOf(clientOf(world.url, (await signIn()).refreshToken)(api.getMe))).toBe("401 unauthenticated");
});

test("a browser gets its refresh token only as an HttpOnly cookie", async () => {
  const phone = world.freshPhone();
  const post = (path, body, headers) =>
    fetch(world.url + path, {
      method: "POST",
      body: JSON.stringify(body),
      headers: { "content-type": "application/json", ...headers },
    });
  const verified = await post("/auth/verify", { phone, code: await codeFor(phone), useCookie: true });
  const cookie = verified.headers.get("set-cookie");
  expect(cookie).toMatch(/HttpOnly.*SameSite=Strict/);
  expect((await verified.json()).refreshToken).toBeNull();

  const refreshed = await post("/auth/refresh", {}, { cookie: cookie.split(";")[0] });
  expect(await refreshed.json()).toMatchObject({ refreshToken: null, user: { phone } });
});

test("a change of role, a suspension and a deletion reach tokens already issued", async () => {
  const ana = await world.person("Ana");
  const change = (body) => world.admin.call(api.updateUser, { params: { id: ana.id }, body });
  expect(await outcomeOf(ana.call(api.audit))).toBe("403 forbidden");
  await change({ role: "admin" });
  expect(await ana.call(api.audit)).toEqual({ ok: true, problems: [] });

  const { socket } = await world.connect(ana);
  await change({ role: "user", suspended: true });
  expect(await outcomeOf(ana.call(api.getMe))).toBe("403 account_suspended");
  await expect.poll(() => socket.connected).toBe(false);

  await change({ suspended: false });
  await ana.call(api.deleteMe);
  expect(await outcomeOf(ana.call(api.getMe))).toBe("401 unauthenticated");
  await expect(world.connect(ana)).rejects.toThrow("unauthenticated");
  expect(await outcomeOf(world.admin.call(api.deleteMe))).toBe("409 last_admin");
});

test("a nickname is trimmed and counted as people see it, and a refusal speaks the asker's language", async () => {
  const ana = await world.person("Ana");
  const rename = (nickname, headers) => ana.call(api.updateMe, { body: { nickname } }, headers);
  expect((await rename(` ${"👨‍👩‍👧".repeat(20)} `)).nickname).toBe("👨‍👩‍👧".repeat(20));
  await expect(rename("👍", { "accept-language": "zh-CN" })).rejects.toMatchObject({
    status: 400,
    field: "nickname",
    message: expect.stringContaining("至少需要 2 个字符"),
  });
  expect(await outcomeOf(rename("a\0b"))).toBe("400 malformed");
});
