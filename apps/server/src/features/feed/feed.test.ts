import { api } from "@nightlife/contract";
import { expect, test } from "vitest";
import { scopeOf } from "../../platform/scope";
import { party } from "../../testing/party";
import { pictureStatus, upload } from "../../testing/pictures";
import { outcomeOf, testServer } from "../../testing/testServer";
import { getHome } from "./home";

const world = await testServer();
const reader = await world.person("Reader");
const newHost = () => world.person(undefined, { isFeaturedHost: true });
const publish = (host, body = { text: "Tonight" }) => host.call(api.createPost, { body });
const postsBy = async ({ id }, viewer = reader) =>
  (await viewer.call(api.listPosts, { query: { authorId: id } })).items;
const feedIds = async (viewer) => (await viewer.call(api.getHome)).posts.map(({ id }) => id);

async function publicParty(isFeaturedHost, fields = {}) {
  const night = await party(world, fields);
  await world.admin.call(api.updateUser, { params: { id: night.host.id }, body: { isFeaturedHost } });
  await night.change({ visibility: "public" });
  return night;
}

test("Home lists hot events, and featured hosts' outings before the others", async () => {
  const event = await world.event();
  expect(await reader.call(api.getHome)).toMatchObject({
    hotEvents: [{ id: event.id }],
    outings: [],
    posts: [],
    next: [],
  });
  const plain = await publicParty(false, { startsInHours: 30 });
  const featured = await publicParty(true);
  await party(world);
  expect((await reader.call(api.getHome)).outings.map(({ id }) => id)).toEqual([featured.outing.id, plain.outing.id]);
});

test("only a featured host posts, within the limits, with their own pictures and clean words", async () => {
  const host = await newHost();
  const [first, second, foreign] = await Promise.all([host, host, reader].map((who) => upload(world, who)));
  const imageUrls = [second.url, first.url];
  expect(await publish(host, { text: ` ${"🥂".repeat(500)} `, imageUrls })).toMatchObject({
    text: "🥂".repeat(500),
    imageUrls,
    images: [second, first],
  });

  expect(await outcomeOf(publish(reader))).toBe("403 hosts_only");
  for (const body of [{ text: " " }, { text: "a".repeat(501) }, { imageUrls: Array(10).fill(first.url) }])
    expect(await outcomeOf(publish(host, body))).toBe("400 malformed");
  expect(await outcomeOf(publish(host, { imageUrls: [foreign.url] }))).toBe("422 image_not_yours");
  await expect(publish(host, { text: "真是傻 逼" })).rejects.toMatchObject({
    status: 422,
    field: "text",
    message: expect.stringContaining("傻逼"),
  });
  expect(await postsBy(host)).toHaveLength(1);
});

test("paging gives each post once while new ones arrive, and a former host's leave the feed", async () => {
  const host = await newHost();
  const ids = [];
  for (let made = 0; made < 3; made++) ids.unshift((await publish(host)).id);
  const query = { authorId: host.id, limit: 2 };
  const first = await reader.call(api.listPosts, { query });
  await publish(host);
  const second = await reader.call(api.listPosts, { query: { ...query, cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeNull();

  expect(await feedIds(reader)).toContain(ids[0]);
  await world.admin.call(api.updateUser, { params: { id: host.id }, body: { isFeaturedHost: false } });
  expect(await feedIds(reader)).not.toContain(ids[0]);
  expect(await postsBy(host)).toHaveLength(4);
});

test("likes count each person once, and go with their account", async () => {
  const host = await newHost();
  const params = { id: (await publish(host)).id };
  const fan = await world.person();
  await Promise.all([reader, reader, fan, fan, host].map((who) => who.call(api.likePost, { params })));
  expect(await postsBy(host)).toMatchObject([{ likeCount: 3, liked: true }]);
  await reader.call(api.unlikePost, { params });
  expect(await reader.call(api.unlikePost, { params })).toEqual({ likeCount: 2, liked: false });
  await fan.call(api.deleteMe);
  expect(await postsBy(host)).toMatchObject([{ likeCount: 1, liked: false }]);
  await host.call(api.deleteMe);
  expect(await postsBy(host)).toEqual([]);
  expect(await outcomeOf(reader.call(api.getProfile, { params: { id: host.id } }))).toBe("404 not_found");
});

test("only its author deletes a post, and pictures used nowhere else go with it", async () => {
  const host = await newHost();
  const urls = (await Promise.all([1, 2, 3].map(() => upload(world, host)))).map(({ url }) => url);
  await host.call(api.updateMe, { body: { avatarUrl: urls[1] } });
  await publish(host, { imageUrls: [urls[2]] });
  const params = { id: (await publish(host, { imageUrls: urls })).id };
  expect(await outcomeOf(reader.call(api.deletePost, { params }))).toBe("403 forbidden");
  await host.call(api.deletePost, { params });
  expect(await postsBy(host)).toHaveLength(1);
  expect(await Promise.all(urls.map((url) => pictureStatus(world, url)))).toEqual([404, 200, 200]);
});

test("a profile has no phone number", async () => {
  const host = await newHost();
  const profile = await reader.call(api.getProfile, { params: { id: host.id } });
  expect(profile).toMatchObject({ nickname: host.nickname, isFeaturedHost: true, blocked: false });
  expect(JSON.stringify(profile)).not.toContain(host.phone.slice(3));
});

test("a post carries the host's public outing or an event, until it is private or over", async () => {
  const { host, outing, event, change } = await publicParty(true);
  const text = "Join us";
  expect(await outcomeOf(publish(await newHost(), { text, outingId: outing.id }))).toBe("422 outing_not_attachable");
  await publish(host, { text, eventId: event.id });
  await publish(host, { text, outingId: outing.id });
  expect(await postsBy(host)).toMatchObject([{ outing: { id: outing.id, seatsLeft: 3 } }, { event: { id: event.id } }]);

  await change({ visibility: "private" });
  expect(await postsBy(host)).toMatchObject([{ outing: null }, { event: { id: event.id } }]);
  expect(await outcomeOf(publish(host, { text, outingId: outing.id }))).toBe("422 outing_not_attachable");
  await change({ visibility: "public" });
  await world.advanceTo(event.endsAt);
  expect(await postsBy(host)).toMatchObject([{ outing: null }, { event: null }]);
});

test("Home takes as many queries with a page of posts as with a few", async () => {
  const { host, outing, event } = await publicParty(true);
  async function queriesAfter(rounds) {
    for (let round = 0; round < rounds; round++) {
      await publish(host, { text: "a", outingId: outing.id });
      await publish(host, { text: "b", eventId: event.id });
    }
    let count = 0;
    const db = world.platform.db.withPlugin({
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => (count++, result),
    });
    await getHome({ ...scopeOf(world.platform), db }, reader, true);
    return count;
  }
  const few = await queriesAfter(1);
  expect(few).toBeGreaterThan(0);
  expect(await queriesAfter(9)).toBe(few);
});

test("my next thing follows the night: pass, live bill, request, nothing", async () => {
  const night = await party(world, { free: 1 });
  const guest = night.people[1];
  const next = async () => (await guest.call(api.getHome)).next;
  expect(await next()).toEqual([]);
  await world.advanceTo(night.event.startsAt);
  expect(await next()).toMatchObject([{ kind: "pass", outingId: night.outing.id, tableLabel: "A1" }]);
  await night.add(300_000);
  expect(await next()).toMatchObject([{ kind: "bill" }]);
  await night.drink();
  const mine = (await night.request()).find(({ payerId }) => payerId === guest.id);
  expect(await next()).toMatchObject([{ kind: "request", requestId: mine.id, amountFen: 100_000 }]);
  await night.payRequest(guest, mine);
  expect(await next()).toEqual([]);
});

test("running holds come before tonight's tickets, and go when they run out", async () => {
  const event = await world.event({ startsInHours: 5 });
  const guest = await world.person();
  await world.pay(guest, { kind: "ticket", tierId: event.tiers[0].id, qty: 2 });
  await guest.call(api.holdSeat, { params: { id: event.seats[0].id } });
  const { bookingId } = await guest.call(api.holdTable, { params: { id: event.tables[0].id } });
  const tickets = { kind: "ticket", count: 2 };
  expect((await guest.call(api.getHome)).next).toMatchObject([
    { kind: "tableHold", bookingId },
    { kind: "seatHold", seatIds: [event.seats[0].id] },
    tickets,
  ]);
  await world.advance(600);
  expect((await guest.call(api.getHome)).next).toMatchObject([tickets]);
});
