import type { IncomingHttpHeaders } from "node:http";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { Webhook } from "standardwebhooks";
import { request } from "undici";
import { newId } from "./ids";
import { refuse } from "./refusal";

const TIMEOUT_MS = 10_000;

/** The three Standard Webhooks fields for a payload. */
export function signatureFor(secret: string, payload: string, messageId: string, at = new Date()) {
  return {
    "webhook-id": messageId,
    "webhook-timestamp": String(Math.floor(at.getTime() / 1000)),
    "webhook-signature": new Webhook(secret).sign(messageId, at, payload),
  };
}

/** Posts signed JSON and gives the JSON answer, if there is one. Anything but 2xx throws. Never call it inside a transaction. */
export async function postSigned(url: string, secret: string, message: object, messageId = newId()): Promise<unknown> {
  const payload = JSON.stringify(message);
  const { statusCode, body } = await request(url, {
    method: "POST",
    headers: { "content-type": "application/json", ...signatureFor(secret, payload, messageId) },
    body: payload,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const answer = await body.text();
  if (statusCode >= 300) throw new Error(`${new URL(url).pathname} answered ${statusCode}`);
  try {
    return JSON.parse(answer);
  } catch {
    // A bare "OK" is success too.
    return undefined;
  }
}

function verify(secret: string, payload: string, headers: IncomingHttpHeaders): unknown {
  try {
    return new Webhook(secret).verify(payload, headers as Record<string, string>);
  } catch {
    return refuse("unauthenticated");
  }
}

/** Makes every route of this Fastify scope take only signed JSON. The signature covers the bytes as sent. */
export function acceptOnlySigned(scope: FastifyInstance, secret: string): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser("*", { parseAs: "string" }, async (_request: FastifyRequest, payload: string) => payload);
  scope.addHook("preValidation", async (request) => {
    request.body = verify(secret, String(request.body ?? ""), request.headers);
  });
}
