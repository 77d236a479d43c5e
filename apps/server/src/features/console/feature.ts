import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { write } from "../../platform/http/endpoints";
import { wholeList } from "../../platform/paging";
import { refuse } from "../../platform/refusal";
import { getMap } from "../bookings/map";
import { lockEditable } from "./editing/event";
import { replaceTables } from "./editing/tables";
import { migrations } from "./schema";
import { serveConsole } from "./serve";
import { decodeSheet } from "./sheets/cells";
import { tableSheet } from "./sheets/kinds";
import { readSheet } from "./sheets/read";

// curl labels a file as a form unless told otherwise, and Windows labels CSV as Excel.
const SHEET_TYPES = [
  "text/csv",
  "text/tab-separated-values",
  "text/plain",
  "application/vnd.ms-excel",
  "application/x-www-form-urlencoded",
];

export const operationsConsole: Feature = {
  migrations,
  endpoints: [
    write(api.replaceTables, async (work, { viewer, params, request: { body }, language }) => {
      const event = await lockEditable(work, viewer, params.id);
      const text = Buffer.isBuffer(body) ? decodeSheet(body) : refuse("sheet_missing");
      await replaceTables(work, viewer, event, readSheet(tableSheet, text, language));
      return wholeList((await getMap(work, viewer, event.id)).tables);
    }),
  ],
  async mount(app, platform) {
    await app.register(async (pages) => serveConsole(pages, platform));
    app.addContentTypeParser(SHEET_TYPES, { parseAs: "buffer" }, (_request, body, done) => done(null, body));
  },
};
