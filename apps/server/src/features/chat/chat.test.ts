import { randomUUID } from "node:crypto";
import { api } from "@nightlife/contract";
import sharp from "sharp";
import { expect, test, vi } from "vitest";
import { scopeOf, transact } from "../../platform/scope";
import { outcomeOf, testServer } from "../../testing/testServer";
import { listReports, removeReported } from "../moderation/reports";
import { storeImage } from "../media/store";
import { appendMessage } from "./delivery";
import { SEND_LIMIT } from "./sending";
import { listSupportThreads, readSupportThread, replyAsSupport } from "./support";

const world = await testServer();
const event = await world.event({ startsInHours: 500 });

async function talker(nickname) {
  const person = await world.person(nickname);
  const line = await world.connect(person);
  return {
    ...person,
    ...line,
    say: (threadId, text, more = {}) => line.emit("message:send", { threadId, text, clientId: randomUUID(), ...more }),
    read: (id, query = {}) => person.call(api.listMessages, { params: { id }, query }),
    thread: (id) => person.call(api.getThread, { params: { id } }),
    /** Whatever the server emitted before this answer has arrived. */
    settle: () => line.emit("thread:join", { threadId: randomUUID() }),
  };
}

async function party() {
  const [ana, ben] = await Promise.all([talker("Ana"), talker("Ben")]);
  const outing = await ana.call(api.startOuting, { body: { eventId: event.id, title: "Friday", maxPeople: 6 } });
  await world.join(ben, outing);
  return { ana, ben, outing, threadId: outing.threadId };
}
const typed = (messages) => messages.filter(({ notice }) => !notice).map(({ text }) => text);

test("racing and repeated sends are stored once each, with no gap in the sequence", async () => {
  const { ana, ben, threadId } = await party();
  const secondPhone = await world.connect(ana);
  const sends = Array.from({ length: 8 }, (_, index) => {
    const draft = { threadId, text: `Ana ${index}`, clientId: `same-${index}` };
    return Promise.all([
      ana.emit("message:send", draft),
      secondPhone.emit("message:send", draft),
      ben.emit("message:send", { ...draft, text: `Ben ${index}` }),
    ]);
  });
  for (const [first, repeat] of await Promise.all(sends)) expect(repeat).toEqual(first);

  const { items } = await ana.read(threadId, { after: 0 });
  expect(items.map(({ seq }) => seq)).toEqual(items.map((_, index) => index + 1));
  expect(new Set(typed(items)).size).toBe(16);
  await ben.settle();
  expect(typed(ben.heard("message:new"))).toHaveLength(16);
});

test("pages run forwards from `after` and back from the end, each oldest first", async () => {
  const { ana, threadId } = await party();
  const sent = [];
  for (const text of ["a", "b", "c", "d", "e"]) sent.push(await ana.say(threadId, text));

  const forwards = await ana.read(threadId, { after: sent[0].seq, limit: 3 });
  expect(typed(forwards.items)).toEqual(["b", "c", "d"]);
  expect(await ana.read(threadId, { after: sent[0].seq, cursor: forwards.nextCursor })).toEqual({
    items: [sent[4]],
    nextCursor: null,
  });
  const latest = await ana.read(threadId, { limit: 2 });
  expect(typed(latest.items)).toEqual(["d", "e"]);
  expect(typed((await ana.read(threadId, { limit: 2, cursor: latest.nextCursor })).items)).toEqual(["b", "c"]);
  expect(typed((await ana.read(threadId, { before: sent[1].seq })).items)).toEqual(["a"]);
});

test("a joiner reads from when they joined, and a leaver stops receiving at once", async () => {
  const { ana, ben, outing, threadId } = await party();
  await ana.say(threadId, "before Cy");
  const cy = await talker("Cy");
  expect((await cy.emit("thread:join", { threadId })).error.code).toBe("not_found");
  await world.join(cy, outing);
  await ben.emit("thread:join", { threadId });
  await ben.call(api.leaveOuting, { params: { id: outing.id }, body: {} });
  await ana.emit("thread:typing", { threadId });
  await ana.say(threadId, "after Ben");

  expect(typed((await cy.read(threadId, { after: 0 })).items)).toEqual(["after Ben"]);
  expect((await ben.say(threadId, "still here?")).error.code).toBe("not_found");
  expect(typed(ben.heard("message:new"))).toEqual(["before Cy"]);
  expect(ben.heard("thread:typing")).toEqual([]);
  expect(ben.heard("thread:left")).toEqual([{ threadId }]);
  expect(await outcomeOf(ben.read(threadId))).toBe("404 not_found");
  await vi.waitFor(() => expect(cy.heard("thread:typing")).toEqual([{ threadId, userId: ana.id, nickname: "Ana" }]));
});

test("unread counts others' messages, and a read marker only moves forwards", async () => {
  const { ana, ben, threadId } = await party();
  const markRead = (seq) => ben.call(api.markThreadRead, { params: { id: threadId }, body: { seq } });
  await markRead(1_000);
  await ana.say(threadId, "one");
  await ben.say(threadId, "mine");
  const { seq } = await ana.say(threadId, "two");

  const [listed] = (await ben.call(api.listThreads)).items;
  expect(listed).toMatchObject({ kind: "outing", unread: 2, preview: { text: "two" }, outing: { title: "Friday" } });
  expect(listed.memberIds.toSorted()).toEqual([ana.id, ben.id].toSorted());
  expect(await ben.call(api.countUnread)).toEqual({ total: 2 });

  await markRead(seq);
  await markRead(1);
  expect(await ben.call(api.countUnread)).toEqual({ total: 0 });
  expect((await ana.thread(threadId)).othersReadSeq).toBe(seq);
});

test("the inbox pages by latest message", async () => {
  const ana = await talker("Ana");
  const threadIds = [];
  for (const title of ["One", "Two", "Three"])
    threadIds.push((await ana.call(api.startOuting, { body: { eventId: event.id, title, maxPeople: 4 } })).threadId);
  await ana.say(threadIds[0], "back on top");

  const first = await ana.call(api.listThreads, { query: { limit: 2 } });
  const rest = await ana.call(api.listThreads, { query: { limit: 2, cursor: first.nextCursor } });
  expect([...first.items, ...rest.items].map(({ outing }) => outing.title)).toEqual(["One", "Three", "Two"]);
  expect(await outcomeOf(ana.call(api.listThreads, { query: { cursor: "soon" } }))).toBe("400 malformed");
});

test("empty, overlong and too-frequent messages are refused, as is someone else's photo", async () => {
  const { ana, ben, threadId } = await party();
  const pixels = sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } });
  const { url: imageUrl } = await storeImage(world.platform, ana.id, await pixels.png().toBuffer());

  expect((await ana.say(threadId, " \n ")).error).toMatchObject({ code: "malformed", field: "text" });
  expect((await ana.say(threadId, "x".repeat(2001))).error.code).toBe("malformed");
  expect((await ben.say(threadId, "", { imageUrl })).error.code).toBe("image_not_yours");
  expect(await ana.say(threadId, "", { imageUrl })).toMatchObject({ imageUrl });

  // Dated ahead, so that they are still recent however slowly the test runs.
  const now = new Date((await world.now()) + 600_000);
  await transact(world.platform, async (work) => {
    for (let sent = 0; sent < SEND_LIMIT.messages; sent++)
      await appendMessage({ ...work, now }, { threadId, senderId: ana.id, text: "hey" });
  });
  expect((await ana.say(threadId, "one more")).error.code).toBe("rate_limited");
  await world.advance(600 + SEND_LIMIT.seconds);
  expect((await ana.say(threadId, "sorry")).text).toBe("sorry");
});

test("a blocked person's message keeps its number and shows the blocker nothing", async () => {
  const { ana, ben, threadId } = await party();
  await ana.call(api.block, { params: { id: ben.id } });
  const before = await ana.call(api.countUnread);
  const { seq, hidden } = await ben.say(threadId, "rude");
  expect(hidden).toBeNull();

  const blank = { seq, hidden: "blocked", text: "", sender: null };
  await ana.settle();
  expect(ana.heard("message:new").at(-1)).toMatchObject(blank);
  expect((await ana.read(threadId)).items.at(-1)).toMatchObject(blank);
  expect((await ana.thread(threadId)).preview.seq).toBe(seq - 1);
  expect(await ana.call(api.countUnread)).toEqual(before);
});

test("a member can report a message, and removing it blanks it for everyone", async () => {
  const { ana, ben, threadId } = await party();
  const { id, seq } = await ben.say(threadId, "spam");
  const body = { kind: "message", targetId: id, reason: "spam" };
  expect(await outcomeOf((await world.person()).call(api.report, { body }))).toBe("404 not_found");
  await ana.call(api.report, { body });

  const [report] = (await listReports(scopeOf(world.platform), { limit: 5 })).items;
  expect(report).toMatchObject({ text: "spam", authorId: ben.id });
  await transact(world.platform, (work) => removeReported(work, world.admin, report.id));
  await ana.settle();
  expect(ana.heard("message:changed")).toMatchObject([{ seq, hidden: "removed", text: "" }]);
  expect((await ben.read(threadId)).items.at(-1)).toMatchObject({ seq, hidden: "removed", text: "" });
});

test("support has one thread a person, which waits until it is answered", async () => {
  const ana = await talker("Ana");
  const { threadId } = await ana.call(api.openSupportThread);
  expect(await ana.call(api.openSupportThread)).toEqual({ threadId });
  expect((await ana.call(api.listThreads)).items).toEqual([]);
  const queue = async () => (await listSupportThreads(scopeOf(world.platform), { limit: 5 })).items;

  await ana.say(threadId, "Where is my refund?");
  expect(await queue()).toMatchObject([{ id: threadId, nickname: "Ana", waiting: true }]);
  await transact(world.platform, (work) => replyAsSupport(work, world.admin, threadId, "On its way."));
  expect(await queue()).toMatchObject([{ waiting: false, preview: "On its way." }]);
  expect(typed((await readSupportThread(scopeOf(world.platform), threadId)).messages)).toHaveLength(2);
  expect((await ana.call(api.listThreads)).items).toMatchObject([{ kind: "support", unread: 1 }]);
});

test("deleting an account erases what it wrote, and its support thread", async () => {
  const { ana, ben, outing, threadId } = await party();
  const support = await ben.call(api.openSupportThread);
  await ben.say(support.threadId, "Goodbye");
  const { seq } = await ben.say(threadId, "My address is 1 Test Road");
  await ben.call(api.leaveOuting, { params: { id: outing.id }, body: {} });
  await ben.call(api.deleteMe);

  expect((await ana.read(threadId, { after: seq - 1 })).items[0]).toMatchObject({ seq, hidden: "removed", text: "" });
  await expect(readSupportThread(scopeOf(world.platform), support.threadId)).rejects.toMatchObject({ status: 404 });
});
