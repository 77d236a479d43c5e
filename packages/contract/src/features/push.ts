import { z } from "zod";
import { done, token } from "../core/fields";
import { route } from "../core/route";

/** The phone's own APNs or FCM token. */
export const pushDevice = z.object({ platform: z.enum(["ios", "android"]), token: token(1000).min(1) });
export type PushDevice = z.infer<typeof pushDevice>;

export const pushRoutes = {
  registerDevice: route({
    method: "PUT",
    path: "/me/device",
    summary: "Send push notifications to this phone, in this request's language, until it signs out",
    access: "user",
    body: pushDevice,
    response: done,
  }),
  unregisterDevice: route({
    method: "DELETE",
    path: "/me/device",
    summary: "Stop push notifications to this phone",
    access: "user",
    response: done,
  }),
};
