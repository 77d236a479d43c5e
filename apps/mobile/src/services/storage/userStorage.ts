import AsyncStorage from "@react-native-async-storage/async-storage";

/** Stored keys belong to whoever is signed in, unless they start with this. */
export const DEVICE_KEY_PREFIX = "device:";

const resets = new Set<() => void>();

/** Registers how to empty something that holds a user's data in memory. */
export function onSignOut(reset: () => void) {
  resets.add(reset);
}

export async function forgetUserData() {
  resets.forEach((reset) => reset());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(DEVICE_KEY_PREFIX)));
}
