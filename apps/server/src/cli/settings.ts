import { resolve } from "node:path";
import { z } from "zod";
import type { Config } from "../platform/config";
import { StartupError } from "../platform/startupError";
import { webDir } from "./paths";

const SECRET_BYTES = 32;
const MIN_DISTINCT = 12;
const HOW_TO = "Make one with: openssl rand -base64 32";

const given = z.string({ error: "is not set." });
const isVaried = (bytes: Buffer) => new Set(bytes).size >= MIN_DISTINCT;
const isLoopback = ({ hostname }: URL) => ["localhost", "127.0.0.1", "[::1]"].includes(hostname);

const secureUrl = given
  .pipe(z.url({ protocol: /^https?$/, error: "is not an http or https URL.", abort: true }))
  .refine((url) => url.startsWith("https:") || isLoopback(new URL(url)), "must be https, unless it is on this machine.")
  .transform((url) => url.replace(/\/+$/, ""));

const secret = given.refine(
  (text) => text.length >= SECRET_BYTES && isVaried(Buffer.from(text)),
  `is too weak. ${HOW_TO}`,
);

const signingKey = given.refine((key) => {
  const base64 = key.replace(/^whsec_/, "");
  const bytes = Buffer.from(base64, "base64");
  return z.base64().safeParse(base64).success && bytes.length >= 24 && isVaried(bytes);
}, `must be at least 24 random bytes in base64. ${HOW_TO}`);

const count = (min: number, max: number) =>
  z.coerce
    .number({ error: "is not a number." })
    .int("is not a whole number.")
    .min(min, `is below ${min}.`)
    .max(max, `is above ${max}.`);

const proxy = z.union([z.enum(["loopback", "linklocal", "uniquelocal"]), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxies = given.refine(
  (list) => list.split(",").every((entry) => proxy.safeParse(entry.trim()).success),
  "must list addresses or ranges, such as loopback,10.0.0.0/8.",
);

export const storageSettings = z.object({
  DATABASE_URL: given.regex(/^postgres(ql)?:\/\//, "must start with postgres://."),
  MEDIA_DIR: given.transform((folder) => resolve(folder)),
});

/** For trying an operator's own gateway with the demo's clock, in place of the sandbox. */
export const demoGatewaySettings = z
  .object({ DEMO_GATEWAY_URL: secureUrl, DEMO_GATEWAY_SECRET: signingKey })
  .transform(({ DEMO_GATEWAY_URL: url, DEMO_GATEWAY_SECRET: secret }) => ({ url, secret }));

const serverSettings = storageSettings.extend({
  PUBLIC_URL: secureUrl.refine((url) => new URL(url).pathname === "/", "must have no path."),
  TOKEN_SECRET: secret,
  GATEWAY_URL: secureUrl,
  GATEWAY_SECRET: signingKey,
  METRICS_TOKEN: secret.optional(),
  HOST: z.string().default("127.0.0.1"),
  PORT: count(0, 65_535).default(4000),
  TRUST_PROXY: proxies.default("loopback"),
  REQUESTS_PER_MINUTE: count(1, 1e9).default(6000),
  CODES_PER_HOUR: count(1, 1e9).default(100),
  LOG_LEVEL: z
    .enum(["error", "warn", "info", "debug"], { error: "must be error, warn, info or debug." })
    .default("warn"),
});

/** Names every setting that is missing or weak at once. An empty one counts as missing. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: Config["env"]): z.output<Schema> {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => `  ${path.join(".")} ${message}`);
  throw new StartupError(["These settings need attention (see docs/deployment.md):", ...problems].join("\n"));
}

export function productionSettings(env: Config["env"]) {
  const settings = readSettings(serverSettings, env);
  const config: Config = {
    publicUrl: settings.PUBLIC_URL,
    secret: settings.TOKEN_SECRET,
    gateway: { url: settings.GATEWAY_URL, secret: settings.GATEWAY_SECRET },
    mediaDir: settings.MEDIA_DIR,
    webDir,
    demo: false,
    logLevel: settings.LOG_LEVEL,
    trustProxy: settings.TRUST_PROXY,
    perAddress: { requestsPerMinute: settings.REQUESTS_PER_MINUTE, codesPerHour: settings.CODES_PER_HOUR },
    metricsToken: settings.METRICS_TOKEN,
    env,
  };
  return { config, databaseUrl: settings.DATABASE_URL, host: settings.HOST, port: settings.PORT };
}
