import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { ok, read, write } from "../../platform/http/endpoints";
import { provide } from "../../platform/slots";
import { accountClosing } from "../accounts/users";
import { outingCancelled } from "../outings/cancelling";
import { sellers } from "../payments/sellers";
import { staffChanged } from "../venues/staff";
import { checkInByPass, checkInByTap } from "./arrival";
import { depositSeller } from "./deposits";
import { endExpiredHolds, freeTableOf, holdTable, releaseHold } from "./holds";
import { assignManagers, handOver, onStaffChanged } from "./managers";
import { getMap } from "./map";
import { listMyBookings } from "./mine";
import { migrations } from "./schema";
import { dropWishes, wishForTable } from "./wishes";
import { withdrawTable } from "./withdrawing";

export const bookings: Feature = {
  migrations,
  sweeps: [endExpiredHolds, assignManagers],
  provides: [
    provide(sellers, depositSeller),
    provide(outingCancelled, freeTableOf),
    provide(staffChanged, onStaffChanged),
    provide(accountClosing, dropWishes),
  ],
  endpoints: [
    read(api.getMap, (scope, { viewer, params }) => getMap(scope, viewer, params.id)),
    read(api.listMyBookings, (scope, { viewer, query }) => listMyBookings(scope, viewer.id, query)),
    write(api.holdTable, (work, { viewer, params, body }) => holdTable(work, viewer.id, params.id, body.outingId)),
    write(api.releaseTable, (work, { viewer, params }) => releaseHold(work, viewer.id, params.id).then(() => ok)),
    write(api.wishForTable, (work, { viewer, params, body }) =>
      wishForTable(work, viewer.id, params.id, body).then(() => ok),
    ),
    write(api.dropTableWish, (work, { viewer, params }) =>
      dropWishes(work, { userId: viewer.id, eventId: params.id }).then(() => ok),
    ),
    write(api.checkInByTap, (work, { viewer, params }) => checkInByTap(work, viewer, params.id)),
    write(api.checkInByPass, (work, { viewer, body }) => checkInByPass(work, viewer, body.passCode)),
    write(api.handOver, (work, { viewer, params, body }) =>
      handOver(work, viewer, params.id, body.managerId).then(() => ok),
    ),
    write(api.withdrawTable, (work, { viewer, params, body }) =>
      withdrawTable(work, viewer, params.id, body.withdrawn).then(() => ok),
    ),
  ],
};
