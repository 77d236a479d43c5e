import type { bookingServerEvents } from "@nightlife/contract";
import type { z } from "zod";
import { ok } from "../../platform/http/endpoints";
import { emit, onSocket, watchOnly } from "../../platform/realtime";
import type { Work } from "../../platform/scope";
import { requireVisible } from "./detail";

const ROOM_PREFIX = "map:";

/** Tells everyone who is looking at the event's map. */
export function announcePlace(work: Work, change: z.output<(typeof bookingServerEvents)["seat:state"]>): void {
  emit(work, [ROOM_PREFIX + change.eventId], "seat:state", change);
}

export const mapWatchers = [
  onSocket("map:watch", async (scope, { viewer, socket, payload }) => {
    const found = scope.db.selectFrom("events").select(["id", "status", "venueId"]).where("id", "=", payload.eventId);
    const event = await requireVisible(scope, viewer, await found.executeTakeFirst());
    await watchOnly(socket, ROOM_PREFIX, [ROOM_PREFIX + event.id]);
    return ok;
  }),
  onSocket("map:unwatch", (_scope, { socket }) => watchOnly(socket, ROOM_PREFIX, []).then(() => ok)),
];
