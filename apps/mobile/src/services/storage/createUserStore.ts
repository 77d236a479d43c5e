import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { DEVICE_KEY_PREFIX, onSignOut } from "./userStorage";

const createStored = <State extends object>(name: string, initial: State) =>
  create<State>()(persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage) }));

/** A zustand store of JSON values that survives a restart and is emptied on sign-out. */
export function createUserStore<State extends object>(name: string, initial: State) {
  const store = createStored(name, initial);
  onSignOut(() => store.setState(initial, true));
  return store;
}

/** The same, but it stays whoever signs in. */
export const createDeviceStore = <State extends object>(name: string, initial: State) =>
  createStored(DEVICE_KEY_PREFIX + name, initial);
