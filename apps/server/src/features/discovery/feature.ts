import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { read } from "../../platform/http/endpoints";
import { serveAppLinks } from "./appLinks";
import { serveInvitePage } from "./invitePage";
import { listPublicOutings } from "./publicOutings";
import { migrations } from "./schema";

export const discovery: Feature = {
  migrations,
  mount(app, platform) {
    serveInvitePage(app, platform);
    serveAppLinks(app, platform.config.env);
  },
  endpoints: [read(api.listOutings, (scope, { viewer, query }) => listPublicOutings(scope, viewer.id, query))],
};
