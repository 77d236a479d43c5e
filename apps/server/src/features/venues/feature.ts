import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { read, write } from "../../platform/http/endpoints";
import { wholeList } from "../../platform/paging";
import { provide } from "../../platform/slots";
import { standingChanged } from "../accounts/users";
import { migrations } from "./schema";
import { updateStaff } from "./staff";
import { createVenue, getVenue, replaceMenu, updateVenue } from "./venues";

export const venues: Feature = {
  migrations,
  provides: [provide(standingChanged, updateStaff)],
  endpoints: [
    write(api.createVenue, (work, { viewer, body }) => createVenue(work, viewer, body)),
    write(api.updateVenue, (work, { viewer, params, body }) => updateVenue(work, viewer, params.id, body)),
    read(api.getMenu, async (scope, { params }) => wholeList((await getVenue(scope, params.id)).menu)),
    write(api.replaceMenu, async (work, { viewer, params, body }) =>
      wholeList(await replaceMenu(work, viewer, params.id, body.items)),
    ),
  ],
};
