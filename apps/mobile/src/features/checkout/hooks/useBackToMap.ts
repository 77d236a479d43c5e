import { api, type Purchase } from "@nightlife/contract";
import { useIfOnTop } from "../../../hooks";
import { go } from "../../../navigation";
import { call } from "../../../services";

export function useBackToMap(purchase: Purchase) {
  const ifOnTop = useIfOnTop();
  return async ({ event, outingId }: { event: { id: string }; outingId: string | null }) => {
    // An outing that was made only for the hold has lapsed with it.
    const outing = outingId
      ? await call(api.getOuting, { params: { id: outingId } }).catch(() => undefined)
      : undefined;
    const lasting = outing?.state === "open" || outing?.state === "full";
    const pick = purchase.kind === "ticket" ? "seats" : "tables";
    ifOnTop(() => go.backTo("VenueMap", { eventId: event.id, pick, ...(lasting && { outingId: outing.id }) }));
  };
}
