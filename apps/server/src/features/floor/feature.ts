import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { read } from "../../platform/http/endpoints";
import { getBoard } from "./board";
import { listColleagues } from "./colleagues";

export const floor: Feature = {
  endpoints: [
    read(api.getFloor, (scope, { viewer }) => getBoard(scope, viewer)),
    read(api.listColleagues, (scope, { viewer, params }) => listColleagues(scope, viewer, params.id)),
  ],
};
