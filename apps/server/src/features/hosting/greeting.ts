import type { Work } from "../../platform/scope";
import type { Assignment } from "../bookings/managers";
import { appendMessage } from "../chat/delivery";
import { noticeContent } from "../chat/notices";

/** Comes from the manager, yet is a notice: the guest reads it in their own language, and it answers nothing. */
export async function greetGuest(work: Work, { outing, threadId, guest, manager, handedOver }: Assignment) {
  const values = {
    guest: guest.nickname,
    name: manager.nickname,
    table: outing.tableLabel ?? "",
    venue: outing.venueName,
  };
  const content = noticeContent({ key: handedOver ? "manager_greeting_handover" : "manager_greeting", values });
  await appendMessage(work, { threadId, senderId: manager.id, ...content });
}
