import { useEffect, useState } from "react";
import { useClockSkew } from "../services/api/serverClock";

/** The server's time in milliseconds, ticking. */
export function useServerNow(everyMs = 1000): number {
  const skewMs = useClockSkew((clock) => clock.skewMs);
  const [phoneNow, setPhoneNow] = useState(Date.now);
  useEffect(() => {
    const ticker = setInterval(() => setPhoneNow(Date.now()), everyMs);
    return () => clearInterval(ticker);
  }, [everyMs]);
  return phoneNow + skewMs;
}
