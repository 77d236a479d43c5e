import { evenPart, type Language, type outing as outingSchema, type Person } from "@nightlife/contract";
import type { z } from "zod";
import { refusalOf, refuse } from "../../platform/refusal";
import type { Scope } from "../../platform/scope";
import { loadPeople } from "../accounts/people";
import { loadEvents } from "../events/summaries";
import { keptFen } from "../payments/refunds";
import { requireSight } from "./access";
import { isCapPromised, leftOutOf } from "./changing";
import { requirePlaceFor } from "./joining";
import { leavingRefundFen, paidOrdersOf } from "./leaving";
import { listMembers } from "./records";
import { derive, selectOutings, type OutingRecord } from "./summaries";

type Asker = { viewer: { id: string }; language: Language };

export function viewBooking(
  booking: NonNullable<OutingRecord["booking"]>,
  personOf: (id: string) => Person,
  insider: boolean,
) {
  return {
    ...booking,
    manager: booking.managerId ? personOf(booking.managerId) : null,
    ...(!insider && { depositOrderId: null, passCode: null }),
  };
}

function likelyTotalOf(outing: OutingRecord, people: number, sharing: number) {
  const table = outing.booking?.table;
  if (!table) return null;
  const partAmong = (heads: number) => evenPart(table.minSpendFen, table.depositFen, heads, outing);
  return {
    nowFen: partAmong(sharing),
    whenFullFen: partAmong(Math.max(sharing, sharing + outing.peopleLimit - people)),
  };
}

function openRequestOf({ db }: Scope, outing: OutingRecord, userId: string) {
  if (outing.state !== "settling") return undefined;
  const mine = db
    .selectFrom("paymentRequests")
    .select(["id", "amountFen"])
    .where("outingId", "=", outing.id)
    .where("payerId", "=", userId);
  return mine.where("state", "=", "open").executeTakeFirst();
}

export async function viewOuting(
  scope: Scope,
  outing: OutingRecord,
  { viewer, language }: Asker,
  inviteCode?: string,
): Promise<z.output<typeof outingSchema>> {
  const role = requireSight(outing, viewer.id, inviteCode);
  const joined = role === "initiator" || role === "member";
  const members = await listMembers(scope, outing.id);
  const personOf = await loadPeople(scope, [...members.map(({ userId }) => userId), outing.managerId]);
  const event = (await loadEvents(scope, [outing.eventId]))(outing.eventId);
  const orders = joined && outing.paidBooking ? await paidOrdersOf(scope, outing.id) : [];
  const shareOf = (userId: string) =>
    orders.find(({ id }) => id === members.find((member) => member.userId === userId)?.shareOrderId);
  const sharePaidFen = (userId: string, share = shareOf(userId)) => (share ? keptFen(share) : 0);

  const joinRefusal = joined ? null : await refusalOf(() => requirePlaceFor(scope, outing, viewer.id, inviteCode));
  const leftOut = leftOutOf(members);
  const people = members.length + (joined ? 0 : 1);

  return {
    ...outing,
    event,
    joined,
    initiator: personOf(outing.initiatorId),
    members: members.map((member) => ({
      ...member,
      person: personOf(member.userId),
      shareOrderId: joined ? member.shareOrderId : null,
      sharePaidFen: joined ? sharePaidFen(member.userId) : null,
    })),
    booking: outing.booking && viewBooking(outing.booking, personOf, role !== "visitor"),
    capPromised: isCapPromised(outing, members),
    leftOut,
    inviteCode: joined ? outing.inviteCode : null,
    threadId: joined ? outing.threadId : null,
    managerThreadId: role === "initiator" || outing.managerId === viewer.id ? outing.managerThreadId : null,
    viewer: {
      role,
      joinRefusal: joinRefusal?.describe(language) ?? null,
      likelyTotal: likelyTotalOf(outing, people, people - leftOut.length),
      leaveRefundFen: leavingRefundFen(outing, shareOf(viewer.id), scope.now),
      openRequest: (await openRequestOf(scope, outing, viewer.id)) ?? null,
    },
  };
}

export async function findByInvite(scope: Scope, code: string): Promise<OutingRecord> {
  const row = await selectOutings(scope).where("outings.inviteCode", "=", code).executeTakeFirst();
  return derive(row ?? refuse("not_found"), scope.now);
}
