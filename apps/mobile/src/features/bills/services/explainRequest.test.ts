import { splitBill } from "@nightlife/contract";
import * as fc from "fast-check";
import { explainPart, explainTotals } from "./explainRequest";

const fen = fc.nat(500_000);
const terms = { shareDeposit: fc.boolean(), capFen: fc.option(fen) };
const member = fc.record({
  paidFen: fc.integer({ min: -50_000, max: 200_000 }),
  leftOut: fc.boolean(),
  agreedTerms: fc.record(terms),
  paysAgreedPart: fc.boolean(),
});
const night = fc.record({
  ...terms,
  minSpendFen: fen,
  depositFen: fen,
  members: fc.array(member, { minLength: 1, maxLength: 7 }).map((all) => all.map((m, i) => ({ ...m, userId: `${i}` }))),
  items: fc.array(
    fc.record({ qty: fc.integer({ min: 1, max: 3 }), unitFen: fen, forUserIds: fc.subarray([..."0123"]) }),
  ),
});

function addUp(lines) {
  let running = 0;
  for (const { fen, isSum } of lines) {
    if (isSum) expect(fen).toBe(running);
    else running += fen;
  }
  return running;
}

test("the lines that a request shows add up to its amount, in every mix of options", () => {
  fc.assert(
    fc.property(night, (input) => {
      const { lines, ...totals } = splitBill(input);
      expect(addUp(explainTotals(totals))).toBe(totals.dueFen);
      lines.forEach((line, index) => {
        const shown = explainPart({ ...input, ...totals, ...input.members[index], ...line, isInitiator: index === 0 });
        expect(addUp(shown)).toBe(line.requestFen - line.refundFen);
        expect(Math.abs(shown.find(({ kind }) => kind === "rounding")?.fen ?? 0)).toBeLessThanOrEqual(1);
      });
    }),
    { seed: 8, numRuns: 100 },
  );
});
