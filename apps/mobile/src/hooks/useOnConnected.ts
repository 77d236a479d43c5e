import { useEffect, useEffectEvent } from "react";
import { socket } from "../services/realtime/socket";

/** Runs now if the socket is connected, after each reconnect, and when `key` changes: join rooms and catch up here. */
export function useOnConnected(run: () => void, key?: string) {
  const onConnected = useEffectEvent(run);
  useEffect(() => {
    const listener = () => onConnected();
    if (socket.connected) listener();
    socket.on("connect", listener);
    return () => void socket.off("connect", listener);
  }, [key]);
}
