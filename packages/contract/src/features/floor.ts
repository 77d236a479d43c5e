import { z } from "zod";
import { byId, id, instant, pageOf } from "../core/fields";
import { route } from "../core/route";
import { person } from "./accounts";
import { bookingState } from "./bookings";
import { eventSummary } from "./events";

export const floorTable = z.object({
  outingId: id,
  outingTitle: z.string(),
  tableLabel: z.string(),
  event: eventSummary,
  /** An event that is running is tonight's, whichever night it began on. */
  period: z.enum(["tonight", "earlier", "coming"]),
  /** By the server's clock, which a phone that restarts with no signal doesn't know. */
  started: z.boolean(),
  bookingState,
  initiator: person,
  partySize: z.int(),
  checkedInAt: instant.nullable(),
  subtotalFen: z.int(),
  minSpendFen: z.int(),
  openQuestions: z.int(),
  manager: person.nullable(),
  mine: z.boolean(),
  /** The manager thread and its unread messages: null and 0 at a colleague's table. */
  threadId: id.nullable(),
  unread: z.int(),
});
export type FloorTable = z.input<typeof floorTable>;

export const floorRoutes = {
  getFloor: route({
    method: "GET",
    path: "/floor",
    summary: "The booked tables at my venues: tonight's, earlier ones that can still change, and the coming week's",
    access: "staff",
    response: z.object({ tables: z.array(floorTable) }),
  }),
  listColleagues: route({
    method: "GET",
    path: "/outings/:id/colleagues",
    summary: "The managers that a table can be handed to, the least busy first",
    access: "staff",
    params: byId,
    response: pageOf(person.extend({ openTables: z.int() })),
  }),
};
