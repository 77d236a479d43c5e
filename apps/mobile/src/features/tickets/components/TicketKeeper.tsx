import { useOnConnected } from "../../../hooks/useOnConnected";
import { useSocketEvent } from "../../../hooks/useSocketEvent";
import { useMyTickets } from "../hooks/useMyTickets";

/** Caches tickets as soon as they are bought, so that they show at a door with no signal. */
export function TicketKeeper() {
  const { refetch } = useMyTickets();
  useOnConnected(() => void refetch({ cancelRefetch: false }));
  useSocketEvent("order:changed", ({ state }) => {
    if (state === "paid" || state === "refunded") void refetch();
  });
  return null;
}
