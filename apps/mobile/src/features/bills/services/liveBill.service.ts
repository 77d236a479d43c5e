import { api, type BillItem } from "@nightlife/contract";
import { queryClient, readCached, refresh, setCached } from "../../../services";
import { keyOf } from "../../../services/api/cache";
import { withItem } from "./figures";

const inputOf = (outingId: string) => ({ params: { id: outingId } });

/** A read that is under way may predate the news, so it is started again. */
export async function rereadBill(outingId: string) {
  await queryClient.cancelQueries({ queryKey: keyOf(api.getBill, inputOf(outingId)) });
  await refresh(api.getBill, inputOf(outingId));
}

/** Shows a `bill:item` at once. After a gap the version stays behind, since it vouches for everything on the bill. */
export function receiveItem({ version, ...item }: BillItem & { version: number }) {
  const input = inputOf(item.outingId);
  const bill = readCached(api.getBill, input);
  const read = queryClient.getQueryState(keyOf(api.getBill, input, "one"));
  if (bill && version < bill.version) return;

  const follows = !!bill && version <= bill.version + 1 && read?.fetchStatus === "idle" && !read.isInvalidated;
  if (bill) setCached(api.getBill, input, { ...withItem(bill, item), version: follows ? version : bill.version });
  // The first item, and the loss of the last, change what the viewer may do.
  if (!follows || bill.items.length === 0 || item.voided) void rereadBill(item.outingId);
}

/** Shows an item that this phone added, unless the socket was quicker. */
export function showAddedItem(item: BillItem) {
  const input = inputOf(item.outingId);
  const bill = readCached(api.getBill, input);
  if (!bill || [...bill.items, ...bill.voidedItems].some(({ id }) => id === item.id)) return;
  setCached(api.getBill, input, withItem(bill, item));
  void rereadBill(item.outingId);
}
