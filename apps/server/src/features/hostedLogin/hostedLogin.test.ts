import { api } from "@nightlife/contract";
import { expect, test } from "vitest";
import { outcomeOf, testServer } from "../../testing/testServer";

const world = await testServer({ TERMS_URL: "https://example.com/{lang}/terms" });

// The worked example in RFC 7636.
const VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
const REQUEST = {
  redirect_uri: "nightlife://signed-in",
  state: "a&b",
  code_challenge: "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
  code_challenge_method: "S256",
};

const post = (form, changes = {}) =>
  fetch(`${world.url}/login?${new URLSearchParams({ ...REQUEST, ...changes })}`, {
    method: "POST",
    body: new URLSearchParams(form),
    redirect: "manual",
  });

async function logIn(phone = world.freshPhone()) {
  const [, code] = /Your code is (\d{6})/.exec(await (await post({ phone })).text());
  return new URL((await post({ phone, code, intent: "verify" })).headers.get("location"));
}
const exchange = (link, codeVerifier = VERIFIER) =>
  world.call(api.exchangeLoginCode, { body: { code: link.searchParams.get("code"), codeVerifier } });

test("the page returns to the app with its state and a code that signs in once", async () => {
  const ana = await world.person();
  const link = await logIn(ana.phone);
  expect(link.href).toMatch(/^nightlife:\/\/signed-in\?code=[\w-]+&state=a%26b$/);
  expect((await exchange(link)).user.id).toBe(ana.id);
  expect(await outcomeOf(exchange(link))).toBe("401 login_expired");
});

test("a wrong verifier spends the code, and a code lasts a minute", async () => {
  const link = await logIn();
  expect(await outcomeOf(exchange(link, "x".repeat(43)))).toBe("401 login_expired");
  expect(await outcomeOf(exchange(link))).toBe("401 login_expired");
  const late = await logIn();
  await world.advance(61);
  expect(await outcomeOf(exchange(late))).toBe("401 login_expired");
});

test.each([
  { redirect_uri: "https://example.com/app/" },
  { redirect_uri: "nightlife://signed-in.example" },
  { code_challenge_method: "plain" },
  { code_challenge: "" },
  { state: "" },
])("a request with %o gets no form", async (changes) => {
  const response = await post({ phone: world.freshPhone() }, changes);
  expect(response.status).toBe(400);
  expect(await response.text()).not.toContain("<form");
});

test("a bad number is explained in the app's language, and stays in the field as text", async () => {
  const html = await (await post({ phone: '"><b>1' }, { lang: "zh" })).text();
  expect(html).toContain("手机号无效");
  expect(html).toContain('value="&quot;>&lt;b>1"');
});

test("legal pages come in both languages, or lead to the operator's own", async () => {
  expect(await (await fetch(`${world.url}/privacy?lang=zh`)).text()).toContain("<h1>隐私政策</h1>");
  expect(await (await fetch(`${world.url}/privacy`)).text()).toContain("<h1>Privacy policy</h1>");
  const terms = await fetch(`${world.url}/terms?lang=zh`, { redirect: "manual" });
  expect(terms.headers.get("location")).toBe("https://example.com/zh/terms");
});
