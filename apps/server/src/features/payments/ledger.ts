import type { Insertable } from "kysely";
import type { Tables } from "../../platform/database/tables";
import { newId } from "../../platform/ids";
import type { Work } from "../../platform/scope";
import type { OrderRow } from "./schema";

export type LedgerEntry = Omit<Insertable<Tables["ledger"]>, "id" | "at">;

/** The only writer of the ledger. Entries of nothing are left out. */
export async function record({ db, now }: Work, entries: LedgerEntry[]): Promise<void> {
  const rows = entries.filter(({ amountFen }) => amountFen !== 0).map((entry) => ({ ...entry, id: newId(), at: now }));
  if (rows.length > 0) await db.insertInto("ledger").values(rows).execute();
}

/** The columns that every entry about a fulfilled order shares. */
export function accountOf({ id, kind, creditedTo, eventId, outingId }: OrderRow) {
  return { orderId: id, purpose: kind, userId: creditedTo, eventId, outingId };
}
