import { io } from "socket.io-client";

/** Connects as someone. `heard(name)` lists the payloads that have arrived, and `emit` answers the acknowledgement. */
export async function connectSocket(url, { token }) {
  const socket = io(url, { auth: { token }, transports: ["websocket"], reconnection: false, forceNew: true });
  const log = [];
  socket.onAny((name, payload) => log.push({ name, payload }));
  await new Promise((resolve, reject) => socket.once("connect", resolve).once("connect_error", reject));
  return {
    socket,
    emit: (name, payload) => socket.emitWithAck(name, payload),
    heard: (name) => log.filter((entry) => entry.name === name).map(({ payload }) => payload),
  };
}
