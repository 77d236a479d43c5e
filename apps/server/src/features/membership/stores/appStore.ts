import type { KeyObject } from "node:crypto";
import { planOfProductId } from "@nightlife/contract";
import { decodeJwt, SignJWT } from "jose";
import { z } from "zod";
import { askStore, type Entitlement, type Store } from "./store";

type AppStoreSettings = {
  bundleId: string;
  issuerId: string;
  keyId: string;
  key: KeyObject;
  url: string;
  sandboxUrl: string;
};

const ACTIVE = 1;
const GRACE_PERIOD = 4;
const NO_SUCH_TRANSACTION = [400, 404];

/** Signatures are not checked: answers come from Apple over TLS, and a notification is only a hint. */
const signed = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess((jws) => decodeJwt(String(jws)), z.object(shape));

const lastTransaction = z.object({
  status: z.number(),
  originalTransactionId: z.string(),
  signedTransactionInfo: signed({
    bundleId: z.string(),
    productId: z.string(),
    expiresDate: z.number(),
    appAccountToken: z.string().optional(),
  }),
  signedRenewalInfo: signed({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() }),
});
const statuses = z.object({ data: z.array(z.object({ lastTransactions: z.array(lastTransaction) })) });

const notification = z.object({
  signedPayload: signed({
    data: z.object({ signedTransactionInfo: signed({ originalTransactionId: z.string() }).optional() }).optional(),
  }),
});

function entitlementsOf(last: z.output<typeof lastTransaction>, now: Date): Entitlement[] {
  const { status, signedTransactionInfo: transaction, signedRenewalInfo: renewal } = last;
  const plan = planOfProductId(transaction.productId);
  if (!plan) return [];
  const end = (status === GRACE_PERIOD && renewal.gracePeriodExpiresDate) || transaction.expiresDate;
  const entitled = status === ACTIVE || status === GRACE_PERIOD;
  return [
    {
      reference: last.originalTransactionId,
      plan,
      expiresAt: new Date(entitled ? end : Math.min(end, now.getTime())),
      willRenew: entitled && renewal.autoRenewStatus === 1,
      accountId: transaction.appAccountToken,
    },
  ];
}

/** The App Store Server API's "Get All Subscription Statuses", and App Store Server Notifications version 2. */
export function appStore({ bundleId, issuerId, keyId, key, url, sandboxUrl }: AppStoreSettings): Store {
  async function fetchStatuses(transactionId: string) {
    const token = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: "ES256", kid: keyId, typ: "JWT" })
      .setIssuer(issuerId)
      .setAudience("appstoreconnect-v1")
      .setIssuedAt()
      .setExpirationTime("5m")
      .sign(key);
    const ask = (base: string) =>
      askStore(`${base}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`, {
        headers: { authorization: `Bearer ${token}` },
      });

    // Testers and App Review buy in the sandbox, and production can answer 401 until the app's first release.
    const production = await ask(url);
    const replies = [401, 404].includes(production.status) ? [production, await ask(sandboxUrl)] : [production];
    const found = replies.find(({ answer }) => answer);
    if (found) return statuses.parse(found.answer).data;
    const failed = replies.find(({ status }) => !NO_SUCH_TRANSACTION.includes(status));
    if (failed) throw new Error(`The App Store answered ${failed.status}`);
    return [];
  }

  return {
    async lookUp(transactionId, now) {
      const entitlements = (await fetchStatuses(transactionId))
        .flatMap((group) => group.lastTransactions)
        .filter((last) => last.signedTransactionInfo.bundleId === bundleId)
        .flatMap((last) => entitlementsOf(last, now))
        .sort((a, b) => b.expiresAt.getTime() - a.expiresAt.getTime());
      return entitlements.find(({ reference }) => reference === transactionId) ?? entitlements[0];
    },
    referenceIn: (body) => notification.parse(body).signedPayload.data?.signedTransactionInfo?.originalTransactionId,
  };
}
