import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { ok, read, write } from "../../platform/http/endpoints";
import { provide } from "../../platform/slots";
import { accountClosing } from "../accounts/users";
import { block, forgetBlocksOf, listBlocks, unblock } from "./blocks";
import { fileReport, forgetReportsOf } from "./reports";
import { migrations } from "./schema";

export const moderation: Feature = {
  migrations,
  endpoints: [
    write(api.report, (work, { viewer, body }) => fileReport(work, viewer.id, body).then(() => ok)),
    read(api.listBlocks, (scope, { viewer, query }) => listBlocks(scope, viewer.id, query)),
    write(api.block, (work, { viewer, params }) => block(work, viewer.id, params.id).then(() => ok)),
    write(api.unblock, (work, { viewer, params }) => unblock(work, viewer.id, params.id).then(() => ok)),
  ],
  provides: [provide(accountClosing, forgetBlocksOf), provide(accountClosing, forgetReportsOf)],
};
