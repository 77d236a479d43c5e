import type { z } from "zod";

export const clientEvents = {};
export const serverEvents = {} as Record<string, z.ZodType>;

export type ClientEventName = keyof typeof clientEvents;
export type ClientEventPayload<Name extends ClientEventName> = z.input<(typeof clientEvents)[Name]["payload"]>;
export type ClientEventAnswer<Name extends ClientEventName> = z.input<(typeof clientEvents)[Name]["answer"]>;
export type ServerEventName = keyof typeof serverEvents;
export type ServerEventPayload<Name extends ServerEventName> = z.input<(typeof serverEvents)[Name]>;
