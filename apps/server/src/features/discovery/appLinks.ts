import type { FastifyInstance } from "fastify";
import type { Config } from "../../platform/config";
import { StartupError } from "../../platform/startupError";

function fingerprintsOf(setting: string): string[] {
  return setting.split(",").map((typed) => {
    const digits = typed.replace(/[\s:]/g, "").toUpperCase();
    if (!/^[0-9A-F]{64}$/.test(digits))
      throw new StartupError("ANDROID_CERT_SHA256 takes SHA-256 fingerprints of 64 hex digits, separated by commas.");
    return digits.replace(/(..)(?!$)/g, "$1:");
  });
}

/** The files by which iOS and Android let the app open `/i/…` links. Each is served once its setting is given. */
export function serveAppLinks(
  app: FastifyInstance,
  { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Config["env"],
): void {
  if ((APPLE_TEAM_ID || ANDROID_CERT_SHA256) && !APP_ID)
    throw new StartupError("APPLE_TEAM_ID and ANDROID_CERT_SHA256 need APP_ID, the one that the app was built with.");

  if (APPLE_TEAM_ID) {
    const details = [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ "/": "/i/*" }] }];
    app.get("/.well-known/apple-app-site-association", async () => ({ applinks: { details } }));
  }
  if (ANDROID_CERT_SHA256) {
    const target = {
      namespace: "android_app",
      package_name: APP_ID,
      sha256_cert_fingerprints: fingerprintsOf(ANDROID_CERT_SHA256),
    };
    app.get("/.well-known/assetlinks.json", async () => [
      { relation: ["delegate_permission/common.handle_all_urls"], target },
    ]);
  }
}
