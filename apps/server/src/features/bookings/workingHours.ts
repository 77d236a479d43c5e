import { addNights, type WorkingHours } from "@nightlife/contract";
import { formatInTimeZone, fromZonedTime } from "date-fns-tz";

/** Now, if the venue is working, and otherwise when it next begins. */
export function nextWorkingMoment(hours: WorkingHours | null, timeZone: string, now: Date): Date {
  if (!hours) return now;
  const { from, to } = hours;
  const [today = "", time = ""] = formatInTimeZone(now, timeZone, "yyyy-MM-dd HH:mm").split(" ");
  const working = from < to ? from <= time && time < to : from <= time || time < to;
  return working ? now : fromZonedTime(`${time < from ? today : addNights(today, 1)}T${from}`, timeZone);
}
