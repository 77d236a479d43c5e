import { api, type TokenGrant, type User } from "@nightlife/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { tokenVault, type Tokens } from "../storage/tokenVault";
import { DEVICE_KEY_PREFIX, forgetUserData } from "../storage/userStorage";
import { CallError } from "./CallError";
import { transport } from "./transport";

const USER_KEY = "user";
// Signing out while offline leaves a browser's cookie alive. This keeps it from signing back in.
const SIGNED_OUT_KEY = `${DEVICE_KEY_PREFIX}signedOut`;

type Session = {
  restored: boolean;
  user: User | null;
  /** Signed out by its user, not by the server. */ leftByChoice: boolean;
};

export const useSession = create<Session>(() => ({ restored: false, user: null, leftByChoice: false }));

let tokens: Tokens = {};
let refreshing: Promise<string> | undefined;
let signOuts = 0;

const refreshBody = () => ({ refreshToken: tokens.refreshToken, useCookie: tokenVault.useCookie });

/** Shows a changed account everywhere at once. */
export function setMe(user: User) {
  if (useSession.getState().user?.id !== user.id) return;
  useSession.setState({ user });
  void AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function acceptGrant({ accessToken, refreshToken, user }: TokenGrant) {
  const previous = useSession.getState().user;
  if (previous && previous.id !== user.id) await endSession();
  tokens = { accessToken, refreshToken: refreshToken ?? undefined };
  useSession.setState({ user, leftByChoice: false });
  await Promise.all([
    tokenVault.write(tokens),
    AsyncStorage.setItem(USER_KEY, JSON.stringify(user)),
    AsyncStorage.removeItem(SIGNED_OUT_KEY),
  ]);
}

async function endSession(leftByChoice = false) {
  signOuts += 1;
  tokens = {};
  useSession.setState({ user: null, leftByChoice });
  await Promise.all([tokenVault.write(tokens), forgetUserData()]);
}

async function exchangeRefreshToken() {
  const signOutsAtStart = signOuts;
  try {
    const { data } = await transport.post<TokenGrant>(api.refreshTokens.path, refreshBody());
    if (signOuts !== signOutsAtStart) throw CallError.local("unexpected");
    await acceptGrant(data);
    return data.accessToken;
  } catch (error) {
    if (signOuts === signOutsAtStart && CallError.from(error).isRefusal) await endSession();
    throw error;
  }
}

/** The token to send. Pass one that was refused to get its successor; callers share one refresh. */
export async function accessToken(refused?: string): Promise<string> {
  if (!refreshing && tokens.accessToken && tokens.accessToken !== refused) return tokens.accessToken;
  refreshing ??= exchangeRefreshToken().finally(() => (refreshing = undefined));
  return refreshing;
}

/** Whoever was signed in still is, without asking the server, so that the app starts offline. */
export async function restoreSession() {
  const [stored, user, signedOut] = await Promise.all([
    tokenVault.read().catch((): Tokens => ({})),
    AsyncStorage.getItem(USER_KEY),
    AsyncStorage.getItem(SIGNED_OUT_KEY),
  ]);
  tokens = stored;
  if (user) useSession.setState({ user: JSON.parse(user) });
  else if (!signedOut && (tokenVault.useCookie || tokens.refreshToken))
    await accessToken(tokens.accessToken).catch(() => {});
  useSession.setState({ restored: true });
}

/** Works offline too: the server is told if it can be. */
export async function signOut() {
  transport.post(api.signOut.path, refreshBody()).catch(() => {});
  await Promise.all([endSession(true), AsyncStorage.setItem(SIGNED_OUT_KEY, "true")]);
}
