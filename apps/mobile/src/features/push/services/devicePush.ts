import { api, destination } from "@nightlife/contract";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { call, i18n } from "../../../services";
import type { Push, PushNotification } from "./Push";

// Android shows its permission question only once a channel exists.
async function nameChannel() {
  if (Platform.OS !== "android") return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync("default", { name: i18n.t("push:channel"), importance });
}

function read({ request: { content, trigger } }: Notifications.Notification, tapped: boolean): PushNotification {
  // iOS fills `content.data` from a `body` key alone, and keeps the rest of the payload on the trigger.
  const payload = trigger && "payload" in trigger ? trigger.payload : undefined;
  const opens = destination.safeParse(content.data).data ?? destination.safeParse(payload).data;
  return { title: content.title ?? "", body: content.body ?? "", opens, tapped };
}

/** The phone's own notifications, addressed by its APNs or FCM token. */
export const devicePush: Push = {
  async requestPermission() {
    await nameChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async register() {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await nameChannel();
    const { data } = await Notifications.getDevicePushTokenAsync();
    const platform = Platform.OS === "ios" ? "ios" : "android";
    await call(api.registerDevice, { body: { platform, token: String(data) } });
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onNotification(listener) {
    const onTap = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(read(response.notification, true));
    };
    onTap(Notifications.getLastNotificationResponse());
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(onTap),
      Notifications.addNotificationReceivedListener((notification) => listener(read(notification, false))),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
