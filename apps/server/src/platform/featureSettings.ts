import type { Config } from "./config";
import { StartupError } from "./startupError";

/** Settings that only make sense together: all of them, or nothing when none is set. */
export function readTogether<Name extends string>(env: Config["env"], names: Name[]): Record<Name, string> | undefined {
  const given = names.filter((name) => env[name]?.trim());
  const missing = names.filter((name) => !given.includes(name));
  if (given.length === 0) return undefined;
  if (missing.length > 0) throw new StartupError(`Set ${missing.join(", ")} too, or unset ${given.join(", ")}.`);
  return Object.fromEntries(names.map((name) => [name, env[name]?.trim()])) as Record<Name, string>;
}

export function readAddress(env: Config["env"], name: string): string | undefined {
  const address = env[name]?.trim();
  if (!address) return undefined;
  if (!/^https?:\/\//.test(address) || !URL.canParse(address))
    throw new StartupError(`${name} must be an address that starts with https://.`);
  return address;
}
