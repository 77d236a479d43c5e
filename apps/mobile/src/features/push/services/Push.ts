import type { Destination } from "@nightlife/contract";

/** `tapped` is false for one that arrives while the app is open. */
export type PushNotification = { title: string; body: string; opens?: Destination; tapped: boolean };

export type Push = {
  /** Shows the system's question, if it has not been answered. */
  requestPermission(): Promise<boolean>;
  /** Gives the server this phone's token, if notifications are allowed. It never asks. */
  register(): Promise<void>;
  unregister(): Promise<void>;
  /** Also hears the tap that started the app. Returns how to stop listening. */
  onNotification(listener: (notification: PushNotification) => void): () => void;
};
