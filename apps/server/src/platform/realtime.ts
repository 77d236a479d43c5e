import {
  clientEvents,
  languageOf,
  serverEvents,
  type ClientEventName,
  type Language,
  type ServerEventName,
} from "@nightlife/contract";
import type { Socket } from "socket.io";
import { z } from "zod";
import type { Authenticator } from "./feature";
import { asRefusal, parseInput } from "./http/errors";
import { serialise } from "./http/serialise";
import { refuse } from "./refusal";
import { scopeOf, type Platform, type Scope, type Work } from "./scope";
import type { Viewer } from "./viewer";

/** Every socket is in its person's room, so whoever may hear something is decided as it is sent. */
export const userRoom = (userId: string) => `user:${userId}`;
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;

type Served<Name extends ServerEventName> = z.output<(typeof serverEvents)[Name]>;

export function emitNow<Name extends ServerEventName>(
  { io }: Platform,
  rooms: string[],
  name: Name,
  payload: Served<Name>,
) {
  // Socket.IO takes no rooms to mean everyone.
  if (rooms.length > 0) io.to(rooms).emit(name, JSON.parse(serialise(serverEvents[name], payload)));
}

/** Announces something once the transaction has committed. */
export function emit<Name extends ServerEventName>(work: Work, rooms: string[], name: Name, payload: Served<Name>) {
  work.afterCommit(() => emitNow(work.platform, rooms, name, payload));
}

export function disconnect(work: Work, room: string): void {
  work.afterCommit(() => work.platform.io.in(room).disconnectSockets(true));
}

/** Puts the socket in exactly these rooms, of those that start with `prefix`. */
export async function watchOnly(socket: Socket, prefix: string, rooms: string[]): Promise<void> {
  for (const room of [...socket.rooms]) if (room.startsWith(prefix)) await socket.leave(room);
  await socket.join(rooms);
}

type Shape<Name extends ClientEventName> = (typeof clientEvents)[Name];
type SocketCall<Payload> = { viewer: Viewer; language: Language; socket: Socket; payload: Payload };
export type SocketHandler = {
  name: ClientEventName;
  handle(scope: Scope, call: SocketCall<unknown>): Promise<unknown>;
};

export function onSocket<Name extends ClientEventName>(
  name: Name,
  handle: (
    scope: Scope,
    call: SocketCall<z.output<Shape<Name>["payload"]>>,
  ) => Promise<z.output<Shape<Name>["answer"]>>,
): SocketHandler {
  return { name, handle };
}

const EVENTS_PER_WINDOW = 200;
const WINDOW_MS = 10_000;

function eventAllowance() {
  let window = { endsAt: 0, used: 0 };
  return () => {
    if (Date.now() >= window.endsAt) window = { endsAt: Date.now() + WINDOW_MS, used: 0 };
    if (++window.used > EVENTS_PER_WINDOW) refuse("rate_limited");
  };
}

export function serveSockets(platform: Platform, authenticator: Authenticator, handlers: SocketHandler[]): void {
  platform.io.use((socket, next) => {
    authenticator.byToken(platform, String(socket.handshake.auth.token)).then(
      (viewer) => {
        socket.data = { userId: viewer.id, sessionId: viewer.sessionId };
        next();
      },
      (error: unknown) => next(new Error(asRefusal(error, platform.log).code)),
    );
  });

  platform.io.on("connection", (socket) => {
    const { userId, sessionId } = socket.data as { userId: string; sessionId: string };
    const language = languageOf(String(socket.handshake.auth.language ?? socket.handshake.headers["accept-language"]));
    const spendAllowance = eventAllowance();
    void socket.join([userRoom(userId), sessionRoom(sessionId)]);

    async function answer({ name, handle }: SocketHandler, given: unknown) {
      try {
        spendAllowance();
        const shape: { payload: z.ZodType; answer: z.ZodType } = clientEvents[name];
        const payload = parseInput(shape.payload, given ?? {}, language);
        const viewer = await authenticator.bySession(platform, sessionId);
        return z.encode(shape.answer, await handle(scopeOf(platform), { viewer, language, socket, payload }));
      } catch (error) {
        return { error: asRefusal(error, platform.log).describe(language) };
      }
    }

    // In turn, so that two messages typed quickly keep their order.
    let previous: Promise<unknown> = Promise.resolve();
    socket.onAny((name: unknown, ...args: unknown[]) => {
      const acknowledge = typeof args.at(-1) === "function" ? (args.pop() as (answer: unknown) => void) : undefined;
      const handler = handlers.find((candidate) => candidate.name === name);
      if (handler) previous = previous.then(() => answer(handler, args[0])).then(acknowledge);
    });
  });
}
