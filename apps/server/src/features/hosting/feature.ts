import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { ok, read, write } from "../../platform/http/endpoints";
import { provide } from "../../platform/slots";
import { accountClosing } from "../accounts/users";
import { managerAssigned } from "../bookings/managers";
import { tableRequested } from "../chat/sending";
import { greetGuest } from "./greeting";
import { getThread, listHostedThreads, listThreads } from "./inbox";
import { checkRequest, finishRequest } from "./requests";
import { deleteSavedReply, forgetSavedReplies, listSavedReplies, saveReply } from "./savedReplies";
import { migrations } from "./schema";

export const hosting: Feature = {
  migrations,
  endpoints: [
    read(api.listThreads, (scope, { viewer, query }) => listThreads(scope, viewer.id, query)),
    read(api.getThread, (scope, { viewer, params }) => getThread(scope, viewer.id, params.id)),
    read(api.listHostedThreads, (scope, { viewer, query }) => listHostedThreads(scope, viewer.id, query)),
    write(api.finishTableRequest, (work, { viewer, params }) => finishRequest(work, viewer, params.id, params.seq)),
    read(api.listSavedReplies, (scope, { viewer, language }) => listSavedReplies(scope, viewer.id, language)),
    write(api.saveReply, (work, { viewer, body }) => saveReply(work, viewer.id, body.text)),
    write(api.deleteSavedReply, (work, { viewer, params }) =>
      deleteSavedReply(work, viewer.id, params.id).then(() => ok),
    ),
  ],
  provides: [
    provide(managerAssigned, greetGuest),
    provide(tableRequested, checkRequest),
    provide(accountClosing, forgetSavedReplies),
  ],
};
