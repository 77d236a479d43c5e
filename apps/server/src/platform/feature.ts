import type { FastifyInstance } from "fastify";
import type { Endpoint } from "./http/endpoints";
import type { SocketHandler } from "./realtime";
import type { Platform } from "./scope";
import type { Provision } from "./slots";
import type { Sweep } from "./sweeps";
import type { Viewer } from "./viewer";

/** Everything that a folder under `features/` adds to the server. */
export type Feature = {
  /** SQL by name. Names sort into the order that they run in. One that has been released is never edited. */
  migrations?: Record<string, string>;
  endpoints?: Endpoint[];
  sockets?: SocketHandler[];
  /** Sweeps and jobs. */
  sweeps?: Sweep[];
  /** Listeners to signals, and whatever else plugs into another feature's slot. */
  provides?: Provision[];
  /** Pages and whatever else is not a route of the contract, in a Fastify scope of its own. */
  mount?(app: FastifyInstance, platform: Platform): Promise<void> | void;
};

/** Both refuse when the sign-in has ended. */
export type Authenticator = {
  byToken(platform: Platform, accessToken: string): Promise<Viewer>;
  bySession(platform: Platform, sessionId: string): Promise<Viewer>;
};
