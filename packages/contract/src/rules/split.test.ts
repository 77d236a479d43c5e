import fc from "fast-check";
import { expect, test } from "vitest";
import { sumFen } from "./money";
import worked from "./split.cases.json";
import { splitBill } from "./split";

const DEFAULT_TERMS = { shareDeposit: false, capFen: null };

function inputOf({ sharesPaidFen, items, leftOut = [], ...rest }) {
  return {
    ...DEFAULT_TERMS,
    ...rest,
    items: items.map((item) => ({ ...item, forUserIds: (item.for ?? []).map(String) })),
    members: sharesPaidFen.map((paidFen, index) => ({
      userId: String(index),
      paidFen,
      leftOut: leftOut.includes(index),
      agreedTerms: DEFAULT_TERMS,
      paysAgreedPart: false,
    })),
  };
}

test.each(worked.cases)("$name", ({ given, expect: expected }) => {
  const { subtotalFen, dueFen, lines } = splitBill(inputOf(given));
  const [requestsFen, refundsFen] = [lines.map((line) => line.requestFen), lines.map((line) => line.refundFen)];
  expect({ subtotalFen, dueFen, requestsFen, refundsFen }).toEqual(expected);
});

const amount = fc.nat(1_000_000);
const anyBill = fc.integer({ min: 1, max: 30 }).chain((people) => {
  const someone = fc.nat(people - 1);
  return fc.record({
    minSpendFen: amount,
    depositFen: amount,
    shareDeposit: fc.boolean(),
    capFen: fc.option(amount),
    sharesPaidFen: fc.array(amount, { minLength: people, maxLength: people }),
    leftOut: fc.array(someone),
    items: fc.array(fc.record({ qty: fc.integer({ min: 1, max: 99 }), unitFen: amount, for: fc.array(someone) })),
  });
});

test("every fen is accounted for, and nobody is asked for more than the cap", () => {
  const property = fc.property(anyBill, (given) => {
    const { totalFen, lines } = splitBill(inputOf(given));
    const moved = sumFen(lines.map(({ requestFen, refundFen }) => requestFen - refundFen));
    expect(given.depositFen + sumFen(given.sharesPaidFen) + moved).toBe(totalFen);
    expect(sumFen(lines.map(({ nightCostFen }) => nightCostFen))).toBe(totalFen);
    expect(lines.every(({ partFen }) => Number.isInteger(partFen) && partFen >= 0)).toBe(true);
    expect(lines.slice(1).every(({ partFen }) => partFen <= (given.capFen ?? Infinity))).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("whatever the initiator does, a member who keeps to their agreed part pays no more than an even split", () => {
  const property = fc.property(anyBill, (given) => {
    const input = inputOf(given);
    const { dueFen, lines } = splitBill({
      ...input,
      members: input.members.map((member) => ({ ...member, paysAgreedPart: true })),
    });
    expect(lines.slice(1).every(({ partFen }) => partFen <= dueFen / lines.length)).toBe(true);
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});
