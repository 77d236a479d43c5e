import { api } from "@nightlife/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { acceptGrant, call, readCached, setCached, signOut } from "..";
import { answer, NO_CONNECTION, refuse, testUser } from "../../testing";
import { useDrafts } from "../storage/drafts";
import { tokenVault } from "../storage/tokenVault";
import { restoreSession, useSession } from "./session";

const user = testUser();
const nextGrant = { accessToken: "new", refreshToken: "second", user };

beforeEach(async () => {
  await acceptGrant({ accessToken: "old", refreshToken: "first", user });
  answer(api.getMe, ({ headers }) => (headers.authorization === "Bearer new" ? user : refuse("unauthenticated")));
});

test("calls that meet a 401 together share one refresh, and the new tokens are stored", async () => {
  const refresh = answer(api.refreshTokens, nextGrant);
  expect(await Promise.all([call(api.getMe), call(api.getMe), call(api.getMe)])).toEqual([user, user, user]);
  expect(refresh.mock.calls.map(([{ body }]) => body.refreshToken)).toEqual(["first"]);
  expect(await tokenVault.read()).toEqual({ accessToken: "new", refreshToken: "second" });
});

test("a refused refresh signs out and forgets the user's data", async () => {
  answer(api.refreshTokens, refuse("unauthenticated"));
  setCached(api.getMe, {}, user);
  useDrafts.setState({ post: "unsent words" });

  await expect(call(api.getMe)).rejects.toMatchObject({ code: "unauthenticated" });
  expect(useSession.getState().user).toBeNull();
  expect(readCached(api.getMe, {})).toBeUndefined();
  expect(useDrafts.getState()).toEqual({});
  expect(await AsyncStorage.getAllKeys()).not.toContain("drafts");
  expect(await tokenVault.read()).toEqual({});
});

test.each([
  ["unreachable", NO_CONNECTION],
  ["internal", refuse("internal")],
  ["rate_limited", refuse("rate_limited")],
])("a refresh that fails as %s keeps the user signed in", async (code, reply) => {
  answer(api.refreshTokens, reply);
  await expect(call(api.getMe)).rejects.toMatchObject({ code });
  answer(api.refreshTokens, nextGrant);
  expect(await call(api.getMe)).toEqual(user);
});

test("a wrong sign-in code causes no refresh", async () => {
  const refresh = answer(api.refreshTokens, nextGrant);
  answer(api.verifyCode, refuse("code_wrong"));
  await expect(call(api.verifyCode, { body: { phone: "1", code: "2" } })).rejects.toMatchObject({ code: "code_wrong" });
  expect(refresh).not.toHaveBeenCalled();
});

test("a refresh that is answered after signing out signs nobody in", async () => {
  answer(api.refreshTokens, () => signOut().then(() => nextGrant));
  await expect(call(api.getMe)).rejects.toThrow();
  expect(useSession.getState().user).toBeNull();
});

test("a cold start with no network is still signed in", async () => {
  answer(api.refreshTokens, NO_CONNECTION);
  useSession.setState({ restored: false, user: null });
  await restoreSession();
  expect(useSession.getState()).toEqual({ restored: true, user, leftByChoice: false });
});
