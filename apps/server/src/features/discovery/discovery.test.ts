import { api } from "@nightlife/contract";
import Fastify from "fastify";
import { describe, expect, test } from "vitest";
import { outcomeOf, testServer } from "../../testing/testServer";
import { serveAppLinks } from "./appLinks";

const world = await testServer();

const change = (host, { id }, body) => host.call(api.changeOuting, { params: { id }, body });
const publish = async (host, table, body = {}) =>
  change(host, await world.lockTable(host, table), { visibility: "public", maxPeople: 30, ...body });
const titles = async (viewer, query) => (await viewer.call(api.listOutings, { query })).items.map(({ title }) => title);

describe("browsing", () => {
  test("each filter narrows the list, and agrees with what the cards say", async () => {
    const [ana, lei, guest] = [await world.person("Ana"), await world.person("小雷"), await world.person()];
    const venueId = (await world.venue({ city: "Chengdu" })).id;
    const tables = [{ label: "A1", capacity: 3, minSpendFen: 300_000, depositFen: 100_000 }];
    const first = await world.event({ venueId, title: "Deep House", tables });
    const second = await world.event({ venueId, startsInHours: 96 });
    const small = await publish(ana, first.tables[0], { title: "100% techno" });
    await publish(lei, second.tables[2], { title: "周五生日派对", sharesEnabled: false });
    const found = (query) => titles(guest, { city: " chengdu ", ...query });

    expect(await found()).toEqual(["100% techno", "周五生日派对"]);
    expect(await found({ city: "Nowhere" })).toEqual([]);
    for (const query of [{ date: second.night }, { eventId: second.id }, { initiatorId: lei.id }, { maxShareFen: 0 }])
      expect(await found(query)).toEqual(["周五生日派对"]);
    for (const q of ["生日", "小雷 派对"]) expect(await found({ q })).toEqual(["周五生日派对"]);
    for (const q of ["%", "ＴＥＣＨＮＯ", "deep ana"]) expect(await found({ q })).toEqual(["100% techno"]);

    expect(small).toMatchObject({ shareFen: 33_334, seatsLeft: 2 });
    expect(await found({ maxShareFen: 33_333 })).not.toContain(small.title);
    expect(await found({ maxShareFen: 33_334, minSeats: 2 })).toContain(small.title);
    await guest.call(api.placeOrder, { body: { kind: "share", outingId: small.id } });
    expect(await found({ minSeats: 2 })).not.toContain(small.title);
    expect(await found({ minSeats: 1 })).toContain(small.title);
  });

  test("pages follow on in either order, even when the cursor's outing has gone private", async () => {
    const { id: eventId, tables } = await world.event();
    const [ana, star] = [await world.person(), await world.person("Star", { isFeaturedHost: true })];
    const one = await publish(ana, tables[0], { title: "one" });
    await publish(ana, tables[1], { title: "two" });
    await publish(star, tables[2], { title: "featured" });

    async function walk(order) {
      const seen = [];
      let cursor;
      do {
        const query = { eventId, order, limit: 1, ...(cursor && { cursor }) };
        const page = await ana.call(api.listOutings, { query });
        seen.push(...page.items.map(({ title }) => title));
        cursor = page.nextCursor;
      } while (cursor);
      return seen;
    }
    expect(await walk("soonest")).toEqual(["one", "two", "featured"]);
    expect(await walk("featured")).toEqual(["featured", "one", "two"]);

    const { nextCursor } = await ana.call(api.listOutings, { query: { eventId, limit: 1 } });
    await change(ana, one, { visibility: "private" });
    expect(await titles(ana, { eventId, cursor: nextCursor })).toEqual(["two", "featured"]);
    expect(await outcomeOf(titles(ana, { cursor: "nonsense" }))).toBe("400 malformed");
  });

  test("private, cancelled, blocked and ended outings never appear", async () => {
    const event = await world.event();
    const [ana, guest, blocker] = [await world.person(), await world.person(), await world.person()];
    await world.lockTable(ana, event.tables[0]);
    const cancelled = await publish(ana, event.tables[1]);
    await ana.call(api.cancelOuting, { params: { id: cancelled.id } });
    await publish(ana, event.tables[2], { title: "shown" });
    await blocker.call(api.block, { params: { id: ana.id } });

    expect(await titles(guest, { eventId: event.id })).toEqual(["shown"]);
    expect(await titles(blocker, { eventId: event.id })).toEqual([]);
    await world.advanceTo(event.endsAt);
    expect(await titles(guest, { eventId: event.id })).toEqual([]);
  });
});

describe("the invite page", () => {
  async function open(code, language = "en") {
    const response = await fetch(`${world.url}/i/${code}`, { headers: { "accept-language": language } });
    return { status: response.status, html: await response.text() };
  }

  test("previews the night in the reader's language, keeps text as text and names nobody", async () => {
    const event = await world.event({ title: "Neon & Rain", posterUrl: "https://example.com/poster.jpg" });
    const host = await world.person("Secret Name");
    const body = { eventId: event.id, title: '"><script>x</script>', note: "Door code 4321", maxPeople: 4 };
    const { inviteCode } = await host.call(api.startOuting, { body });

    const { status, html } = await open(inviteCode);
    expect(status).toBe(200);
    expect(Buffer.byteLength(html)).toBeLessThan(30_000);
    expect(html).toContain('property="og:title" content="&quot;>&lt;script>');
    expect(html).toContain('property="og:description" content="Neon &amp; Rain · ');
    expect(html).toContain('property="og:image" content="https://example.com/poster.jpg"');
    expect(html).toContain(`href="nightlife://i/${inviteCode}"`);
    expect(html).toContain(`href="/app/i/${inviteCode}"`);
    expect(html).not.toMatch(/<script|Secret Name|4321/);
    expect((await open(`${inviteCode}。`, "zh-CN")).html).toContain("还剩 3 位");
  });

  test("says so when the invite was reset or the outing is over", async () => {
    const host = await world.person();
    const old = await world.lockTable(host, (await world.event()).tables[0]);
    const params = { id: old.id };
    const { inviteCode } = await host.call(api.resetInvite, { params });
    for (const code of [old.inviteCode, "", "%00"])
      expect(await open(code)).toEqual({ status: 404, html: expect.stringContaining("no longer works") });
    await host.call(api.cancelOuting, { params });
    expect(await open(inviteCode)).toEqual({ status: 410, html: expect.stringContaining("This outing is over") });
  });

  test("the phones' link files follow the settings", async () => {
    const [apple, android] = ["/.well-known/apple-app-site-association", "/.well-known/assetlinks.json"];
    for (const path of [apple, android]) expect((await fetch(world.url + path)).status).toBe(404);

    const app = Fastify();
    serveAppLinks(app, { APP_ID: "com.example.app", APPLE_TEAM_ID: "TEAM", ANDROID_CERT_SHA256: "ab".repeat(32) });
    expect((await app.inject(apple)).json().applinks.details[0].appIDs).toEqual(["TEAM.com.example.app"]);
    expect((await app.inject(android)).json()[0].target).toMatchObject({
      package_name: "com.example.app",
      sha256_cert_fingerprints: [Array(32).fill("AB").join(":")],
    });
    expect(() => serveAppLinks(Fastify(), { APPLE_TEAM_ID: "TEAM" })).toThrow("need APP_ID");
    expect(() => serveAppLinks(Fastify(), { APP_ID: "a.b", ANDROID_CERT_SHA256: "AB:CD" })).toThrow("64 hex digits");
  });
});
