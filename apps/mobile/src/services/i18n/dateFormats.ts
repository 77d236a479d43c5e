import { nightOf, type Language } from "@nightlife/contract";
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { format as formatHere } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { zhCN } from "date-fns/locale/zh-CN";
import { serverNow } from "../api/serverClock";
import { i18n } from "./language";

type Moment = string | number | Date;

const MINUTE_MS = 60_000;

/** Pass the venue's zone for anything that happens at a venue. Without one, the phone's is used. */
export function dateFormats(language: Language) {
  const t = i18n.getFixedT(language, "common", "dates");
  const locale = language === "zh" ? zhCN : enUS;
  // The phone's zone goes unnamed: Hermes on iOS reports names, such as US/Pacific, that it then refuses.
  const format = (moment: Moment, pattern: string, zone?: string) =>
    zone
      ? formatInTimeZone(new Date(moment), zone, pattern, { locale })
      : formatHere(new Date(moment), pattern, { locale });

  const time = (moment: Moment, zone?: string) => format(moment, "HH:mm", zone);
  const day = (moment: Moment, zone?: string) => format(moment, t("day"), zone);
  const dayAndTime = (moment: Moment, zone?: string) =>
    t("dayAndTime", { day: day(moment, zone), time: time(moment, zone) });
  const start = (moment: Moment, zone: string) => {
    const night = nightOf(new Date(moment), zone);
    return night === format(moment, "yyyy-MM-dd", zone)
      ? dayAndTime(moment, zone)
      : t("afterMidnight", { weekday: format(night, t("weekday"), "UTC"), moment: dayAndTime(moment, zone) });
  };

  return {
    /** "22:00" */
    time,
    /** "Sat 9 Jan" */
    day,
    /** "9 Jan 2027" */
    date: (moment: Moment, zone?: string) => format(moment, t("date"), zone),
    /** "Sat 9 Jan, 22:00" */
    dayAndTime,
    /** "Sat 9 Jan", from a night's YYYY-MM-DD. */
    night: (night: string) => day(night, "UTC"),
    /** "Sat 9 Jan, 22:00", or after midnight "Sat night · Sun 10 Jan, 00:30". */
    start,
    /** "Sat 9 Jan, 22:00 – 04:00" */
    span: (from: Moment, to: Moment, zone: string) => {
      const withinADay = new Date(to).getTime() - new Date(from).getTime() < 24 * 60 * MINUTE_MS;
      return `${start(from, zone)} – ${withinADay ? time(to, zone) : dayAndTime(to, zone)}`;
    },
    /** "5 min ago", and the day once a day has passed. */
    ago: (moment: Moment) => {
      const minutes = Math.floor((serverNow() - new Date(moment).getTime()) / MINUTE_MS);
      if (minutes < 1) return t("justNow");
      if (minutes < 60) return t("minutesAgo", { total: minutes });
      return minutes < 24 * 60 ? t("hoursAgo", { total: Math.floor(minutes / 60) }) : day(moment);
    },
    /** "9:05", from the milliseconds left. */
    countdown: (leftMs: number) => {
      const seconds = Math.max(0, Math.ceil(leftMs / 1000));
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
    },
  };
}
