import { errorBody, type ClientEventAnswer, type ClientEventName, type ClientEventPayload } from "@nightlife/contract";
import { io } from "socket.io-client";
import { SERVER_URL } from "../../constants/environment";
import { CALL_TIMEOUT_MS, PROBE_INTERVAL_MS } from "../../constants/timing";
import { refreshEverything } from "../api/cache";
import { CallError } from "../api/CallError";
import { probeServer, useConnectivity } from "../api/connectivity";
import { accessToken } from "../api/session";
import { onReturn } from "../device/foreground";
import { currentLanguage } from "../i18n/language";

let sentToken: string | undefined;
let refusedToken: string | undefined;

export const socket = io(SERVER_URL, {
  autoConnect: false,
  transports: ["websocket"],
  reconnectionDelay: 500,
  reconnectionDelayMax: 8_000,
  auth: (send) =>
    void accessToken(refusedToken)
      .catch(() => undefined)
      .then((token) => send({ token: (sentToken = token), language: currentLanguage() })),
});

/** Sends an event and resolves to its acknowledgement. Nothing is buffered: with no connection it fails at once. */
export async function emit<Name extends ClientEventName>(
  name: Name,
  payload: ClientEventPayload<Name>,
): Promise<ClientEventAnswer<Name>> {
  if (!socket.connected) throw CallError.local("unreachable");
  const answer: unknown = await socket
    .timeout(CALL_TIMEOUT_MS)
    .emitWithAck<string>(name, payload)
    .catch(() => Promise.reject(CallError.local(socket.connected ? "timeout" : "unreachable")));
  const refusal = errorBody.safeParse(answer);
  if (refusal.success) throw CallError.fromBody(refusal.data);
  return answer as ClientEventAnswer<Name>;
}

/** Keeps the socket connected until the returned function is called. */
export function holdSocketOpen() {
  let failures = 0;
  let interrupted = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a lost connection by itself, but not one that the server refused or closed.
  const onLost = () => {
    interrupted = true;
    if (socket.active) return;
    clearTimeout(retry);
    retry = setTimeout(() => socket.connect(), Math.min(failures++, 10) * PROBE_INTERVAL_MS);
  };
  const onRefused = (error: Error) => {
    if (error.message === "unauthenticated") refusedToken = sentToken;
    onLost();
  };
  const onDisconnect = () => {
    if (socket.active) void probeServer();
    onLost();
  };
  const onConnect = () => {
    failures = 0;
    if (interrupted) void refreshEverything();
  };

  socket.on("connect", onConnect).on("connect_error", onRefused).on("disconnect", onDisconnect).connect();
  const reconnect = () => void socket.disconnect().connect();
  // Being back online cuts the backoff short.
  const unsubscribe = useConnectivity.subscribe(({ online }) => {
    if (online && !socket.connected) reconnect();
  });
  // A suspended app's connection dies unnoticed, and would pass for a live one until its next ping is overdue.
  const stopWatching = onReturn(reconnect);

  return () => {
    unsubscribe();
    stopWatching();
    clearTimeout(retry);
    socket.off("connect", onConnect).off("connect_error", onRefused).off("disconnect", onDisconnect).disconnect();
  };
}
