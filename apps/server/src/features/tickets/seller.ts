import { inserter } from "../../platform/database/prepared";
import { newId } from "../../platform/ids";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import type { Seller, SoldOrder } from "../payments/sellers";
import { newTicketCode } from "./codes";
import { offerQuota, reserveQuota, sellQuota, type Unseated } from "./quota";
import { offerSeats, sellSeats } from "./seats";

type TicketOrder = SoldOrder<"ticket">;

function wantedBy({ seatIds, tierId, qty }: TicketOrder["purchase"]): { seatIds: string[] } | Unseated {
  if (seatIds) return qty === undefined || qty === seatIds.length ? { seatIds } : refuse("tickets_unspecified");
  return tierId && qty ? { tierId, qty } : refuse("tickets_unspecified");
}

const insertTicket = inserter("tickets");

async function issueTickets(work: Work, order: TicketOrder, places: { tierId: string; seatId: string | null }[]) {
  const { id: orderId, userId, eventId } = order;
  for (const place of places)
    await insertTicket(work, { ...place, id: newId(), userId, eventId, orderId, code: newTicketCode() });
}

export const ticketSeller: Seller<"ticket"> = {
  kind: "ticket",
  offer(work, buyer, purchase) {
    const wanted = wantedBy(purchase);
    return "seatIds" in wanted ? offerSeats(work, buyer.id, wanted.seatIds) : offerQuota(work, buyer.id, wanted);
  },
  async reserve(work, order) {
    const wanted = wantedBy(order.purchase);
    if ("tierId" in wanted) await reserveQuota(work, order, wanted);
  },
  async fulfil(work, order) {
    const wanted = wantedBy(order.purchase);
    if ("seatIds" in wanted) {
      await issueTickets(work, order, await sellSeats(work, order.userId, wanted.seatIds));
    } else {
      const places = Array.from({ length: wanted.qty }, () => ({ tierId: wanted.tierId, seatId: null }));
      await issueTickets(work, order, places);
      // Last, since the tier's other buyers wait on its row until the commit.
      await sellQuota(work, order, wanted);
    }
  },
};
