import { api } from "@nightlife/contract";
import { useRead } from "../../../hooks";

const REFUND_POLL_MS = 5000;

/** `BillSync` keeps it live. No event tells of a refund arriving, so one on its way is asked about. */
export function useBill(outingId: string, enabled = true) {
  return useRead(
    api.getBill,
    { params: { id: outingId } },
    {
      enabled,
      refetchInterval: ({ state }) => state.data?.refunds.some((refund) => refund.state !== "done") && REFUND_POLL_MS,
    },
  );
}
