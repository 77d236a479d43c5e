import { randomUUID } from "node:crypto";
import { api } from "@nightlife/contract";
import { expect, test } from "vitest";
import { expectBalancedBooks, party } from "../../testing/party";
import { testServer } from "../../testing/testServer";
import { consoleTable } from "./table";

const world = await testServer();

/** A browser without scripts, signed in as `who` if the console lets them. */
async function browserOf(who) {
  const cookies = new Map();
  async function send(path, init = {}) {
    const headers = { cookie: [...cookies.values()].join("; ") };
    const response = await fetch(world.url + path, { ...init, headers, redirect: "manual" });
    for (const line of response.headers.getSetCookie()) cookies.set(line.split("=")[0], line.split(";")[0]);
    return {
      status: response.status,
      to: response.headers.get("location"),
      text: Buffer.from(await response.arrayBuffer()).toString(),
    };
  }
  const _csrf = /name="_csrf" value="([^"]+)/.exec((await send("/console/sign-in")).text)[1];
  const post = (path, fields = {}) =>
    send(path, { method: "POST", body: new URLSearchParams({ _csrf, _key: randomUUID(), ...fields }) });
  if (who) {
    const code = /<strong>(\d+)/.exec((await post("/console/sign-in/code", { phone: who.phone })).text)[1];
    await post("/console/sign-in/verify", { phone: who.phone, code });
  }
  return { send, post };
}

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

const CHINESE = "周六桌位\r\n\r\n定金（元）\t桌号\t最低消费\t人数\r\n1,000\tA1\t¥3,000.50\t4\r\n";
test.each([
  ["a clean file", "label,capacity,minimum spend,deposit\nA1,4,3000.50,1000\n"],
  ["semicolons", 'Prices, Saturday\nDEPOSIT;Label;Min. Spend (¥);Capacity\n;;;\n1000;"A1";3000,50;4\n'],
  ["pasted rows", CHINESE],
  ["rows above a total", `${CHINESE}1,000\t合计\t3000.50\t4`],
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
