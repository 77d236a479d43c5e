import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { ok, read, write } from "../../platform/http/endpoints";
import { provide } from "../../platform/slots";
import { accountClosing } from "../accounts/users";
import { eventCancelled } from "../events/lifecycle";
import { sellers } from "../payments/sellers";
import { watchOutings } from "./announcements";
import { callOffOutings, cancelOuting, onEventCancelled, previewCancellation } from "./cancelling";
import { changeOuting, resetInvite } from "./changing";
import { findByInvite, viewOuting } from "./detail";
import { onAccountClosing } from "./forgetting";
import { freeHeldPlaces, joinForFree, shareSeller } from "./joining";
import { leaveOuting, removeMember } from "./leaving";
import { listMyOutings } from "./mine";
import { loadOuting } from "./records";
import { migrations } from "./schema";
import { startOuting } from "./starting";

export const outings: Feature = {
  migrations,
  sockets: [watchOutings],
  sweeps: [freeHeldPlaces, callOffOutings],
  provides: [
    provide(sellers, shareSeller),
    provide(eventCancelled, onEventCancelled),
    provide(accountClosing, onAccountClosing),
  ],
  endpoints: [
    read(api.getOuting, async (scope, call) =>
      viewOuting(scope, await loadOuting(scope, call.params.id), call, call.query.invite),
    ),
    read(api.openInvite, async (scope, call) =>
      viewOuting(scope, await findByInvite(scope, call.params.code), call, call.params.code),
    ),
    read(api.listMyOutings, (scope, { viewer, query }) => listMyOutings(scope, viewer.id, query)),
    read(api.previewCancellation, (scope, { viewer, params }) => previewCancellation(scope, viewer.id, params.id)),
    write(api.startOuting, async (work, call) =>
      viewOuting(work, await startOuting(work, call.viewer.id, call.body), call),
    ),
    write(api.changeOuting, async (work, call) =>
      viewOuting(work, await changeOuting(work, call.viewer.id, call.params.id, call.body), call),
    ),
    write(api.resetInvite, async (work, call) =>
      viewOuting(work, await resetInvite(work, call.viewer.id, call.params.id), call),
    ),
    write(api.joinOuting, async (work, call) =>
      viewOuting(work, await joinForFree(work, call.viewer.id, call.params.id, call.body.inviteCode), call),
    ),
    write(api.leaveOuting, (work, { viewer, params, body }) =>
      leaveOuting(work, viewer.id, params.id, body.expectedRefundFen).then(() => ok),
    ),
    write(api.removeMember, async (work, call) =>
      viewOuting(work, await removeMember(work, call.viewer.id, call.params.id, call.params.userId), call),
    ),
    write(api.cancelOuting, async (work, call) =>
      viewOuting(work, await cancelOuting(work, call.viewer.id, call.params.id, call.body.expectedRefundFen), call),
    ),
  ],
};
