import { venueTime } from "@nightlife/contract";
import { subHours } from "date-fns/subHours";
import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import type { Actor } from "../accounts/adminLog";
import { announceOuting, tellParty } from "../outings/announcements";
import { lockOuting } from "../outings/records";
import type { OutingRecord } from "../outings/summaries";
import { mayActAt } from "../venues/staff";
import { isHosted, lockAsVenueStaff } from "./managers";

// Early enough for any door, and still too early for tomorrow's pass.
const EARLIEST_HOURS = 6;

/** Says whether this is the party's arrival. */
export async function seatParty(work: Work, outing: OutingRecord): Promise<boolean> {
  if (outing.bookingState !== "locked") return false;
  await work.db
    .updateTable("bookings")
    .set({ state: "seated", checkedInAt: work.now })
    .where("id", "=", outing.bookingId)
    .execute();
  tellParty(work, outing, "party_checked_in", { table: outing.tableLabel ?? "" });
  return true;
}

async function checkIn(work: Work, outing: OutingRecord) {
  if (!isHosted(outing) || outing.state === "cancelled") refuse("booking_not_active");
  if (work.now < subHours(outing.startsAt, EARLIEST_HOURS))
    refuse("check_in_too_early", { time: venueTime(outing.startsAt, outing.timeZone) });
  const arrived = await seatParty(work, outing);
  if (arrived) await announceOuting(work, outing);
  return {
    outingId: outing.id,
    outingTitle: outing.title,
    tableLabel: outing.tableLabel ?? "",
    partySize: outing.memberCount,
    checkedInAt: outing.checkedInAt ?? work.now,
    alreadyCheckedIn: !arrived,
  };
}

export const checkInByTap = async (work: Work, actor: Actor, outingId: string) =>
  checkIn(work, await lockAsVenueStaff(work, actor, outingId));

export async function checkInByPass(work: Work, actor: Actor, passCode: string) {
  const booking = await work.db
    .selectFrom("bookings")
    .select("outingId")
    .where("passCode", "=", passCode.trim())
    .executeTakeFirst();
  const outing = await lockOuting(work, booking?.outingId ?? refuse("pass_unknown"));
  return (await mayActAt(work, actor, outing.venueId)) ? checkIn(work, outing) : refuse("pass_unknown");
}
