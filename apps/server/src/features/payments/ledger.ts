import type { Insertable } from "kysely";
import { inserter } from "../../platform/database/prepared";
import type { Tables } from "../../platform/database/tables";
import { newId } from "../../platform/ids";
import type { Work } from "../../platform/scope";
import type { OrderRow } from "./schema";

type LedgerEntry = Omit<Insertable<Tables["ledger"]>, "id" | "at">;

const insertEntry = inserter("ledger");

/** The only writer of the ledger. Entries of nothing are left out. */
export async function record(work: Work, entries: LedgerEntry[]): Promise<void> {
  for (const entry of entries)
    if (entry.amountFen !== 0) await insertEntry(work, { ...entry, id: newId(), at: work.now });
}

/** The columns that every entry about a fulfilled order shares. */
export function accountOf({ id, kind, creditedTo, eventId, outingId }: OrderRow) {
  return { orderId: id, purpose: kind, userId: creditedTo, eventId, outingId };
}
