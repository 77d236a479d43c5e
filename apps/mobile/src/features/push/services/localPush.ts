import type { Push, PushNotification } from "./Push";

const listeners = new Set<(notification: PushNotification) => void>();
const log = (...what: unknown[]) => console.info("[push]", ...what);

/** For the web and the demo, where no gateway reaches a phone: it logs, and fires test notifications. */
export const localPush = {
  async requestPermission() {
    log("permission requested");
    return true;
  },
  register: async () => log("registered"),
  unregister: async () => log("unregistered"),
  onNotification(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  fire(notification: PushNotification) {
    log("notification", notification);
    listeners.forEach((listener) => listener(notification));
  },
} satisfies Push & { fire: unknown };
