import { api } from "@nightlife/contract";
import { usePagedRead, useSocketEvent } from "../../../hooks";
import { refresh } from "../../../services";
import { useDebouncedCallback } from "use-debounce";

// A busy bill changes its outing many times a minute.
const QUIET_MS = 1_000;

/** Keeps my bookings on the phone, so that a pass that was never opened still shows at a door with no signal. */
export function PassKeeper() {
  usePagedRead(api.listMyBookings);
  useSocketEvent(
    "outing:changed",
    useDebouncedCallback(() => void refresh(api.listMyBookings), QUIET_MS),
  );
  return null;
}
