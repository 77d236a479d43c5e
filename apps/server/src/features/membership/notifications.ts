import { hash, timingSafeEqual } from "node:crypto";
import type { FastifyInstance } from "fastify";
import { ok } from "../../platform/http/endpoints";
import { refuse } from "../../platform/refusal";
import type { Platform } from "../../platform/scope";
import { storesOf } from "./stores/settings";
import type { Store } from "./stores/store";
import { verifyPurchase } from "./verification";

const digestOf = (text: string) => hash("sha256", text, "buffer");

function referenceIn(store: Store, body: unknown) {
  try {
    return store.referenceIn(body);
  } catch {
    return refuse("malformed", { cause: "That is not one of this store's notifications." });
  }
}

/** A notification only makes the server ask the store again. The secret keeps strangers from spending its quota. */
export function receiveStoreNotifications(app: FastifyInstance, platform: Platform) {
  const { env } = platform.config;
  const stores = storesOf(env);
  const secret = env.STORE_NOTIFICATION_SECRET?.trim();
  for (const name of ["apple", "google"] as const) {
    const store = stores[name];
    if (!store || !secret) continue;
    app.post<{ Querystring: { secret?: unknown } }>(`/stores/${name}`, async ({ query, body }) => {
      if (!timingSafeEqual(digestOf(String(query.secret)), digestOf(secret))) refuse("forbidden");
      const reference = referenceIn(store, body);
      if (reference) await verifyPurchase(platform, name, reference);
      return ok;
    });
  }
}
