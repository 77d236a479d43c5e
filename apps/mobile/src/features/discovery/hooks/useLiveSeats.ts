import type { OutingSummary, ServerEventPayload } from "@nightlife/contract";
import { useEffect, useMemo, useState } from "react";
import { useSocketEvent } from "../../../hooks";
import { socket } from "../../../services";
import { sendSeatWatch, wantSeatsOf } from "../../outings/services/seatWatch.service";

/** News of an outing, and the copy that it corrects. A copy read later needs no correcting. */
type Corrections = Record<string, { copy: OutingSummary; news: ServerEventPayload<"outing:seats"> }>;

/** These public outings with their seats kept live, less any that has since gone private or ended. */
export function useLiveSeats(outings: readonly OutingSummary[]): OutingSummary[];
export function useLiveSeats(outings: readonly OutingSummary[] | undefined): OutingSummary[] | undefined;
export function useLiveSeats(outings: readonly OutingSummary[] | undefined) {
  const [corrections, setCorrections] = useState<Corrections>({});
  const ids = outings?.map(({ id }) => id).join();

  useEffect(() => (ids ? wantSeatsOf(ids.split(",")) : undefined), [ids]);
  useEffect(() => {
    const startAfresh = () => {
      setCorrections({});
      sendSeatWatch();
    };
    socket.on("connect", startAfresh);
    return () => void socket.off("connect", startAfresh);
  }, []);
  useSocketEvent("outing:seats", (news) => {
    const copy = outings?.find(({ id }) => id === news.outingId);
    if (copy) setCorrections((known) => ({ ...known, [copy.id]: { copy, news } }));
  });

  return useMemo(
    () =>
      outings?.flatMap((outing) => {
        const correction = corrections[outing.id];
        if (correction?.copy !== outing) return [outing];
        const { listed, state, memberCount, seatsLeft } = correction.news;
        return listed ? [{ ...outing, state, memberCount, seatsLeft }] : [];
      }),
    [outings, corrections],
  );
}
