import { existsSync } from "node:fs";
import { join } from "node:path";
import type { AuditReport } from "@nightlife/contract";
import { requirePhone } from "../features/accounts/signInCodes";
import { changeStanding, findOrCreateUser } from "../features/accounts/users";
import { audit } from "../features/payments/audit";
import type { Config } from "../platform/config";
import { transact } from "../platform/scope";
import { StartupError } from "../platform/startupError";
import { kindAt } from "./databaseKind";
import { openProduction } from "./production";
import { startDemo } from "./startDemo";

/** Gives the number in the form that it is stored in. */
export async function makeAdmin(typedPhone: string, env: Config["env"]): Promise<string> {
  const phone = requirePhone(typedPhone);
  const { platform, close } = await openProduction(env);
  await transact(platform, async (work) => {
    const { id } = await findOrCreateUser(work, phone);
    await changeStanding(work, null, id, { role: "admin", suspended: false });
  }).finally(close);
  return phone;
}

/** Audits production's database, or a demo's against its sandbox. */
export async function auditBooks(data: string, env: Config["env"]): Promise<AuditReport> {
  const embeddedKind = existsSync(join(data, "database")) ? "demo" : "empty";
  const kind = env.DATABASE_URL ? await kindAt(env.DATABASE_URL) : embeddedKind;
  if (kind !== "demo" && kind !== "production") {
    throw new StartupError(
      env.DATABASE_URL
        ? "There is nothing to audit: DATABASE_URL holds no Nightlife data."
        : "There is nothing to audit. Set DATABASE_URL, or give a demo's folder with --data.",
    );
  }
  const { platform, close } = await (kind === "demo"
    ? startDemo({ port: 0, data, empty: true, idle: true, env })
    : openProduction(env));
  return audit(platform).finally(close);
}
