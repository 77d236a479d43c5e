import { api } from "@nightlife/contract";
import { sql } from "kysely";
import type { Feature } from "../../platform/feature";
import { ok, read, write } from "../../platform/http/endpoints";
import { provide } from "../../platform/slots";
import { accountClosing } from "../accounts/users";
import { eventCancelled } from "../events/lifecycle";
import { auditChecks } from "../payments/audit";
import { sellers } from "../payments/sellers";
import { ticketChecks } from "./audit";
import { refundEventTickets, refundStragglers } from "./cancellation";
import { admitTicket } from "./door";
import { dropQuotaHolds, tidyLapsedQuota } from "./quota";
import { migrations } from "./schema";
import { announceLapsedSeats, freeSeats, holdSeat, releaseSeat } from "./seats";
import { ticketSeller } from "./seller";
import { listMyTickets } from "./wallet";

export const tickets: Feature = {
  migrations,
  sweeps: [announceLapsedSeats, tidyLapsedQuota, refundStragglers],
  provides: [
    provide(sellers, ticketSeller),
    provide(eventCancelled, refundEventTickets),
    provide(accountClosing, (work, { userId }) => freeSeats(work, sql`held_by = ${userId}`)),
    provide(accountClosing, (work, { userId }) => dropQuotaHolds(work, userId)),
    ...ticketChecks.map((check) => provide(auditChecks, check)),
  ],
  endpoints: [
    write(api.holdSeat, (work, { viewer, params }) => holdSeat(work, viewer.id, params.id)),
    write(api.releaseSeat, (work, { viewer, params }) => releaseSeat(work, viewer.id, params.id).then(() => ok)),
    read(api.listMyTickets, (scope, { viewer, query }) => listMyTickets(scope, viewer.id, query)),
    write(api.admitTicket, (work, { viewer, body }) => admitTicket(work, viewer, body.code)),
  ],
};
