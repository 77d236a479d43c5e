import { api, type Purchase } from "@nightlife/contract";
import { go } from "../../../navigation";
import { call } from "../../../services";

export async function backToMap(purchase: Purchase, priced: { event: { id: string }; outingId: string | null }) {
  const { event, outingId } = priced;
  // An outing that was made only for the hold has lapsed with it.
  const outing = outingId ? await call(api.getOuting, { params: { id: outingId } }).catch(() => undefined) : undefined;
  const lasting = outing?.state === "open" || outing?.state === "full";
  const pick = purchase.kind === "ticket" ? "seats" : "tables";
  go.backTo("VenueMap", { eventId: event.id, pick, ...(lasting && { outingId: outing.id }) });
}
