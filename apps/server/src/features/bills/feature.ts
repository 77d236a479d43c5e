import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { ok, read, write } from "../../platform/http/endpoints";
import { provide } from "../../platform/slots";
import { capChangedWhileSettling } from "../outings/changing";
import { auditChecks } from "../payments/audit";
import { sellers } from "../payments/sellers";
import { billChecks } from "./auditChecks";
import { getBill } from "./billView";
import { closeFinishedOutings, reopenBill, requestPayment } from "./closing";
import { addItem, answerQuestion, correctItem } from "./items";
import { listLog } from "./log";
import { assignItem, questionItem } from "./memberActions";
import { reconcile } from "./reconcile";
import { remindPayer, sendReminders } from "./reminders";
import { chooseAgreedPart, requestSeller, resolveRequest } from "./requests";
import { getRequest, listMyRequests, viewRequest, viewRequestsById } from "./requestViews";
import { migrations } from "./schema";

export const bills: Feature = {
  migrations,
  sweeps: [closeFinishedOutings, sendReminders],
  provides: [
    provide(sellers, requestSeller),
    provide(capChangedWhileSettling, (work, { outingId }) => reconcile(work, outingId)),
    ...billChecks.map((check) => provide(auditChecks, check)),
  ],
  endpoints: [
    read(api.getBill, (scope, { viewer, params }) => getBill(scope, viewer, params.id)),
    read(api.listBillLog, (scope, { viewer, params, query }) => listLog(scope, viewer.id, params.id, query)),
    read(api.getRequest, (scope, { viewer, params }) => getRequest(scope, viewer.id, params.id)),
    read(api.listMyRequests, (scope, { viewer, query }) => listMyRequests(scope, viewer.id, query)),

    write(api.addItem, (work, { viewer, params, body, idempotencyKey }) =>
      addItem(work, viewer.id, params.id, body, idempotencyKey),
    ),
    write(api.editItem, (work, { viewer, params, body: { reason, ...changes } }) =>
      correctItem(work, viewer.id, params, changes, reason),
    ),
    write(api.voidItem, (work, { viewer, params, body }) => correctItem(work, viewer.id, params, "void", body.reason)),
    write(api.answerQuestion, (work, { viewer, params, body }) => answerQuestion(work, viewer.id, params, body.reason)),
    write(api.assignItem, (work, { viewer, params, body }) => assignItem(work, viewer.id, params, () => body.userIds)),
    write(api.claimItem, (work, { viewer, params }) =>
      assignItem(work, viewer.id, params, (current) => [...current, viewer.id]),
    ),
    write(api.questionItem, (work, { viewer, params }) => questionItem(work, viewer.id, params)),

    write(api.requestPayment, async (work, { viewer, params, body }) => ({
      requests: await viewRequestsById(work, await requestPayment(work, viewer.id, params.id, body.billVersion)),
    })),
    write(api.reopenBill, (work, { viewer, params, body }) =>
      reopenBill(work, viewer, params.id, body.reason).then(() => ok),
    ),
    write(api.chooseAgreedPart, (work, { viewer, params: { id } }) =>
      chooseAgreedPart(work, viewer.id, id).then(() => viewRequest(work, id)),
    ),
    write(api.remindPayer, (work, { viewer, params: { id } }) =>
      remindPayer(work, viewer.id, id).then(() => viewRequest(work, id)),
    ),
    write(api.resolveRequest, (work, { viewer, params: { id }, body }) =>
      resolveRequest(work, viewer, id, body.resolution).then(() => viewRequest(work, id)),
    ),
  ],
};
