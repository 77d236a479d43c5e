import { createPrivateKey, type KeyObject } from "node:crypto";
import { readFileSync } from "node:fs";
import { z } from "zod";
import type { Config } from "../../../platform/config";
import { readAddress, readTogether } from "../../../platform/featureSettings";
import { StartupError } from "../../../platform/startupError";
import { appStore } from "./appStore";
import { googlePlay } from "./googlePlay";
import type { Store, StoreName } from "./store";

type Env = Config["env"];
type Stores = Record<StoreName, Store | undefined>;

const serviceAccount = z.object({ client_email: z.string(), private_key: z.string() });

const baseUrl = (env: Env, name: string, standard: string) => readAddress(env, name)?.replace(/\/+$/, "") ?? standard;

function readKeyFile<Value>(setting: string, path: string, expected: string, parse: (text: string) => Value): Value {
  try {
    return parse(readFileSync(path, "utf8"));
  } catch {
    throw new StartupError(`${setting} must name a readable file that holds ${expected}. ${path} is not one.`);
  }
}

function privateKey(pem: string, type: "ec" | "rsa"): KeyObject {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType !== type) throw new Error(`Not an ${type} key`);
  return key;
}

function appleFrom(env: Env) {
  const given = readTogether(env, ["APPLE_BUNDLE_ID", "APPLE_ISSUER_ID", "APPLE_KEY_ID", "APPLE_KEY_FILE"]);
  if (!given) return undefined;
  return appStore({
    bundleId: given.APPLE_BUNDLE_ID,
    issuerId: given.APPLE_ISSUER_ID,
    keyId: given.APPLE_KEY_ID,
    key: readKeyFile("APPLE_KEY_FILE", given.APPLE_KEY_FILE, "an In-App Purchase key (.p8)", (pem) =>
      privateKey(pem, "ec"),
    ),
    url: baseUrl(env, "APPLE_API_URL", "https://api.storekit.apple.com"),
    sandboxUrl: baseUrl(env, "APPLE_SANDBOX_API_URL", "https://api.storekit-sandbox.apple.com"),
  });
}

function googleFrom(env: Env) {
  const given = readTogether(env, ["GOOGLE_PACKAGE_NAME", "GOOGLE_KEY_FILE"]);
  if (!given) return undefined;
  return googlePlay({
    packageName: given.GOOGLE_PACKAGE_NAME,
    ...readKeyFile("GOOGLE_KEY_FILE", given.GOOGLE_KEY_FILE, "a service account's JSON key", (json) => {
      const account = serviceAccount.parse(JSON.parse(json));
      return { email: account.client_email, key: privateKey(account.private_key, "rsa") };
    }),
    url: baseUrl(env, "GOOGLE_API_URL", "https://androidpublisher.googleapis.com"),
    tokenUrl: baseUrl(env, "GOOGLE_TOKEN_URL", "https://oauth2.googleapis.com/token"),
  });
}

const opened = new WeakMap<Env, Stores>();

/** The stores that the operator has set up. */
export function storesOf(env: Env): Stores {
  const stores = opened.get(env) ?? { apple: appleFrom(env), google: googleFrom(env) };
  opened.set(env, stores);
  return stores;
}
