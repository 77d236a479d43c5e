import { useEffect, useState } from "react";
import { useLanguage, useOnConnected, useSocketEvent } from "../../../hooks";
import { go, navigationRoot } from "../../../navigation/go";
import type { PushNotification } from "../services/Push";
import { askAfterFirstBooking, listenForPush, registerForPush } from "../services/push.service";
import { NotificationBanner } from "./NotificationBanner";

function isOnScreen({ opens }: PushNotification) {
  const params: { threadId?: string } | undefined = navigationRoot.getCurrentRoute()?.params;
  return opens?.screen === "thread" && params?.threadId === opens.id;
}

/** Asks for permission at the right moment, keeps the phone registered, and opens what is tapped. */
export function PushHost() {
  const [shown, setShown] = useState<PushNotification>();

  // The payment's announcement can be missed: the phone is in another app then, and the web app reloads.
  useOnConnected(() => void askAfterFirstBooking());
  useSocketEvent("order:changed", ({ state }) => {
    if (state === "paid") void askAfterFirstBooking();
  });
  useOnConnected(() => void registerForPush(), useLanguage());

  useEffect(
    () =>
      listenForPush((notification) => {
        if (!notification.tapped) return setShown(isOnScreen(notification) ? undefined : notification);
        if (notification.opens) go.open(notification.opens);
      }),
    [],
  );

  return shown && <NotificationBanner notification={shown} onGone={setShown} />;
}
