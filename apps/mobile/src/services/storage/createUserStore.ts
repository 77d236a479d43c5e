import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onSignOut } from "./userStorage";

/** A zustand store of JSON values that survives a restart and is emptied on sign-out. */
export function createUserStore<State extends object>(name: string, initial: State) {
  const store = create<State>()(persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage) }));
  onSignOut(() => store.setState(initial, true));
  return store;
}
