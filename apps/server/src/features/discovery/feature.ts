import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { read } from "../../platform/http/endpoints";
import { listPublicOutings } from "./publicOutings";
import { migrations } from "./schema";

export const discovery: Feature = {
  migrations,
  endpoints: [read(api.listOutings, (scope, { viewer, query }) => listPublicOutings(scope, viewer.id, query))],
};
