import assert from "node:assert/strict";
import { api, sumFen } from "@nightlife/contract";

/** What a party's people are out of pocket, from the outside: the provider's charges, less refunds on their orders. */
async function outOfPocket({ orders, charged }) {
  let fen = 0;
  for (const placed of orders) {
    const { amountFen, fulfilled, refunds } = await placed.buyer.call(api.getOrder, { params: { id: placed.id } });
    const refundedFen = sumFen(refunds.map((refund) => refund.amountFen));
    assert.ok(
      refunds.every(({ state }) => state === "done"),
      `order ${placed.id} has a refund that never went out`,
    );
    if (charged.has(placed)) {
      assert.ok(fulfilled || refundedFen === amountFen, `order ${placed.id} got neither the thing nor the money`);
      fen += amountFen - refundedFen;
    } else {
      assert.ok(amountFen === 0 || (!fulfilled && refundedFen === 0), `order ${placed.id} got something for nothing`);
    }
  }
  return fen;
}

/** Checks a finished party of `partyMoves` against what it saw happen, and answers how it ended. */
export async function assertEveryFenAccountedFor(db, party) {
  const { id, state, ending, booking } = await party.host.call(api.getOuting, { params: { id: party.outing.id } });
  const bill = await party.bill();
  assert.ok(state === "settled" || state === "cancelled", `outing ${id} is stuck as ${state}`);
  const ids = (items) => items.map((item) => item.id).sort();
  assert.deepEqual(ids([...bill.items, ...bill.voidedItems]), ids(party.items), `outing ${id} lost or doubled an item`);

  const { minSpendFen = 0, depositFen = 0 } = booking?.table ?? {};
  const subtotalFen = sumFen(bill.items.map(({ qty, unitFen }) => qty * unitFen));
  const forfeitedFen = party.cancellation.late ? depositFen : 0;
  const owedFen =
    { paid: Math.max(subtotalFen, minSpendFen), noShow: depositFen, cancelled: forfeitedFen }[ending] ?? 0;

  const entries = await db.selectFrom("ledger").selectAll().where("outingId", "=", id).execute();
  const notMoneyFen = sumFen(
    entries.filter(({ kind }) => kind !== "payment" && kind !== "refund").map(({ amountFen }) => amountFen),
  );
  assert.equal((await outOfPocket(party)) + notMoneyFen, owedFen, `outing ${id} doesn't add up`);
  assert.ok(
    bill.split.every(({ requestFen, refundFen }) => requestFen + refundFen === 0),
    `outing ${id} leaves someone owing or owed`,
  );
  return ending;
}
