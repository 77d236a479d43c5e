import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { read, write } from "../../platform/http/endpoints";
import { issueCoupon, listCoupons } from "./coupons";
import { migrations } from "./schema";

export const coupons: Feature = {
  migrations,
  endpoints: [
    read(api.listMyCoupons, (scope, { viewer, query }) => listCoupons(scope, viewer.id, query)),
    write(api.issueCoupon, (work, { viewer, body }) => issueCoupon(work, viewer, body)),
  ],
};
