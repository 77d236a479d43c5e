import { api } from "@nightlife/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { call, DEVICE_KEY_PREFIX, onSignOut } from "../../../services";
import { devicePush } from "./devicePush";
import { localPush } from "./localPush";
import type { PushNotification } from "./Push";

const ASKED_KEY = `${DEVICE_KEY_PREFIX}pushAsked`;

// Ending the sign-in unregisters the phone on the server. Giving up the token covers signing out with no signal.
onSignOut(() => void devicePush.unregister().catch(() => {}));

/** A failure is put right at the next connection. */
export const registerForPush = () => devicePush.register().catch(() => {});

async function askIfBooked() {
  if (await AsyncStorage.getItem(ASKED_KEY)) return;
  const { items } = await call(api.listMyOrders);
  if (!items.some(({ kind, state }) => state === "paid" && (kind === "deposit" || kind === "share"))) return;
  await AsyncStorage.setItem(ASKED_KEY, "true");
  if (await devicePush.requestPermission()) await registerForPush();
}

let asking: Promise<unknown> = Promise.resolve();

/** Asks once on this phone, when its user has paid a deposit or a share. Calls take turns. */
export function askAfterFirstBooking() {
  return (asking = asking.then(askIfBooked).catch(() => {}));
}

export function listenForPush(listener: (notification: PushNotification) => void) {
  const stops = [...new Set([devicePush, localPush])].map((push) => push.onNotification(listener));
  return () => stops.forEach((stop) => stop());
}
