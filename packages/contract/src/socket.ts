import type { z } from "zod";
import { billServerEvents } from "./features/bills";
import { bookingClientEvents, bookingServerEvents } from "./features/bookings";
import { chatClientEvents, chatServerEvents } from "./features/chat";
import { outingClientEvents, outingServerEvents } from "./features/outings";
import { paymentServerEvents } from "./features/payments";

/** What a client emits. Each is acknowledged with its `answer`, or with an `ErrorBody`. */
export const clientEvents = { ...bookingClientEvents, ...chatClientEvents, ...outingClientEvents };

export const serverEvents = {
  ...billServerEvents,
  ...bookingServerEvents,
  ...chatServerEvents,
  ...outingServerEvents,
  ...paymentServerEvents,
};

export type ClientEventName = keyof typeof clientEvents;
export type ClientEventPayload<Name extends ClientEventName> = z.input<(typeof clientEvents)[Name]["payload"]>;
export type ClientEventAnswer<Name extends ClientEventName> = z.input<(typeof clientEvents)[Name]["answer"]>;
export type ServerEventName = keyof typeof serverEvents;
export type ServerEventPayload<Name extends ServerEventName> = z.input<(typeof serverEvents)[Name]>;
