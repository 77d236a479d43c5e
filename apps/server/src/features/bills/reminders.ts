import { formatYuan, venueTime } from "@nightlife/contract";
import { subHours } from "date-fns/subHours";
import { sql } from "kysely";
import { refusalOf, refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { deadlineSweep, SWEEP_BATCH } from "../../platform/sweeps";
import { notify } from "../chat/notices";
import { requireInitiator } from "../outings/access";
import { lockOpenRequest, updateRequest } from "./requests";

function remind(work: Work, { outing, request }: Awaited<ReturnType<typeof lockOpenRequest>>) {
  const values = {
    title: outing.title,
    amount: formatYuan(request.amountFen),
    time: venueTime(request.dueAt, outing.timeZone),
  };
  const key = request.dueAt <= work.now ? "request_overdue" : "request_reminder";
  return notify(work, request.payerId, key, values, { screen: "request", id: request.id });
}

export async function remindPayer(work: Work, userId: string, id: string): Promise<void> {
  const open = await lockOpenRequest(work, id, userId);
  requireInitiator(open.outing, userId);
  const { remindedAt } = open.request;
  if (remindedAt && remindedAt > subHours(work.now, 1)) refuse("reminded_recently");
  await updateRequest(work, id, { remindedAt: work.now });
  await remind(work, open);
}

/** Once halfway, and once when the request falls due. */
export const sendReminders = deadlineSweep(
  "send reminders",
  60,
  ({ db, now }) =>
    db
      .selectFrom("paymentRequests")
      .select("id")
      .where(sql<boolean>`state = 'open'`)
      .where("remindAt", "<=", now)
      .limit(SWEEP_BATCH)
      .execute(),
  (work, { id }) =>
    // A refusal means that it was paid meanwhile.
    refusalOf(async () => {
      const open = await lockOpenRequest(work, id);
      const { remindAt, dueAt } = open.request;
      if (!remindAt || remindAt > work.now) return;
      await updateRequest(work, id, { remindAt: dueAt > work.now ? dueAt : null });
      await remind(work, open);
    }),
);
