import { api } from "@nightlife/contract";
import { afterAll, expect, test } from "vitest";
import { startDemo } from "../../cli/startDemo";
import { freshDatabaseUrl } from "../../testing/testServer";
import { createWorld } from "../../testing/world";
import { DEMO_PHONES } from "./accounts";

const demo = await startDemo({ port: 0, data: "memory", env: { DATABASE_URL: await freshDatabaseUrl() } });
afterAll(demo.close);
const offsetAfterSeeding = demo.platform.clock.offsetMs;
const world = await createWorld(demo.url);
const [guest, friend, manager] = await Promise.all(
  ["guest", "friend", "manager"].map((kind) => world.signIn(DEMO_PHONES[kind])),
);
await world.advance(0);

const expectSoundBooks = async () => expect(await world.admin.call(api.audit)).toEqual({ ok: true, problems: [] });

async function requestPayment({ id }) {
  const { version } = await guest.call(api.getBill, { params: { id } });
  return (await guest.call(api.requestPayment, { params: { id }, body: { billVersion: version } })).requests;
}

test("the demo starts on the real time, with sound books and every account", async () => {
  expect(offsetAfterSeeding).toBe(0);
  await expectSoundBooks();
  const { accounts } = (await world.call(api.getServerInfo)).demo;
  expect(accounts.map(({ phone }) => phone)).toEqual(Object.values(DEMO_PHONES));
});

test("its events are marked as made up, and have posters and every table on their venue's plan", async () => {
  const { items } = await guest.call(api.listEvents);
  expect(items).toHaveLength(8);
  for (const { id, posterUrl } of items) {
    expect((await guest.call(api.getEvent, { params: { id } })).description).toContain("Made up");
    expect((await fetch(demo.url + posterUrl, { method: "HEAD" })).headers.get("content-type")).toBe("image/jpeg");
    expect((await guest.call(api.getMap, { params: { id } })).layoutJson.height).toBeLessThanOrEqual(860);
  }
});

test("Home has hot events, outings and the hosts' posts with pictures", async () => {
  const { hotEvents, outings, posts } = await guest.call(api.getHome);
  expect(hotEvents[0]).toMatchObject({ title: "Neon Drive 霓虹", venue: { city: "Shanghai" } });
  expect(outings).toHaveLength(4);
  expect(posts.map(({ imageUrls }) => imageUrls.length)).toEqual([3, 1, 2, 1]);
});

test("the guest has a live table, a ticket for the door, outings to join and a bill to split", async () => {
  const mine = (await guest.call(api.listMyOutings)).items;
  const byStatus = (status) => mine.find(({ event }) => event.status === status);
  expect(byStatus("onSale").state).toBe("live");
  expect((await guest.call(api.getBill, { params: { id: byStatus("onSale").id } })).items).toHaveLength(3);
  expect(await requestPayment(byStatus("ended"))).toHaveLength(4);

  const [{ code }] = (await guest.call(api.listMyTickets)).items;
  expect((await manager.call(api.admitTicket, { body: { code } })).outcome).toBe("admitted");
  expect((await guest.call(api.listOutings)).items.map(({ state }) => state)).toEqual(["open", "open", "open", "open"]);
});

test("the manager can hand the live table to the second manager", async () => {
  const second = await world.signIn(DEMO_PHONES.secondManager);
  const params = { id: (await guest.call(api.listMyOutings)).items.find(({ state }) => state === "live").id };
  await manager.call(api.handOver, { params, body: { managerId: second.id } });
  await second.call(api.addItem, { params, body: { name: "Highball", qty: 1, unitFen: 7800 } });
  expect((await guest.call(api.getBill, { params })).items).toHaveLength(4);
});

test("a newcomer can live the next night through, with the accounts on offer", async () => {
  const event = (await guest.call(api.listEvents)).items[1];
  const { tables } = await guest.call(api.getMap, { params: { id: event.id } });
  const outing = await world.lockTable(
    guest,
    tables.find(({ state }) => state === "free"),
  );
  await world.join(friend, outing);
  await world.advanceTo(event.startsAt);
  await manager.call(api.addItem, { params: { id: outing.id }, body: { name: "Highball", qty: 2, unitFen: 7800 } });
  await world.advanceTo(event.endsAt);
  for (const { id, payerId } of await requestPayment(outing))
    await world.pay(payerId === guest.id ? guest : friend, { kind: "billPayment", requestId: id });

  expect((await guest.call(api.getOuting, { params: { id: outing.id } })).state).toBe("settled");
  await expectSoundBooks();
});
