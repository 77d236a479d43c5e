import { useEffect, useState } from "react";
import { useClockSkew } from "../../../services/api/serverClock";

const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** Whether the server's clock has reached a moment. It renders again then, and not every second. */
export function useHasPassed(moment: string | null | undefined): boolean {
  const skewMs = useClockSkew((clock) => clock.skewMs);
  const [phoneNow, setPhoneNow] = useState(Date.now);
  const phoneDeadline = moment ? Date.parse(moment) - skewMs : Infinity;
  useEffect(() => {
    if (phoneDeadline <= phoneNow || phoneDeadline === Infinity) return;
    const timer = setTimeout(() => setPhoneNow(Date.now()), Math.min(phoneDeadline - Date.now(), LONGEST_TIMER_MS));
    return () => clearTimeout(timer);
  }, [phoneDeadline, phoneNow]);
  return phoneDeadline <= phoneNow;
}
