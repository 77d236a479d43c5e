import type { KeyObject } from "node:crypto";
import { planOfProductId } from "@nightlife/contract";
import { SignJWT } from "jose";
import { z } from "zod";
import { askStore, type Store } from "./store";

type GooglePlaySettings = { packageName: string; email: string; key: KeyObject; url: string; tokenUrl: string };

// A cancelled subscription runs to the end of what was paid for. A revoked one is reported as expired.
const ENTITLED = ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"].map((state) => `SUBSCRIPTION_STATE_${state}`);
const NO_SUCH_PURCHASE = [400, 404, 410];
const TOKEN_MARGIN_SECONDS = 60;

const accessGrant = z.object({ access_token: z.string(), expires_in: z.number() });

const subscriptionPurchase = z.object({
  subscriptionState: z.string(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().nullish() }).nullish(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().nullish(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().nullish() }).nullish(),
    }),
  ),
});

const aboutPurchase = z.object({ purchaseToken: z.string() }).optional();
const developerNotification = z.object({
  subscriptionNotification: aboutPurchase,
  voidedPurchaseNotification: aboutPurchase,
});
const pushedMessage = z.object({ message: z.object({ data: z.string() }) });

/** The Google Play Developer API's `purchases.subscriptionsv2.get`, and real-time developer notifications. */
export function googlePlay({ packageName, email, key, url, tokenUrl }: GooglePlaySettings): Store {
  let access = { token: "", until: 0 };

  async function accessToken() {
    if (Date.now() < access.until) return access.token;
    const assertion = await new SignJWT({ scope: "https://www.googleapis.com/auth/androidpublisher" })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuer(email)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime("5m")
      .sign(key);
    const { status, answer } = await askStore(tokenUrl, {
      method: "POST",
      headers: { "content-type": "application/x-www-form-urlencoded" },
      body: new URLSearchParams({ grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer", assertion }).toString(),
    });
    if (!answer) throw new Error(`Google's token service answered ${status}`);
    const grant = accessGrant.parse(answer);
    access = { token: grant.access_token, until: Date.now() + (grant.expires_in - TOKEN_MARGIN_SECONDS) * 1000 };
    return access.token;
  }

  return {
    async lookUp(reference, now) {
      const { status, answer } = await askStore(
        `${url}/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens/${encodeURIComponent(reference)}`,
        { headers: { authorization: `Bearer ${await accessToken()}` } },
      );
      if (NO_SUCH_PURCHASE.includes(status)) return undefined;
      if (status === 401) access.until = 0;
      if (!answer) throw new Error(`Google Play answered ${status}`);

      const { subscriptionState, externalAccountIdentifiers, lineItems } = subscriptionPurchase.parse(answer);
      const entitled = ENTITLED.includes(subscriptionState);
      for (const { productId, expiryTime, autoRenewingPlan } of lineItems) {
        const plan = planOfProductId(productId);
        if (!plan || !expiryTime) continue;
        return {
          reference,
          plan,
          expiresAt: new Date(Math.min(Date.parse(expiryTime), entitled ? Infinity : now.getTime())),
          willRenew: entitled && autoRenewingPlan?.autoRenewEnabled === true,
          accountId: externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
        };
      }
      return undefined;
    },
    referenceIn(body) {
      const json = Buffer.from(pushedMessage.parse(body).message.data, "base64").toString();
      const { subscriptionNotification, voidedPurchaseNotification } = developerNotification.parse(JSON.parse(json));
      return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken;
    },
  };
}
