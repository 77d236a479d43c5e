import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { ok, write } from "../../platform/http/endpoints";
import { registerDevice, unregisterDevice } from "./devices";
import { migrations } from "./schema";

export const push: Feature = {
  migrations,
  endpoints: [
    write(api.registerDevice, (work, { viewer, body, language }) =>
      registerDevice(work, viewer, body, language).then(() => ok),
    ),
    write(api.unregisterDevice, (work, { viewer }) => unregisterDevice(work, viewer).then(() => ok)),
  ],
};
