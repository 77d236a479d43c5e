import type { Destination, Language } from "@nightlife/contract";
import { z } from "zod";
import { anyOf } from "../../platform/database/tables";
import { callGateway } from "../../platform/gateway";
import type { Platform } from "../../platform/scope";

type Compose = (language: Language) => { title: string; body: string; data: Destination };

const gatewayAnswer = z.object({ invalidTokens: z.array(z.string()).min(1) });

/** One call to the gateway for all of these people's phones. Call it from a job, with the job's id. */
export async function pushTo(platform: Platform, userIds: string[], messageId: string, compose: Compose) {
  const { db } = platform;
  const devices = await db
    .selectFrom("pushDevices")
    .innerJoin("users", "users.id", "pushDevices.userId")
    .select(["token", "platform", "language"])
    .where("userId", "=", anyOf(userIds))
    .where("suspendedAt", "is", null)
    .execute();
  if (devices.length === 0) return;

  const notifications = devices.map((device) => ({ ...device, ...compose(device.language) }));
  const { data } = gatewayAnswer.safeParse(await callGateway(platform, "/push", { notifications }, messageId));
  if (data) await db.deleteFrom("pushDevices").where("token", "in", data.invalidTokens).execute();
}
