import { splitBill, type Bill, type BillItem, type ItemFields } from "@nightlife/contract";

type BillLine = Bill["split"][number];
type SplitChoice = { shareDeposit: boolean; capFen: number | null; leftOut: string[] };

export const amountOf = ({ qty, unitFen }: ItemFields) => qty * unitFen;

/** Everything that they have put in, the initiator's deposit included. */
export const paidSoFar = (line: BillLine) => line.nightCostFen - line.requestFen + line.refundFen;

export const isClosed = ({ state }: Bill) => state === "settling" || state === "settled";

/** Cancelled, or a no-show, which is settled with no requests: at most the deposit was kept. */
export const isCalledOff = ({ state, requests }: Bill) =>
  state === "cancelled" || (state === "settled" && requests.length === 0);

/** The agreed part of a guest who is asked for more, and so may choose it. */
export const lowerAgreedFen = ({ partFen, agreedPartFen }: BillLine) =>
  agreedPartFen !== null && partFen > agreedPartFen ? agreedPartFen : undefined;

export const choiceOf = ({ shareDeposit, capFen, split }: Bill): SplitChoice => ({
  shareDeposit,
  capFen,
  leftOut: split.filter(({ leftOut }) => leftOut).map(({ userId }) => userId),
});

export const withChoice = (ids: string[], id: string, chosen: boolean) => [
  ...ids.filter((other) => other !== id),
  ...(chosen ? [id] : []),
];

export const isSameSet = (a: string[], b: string[]) => a.length === b.length && a.every((id) => b.includes(id));

function recompute(bill: Bill): Bill {
  const { lines, ...totals } = splitBill({ ...bill, members: bill.split });
  return { ...bill, ...totals, split: bill.split.map((member, index) => ({ ...member, ...lines[index] })) };
}

/** The bill as it would be under other terms. */
export function withTerms(bill: Bill, { leftOut, ...terms }: SplitChoice): Bill {
  const split = bill.split.map((member) => ({ ...member, leftOut: leftOut.includes(member.userId) }));
  return recompute({ ...bill, ...terms, split });
}

/** The bill with this item added, changed or voided. */
export function withItem(bill: Bill, item: BillItem): Bill {
  const all = [...bill.items, ...bill.voidedItems].filter(({ id }) => id !== item.id).concat(item);
  all.sort((a, b) => (a.id < b.id ? -1 : 1));
  return recompute({
    ...bill,
    items: all.filter(({ voided }) => !voided),
    voidedItems: all.filter(({ voided }) => voided),
  });
}
