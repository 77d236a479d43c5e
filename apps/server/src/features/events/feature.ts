import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { read, write } from "../../platform/http/endpoints";
import { provide } from "../../platform/slots";
import { venueChanged } from "../venues/venues";
import { getEvent } from "./detail";
import { cancelEvent, createEvent, recomputeNights } from "./lifecycle";
import { mapWatchers } from "./mapWatch";
import { migrations } from "./schema";

export const events: Feature = {
  migrations,
  sockets: mapWatchers,
  provides: [provide(venueChanged, recomputeNights)],
  endpoints: [
    read(api.getEvent, (scope, { viewer, params }) => getEvent(scope, viewer, params.id)),
    write(api.createEvent, (work, { viewer, body }) => createEvent(work, viewer, body)),
    write(api.cancelEvent, (work, { viewer, params }) => cancelEvent(work, viewer, params.id)),
  ],
};
