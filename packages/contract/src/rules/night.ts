import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";

export const DEFAULT_TIME_ZONE = "Asia/Shanghai";
const NIGHT_ENDS_AT_HOUR = 6;
const DAY_MS = 86_400_000;

/** The night that a moment belongs to, as YYYY-MM-DD. Sunday 00:30 is Saturday night. */
export function nightOf(moment: Date | string, timeZone: string): string {
  const [date = "", hour] = formatInTimeZone(moment, timeZone, "yyyy-MM-dd H").split(" ");
  return Number(hour) < NIGHT_ENDS_AT_HOUR ? addNights(date, -1) : date;
}

export function addNights(night: string, count: number): string {
  return new Date(Date.parse(night) + count * DAY_MS).toISOString().slice(0, 10);
}

/** "01-09 22:00": reads the same in both languages, for the values of a notice. */
export function venueTime(moment: Date | string, timeZone: string): string {
  return formatInTimeZone(moment, timeZone, "MM-dd HH:mm");
}
