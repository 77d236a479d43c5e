import { z } from "zod";
import { id, pageOf, pageQuery, wholeNumber } from "../core/fields";
import { limits } from "../core/limits";
import { route } from "../core/route";
import { eventFilters } from "./catalogue";
import { outingSummary } from "./outings";

export const outingFilters = eventFilters.extend({
  minSeats: wholeNumber(0, limits.people.max).optional(),
  maxShareFen: wholeNumber(0, limits.amountFen).optional(),
  eventId: id.optional(),
  initiatorId: id.optional(),
  /** Soonest first by default. `featured` puts featured hosts' outings before the rest. */
  order: z.enum(["soonest", "featured"]).optional(),
});
export type OutingFilters = z.output<typeof outingFilters>;

export const discoveryRoutes = {
  listOutings: route({
    method: "GET",
    path: "/outings",
    summary: "Public outings; date is a night, and q searches titles, notes, initiators, events and venues",
    access: "user",
    query: pageQuery.extend(outingFilters.shape),
    response: pageOf(outingSummary),
  }),
};
