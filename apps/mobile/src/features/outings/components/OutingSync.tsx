import { useSocketEvent } from "../../../hooks/useSocketEvent";
import { refreshOuting } from "../services/outings.service";

export function OutingSync() {
  useSocketEvent("outing:changed", ({ outingId }) => refreshOuting(outingId));
  return null;
}
