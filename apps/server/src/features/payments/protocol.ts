import { limits, token } from "@nightlife/contract";
import { z } from "zod";

// The payment half of the gateway protocol. docs/gateway.md describes it.

const reference = token().min(1);
const amountFen = z
  .int()
  .positive()
  .max(limits.amountFen * limits.seatsPerHold);

/** Signed into the link that the buyer opens, so that making an order never waits on the provider. */
export const payLinkPayload = z.object({
  providerRef: reference,
  amountFen,
  description: z.string(),
  expiresAt: z.string(),
  returnUrl: z.string(),
});
export type PayLinkPayload = z.infer<typeof payLinkPayload>;

export const charge = z.object({ providerRef: reference, chargeRef: reference, amountFen });
export type Charge = z.infer<typeof charge>;

export const callback = z.discriminatedUnion("outcome", [
  charge.extend({ outcome: z.literal("paid") }),
  z.object({ outcome: z.enum(["failed", "cancelled"]), providerRef: reference }),
]);
export type Callback = z.infer<typeof callback>;
export const CALLBACK_PATH = "/gateway/payments";

export const statusQuery = z.object({ providerRefs: z.array(reference) });
export const statusAnswer = z.object({ charges: z.array(charge) });

export const refundOrder = z.object({ refundRef: reference, chargeRef: reference, amountFen });

export const statementQuery = z.object({ cursor: z.string().nullable() });
export const statementPage = z.object({
  entries: z.array(z.object({ type: z.enum(["charge", "refund"]), ref: reference, providerRef: reference, amountFen })),
  nextCursor: z.string().nullable(),
});
export type StatementEntry = z.infer<typeof statementPage>["entries"][number];
