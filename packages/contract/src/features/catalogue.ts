import { z } from "zod";
import { byId, done, night, pageOf, pageQuery, text } from "../core/fields";
import { limits } from "../core/limits";
import { route } from "../core/route";
import { eventDetail, eventSummary } from "./events";

export const EVENT_SEARCH_LENGTH = 100;

export const listedEvent = eventSummary.extend({
  /** Null when the event sells no tickets. */
  lowestPriceFen: z.int().nullable(),
  wantToGo: z.boolean(),
});
export type ListedEvent = z.input<typeof listedEvent>;

/** An empty value filters nothing. */
export const eventFilters = z.object({
  city: text(limits.city).optional(),
  date: night.or(z.literal("")).optional(),
  q: text(EVENT_SEARCH_LENGTH).optional(),
});
export type EventFilters = z.output<typeof eventFilters>;

export const eventBoost = z.object({ boost: z.int().min(0).max(1_000_000) });

export const catalogueRoutes = {
  listEvents: route({
    method: "GET",
    path: "/events",
    summary: "Events on sale, soonest first; date is a night, and q searches titles, venues and performers",
    access: "user",
    query: pageQuery.extend(eventFilters.shape),
    response: pageOf(listedEvent.extend(eventDetail.pick({ tiers: true, performers: true }).shape)),
  }),
  getEventChoices: route({
    method: "GET",
    path: "/events/choices",
    summary: "The cities and nights that have an event on sale",
    access: "user",
    response: z.object({ cities: z.array(z.string()), nights: z.array(z.string()) }),
  }),
  saveEvent: route({
    method: "PUT",
    path: "/events/:id/want-to-go",
    summary: "Add an event to Want to go",
    access: "user",
    params: byId,
    response: done,
  }),
  unsaveEvent: route({
    method: "DELETE",
    path: "/events/:id/want-to-go",
    summary: "Take an event off Want to go",
    access: "user",
    params: byId,
    response: done,
  }),
  listWantToGo: route({
    method: "GET",
    path: "/me/want-to-go",
    summary: "The events that I saved, those still on sale first",
    access: "user",
    query: pageQuery,
    response: pageOf(listedEvent),
  }),
  listRecommended: route({
    method: "GET",
    path: "/me/recommended",
    summary: "Events in my city, ranked by likeness to those I saved and by hotScore",
    access: "user",
    query: pageQuery,
    response: pageOf(listedEvent),
  }),
  boostEvent: route({
    method: "PUT",
    path: "/admin/events/:id/boost",
    summary: "Set the points that operations adds to an event's hotScore",
    access: "admin",
    params: byId,
    body: eventBoost,
    response: eventBoost.extend({ hotScore: z.int() }),
  }),
};
