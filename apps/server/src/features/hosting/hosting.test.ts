import { randomUUID } from "node:crypto";
import { api } from "@nightlife/contract";
import { expect, test } from "vitest";
import { outcomeOf, testServer } from "../../testing/testServer";

const world = await testServer();

async function book(table, nickname = "Ana") {
  const guest = await world.person(nickname);
  const outing = await world.lockTable(guest, table);
  const line = await world.connect(guest);
  const threadId = outing.managerThreadId;
  const send = (content) => line.emit("message:send", { threadId, clientId: randomUUID(), ...content });
  return { guest, outing, threadId, send, thread: (who) => who.call(api.getThread, { params: { id: threadId } }) };
}

test("the manager greets the guest, and marks a request done once", async () => {
  const event = await world.event();
  const mia = await world.manager(event.venueId, "Mia");
  const { guest, outing, threadId, send, thread } = await book(event.tables[0]);
  expect(await thread(guest)).toMatchObject({
    kind: "manager",
    outing: { night: event.night, partySize: 1 },
    table: { label: "A1", minSpendFen: 300_000, manager: { nickname: "Mia" }, waiting: false },
    preview: { senderId: mia.id, text: expect.stringContaining("Hi Ana, I'm Mia") },
  });

  expect((await send({ threadId: outing.threadId, request: "ice" })).error.code).toBe("request_not_here");
  const { seq } = await send({ request: "ice" });
  expect((await thread(mia)).table).toMatchObject({ waiting: true, openRequests: [{ seq, kind: "ice" }] });

  const finish = (who, at = seq) => who.call(api.finishTableRequest, { params: { id: threadId, seq: at } });
  expect(await outcomeOf(finish(guest))).toBe("403 forbidden");
  expect(await outcomeOf(finish(await world.manager(event.venueId)))).toBe("404 not_found");
  expect(await outcomeOf(finish(mia, 1))).toBe("404 not_found");
  const [first, again] = await Promise.all([finish(mia), finish(mia)]);
  expect(again).toEqual(first);
  expect(await thread(guest)).toMatchObject({
    lastSeq: seq + 1,
    table: { waiting: false, openRequests: [] },
    preview: { text: "Mia has taken care of the ice." },
  });

  await guest.call(api.cancelOuting, { params: { id: outing.id }, body: {} });
  expect((await send({ request: "ice" })).error.code).toBe("booking_not_active");
});

test("what a guest writes before there is a manager waits for them, through a handover too", async () => {
  const event = await world.event();
  const { guest, outing, threadId, send, thread } = await book(event.tables[0]);
  await send({ text: "It's a birthday" });
  expect((await thread(guest)).table).toMatchObject({ manager: null, managerExpectedAt: event.startsAt });

  const mia = await world.manager(event.venueId, "Mia");
  await world.advance(0);
  expect((await thread(mia)).table.waiting).toBe(true);

  const leo = await world.manager(event.venueId, "Leo");
  await mia.call(api.handOver, { params: { id: outing.id }, body: { managerId: leo.id } });
  expect(await outcomeOf(thread(mia))).toBe("404 not_found");
  const { items } = await leo.call(api.listMessages, { params: { id: threadId } });
  expect(items.map(({ text }) => text)).toContain("It's a birthday");
  expect(items.at(-1)).toMatchObject({ senderId: leo.id, notice: { key: "manager_greeting_handover" } });
});

test("staff see waiting tables first, then by night and table", async () => {
  const tables = ["A10", "A2", "B1"].map((label) => ({ label, capacity: 4, minSpendFen: 1000, depositFen: 500 }));
  const early = await world.event({ tables });
  const late = await world.event({ tables, venueId: early.venueId, startsInHours: 96 });
  const mia = await world.manager(early.venueId);
  const at = (event, label) => event.tables.find((table) => table.label === label);
  await book(at(late, "A2"));
  await book(at(early, "A10"));
  await book(at(early, "A2"));
  const asking = await book(at(late, "B1"));
  const order = async () =>
    (await mia.call(api.listHostedThreads)).items.map(
      ({ outing, table }) => `${outing.night === early.night ? "early" : "late"} ${table.label}`,
    );

  await asking.send({ text: "Is there parking?" });
  expect(await order()).toEqual(["late B1", "early A2", "early A10", "late A2"]);
  await (await world.connect(mia)).emit("message:send", { threadId: asking.threadId, text: "Yes", clientId: "1" });
  expect(await order()).toEqual(["early A2", "early A10", "late A2", "late B1"]);
});

test("saved replies are each manager's own, ahead of the standard ones", async () => {
  const { id } = await world.venue();
  const [mia, leo] = [await world.manager(id), await world.manager(id)];
  const replies = async (who) => (await who.call(api.listSavedReplies)).items;
  const standard = await replies(leo);
  const saved = await mia.call(api.saveReply, { body: { text: " Cake is here " } });
  await mia.call(api.saveReply, { body: { text: "Cake is here" } });
  await leo.call(api.deleteSavedReply, { params: { id: saved.id } });

  expect(await replies(mia)).toEqual([{ id: saved.id, text: "Cake is here" }, ...standard]);
  expect(await replies(leo)).toEqual(standard);
  await mia.call(api.deleteSavedReply, { params: { id: saved.id } });
  expect(await replies(mia)).toEqual(standard);
});
