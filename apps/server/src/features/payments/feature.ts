import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { ok, read, write } from "../../platform/http/endpoints";
import { parseInput } from "../../platform/http/errors";
import { transact } from "../../platform/scope";
import { acceptOnlySigned } from "../../platform/signedHttp";
import { audit } from "./audit";
import { abandonOrder, placeOrder, quoteOrder } from "./ordering";
import { getOrder, listOrders, toOrder, viewOrder } from "./orderViews";
import { applyCallback } from "./outcomes";
import { callback, CALLBACK_PATH } from "./protocol";
import { askProvider, lapseOrders } from "./reconciliation";
import { sendRefunds } from "./refunds";
import { migrations } from "./schema";

export const payments: Feature = {
  migrations,
  sweeps: [askProvider, lapseOrders, sendRefunds],
  async mount(app, platform) {
    await app.register(async (signed) => {
      acceptOnlySigned(signed, platform.config.gateway.secret);
      signed.post(CALLBACK_PATH, async (request) => {
        const news = parseInput(callback, request.body, "en");
        await transact(platform, (work) => applyCallback(work, news));
        return ok;
      });
    });
  },
  endpoints: [
    read(api.quoteOrder, ({ platform }, { viewer, body }) =>
      transact(platform, (work) => quoteOrder(work, viewer, body)),
    ),
    write(api.placeOrder, async (work, { viewer, body, origin }) =>
      toOrder(work, await placeOrder(work, viewer, body), origin),
    ),
    write(api.abandonOrder, async (work, { viewer, params, origin }) =>
      viewOrder(work, await abandonOrder(work, viewer.id, params.id), origin),
    ),
    read(api.getOrder, (scope, { viewer, params, origin }) => getOrder(scope, viewer.id, params.id, origin)),
    read(api.listMyOrders, (scope, { viewer, query, origin }) => listOrders(scope, viewer.id, query, origin)),
    read(api.audit, ({ platform }) => audit(platform)),
  ],
};
