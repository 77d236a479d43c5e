import type { ThreadKind } from "@nightlife/contract";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import type { Viewer } from "../../platform/viewer";
import { isHosted } from "../bookings/managers";
import { announceChange, appendMessage } from "../chat/delivery";
import { noticeContent } from "../chat/notices";
import { lockThread } from "../chat/threads";
import { senderOf, toMessage } from "../chat/views";
import { loadOuting } from "../outings/records";

type InThread = { kind: ThreadKind; outingId: string | null };

const tableOf = (work: Work, { kind, outingId }: InThread) =>
  kind === "manager" && outingId ? loadOuting(work, outingId) : refuse("request_not_here");

export async function checkRequest(work: Work, { userId, ...thread }: InThread & { userId: string }): Promise<void> {
  const outing = await tableOf(work, thread);
  if (outing.initiatorId !== userId) refuse("request_not_here");
  if (!isHosted(outing)) refuse("booking_not_active");
}

export async function finishRequest(work: Work, manager: Viewer, threadId: string, seq: number) {
  const outing = await tableOf(work, await lockThread(work, manager.id, threadId));
  if (outing.managerId !== manager.id) refuse("manager_only");
  const row = await work.db
    .selectFrom("messages")
    .selectAll()
    .where((eb) => eb.and({ threadId, seq }))
    .executeTakeFirst();
  if (!row?.request) return refuse("not_found");
  if (row.doneAt) return toMessage(row, await senderOf(work, row));

  const doneAt = work.now;
  await work.db
    .updateTable("messages")
    .set({ doneAt })
    .where((eb) => eb.and({ threadId, seq }))
    .execute();
  const finished = await announceChange(work, { ...row, doneAt });
  const content = noticeContent({ key: `request_done_${row.request}`, values: { name: manager.nickname } });
  await appendMessage(work, { threadId, senderId: manager.id, ...content });
  return finished;
}
