import * as SecureStore from "expo-secure-store";

export type Tokens = { accessToken?: string; refreshToken?: string };

const KEY = "tokens";

export const tokenVault = {
  useCookie: false,
  read: async (): Promise<Tokens> => JSON.parse((await SecureStore.getItemAsync(KEY)) ?? "{}"),
  // A refresh can finish after the phone has been locked.
  write: (tokens: Tokens) =>
    SecureStore.setItemAsync(KEY, JSON.stringify(tokens), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
};
