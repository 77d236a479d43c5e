import type { Work } from "../../platform/scope";
import { appendMessage } from "../chat/delivery";
import { noticeContent } from "../chat/notices";

type Assignment = { outingId: string; threadId: string; managerId: string; handedOver: boolean };

/** Comes from the manager, yet is a notice: the guest reads it in their own language, and it answers nothing. */
export async function greetGuest(work: Work, { outingId, threadId, managerId, handedOver }: Assignment) {
  const values = await work.db
    .selectFrom("outings")
    .innerJoin("bookings", "bookings.id", "outings.bookingId")
    .innerJoin("events", "events.id", "outings.eventId")
    .innerJoin("venues", "venues.id", "events.venueId")
    .innerJoin("users as guest", "guest.id", "outings.initiatorId")
    .innerJoin("users as manager", "manager.id", "bookings.managerId")
    .select(["guest.nickname as guest", "manager.nickname as name", "tableLabel as table", "venues.name as venue"])
    .where("outings.id", "=", outingId)
    .executeTakeFirstOrThrow();
  const content = noticeContent({ key: handedOver ? "manager_greeting_handover" : "manager_greeting", values });
  await appendMessage(work, { threadId, senderId: managerId, ...content }, { push: true });
}
