import type { PaymentRequest, Working } from "@nightlife/contract";
import type { billsWords } from "../words";

type Wording = keyof (typeof billsWords)["en"]["working"];

/** A sum is what the lines above it come to, counting from the sum before. */
export type WorkingLine = { kind: Wording; fen: number; isSum?: boolean };
type Totals = Pick<Working, "subtotalFen" | "totalFen">;

const step = (kind: Wording, fen: number): WorkingLine[] => (fen === 0 ? [] : [{ kind, fen }]);
const sum = (kind: Wording, fen: number): WorkingLine => ({ kind, fen, isSum: true });

function upToTotal({ subtotalFen, totalFen }: Totals): WorkingLine[] {
  const subtotal: WorkingLine = { kind: "subtotal", fen: subtotalFen };
  return totalFen > subtotalFen
    ? [subtotal, ...step("gap", totalFen - subtotalFen), sum("total", totalFen)]
    : [subtotal];
}

/** From the items to what the venue is still owed. */
export function explainTotals(totals: Totals & Pick<Working, "dueFen">): WorkingLine[] {
  return [...upToTotal(totals), ...step("deposit", totals.dueFen - totals.totalFen), sum("due", totals.dueFen)];
}

/** From what one member consumed to what they are asked for. Each line is a difference of the server's own figures. */
export function explainPart(working: Working, resolution?: PaymentRequest["resolution"]): WorkingLine[] {
  const { ownItemsFen, commonFen, proportionalFen, partFen, capFen, isInitiator, requestFen, refundFen } = working;
  const cappedFen = isInitiator ? proportionalFen : Math.min(proportionalFen, capFen ?? Infinity);
  const wasPaid = resolution === "online" || resolution === "venue";
  const credits = [
    ...step("ownDeposit", -working.depositCreditFen),
    ...step(working.paidFen > 0 ? "paid" : "refunded", -working.paidFen),
  ];
  return [
    ...step("own", ownItemsFen),
    { kind: working.leftOut ? "leftOut" : "common", fen: commonFen },
    ...step(working.potFen < working.totalFen ? "depositSlice" : "rounding", proportionalFen - ownItemsFen - commonFen),
    ...step("cap", cappedFen - proportionalFen),
    ...step(isInitiator ? "rest" : "agreed", partFen - cappedFen),
    ...(credits.length > 0 ? [sum("part", partFen), ...credits] : []),
    refundFen > 0 ? sum("back", -refundFen) : sum(wasPaid ? "paidNow" : "toPay", requestFen),
  ];
}
