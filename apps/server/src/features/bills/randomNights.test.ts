import { api, sumFen } from "@nightlife/contract";
import { expect, test } from "vitest";
import { expectBalancedBooks } from "../../testing/party";
import { LIKELY_MOVES, partyMoves, seededDice } from "../../testing/randomNight";
import { testServer } from "../../testing/testServer";

const world = await testServer();
const NIGHTS = Number(process.env.NIGHTS ?? 8);
const allowed = new Set();
const endings = new Set();

/** What a party's people are out of pocket, from the outside: the provider's charges, less refunds on their orders. */
async function paidBy({ orders, charged }) {
  let fen = 0;
  for (const placed of orders) {
    const order = await placed.buyer.call(api.getOrder, { params: { id: placed.id } });
    const refundedFen = sumFen(order.refunds.map(({ amountFen }) => amountFen));
    expect(order.refunds.every(({ state }) => state === "done")).toBe(true);
    // The thing or the money: never neither, and never both.
    if (charged.has(placed) && !order.fulfilled) expect(refundedFen).toBe(order.amountFen);
    if (!charged.has(placed) && order.amountFen > 0) expect(order).toMatchObject({ fulfilled: false, refunds: [] });
    if (charged.has(placed)) fen += order.amountFen - refundedFen;
  }
  return fen;
}

async function expectEveryFenAccountedFor(party) {
  const outing = await party.host.call(api.getOuting, { params: { id: party.outing.id } });
  const bill = await party.bill();
  endings.add(outing.ending);
  expect(["settled", "cancelled"]).toContain(outing.state);

  const { minSpendFen = 0, depositFen = 0 } = outing.booking?.table ?? {};
  const subtotalFen = sumFen(bill.items.map(({ qty, unitFen }) => qty * unitFen));
  const owedFen =
    { paid: Math.max(subtotalFen, minSpendFen), noShow: depositFen, cancelled: party.cancelledLate ? depositFen : 0 }[
      outing.ending
    ] ?? 0;

  const entries = await world.platform.db.selectFrom("ledger").selectAll().where("outingId", "=", outing.id).execute();
  const notMoney = entries.filter(({ kind }) => kind !== "payment" && kind !== "refund");
  expect((await paidBy(party)) + sumFen(notMoney.map(({ amountFen }) => amountFen))).toBe(owedFen);
  if (outing.ending === "paid")
    expect(bill.split.filter(({ requestFen, refundFen }) => requestFen + refundFen > 0)).toEqual([]);
}

test.each(Array.from({ length: NIGHTS }, (_, seed) => seed))(
  "random night %i ends with every fen accounted for",
  async (seed) => {
    const dice = seededDice(seed);
    const table = (label) => ({
      label,
      capacity: 3 + dice.below(4),
      minSpendFen: dice.below(400_000),
      depositFen: dice.below(300_000),
    });
    const event = await world.event({ tables: ["A", "B", "C", "D"].map(table) });
    const manager = await world.manager(event.venueId);
    const guests = await Promise.all(Array.from({ length: 5 }, () => world.person()));

    const parties = [];
    for (let count = 0; count < 3; count++) {
      const host = await world.person();
      const outing = await host.call(api.startOuting, {
        body: { eventId: event.id, title: "Night out", maxPeople: 3 + dice.below(4) },
      });
      parties.push({ host, outing, ...partyMoves(world, { outing, host, guests, manager, tables: event.tables }) });
    }

    async function play(phase, moves, players = parties) {
      for (let move = 0; move < moves; move++) {
        const [party, name] = [dice.pick(players), dice.pick(LIKELY_MOVES[phase])];
        if (!(await party.play(name, dice))) continue;
        allowed.add(name);
        if (name === "cancel") party.cancelledLate = (await world.now()) > Date.parse(event.startsAt) - 24 * 3_600_000;
        if (dice.chance(0.08)) await world.advance(dice.pick([100, 601]));
      }
    }

    await play("planning", 40);
    await world.advance(25 * 3600);
    await play("planning", 15);
    if (seed % 8 === 7) await world.admin.call(api.cancelEvent, { params: { id: event.id } });
    await world.advanceTo(event.startsAt);
    await play("live", 20, parties.slice(0, 2));
    await world.advanceTo(event.endsAt);
    await play("settling", 40, parties.slice(0, 2));

    await world.advance(25 * 3600);
    for (const party of parties) await party.payWhatIsOpen();
    await expectBalancedBooks(world);
    for (const party of parties) await expectEveryFenAccountedFor(party);
  },
);

test("those nights tried every move and reached the main endings", () => {
  expect(allowed).toEqual(new Set(Object.values(LIKELY_MOVES).flat()));
  expect([...endings]).toEqual(expect.arrayContaining(["paid", "noShow", "cancelled", "eventCancelled"]));
});
