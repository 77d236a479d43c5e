import { STAGES, standingOf } from "./standing";

const HOUR_MS = 3_600_000;
const event = { startsAt: new Date(48 * HOUR_MS).toISOString(), endsAt: new Date(54 * HOUR_MS).toISOString() };

test.each([
  ["initiator", "open", null, 0, {}, "plan", "bookTable"],
  ["member", "open", null, 0, {}, "plan", "invite"],
  ["member", "full", null, 0, { seatsLeft: 0 }, "plan", "chat"],
  ["initiator", "open", "held", 0, {}, "plan", "payDeposit"],
  ["initiator", "open", "locked", 0, {}, "locked", "invite"],
  ["member", "full", "locked", 0, { seatsLeft: 0 }, "locked", "pass"],
  ["member", "open", "locked", 45, {}, "tonight", "pass"],
  ["member", "live", "seated", 49, {}, "tonight", "bill"],
  ["initiator", "live", null, 49, {}, "tonight", "chat"],
  ["manager", "live", "seated", 49, {}, "tonight", "floor"],
  ["initiator", "live", "seated", 55, {}, "settle", "reviewBill"],
  ["initiator", "live", "locked", 55, { managerThreadId: "thread" }, "settle", "managerChat"],
  ["member", "live", "locked", 55, {}, "settle", "chat"],
  ["member", "settling", "closed", 55, { openRequest: { amountFen: 1 } }, "settle", "payRequest"],
  ["member", "settling", "closed", 55, {}, "settle", "whoPaid"],
  ["member", "settled", "closed", 55, { ending: "paid" }, undefined, "bill"],
  ["initiator", "cancelled", null, 1, { ending: "lapsed" }, undefined, "pickTable"],
  ["visitor", "open", null, 0, {}, "plan", "joinFree"],
  ["visitor", "open", "locked", 0, { shareFen: 1 }, "locked", "payShare"],
  ["visitor", "full", "locked", 0, { joinRefusal: { code: "outing_full" } }, "locked", "browse"],
])("%s, outing %s, table %s, hour %i, %j: at %s, next %s", (role, state, table, hour, more, stage, action) => {
  const outing = { state, event, seatsLeft: 2, booking: table && { state: table }, viewer: { role, ...more }, ...more };
  const standing = standingOf(outing, hour * HOUR_MS);
  expect([STAGES[standing.stage], standing.action]).toEqual([stage, action]);
});
