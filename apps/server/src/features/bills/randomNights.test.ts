import { api } from "@nightlife/contract";
import { expect, test } from "vitest";
import { assertEveryFenAccountedFor } from "../../testing/nightAccounts";
import { expectBalancedBooks } from "../../testing/party";
import { LIKELY_MOVES, partyMoves, seededDice } from "../../testing/randomNight";
import { testServer } from "../../testing/testServer";

const world = await testServer();
const NIGHTS = Number(process.env.NIGHTS ?? 8);
const allowed = new Set();
const endings = new Set();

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
      parties.push(partyMoves(world, { outing, host, guests, manager, tables: event.tables }));
    }

    async function play(phase, moves, players = parties) {
      for (let move = 0; move < moves; move++) {
        const [party, name] = [dice.pick(players), dice.pick(LIKELY_MOVES[phase])];
        if (!(await party.play(name, dice))) continue;
        allowed.add(name);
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
    for (const party of parties) endings.add(await assertEveryFenAccountedFor(world.platform.db, party));
  },
);

test("those nights tried every move and reached the main endings", () => {
  expect(allowed).toEqual(new Set(Object.values(LIKELY_MOVES).flat()));
  expect([...endings]).toEqual(expect.arrayContaining(["paid", "noShow", "cancelled", "eventCancelled"]));
});
