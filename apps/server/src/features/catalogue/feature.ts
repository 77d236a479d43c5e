import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { ok, read, write } from "../../platform/http/endpoints";
import { provide } from "../../platform/slots";
import { accountClosing } from "../accounts/users";
import { getEventChoices, listEvents } from "./browse";
import { boostEvent, rescoreEvents } from "./hotScore";
import { migrations } from "./schema";
import { listRecommended } from "./recommended";
import { forgetSavedEvents, listWantToGo, saveEvent, unsaveEvent } from "./wantToGo";

export const catalogue: Feature = {
  migrations,
  sweeps: [rescoreEvents],
  provides: [provide(accountClosing, forgetSavedEvents)],
  endpoints: [
    read(api.listEvents, (scope, { viewer, query }) => listEvents(scope, viewer.id, query)),
    read(api.getEventChoices, getEventChoices),
    write(api.saveEvent, (work, { viewer, params }) => saveEvent(work, viewer, params.id).then(() => ok)),
    write(api.unsaveEvent, (work, { viewer, params }) => unsaveEvent(work, viewer.id, params.id).then(() => ok)),
    read(api.listWantToGo, (scope, { viewer, query }) => listWantToGo(scope, viewer.id, query)),
    read(api.listRecommended, (scope, { viewer, query }) => listRecommended(scope, viewer, query)),
    write(api.boostEvent, (work, { viewer, params, body }) => boostEvent(work, viewer, params.id, body.boost)),
  ],
};
