import type { MembershipPlan } from "@nightlife/contract";
import { request } from "undici";

export type StoreName = "apple" | "google";

/** What a store says about one subscription now. */
export type Entitlement = {
  reference: string;
  plan: MembershipPlan;
  expiresAt: Date;
  willRenew: boolean;
  /** The account that the app named when it was bought. */
  accountId?: string;
};

export type Store = {
  /** Gives nothing for what is not a paid membership of this app, and throws when the store can't say. */
  lookUp(reference: string, now: Date): Promise<Entitlement | undefined>;
  /** The purchase that a notification is about. Nothing else in it is believed. */
  referenceIn(notification: unknown): string | undefined;
};

// Two calls in a row still end before the app stops waiting.
const TIMEOUT_MS = 7_000;

export async function askStore(url: string, options: Parameters<typeof request>[1]) {
  const { statusCode, body } = await request(url, { ...options, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (statusCode === 200) return { status: statusCode, answer: await body.json() };
  await body.dump();
  return { status: statusCode };
}
