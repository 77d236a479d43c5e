import { createHash } from "node:crypto";
import { api } from "@nightlife/contract";
import { openAuthSessionAsync } from "expo-web-browser";
import { useSession } from "../../../services/api/session";
import { answer, testUser } from "../../../testing";
import { hostedLogin } from "./hostedLogin";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  digestStringAsync: async (algorithm, text, { encoding }) =>
    jest.requireActual("node:crypto").createHash(algorithm.replace("-", "")).update(text).digest(encoding),
}));

const returnWith = (stateOf) =>
  openAuthSessionAsync.mockImplementationOnce(async (url, returnTo) => ({
    type: "success",
    url: `${returnTo}?code=once&state=${stateOf(new URL(url).searchParams)}`,
  }));

test("the hosted login signs in only with its own state, and proves it with the verifier", async () => {
  const exchange = answer(api.exchangeLoginCode, { accessToken: "a", refreshToken: "r", user: testUser() });
  openAuthSessionAsync.mockResolvedValueOnce({ type: "cancel" });
  await hostedLogin.open();
  returnWith(() => "another");
  await expect(hostedLogin.open()).rejects.toMatchObject({ code: "login_expired" });
  expect(exchange).not.toHaveBeenCalled();

  returnWith((asked) => asked.get("state"));
  await hostedLogin.open();
  const [[{ body }]] = exchange.mock.calls;
  expect(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get("code_challenge")).toBe(
    createHash("sha256").update(body.codeVerifier).digest("base64url"),
  );
  expect(useSession.getState().user).toEqual(testUser());
});
