import { api } from "@nightlife/contract";
import axios from "axios";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { create } from "zustand";
import { SERVER_URL } from "../../constants/environment";
import { CALL_TIMEOUT_MS, PROBE_INTERVAL_MS } from "../../constants/timing";

export const useConnectivity = create(() => ({ online: true }));

let watching = false;
let probing: Promise<void> | undefined;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

export function setOnline(online: boolean) {
  if (online !== useConnectivity.getState().online) useConnectivity.setState({ online });
  clearTimeout(nextProbe);
  if (!online && watching) nextProbe = setTimeout(probeServer, PROBE_INTERVAL_MS);
}

/** One lost call doesn't mean that the server is gone, so this asks it directly. */
export function probeServer(): Promise<void> {
  probing ??= axios
    .get(SERVER_URL + api.getServerInfo.path, { timeout: CALL_TIMEOUT_MS, validateStatus: (status) => status < 500 })
    .then(
      () => setOnline(true),
      () => setOnline(false),
    )
    .finally(() => (probing = undefined));
  return probing;
}

export function watchConnectivity() {
  watching = true;
  const update = ({ isConnected }: NetworkState) => (isConnected === false ? setOnline(false) : void probeServer());
  const subscription = addNetworkStateListener(update);
  void getNetworkStateAsync().then(update);
  return () => {
    watching = false;
    clearTimeout(nextProbe);
    subscription.remove();
  };
}
