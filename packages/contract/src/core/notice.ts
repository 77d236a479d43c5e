import { z } from "zod";
import { id } from "./fields";

/** The screen that a notice or a push notification opens. */
export const destination = z.object({
  screen: z.enum(["outing", "bill", "request", "thread", "event", "map", "table", "orders", "tickets", "coupons"]),
  /** An outing's id for outing, bill and table; an event's for event and map. */
  id: id.optional(),
});
export type Destination = z.infer<typeof destination>;

/** Something that the product says, kept as a key so that each reader gets it in their own language. */
export const notice = z.object({
  key: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
  opens: destination.optional(),
});
export type Notice = z.infer<typeof notice>;
