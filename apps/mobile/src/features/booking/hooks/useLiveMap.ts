import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useOnConnected, useSocketEvent } from "../../../hooks";
import { emit, serverNow } from "../../../services";
import { useClockSkew } from "../../../services/api/serverClock";
import { changeMap, mapQuery } from "../services/mapQuery";
import { firstLapse, withChange, withoutLapsedHolds } from "../services/placeChanges";

// Offline there is nothing to watch, and connecting asks again.
const ignore = () => undefined;

/** An event's map, kept true by the server's announcements and by its clock. */
export function useLiveMap(eventId: string) {
  const focused = useIsFocused();
  const query = useQuery({ ...mapQuery(eventId), enabled: focused });
  const { data: map, refetch } = query;

  // Reading after the watch has begun leaves no gap in which a change could be missed.
  useOnConnected(() => {
    if (focused) emit("map:watch", { eventId }).then(() => refetch(), ignore);
  }, `${eventId} ${focused}`);
  useEffect(() => {
    if (focused) return () => void emit("map:unwatch", {}).catch(ignore);
  }, [focused]);
  useSocketEvent("seat:state", (change) => {
    if (change.eventId === eventId) changeMap(eventId, (known) => withChange(known, change));
  });

  const skewMs = useClockSkew((clock) => clock.skewMs);
  const lapseAt = map ? Math.min(firstLapse(map.tables), firstLapse(map.seats)) : Infinity;
  useEffect(() => {
    if (lapseAt === Infinity) return;
    const free = () => changeMap(eventId, (known) => withoutLapsedHolds(known, Math.max(lapseAt, serverNow())));
    const timer = setTimeout(free, lapseAt - serverNow());
    return () => clearTimeout(timer);
  }, [eventId, lapseAt, skewMs]);

  return query;
}
