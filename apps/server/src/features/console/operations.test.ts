import { api } from "@nightlife/contract";
import { afterAll, expect, test } from "vitest";
import { consoleBrowser } from "../../testing/consoleBrowser";
import { faultyLink } from "../../testing/faultyLink";
import { expectBalancedBooks, party } from "../../testing/party";
import { upload } from "../../testing/pictures";
import { outcomeOf, testServer } from "../../testing/testServer";

const world = await testServer({ LOG_LEVEL: "silent" });
const admin = await consoleBrowser(world, world.admin);
const textOf = async (path, browser = admin) => (await browser.send(`/console/${path}`)).text;

/** The addresses of a page's forms that end in `name`. */
const formsOn = async (path, name) =>
  [...(await textOf(path)).matchAll(/action="([^"]+)"/g)].map(([, to]) => to).filter((to) => to.endsWith(`/${name}`));

let refusesRefunds = false;
const link = await faultyLink(
  () => world.url,
  async (path, deliver) => {
    if (!path.endsWith("/refunds")) return deliver();
    // A gateway need not answer in JSON.
    return refusesRefunds ? { status: 503, body: "Down" } : { ...(await deliver()), body: "OK" };
  },
);
afterAll(link.close);

test("a refund that the provider refused is listed, and a retry sends it without the wait", async () => {
  const { event } = await party(world);
  world.platform.config.gateway.url = `${link.url}/sandbox`;
  const refundsPage = () => expect.poll(() => textOf("money/refunds"), { timeout: 10_000 });
  refusesRefunds = true;
  await admin.post(`/console/events/${event.id}/cancel`, { sure: "on" });
  await refundsPage().toContain("answered 503");
  refusesRefunds = false;
  await world.advance(0);

  const [retry] = await formsOn("money/refunds", "retry");
  expect((await admin.post(retry)).status).toBe(303);
  await refundsPage().toContain("Every refund has been sent");
  expect((await admin.post(retry)).status).toBe(303);
  expect((await textOf("log")).match(/Retried a refund/g)).toHaveLength(1);
  expect(await textOf(`events/${event.id}/tables`)).toMatch(/<fieldset[^>]* disabled/);
  await expectBalancedBooks(world);
});

test("each report's button says what it does, and does it once", async () => {
  const [host, reporter] = [await world.person("Loud", { isFeaturedHost: true }), await world.person()];
  const post = await host.call(api.createPost, { body: { text: "Cheap tables" } });
  const report = (kind, targetId) => reporter.call(api.report, { body: { kind, targetId, reason: "spam" } });
  await report("post", post.id);
  await report("person", host.id);
  expect(await textOf("reports")).toMatch(/Cheap tables.*Remove the post.*Suspend the account/s);

  const [[removePost], [, dismissPerson]] = [await formsOn("reports", "remove"), await formsOn("reports", "dismiss")];
  await admin.post(removePost);
  await admin.post(dismissPerson);
  expect((await reporter.call(api.listPosts)).items).toEqual([]);
  expect(await outcomeOf(host.call(api.getMe))).toBe("ok");
  expect(await admin.post(removePost)).toMatchObject({ status: 409, text: expect.stringContaining("No reports are") });

  await report("person", host.id);
  await admin.post((await formsOn("reports", "remove"))[0]);
  expect(await outcomeOf(host.call(api.getMe))).toMatch(/^40[13]/);
});

test("a bill is reopened when it is overdue or settled, and only the difference is asked for", async () => {
  const { event, host, read, add, drink, request, payRequest } = await party(world);
  const parties = `events/${event.id}/parties`;
  await drink(400_000);
  expect(await formsOn(parties, "reopen")).toEqual([]);
  await request();
  await world.advance(49 * 3600);
  const [overdue] = await formsOn("money/overdue", "reopen");
  expect((await admin.post(overdue, { reason: " " })).status).toBe(400);
  await admin.post(overdue, { reason: "A round was missed" });
  expect(await textOf("money/overdue")).toContain("No payment request is overdue");
  expect(await world.noticesOf(host)).toContain("bill_reopened");

  const openRequest = async () => (await request()).find(({ state }) => state === "open");
  await payRequest(host, await openRequest());
  expect((await read()).state).toBe("settled");
  await admin.post((await formsOn(parties, "reopen"))[0], { reason: "And another" });
  await add(5000);
  expect((await openRequest()).amountFen).toBe(5000);
  await expectBalancedBooks(world);
});

test("a boost replaces the last one, and moves the event on Home at once", async () => {
  const [first, second] = [await world.event(), await world.event()];
  const boost = ({ id }, points) => admin.post(`/console/events/${id}/boost`, { boost: points });
  const hottest = async () => (await world.admin.call(api.getHome)).hotEvents[0].id;
  await boost(first, "50");
  await boost(second, "９０");
  expect(await hottest()).toBe(second.id);
  await boost(second, "10");
  expect(await hottest()).toBe(first.id);
  expect((await boost(first, "1000001")).text).toContain("Enter a whole number from 0 to 1000000");
});

test("a manager made a guest loses the console, their tables and their venues", async () => {
  const { event, manager, read } = await party(world);
  const [browser, colleague] = [await consoleBrowser(world, manager), await world.manager(event.venueId)];
  const setRole = ({ id }, role) => admin.post(`/console/people/${id}/save`, { role });
  await setRole(manager, "user");
  expect((await browser.send("/console/events")).to).toBe("/console/sign-in");
  expect((await read()).booking.managerId).toBe(colleague.id);

  await setRole(manager, "manager");
  expect(await textOf("events", browser)).toContain("Ask an admin to add you");
  expect((await setRole(world.admin, "manager")).status).toBe(409);
  expect(await textOf("log")).toMatch(/Changed someone's access<p[^>]*>Manager</);
});

test("a coupon that has expired already is not issued", async () => {
  const guest = await world.person();
  const coupon = { title: "Sorry", discountFen: "5", minSpendFen: "0", expiresAt: "2020-01-01T00:00" };
  expect((await admin.post(`/console/people/${guest.id}/coupon`, coupon)).text).toContain("a time in the future");
});

test("support sees a guest's photo, and their orders alone", async () => {
  const [{ host }, other] = [await party(world), await party(world)];
  const { threadId } = await host.call(api.openSupportThread);
  const [{ url }, { socket, emit }] = [await upload(world, host), await world.connect(host)];
  await emit("message:send", { threadId, imageUrl: url, clientId: "photo" });
  socket.close();
  expect(await textOf(`support/${threadId}`)).toContain(`src="${url}"`);
  const orders = await textOf(`money/orders?person=${host.id}`);
  expect([orders.includes(`people/${host.id}`), orders.includes(other.host.id)]).toEqual([true, false]);
});

test("people are found by part of their name or number, however it is typed", async () => {
  const wanted = await world.signIn("+8617755512468");
  await wanted.call(api.updateMe, { body: { nickname: "Élodie 小月" } });
  const found = async (typed) =>
    [...(await textOf(`people?q=${encodeURIComponent(typed)}`)).matchAll(/people\/([\w-]{36})/g)].map(([, id]) => id);

  for (const typed of ["élo", " ＯＤＩＥ ", "月", "177 5551 2468", "＋86 177-5551-2468", "008617755512468", "55512468"])
    expect(await found(typed), typed).toEqual([wanted.id]);
  for (const typed of ["%", "Élodie 2468", "5551246800"]) expect(await found(typed), typed).toEqual([]);
  expect(await found("")).toContain(wanted.id);
});
