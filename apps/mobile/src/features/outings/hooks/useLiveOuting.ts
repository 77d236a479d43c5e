import { api } from "@nightlife/contract";
import { useEffect } from "react";
import { useOnConnected, useRead, useServerNow, useSocketEvent } from "../../../hooks";
import { sendSeatWatch, wantSeatsOf } from "../services/seatWatch.service";
import { outingInput } from "../services/outings.service";

/** An outing and the server's time. It is read again when a deadline passes, and for a visitor when seats go. */
export function useLiveOuting(outingId: string, invite?: string) {
  const query = useRead(api.getOuting, outingInput(outingId, invite));
  const { data: outing, refetch } = query;
  const now = useServerNow();

  const deadlines = [
    outing?.booking?.heldUntil,
    outing?.booking?.cutOffAt,
    outing?.event.startsAt,
    outing?.event.endsAt,
  ];
  // A second late, so that the server's clock has certainly passed it too.
  const lastPassed = Math.max(0, ...deadlines.map((at) => Date.parse(at ?? "")).filter((at) => at + 1000 <= now));
  useEffect(() => {
    if (lastPassed) void refetch({ cancelRefetch: false });
  }, [lastPassed, refetch]);

  const visiting = outing?.viewer.role === "visitor";
  useEffect(() => (visiting ? wantSeatsOf([outingId]) : undefined), [visiting, outingId]);
  useOnConnected(() => visiting && sendSeatWatch());
  useSocketEvent("outing:seats", (news) => {
    if (visiting && news.outingId === outingId) void refetch();
  });

  return { query, now };
}
