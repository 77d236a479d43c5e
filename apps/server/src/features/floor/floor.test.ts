import { api } from "@nightlife/contract";
import { expect, test } from "vitest";
import { party } from "../../testing/party";
import { testServer } from "../../testing/testServer";

const world = await testServer();
const HOUR = 3600;
const boardOf = async (who) => (await who.call(api.getFloor)).tables;

test("the board follows a table from its booking until it can no longer be reopened", async () => {
  const { event, manager, host, params, add, request } = await party(world, { free: 2 });
  const colleague = await world.manager(event.venueId, "Colleague");
  expect(await boardOf(manager)).toMatchObject([
    { tableLabel: "A1", period: "coming", partySize: 3, checkedInAt: null, subtotalFen: 0, mine: true },
  ]);

  await world.advanceTo(event.startsAt);
  const [kept, voided] = [await add(30_000, 2), await add(5_000)];
  await manager.call(api.voidItem, { params: { ...params, itemId: voided.id }, body: { reason: "Mistake" } });
  const [{ unread }] = await boardOf(manager);
  await host.call(api.questionItem, { params: { ...params, itemId: kept.id } });
  const figures = { period: "tonight", bookingState: "seated", subtotalFen: 60_000, openQuestions: 1 };
  expect(await boardOf(manager)).toMatchObject([{ ...figures, minSpendFen: 300_000, unread: unread + 1 }]);
  expect(await boardOf(colleague)).toMatchObject([
    { ...figures, mine: false, manager: { id: manager.id }, threadId: null, unread: 0 },
  ]);

  await world.advanceTo(event.endsAt);
  await request();
  await world.advance(23 * HOUR);
  expect(await boardOf(manager)).toMatchObject([{ period: "earlier", bookingState: "closed" }]);
  await world.advance(2 * HOUR);
  expect(await boardOf(manager)).toEqual([]);
});

test("only a venue's staff see its paid tables and its colleagues", async () => {
  const { event, manager, host, params } = await party(world);
  const colleague = await world.manager(event.venueId, "Colleague");
  const outsider = await world.manager((await world.venue()).id);
  await (await world.person()).call(api.holdTable, { params: { id: event.tables[1].id }, body: {} });

  expect(await boardOf(manager)).toHaveLength(1);
  expect(await boardOf(outsider)).toEqual([]);
  await expect(boardOf(host)).rejects.toMatchObject({ status: 403 });
  expect((await manager.call(api.listColleagues, { params })).items).toMatchObject([
    { id: colleague.id, openTables: 0 },
  ]);
  await expect(outsider.call(api.listColleagues, { params })).rejects.toMatchObject({ status: 404 });
});
