import type { ServerEventName, ServerEventPayload } from "@nightlife/contract";
import { useEffect, useEffectEvent } from "react";
import { socket } from "../services/realtime/socket";

export function useSocketEvent<Name extends ServerEventName>(
  name: Name,
  handle: (payload: ServerEventPayload<Name>) => void,
) {
  const onEvent = useEffectEvent(handle);
  useEffect(() => {
    const listener = (payload: ServerEventPayload<Name>) => onEvent(payload);
    socket.on<string>(name, listener);
    return () => void socket.off<string>(name, listener);
  }, [name]);
}
