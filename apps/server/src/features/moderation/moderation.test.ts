import { api } from "@nightlife/contract";
import { expect, test } from "vitest";
import { scopeOf, transact } from "../../platform/scope";
import { party } from "../../testing/party";
import { outcomeOf, testServer } from "../../testing/testServer";
import { dismissReport, listReports, removeReported } from "./reports";

const world = await testServer();
const ana = await world.person("Ana");
const report = (who, kind, targetId) => who.call(api.report, { body: { kind, targetId, reason: "spam" } });
const openAbout = async (id) =>
  (await listReports(scopeOf(world.platform), { limit: 100 })).items.filter(({ targetId }) => targetId === id);
const decide = (decision, { id }) => transact(world.platform, (work) => decision(work, world.admin, id));
const remove = async (targetId) => decide(removeReported, (await openAbout(targetId))[0]);

async function hostWithPost() {
  const host = await world.person(undefined, { isFeaturedHost: true });
  const post = await host.call(api.createPost, { body: { text: "Cheap tables" } });
  const seenBy = async (who) => (await who.call(api.listPosts)).items.some(({ id }) => id === post.id);
  return { host, post, seenBy };
}

test("a blocked person's posts disappear for me alone, until I unblock them", async () => {
  const { host, seenBy } = await hostWithPost();
  const params = { id: host.id };
  await ana.call(api.block, { params });
  await ana.call(api.block, { params });
  expect([await seenBy(ana), await seenBy(host)]).toEqual([false, true]);
  expect((await ana.call(api.listBlocks)).items).toMatchObject([{ id: host.id }]);
  expect(await ana.call(api.getProfile, { params })).toMatchObject({ blocked: true });
  await ana.call(api.unblock, { params });
  expect(await seenBy(ana)).toBe(true);
  expect(await outcomeOf(host.call(api.block, { params }))).toBe("422 cannot_block_self");
});

test("a blocked person's outings disappear for me, and they can't join mine", async () => {
  const { host, outing, change } = await party(world);
  await change({ visibility: "public" });
  const [blocker, blocked] = [await world.person(), await world.person()];
  await blocker.call(api.block, { params: { id: host.id } });
  await host.call(api.block, { params: { id: blocked.id } });
  expect((await ana.call(api.getHome)).outings).toMatchObject([{ id: outing.id }]);
  expect((await blocker.call(api.getHome)).outings).toEqual([]);
  expect(await outcomeOf(world.join(blocked, outing))).toBe("403 cannot_join");
});

test("one decision closes every report of a post", async () => {
  const { host, post, seenBy } = await hostWithPost();
  for (const who of [ana, ana, await world.person()]) await report(who, "post", post.id);
  const reports = await openAbout(post.id);
  expect(reports).toMatchObject([{ text: "Cheap tables", author: { id: host.id }, reporter: { id: ana.id } }, {}]);
  await decide(dismissReport, reports[0]);
  expect(await outcomeOf(decide(removeReported, reports[1]))).toBe("409 report_closed");
  expect(await seenBy(ana)).toBe(true);

  await report(ana, "post", post.id);
  await remove(post.id);
  expect(await seenBy(ana)).toBe(false);
  expect(await world.noticesOf(host)).toEqual(["post_removed"]);
});

test("a removed outing goes private, loses its words and keeps its table", async () => {
  const { outing, change, read } = await party(world);
  await change({ visibility: "public", note: "Spam" });
  await report(ana, "outing", outing.id);
  await remove(outing.id);
  expect(await read()).toMatchObject({ visibility: "private", title: "Test Night", note: "", tableLabel: "A1" });
});

test("only someone who can read a message reports it, and removal blanks it", async () => {
  const { host, people, outing } = await party(world, { free: 1 });
  const socket = await world.connect(host);
  const sent = await socket.emit("message:send", { threadId: outing.threadId, text: "Spam", clientId: "1" });
  const latecomer = await world.person();
  await world.join(latecomer, outing);
  for (const who of [ana, latecomer]) expect(await outcomeOf(report(who, "message", sent.id))).toBe("404 not_found");

  await report(people[1], "message", sent.id);
  await remove(sent.id);
  const { items } = await people[1].call(api.listMessages, { params: { id: outing.threadId } });
  expect(items.find(({ id }) => id === sent.id)).toMatchObject({ text: "", hidden: "removed" });
});

test("a removed person is suspended, and their posts are hidden", async () => {
  const { host, seenBy } = await hostWithPost();
  expect(await outcomeOf(report(host, "person", host.id))).toBe("422 cannot_report_self");
  await report(ana, "person", host.id);
  await remove(host.id);
  expect(await outcomeOf(host.call(api.getMe))).toBe("403 account_suspended");
  expect(await seenBy(ana)).toBe(false);
});

test("a deleted account leaves no block or report behind", async () => {
  const { host, post } = await hostWithPost();
  await report(ana, "post", post.id);
  await ana.call(api.block, { params: { id: host.id } });
  await host.call(api.deleteMe);
  expect([await openAbout(post.id), (await ana.call(api.listBlocks)).items]).toEqual([[], []]);
});
