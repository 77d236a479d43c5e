import { addNights, api } from "@nightlife/contract";
import { expect, test } from "vitest";
import { newId } from "../../platform/ids";
import { outcomeOf, testServer } from "../../testing/testServer";

const world = await testServer();
const ana = await world.person("Ana");

const titlesOf = async (route, query = {}, who = ana) =>
  (await who.call(route, { query })).items.map(({ title }) => title);
const save = (who, { id }) => who.call(api.saveEvent, { params: { id } });
const venueIn = async (city, name = "Test Club") => (await world.venue({ city, name })).id;

test("an event at 00:30 is listed under the night before", async () => {
  const venueId = await venueIn("Xi'an");
  const day = new Date((await world.now()) + 30 * 86_400_000).toISOString().slice(0, 10);
  const at = (title, time) =>
    world.event({ venueId, title, startsAt: `${day}T${time}:00+08:00`, endsAt: `${day}T12:00:00+08:00` });
  await at("Late", "00:30");
  await at("Sunrise", "06:00");

  expect(await titlesOf(api.listEvents, { date: addNights(day, -1) })).toEqual(["Late"]);
  expect(await titlesOf(api.listEvents, { date: day })).toEqual(["Sunrise"]);
  expect(await ana.call(api.getEventChoices)).toEqual({ cities: ["Xi'an"], nights: [addNights(day, -1), day] });
  expect(await outcomeOf(titlesOf(api.listEvents, { date: "tonight" }))).toBe("400 malformed");
  expect((await world.admin.call(api.listEvents, { query: { date: day } })).items[0].tiers).toHaveLength(2);
});

test("search reads titles, venues and performers, in any script, width or case, with no wildcards", async () => {
  const venueId = await venueIn("成都", "江边仓库");
  await world.event({ venueId, title: "霓虹电音之夜", performers: [{ name: "DJ Émile", bio: "secret" }] });
  await world.event({ venueId, title: "１００％ Disco" });
  await world.event({ venueId: await venueIn("成都"), title: "low_end \\ 100 proof" });
  const found = (q) => titlesOf(api.listEvents, { city: "成都", q, date: "" });

  expect(await found("电音")).toEqual(["霓虹电音之夜"]);
  expect(await found("仓库")).toHaveLength(2);
  expect(await found(" ｄｊ　émile 霓虹")).toEqual(["霓虹电音之夜"]);
  expect(await found("100%")).toEqual(["１００％ Disco"]);
  expect(await found("％")).toEqual(["１００％ Disco"]);
  expect(await found("_")).toEqual(["low_end \\ 100 proof"]);
  expect(await found("\\")).toEqual(["low_end \\ 100 proof"]);
  expect(await found("secret")).toEqual([]);
  expect(await found("")).toHaveLength(3);
});

test("a word that too many events have to look up is found all the same", async () => {
  const { id } = await world.event({ venueId: await venueIn("Lhasa"), title: "Yak rave" });
  const first = await world.platform.db.selectFrom("events").selectAll().where("id", "=", id).executeTakeFirst();
  const copy = (title) => ({ ...first, id: newId(), title, performers: "[]" });
  const copies = [...Array.from({ length: 250 }, () => copy("Yak rave")), copy("Yak rave II")];
  await world.platform.db.insertInto("events").values(copies).execute();

  expect(await titlesOf(api.listEvents, { q: "rave ii" })).toEqual(["Yak rave II"]);
  expect(await titlesOf(api.listEvents, { q: "yak", cursor: copies.at(-2).id })).toEqual(["Yak rave II"]);
  await world.platform.db
    .deleteFrom("events")
    .where(
      "id",
      "in",
      copies.map((event) => event.id),
    )
    .execute();
});

test("the list has only events on sale, soonest first, a page at a time", async () => {
  const venueId = await venueIn("Wuhan");
  const add = (title, fields) => world.event({ venueId, title, ...fields });
  const second = await add("Second", { startsInHours: 20, tiers: [] });
  await add("Third", { startsAt: second.startsAt, startsInHours: 20 });
  await add("First", { startsInHours: 10 });
  await add("Draft", { status: "draft" });
  await add("Ended", { startsInHours: 0.1, hours: 0.1 });
  await world.admin.call(api.cancelEvent, { params: { id: (await add("Cancelled")).id } });
  await world.advance(3600);

  const first = await ana.call(api.listEvents, { query: { city: "wuhan", limit: 2 } });
  expect(first.items).toMatchObject([
    { title: "First", lowestPriceFen: 30_000 },
    { title: "Second", lowestPriceFen: null },
  ]);
  expect(await titlesOf(api.listEvents, { city: "Wuhan", cursor: first.nextCursor })).toEqual(["Third"]);
});

test("Want to go is idempotent, one person's own, and gone with the account", async () => {
  const [event, draft, ben] = [
    await world.event({ title: "Saved" }),
    await world.event({ status: "draft" }),
    await world.person(),
  ];
  await Promise.all([save(ben, event), save(ben, event)]);
  expect((await ben.call(api.listWantToGo)).items).toMatchObject([{ title: "Saved", wantToGo: true }]);
  expect((await ana.call(api.listEvents, { query: { q: "Saved" } })).items).toMatchObject([{ wantToGo: false }]);
  expect(await outcomeOf(save(ben, draft))).toBe("404 not_found");

  for (let time = 0; time < 2; time++) await ben.call(api.unsaveEvent, { params: { id: event.id } });
  expect(await titlesOf(api.listWantToGo, {}, ben)).toEqual([]);

  await save(ben, event);
  await ben.call(api.deleteMe);
  expect(await world.platform.db.selectFrom("wantToGo").selectAll().where("userId", "=", ben.id).execute()).toEqual([]);
});

test("Recommended ranks my city's events by what I saved, then by hotScore", async () => {
  const [here, there] = [await venueIn("Hangzhou"), await venueIn("Hangzhou")];
  const performers = [{ name: "Mira" }];
  const past = await world.event({ venueId: here, title: "Past", performers, startsInHours: 0.1, hours: 0.1 });
  await world.event({ venueId: there, title: "Quiet", startsInHours: 5 });
  const hot = await world.event({ venueId: there, title: "Hot" });
  await world.event({ venueId: here, title: "Same venue" });
  await world.event({ venueId: there, title: "Same performer", performers });
  await world.event({ title: "Other city", performers });
  await world.admin.call(api.boostEvent, { params: { id: hot.id }, body: { boost: 3 } });
  const cleo = await world.person("Cleo", { city: "hangzhou" });
  await save(cleo, past);
  await world.advance(3600);

  const ranking = ["Same performer", "Same venue", "Hot", "Quiet"];
  expect(await titlesOf(api.listRecommended, {}, cleo)).toEqual(ranking);
  for (const [place, title] of ranking.entries())
    expect(await titlesOf(api.listRecommended, { cursor: String(place), limit: 1 }, cleo)).toEqual([title]);
});

test("hotScore follows saves, sales, joins and the boost", async () => {
  const event = await world.event();
  const params = { id: event.id };
  await save(ana, event);
  await world.pay(ana, { kind: "ticket", tierId: event.tiers[0].id, qty: 2 });
  const outing = await ana.call(api.startOuting, { body: { eventId: event.id, title: "Us", maxPeople: 4 } });
  await world.join(await world.person(), outing);
  await world.advance(0);
  expect((await ana.call(api.getEvent, { params })).hotScore).toBe(1 + 2 * 2 + 2 * 3);

  expect(await outcomeOf(ana.call(api.boostEvent, { params, body: { boost: 100 } }))).toBe("403 forbidden");
  expect(await world.admin.call(api.boostEvent, { params, body: { boost: 100 } })).toEqual({
    boost: 100,
    hotScore: 111,
  });
  await ana.call(api.cancelOuting, { params: { id: outing.id } });
  await world.advance(0);
  expect((await ana.call(api.getEvent, { params })).hotScore).toBe(105);
});
