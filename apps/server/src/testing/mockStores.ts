import { generateKeyPairSync } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import formBody from "@fastify/formbody";
import Fastify from "fastify";
import { jwtVerify, SignJWT } from "jose";
import { afterAll } from "vitest";

const APP_ID = "com.example.nightlife";
const APPLE_STATUS = { active: 1, retrying: 3, grace: 4, refunded: 5 };
const GOOGLE_STATE = { active: "ACTIVE", retrying: "ON_HOLD", grace: "IN_GRACE_PERIOD", refunded: "EXPIRED" };

/** Our own stand-ins for both stores' server APIs, on loopback. They check the server's credentials. */
export async function startMockStores() {
  const apple = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const google = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const sign = (payload) => new SignJWT(payload).setProtectedHeader({ alg: "ES256" }).sign(apple.privateKey);
  const purchases = new Map();
  const app = Fastify();
  await app.register(formBody);

  app.get("/:environment/inApps/v1/subscriptions/:id", async ({ params, headers }, reply) => {
    const expected = { issuer: "issuer", audience: "appstoreconnect-v1", maxTokenAge: "1h" };
    const token = await jwtVerify(headers.authorization.replace("Bearer ", ""), apple.publicKey, expected);
    if (token.protectedHeader.kid !== "KEY" || token.payload.bid !== APP_ID) return reply.status(401).send();
    const purchase = purchases.get(params.id);
    if (!purchase || Boolean(purchase.sandbox) !== (params.environment === "sandbox"))
      return reply.status(404).send({ errorCode: 4040010 });
    if (purchase.outage) return reply.status(500).send({ errorCode: 5000000 });
    const { state, productId, accountId, until } = purchase;
    const inGrace = state === "grace";
    const last = {
      status: APPLE_STATUS[state],
      originalTransactionId: params.id,
      signedTransactionInfo: await sign({
        bundleId: APP_ID,
        productId,
        appAccountToken: accountId,
        expiresDate: inGrace ? Date.now() : until,
      }),
      signedRenewalInfo: await sign({ autoRenewStatus: 1, gracePeriodExpiresDate: inGrace ? until : undefined }),
    };
    return { bundleId: APP_ID, data: [{ subscriptionGroupIdentifier: "1", lastTransactions: [last] }] };
  });

  app.post("/token", async ({ body }, reply) => {
    const expected = { issuer: "server@example.com", audience: `${url}/token` };
    const { payload } = await jwtVerify(body.assertion, google.publicKey, expected);
    if (!payload.scope.endsWith("/androidpublisher") || !body.grant_type.endsWith(":jwt-bearer"))
      return reply.status(400).send({ error: "invalid_grant" });
    return { access_token: "granted", expires_in: 3600, token_type: "Bearer" };
  });

  app.get(`/androidpublisher/v3/applications/${APP_ID}/purchases/subscriptionsv2/tokens/:id`, (request, reply) => {
    const purchase = purchases.get(request.params.id);
    if (request.headers.authorization !== "Bearer granted") return reply.status(401).send();
    if (!purchase || purchase.outage) return reply.status(purchase ? 503 : 400).send();
    const { state, productId, accountId, until } = purchase;
    return {
      subscriptionState: `SUBSCRIPTION_STATE_${GOOGLE_STATE[state]}`,
      externalAccountIdentifiers: { obfuscatedExternalAccountId: accountId },
      lineItems: [{ productId, expiryTime: new Date(until), autoRenewingPlan: { autoRenewEnabled: true } }],
    };
  });

  async function notificationOf({ store, reference }) {
    if (store === "google") {
      const json = JSON.stringify({ subscriptionNotification: { purchaseToken: reference } });
      return { message: { data: Buffer.from(json).toString("base64") } };
    }
    const signedTransactionInfo = await sign({ originalTransactionId: reference });
    return { signedPayload: await sign({ data: { signedTransactionInfo } }) };
  }

  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  const folder = await mkdtemp(join(tmpdir(), "nightlife-stores-"));
  afterAll(() => Promise.all([app.close(), rm(folder, { recursive: true })]));
  const env = {
    APPLE_BUNDLE_ID: APP_ID,
    APPLE_ISSUER_ID: "issuer",
    APPLE_KEY_ID: "KEY",
    APPLE_KEY_FILE: join(folder, "apple.p8"),
    APPLE_API_URL: `${url}/production`,
    APPLE_SANDBOX_API_URL: `${url}/sandbox`,
    GOOGLE_PACKAGE_NAME: APP_ID,
    GOOGLE_KEY_FILE: join(folder, "google.json"),
    GOOGLE_API_URL: url,
    GOOGLE_TOKEN_URL: `${url}/token`,
  };
  const pemOf = ({ privateKey }) => privateKey.export({ type: "pkcs8", format: "pem" });
  await writeFile(env.APPLE_KEY_FILE, pemOf(apple));
  await writeFile(
    env.GOOGLE_KEY_FILE,
    JSON.stringify({ client_email: "server@example.com", private_key: pemOf(google) }),
  );
  return { env, purchases, notificationOf };
}
