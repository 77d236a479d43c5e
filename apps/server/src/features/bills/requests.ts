import { formatYuan, type Working } from "@nightlife/contract";
import type { Updateable } from "kysely";
import type { Tables } from "../../platform/database/tables";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { logChange, type Actor } from "../accounts/adminLog";
import { nicknamesOf } from "../accounts/people";
import { announceOuting, tellParty } from "../outings/announcements";
import { lockOuting, updateOuting } from "../outings/records";
import type { Seller } from "../payments/sellers";
import { reconcile } from "./reconcile";
import { agreedAmountOf } from "./requestViews";
import { recordOffline } from "./surplus";

/** Locks the request's outing. With a `memberId`, it doesn't exist for anyone outside the party. */
export async function lockOpenRequest(work: Work, id: string, memberId?: string) {
  const find = async () =>
    (await work.db.selectFrom("paymentRequests").selectAll().where("id", "=", id).executeTakeFirst()) ??
    refuse("not_found");
  const outing = await lockOuting(work, (await find()).outingId);
  if (memberId && !outing.memberIds.includes(memberId)) refuse("not_found");
  const request = await find();
  return request.state === "open" ? { outing, request } : refuse("request_not_open");
}

export async function updateRequest(
  { db }: Work,
  id: string,
  changes: Updateable<Tables["paymentRequests"]>,
): Promise<void> {
  await db.updateTable("paymentRequests").set(changes).where("id", "=", id).execute();
}

/** Any member can pay any member's request. */
export const requestSeller: Seller<"billPayment"> = {
  kind: "billPayment",

  async offer(work, buyer, { requestId }) {
    const { outing, request } = await lockOpenRequest(work, requestId, buyer.id);
    return {
      subject: `request ${request.id}`,
      lines: [{ label: await nicknamesOf(work, [request.payerId]), qty: 1, unitFen: request.amountFen }],
      eventId: outing.eventId,
      outingId: outing.id,
      creditedTo: request.payerId,
      terms: request.working,
    };
  },

  async fulfil(work, { id: orderId, userId, faceFen, purchase, terms }) {
    const { outing, request } = await lockOpenRequest(work, purchase.requestId, userId);
    // A request that rose while they paid takes this much, and a new one asks for the rest. One that fell takes nothing.
    if (faceFen > request.amountFen) refuse("price_changed", { amount: formatYuan(request.amountFen) });
    const asPaid = { amountFen: faceFen, working: JSON.stringify(terms as Working) };
    await updateRequest(work, request.id, {
      ...asPaid,
      state: "paid",
      resolution: "online",
      orderId,
      paidById: userId,
      paidAt: work.now,
    });

    const values = {
      name: await nicknamesOf(work, [userId]),
      payer: await nicknamesOf(work, [request.payerId]),
      amount: formatYuan(faceFen),
    };
    tellParty(work, outing, userId === request.payerId ? "request_paid" : "request_covered", values);
    await reconcile(work, outing.id);
    await announceOuting(work, outing);
  },
};

export async function chooseAgreedPart(work: Work, userId: string, id: string): Promise<void> {
  const { outing, request } = await lockOpenRequest(work, id, userId);
  if (request.payerId !== userId) refuse("forbidden");
  if (agreedAmountOf(request) === null) refuse("nothing_above_agreed");

  await work.db
    .updateTable("outingMembers")
    .set({ paysAgreedPart: true })
    .where("outingId", "=", outing.id)
    .where("userId", "=", userId)
    .execute();
  await updateOuting(work, outing.id, { version: outing.version + 1 });
  const amount = formatYuan(request.working.partFen - (request.working.agreedPartFen ?? 0));
  tellParty(
    work,
    outing,
    "agreed_part_chosen",
    { name: await nicknamesOf(work, [userId]), amount },
    { screen: "bill", id: outing.id },
  );
  await reconcile(work, outing.id);
  await announceOuting(work, outing);
}

/** Operations records a request as paid at the venue, or writes it off. */
export async function resolveRequest(
  work: Work,
  actor: Actor,
  id: string,
  resolution: "venue" | "writeOff",
): Promise<void> {
  const { outing, request } = await lockOpenRequest(work, id);
  const { payerId, amountFen } = request;
  await recordOffline(work, outing, resolution, payerId, amountFen, id);
  await updateRequest(work, id, { state: "paid", resolution, paidAt: work.now });
  await logChange(work, actor, `request.${resolution}`, {
    subjectId: id,
    venueId: outing.venueId,
    detail: { amountFen },
  });

  const values = { name: await nicknamesOf(work, [payerId]), amount: formatYuan(amountFen) };
  tellParty(work, outing, resolution === "venue" ? "request_paid_at_venue" : "request_written_off", values);
  await reconcile(work, outing.id);
  await announceOuting(work, outing);
}
