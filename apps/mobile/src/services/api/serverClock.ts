import { createDeviceStore } from "../storage/createUserStore";

// An answer's trip makes every reading a little late; ignoring that keeps countdowns steady.
const TOLERANCE_MS = 1_000;

/** Kept on the phone, for a start with no signal. */
export const useClockSkew = createDeviceStore("clockSkew", { skewMs: 0 });

export function noteServerTime(iso: string) {
  const skewMs = Date.parse(iso) - Date.now();
  if (Math.abs(skewMs - useClockSkew.getState().skewMs) > TOLERANCE_MS) useClockSkew.setState({ skewMs });
}

/** The server's time in milliseconds. */
export function serverNow(): number {
  return Date.now() + useClockSkew.getState().skewMs;
}
