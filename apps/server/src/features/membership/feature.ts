import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { read } from "../../platform/http/endpoints";
import { scopeOf, transact } from "../../platform/scope";
import { provide } from "../../platform/slots";
import { accountClosing } from "../accounts/users";
import { receiveStoreNotifications } from "./notifications";
import { migrations } from "./schema";
import { setLocalPlan, subscriptionOf } from "./subscriptions";
import { claimPurchase, recheckSubscriptions } from "./verification";

export const membership: Feature = {
  migrations,
  sweeps: [recheckSubscriptions],
  mount: receiveStoreNotifications,
  provides: [
    provide(accountClosing, ({ db }, { userId }) =>
      db.deleteFrom("subscriptions").where("userId", "=", userId).execute(),
    ),
  ],
  endpoints: [
    read(api.getSubscription, (scope, { viewer }) => subscriptionOf(scope, viewer.id)),
    read(api.submitPurchase, async ({ platform }, { viewer, body }) => {
      if (body.store === "local") await transact(platform, (work) => setLocalPlan(work, viewer.id, body.plan));
      else await claimPurchase(platform, viewer.id, body.store, body.reference);
      return subscriptionOf(scopeOf(platform), viewer.id);
    }),
  ],
};
