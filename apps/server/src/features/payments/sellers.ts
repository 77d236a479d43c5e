import type { OrderKind, OrderLine, Purchase } from "@nightlife/contract";
import type { Platform, Work } from "../../platform/scope";
import { providedTo, slot } from "../../platform/slots";
import type { Viewer } from "../../platform/viewer";
import type { OrderRow } from "./schema";

export type Offer = {
  /** The same for every order of the same thing. */
  subject: string;
  lines: OrderLine[];
  eventId: string;
  outingId?: string;
  /** Whose part of the bill it counts toward, if not the buyer's. */
  creditedTo?: string;
  /** When a hold that exists already runs out. The order lapses with it. */
  heldUntil?: Date;
  cutOffAt?: Date;
  /** Kept on the order as `terms`. */
  terms?: unknown;
};

export type SoldOrder<Kind extends OrderKind> = OrderRow & { purchase: Extract<Purchase, { kind: Kind }> };

/** Payments know nothing of tables or tickets: each kind of order supplies one of these. */
export type Seller<Kind extends OrderKind> = {
  kind: Kind;
  /** Prices the purchase or refuses it. It may lock, and writes nothing, since quotes use it too. */
  offer(work: Work, buyer: Viewer, purchase: Extract<Purchase, { kind: Kind }>): Promise<Offer>;
  /** Holds whatever the new order needs until `expiresAt`. It may refuse. */
  reserve?(work: Work, order: SoldOrder<Kind>): Promise<void>;
  /**
   * Hands over the thing, with the money already in the ledger. If the purchase is no longer allowed it refuses:
   * whatever it wrote is undone, and the money is refunded.
   */
  fulfil(work: Work, order: SoldOrder<Kind>): Promise<void>;
};

export const sellers = slot<{ [Kind in OrderKind]: Seller<Kind> }[OrderKind]>("sellers");

export function sellerOf(platform: Platform, kind: OrderKind): Seller<OrderKind> {
  const seller = providedTo(platform, sellers).find((candidate) => candidate.kind === kind);
  if (!seller) throw new Error(`Nothing sells ${kind} orders`);
  return seller as Seller<OrderKind>;
}
