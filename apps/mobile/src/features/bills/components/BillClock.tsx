import type { Bill } from "@nightlife/contract";
import { useEffect } from "react";
import { useServerNow } from "../../../hooks";
import { rereadBill } from "../services/liveBill.service";

const RECHECK_MS = 3000;

/** No event tells of a night's start or end, so this reads the bill again while it is behind the clock. */
export function BillClock({ bill: { outingId, state, event, viewer, items } }: { bill: Bill }) {
  const now = useServerNow();
  const shouldBeLive = (state === "open" || state === "full") && now >= Date.parse(event.startsAt);
  const couldRequest = state === "live" && viewer.role === "initiator" && items.length > 0;
  const behind = shouldBeLive || (couldRequest && !viewer.canRequestPayment && now >= Date.parse(event.endsAt));

  useEffect(() => {
    if (!behind) return;
    const recheck = setInterval(() => void rereadBill(outingId), RECHECK_MS);
    void rereadBill(outingId);
    return () => clearInterval(recheck);
  }, [behind, outingId]);
  return null;
}
