import { useConnectivity } from "../services/api/connectivity";

/** False while the phone has no network or the server can't be reached. It recovers by itself. */
export function useOnline(): boolean {
  return useConnectivity(({ online }) => online);
}
