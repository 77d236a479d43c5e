import { randomUUID } from "node:crypto";
import { api } from "@nightlife/contract";
import { expect, test } from "vitest";
import { consoleBrowser } from "../../testing/consoleBrowser";
import { expectBalancedBooks, party, refundedTo } from "../../testing/party";
import { outcomeOf, testServer } from "../../testing/testServer";
import { consoleTable } from "./table";

const world = await testServer();

const browserOf = (who) => consoleBrowser(world, who);
const admin = await browserOf(world.admin);
const mapOf = ({ id }) => world.admin.call(api.getMap, { params: { id } });

async function putSheet({ id }, body) {
  const headers = { authorization: `Bearer ${world.admin.token}`, "content-type": "text/csv" };
  return (await fetch(`${world.url}/admin/events/${id}/tables`, { method: "PUT", headers, body })).json();
}

test("every route keeps its access rule, and every form needs its token", async () => {
  const event = await world.event();
  const outsiders = [await browserOf(null), await browserOf(await world.person())];
  const rival = await browserOf(await world.manager((await world.venue()).id));
  const own = await browserOf(await world.manager(event.venueId));

  for (const { method, path, access } of consoleTable.toSorted(
    (a, b) => a.path.endsWith("/end") - b.path.endsWith("/end"),
  )) {
    const id = path.startsWith("/console/events") ? event.id : event.venueId;
    const url = `${path.replace(":id", id).replace(":part", randomUUID())}?night=${event.night}`;
    async function outcomeFor(browser) {
      const { status, to } = await (method === "GET" ? browser.send(url) : browser.post(url));
      expect(status, url).toBeLessThan(500);
      if (to === "/console/sign-in" && !path.endsWith("/end")) return "sign in";
      return status === 403 ? "refused" : "in";
    }
    if (method === "POST") expect((await admin.post(url, { _csrf: "wrong" })).status, path).toBe(403);
    if (path.endsWith("/end")) {
      expect(await outcomeFor(own)).toBe("in");
      expect((await own.send("/console/events")).to).toBe("/console/sign-in");
      continue;
    }
    const seen = [];
    for (const browser of [...outsiders, rival, own, admin]) seen.push(await outcomeFor(browser));
    const venueOnly = ["sign in", "sign in", "refused", "in", "in"];
    expect(seen, `${method} ${path}`).toEqual(
      {
        public: ["in", "in", "in", "in", "in"],
        staff: ["sign in", "sign in", "in", "in", "in"],
        venue: venueOnly,
        event: venueOnly,
        admin: ["sign in", "sign in", "refused", "refused", "in"],
      }[access],
    );
  }
  for (const list of ["events", "money", "log"])
    expect((await rival.send(`/console/${list}`)).text).not.toContain("Test Night");
  const draft = { venueId: event.venueId, title: "Mine", startsAt: "2099-01-01T22:00", endsAt: "2099-01-02T02:00" };
  expect((await rival.post("/console/events/new", draft)).status).toBe(403);
});

test("a refused form keeps what was typed, and one posted twice acts once", async () => {
  const guest = await world.person();
  const form = {
    _key: "same",
    title: "<b>Hi</b>",
    discountFen: "３０．５",
    minSpendFen: "0",
    expiresAt: "2099-01-01T00:00",
  };
  const path = `/console/people/${guest.id}/coupon`;
  const refused = await admin.post(path, { ...form, discountFen: "1.234" });
  expect(refused.text).toContain('value="&lt;b>Hi&lt;/b>"');
  expect(refused.text).toMatch(/value="1.234"\/><p[^>]*>An amount has at most two decimal places/);
  await Promise.all([admin.post(path, form), admin.post(path, form)]);
  expect((await guest.call(api.listMyCoupons)).items).toMatchObject([{ discountFen: 3050 }]);
});

test("a long list of tables draws the form that is opened or refused, and links to the rest", async () => {
  const tables = Array.from({ length: 40 }, (_, n) => ({
    label: `卡 & ${n}`,
    capacity: 4,
    minSpendFen: 0,
    depositFen: 0,
  }));
  const event = await world.event({ tables });
  const base = `/console/events/${event.id}/tables`;
  const drawnIn = ({ text }) => event.tables.filter(({ id }) => text.includes(`${id}/save`)).map(({ label }) => label);

  const list = await admin.send(base);
  const links = [...list.text.matchAll(/href="([^"]+)#open"/g)].map(([, href]) => href);
  expect([drawnIn(list), links.length]).toEqual([[], 40]);
  expect(drawnIn(await admin.send(links[35]))).toEqual(["卡 & 35"]);

  const refused = await admin.post(`${base}/${event.tables[7].id}/save`, { label: "卡 & 7", capacity: "many" });
  expect(drawnIn(refused)).toEqual(["卡 & 7"]);
  expect(refused.text).toContain('value="many"');
});

test("edits leave what is sold alone", async () => {
  const { event, read } = await party(world);
  const [general, balcony] = event.tiers;
  const buyer = await world.person();
  await world.pay(buyer, { kind: "ticket", tierId: general.id, qty: 3 });
  await buyer.call(api.holdSeat, { params: { id: event.seats[0].id } });
  const base = `/console/events/${event.id}`;
  const saveTier = ({ id }, fields) =>
    admin.post(`${base}/tiers/${id}/save`, { name: "New", priceFen: "1", ...fields });

  expect((await saveTier(general, { quota: "2" })).text).toContain("3 are sold or held");
  expect((await saveTier(general, { quota: "3" })).status).toBe(303);
  expect((await saveTier(balcony, { seats: "S2-S9" })).text).toContain("“S1” has been booked or held");
  await saveTier(balcony, { seats: "S1-S2, T1" });
  expect((await mapOf(event)).seats.map(({ label }) => label)).toEqual(["S1", "S2", "T1"]);
  expect(
    (await admin.post(`${base}/save`, { title: "Moved", startsAt: "2099-01-01T22:00", endsAt: "2099-01-02T02:00" }))
      .status,
  ).toBe(409);
  expect((await putSheet(event, "label,capacity,minimum spend,deposit\nZ,2,1,1")).error.code).toBe("place_in_use");
  expect((await putSheet(event, "label,capacity,minimum spend,deposit\nA1,2,1,1")).items).toHaveLength(1);
  expect((await read()).booking).toMatchObject({
    state: "locked",
    table: { depositFen: 100_000, minSpendFen: 300_000 },
  });

  const { to } = await admin.post(`${base}/copy`, { title: "Again", startsAt: "2099-01-01T22:00" });
  const copy = await world.admin.call(api.getEvent, { params: { id: /events\/([\w-]+)/.exec(to)[1] } });
  expect(copy).toMatchObject({
    status: "draft",
    startsAt: "2099-01-01T14:00:00.000Z",
    tableCount: 1,
    tiers: [{ sold: 0 }, { quota: 3 }],
  });
});

test("a seated tier keeps a quota below its seats, wherever a seat is added", async () => {
  const event = await world.event({ tiers: [{ name: "Stalls", priceFen: 100, quota: 2, seats: ["S1", "S2"] }] });
  const page = `/console/events/${event.id}/tiers`;
  const save = (quota) =>
    admin.post(`${page}/${event.tiers[0].id}/save`, { name: "Stalls", priceFen: "1", seats: "R1, S1-S2", quota });
  await save("2");
  expect((await admin.send(page)).text).toMatch(/name="quota"[^>]*value="2"/);

  const [buyer, { seats }] = [await world.person(), await mapOf(event)];
  const hold = ({ id }) => outcomeOf(buyer.call(api.holdSeat, { params: { id } }));
  expect(seats.map(({ label }) => label)).toEqual(["R1", "S1", "S2"]);
  expect([await hold(seats[0]), await hold(seats[1]), await hold(seats[2])]).toEqual(["ok", "ok", "409 sold_out"]);
  expect((await save("1")).text).toContain("2 are sold or held");
  await save("");
  expect(await hold(seats[2])).toBe("ok");
});

test("a free seat can be withdrawn, and money that comes late for it goes back", async () => {
  const [event, buyer] = [await world.event(), await world.person()];
  const withdraw = (seats) => admin.post(`/console/events/${event.id}/tiers/withdraw`, { seats });
  await buyer.call(api.holdSeat, { params: { id: event.seats[1].id } });
  const order = await buyer.call(api.placeOrder, { body: { kind: "ticket", seatIds: [event.seats[1].id] } });
  expect((await withdraw("S2")).text).toContain("“S2” has been booked or held");
  expect((await withdraw("S9")).text).toContain("No seat “S9” is on sale");

  await world.advance(601);
  expect((await withdraw("S2-S3")).status).toBe(303);
  expect((await mapOf(event)).seats.map(({ label }) => label)).toEqual(["S1", "S4"]);
  expect((await buyer.call(api.getEvent, { params: { id: event.id } })).tiers[1].quota).toBe(2);
  await world.submit(order);
  await expectBalancedBooks(world);
  expect(await refundedTo(buyer)).toBe(60_000);
});

const CHINESE = "周六桌位\r\n\r\n定金（元）\t桌号\t最低消费\t人数\r\n1,000\tA1\t¥3,000.50\t4\r\n";
test.each([
  ["a clean file", "label,capacity,minimum spend,deposit\nA1,4,3000.50,1000\n"],
  ["semicolons", 'Prices, Saturday\nDEPOSIT;Label;Min. Spend (¥);Capacity\n;;;\n1000;"A1";3000,50;4\n'],
  ["pasted rows", CHINESE],
  ["rows above a total", `${CHINESE}1,000\t合计\t3000.50\t4`],
  ["a chat's code fence and a row of units", "```csv\n桌号,人数,低消,订金\n,人,元,(元)\nA1,4,3000.50,1000\n```"],
  ["scientific notation", "label,capacity,minimum spend,deposit\nA1,4,3.0005E+03,1E+03"],
  [
    "invisible characters",
    'label,capacity,minimum spend,deposit\n"\u001b[32mA1\u001b[0m\u200b\0\n",4\u00a0,3000.50,1000',
  ],
  ["UTF-16", Buffer.from(`\ufeff${CHINESE}`, "utf16le")],
  [
    "GBK",
    Buffer.concat([
      Buffer.from("d7c0bac52cc8cbcafd2cd7eeb5cdcffbb7d12cb6a8bdf0", "hex"),
      Buffer.from("\r\nA1,4,3000.50,1000\r\n"),
    ]),
  ],
])("tables are read from %s", async (_name, sheet) => {
  expect(await putSheet(await world.event(), sheet)).toMatchObject({
    items: [{ label: "A1", capacity: 4, minSpendFen: 300_050, depositFen: 100_000 }],
  });
});

test("a bad row is named, and nothing is imported", async () => {
  const event = await world.event();
  const { error } = await putSheet(event, "label,capacity,minimum spend,deposit\nC1,4,1,1\n\nC2,4,1.234,1");
  expect(error.message).toBe("Row 4, Minimum spend “1.234”: An amount has at most two decimal places.");
  const blank = await putSheet(event, "label,capacity,minimum spend,deposit\nC1,4,,1");
  expect(blank.error.message).toBe("Row 2, Minimum spend: Fill this in.");
  expect((await mapOf(event)).tables).toEqual(event.tables);
});

test("overdue requests are resolved, and the statement adds up to the bill", async () => {
  const { event, drink, request } = await party(world, { free: 1, title: "=1+1 周六" });
  await drink(400_000);
  const [first, second] = await request();
  await world.advance(49 * 3600);
  expect((await admin.send("/console/money/overdue")).text).toContain(`${first.id}/resolve`);
  await admin.post(`/console/money/overdue/${first.id}/resolve`, { resolution: "venue" });
  await admin.post(`/console/money/overdue/${second.id}/resolve`, { resolution: "writeOff" });

  const path = `/console/money/statements/${event.venueId}`;
  expect((await admin.send(`${path}?night=${event.night}`)).text).toMatch(
    /amount">¥2,500.*Total sales.*?¥4,000.*Balanced/,
  );
  expect((await admin.send(`${path}/csv?night=${event.night}`)).text).toMatch(/^\ufeff"Venue".*"'=1\+1 周六"/s);
  expect((await admin.send("/console/log")).text).toContain("Wrote off a request");
  await expectBalancedBooks(world);
});
