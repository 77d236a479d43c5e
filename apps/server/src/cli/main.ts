import { networkInterfaces } from "node:os";
import { Command, InvalidArgumentError } from "commander";
import { Refusal } from "../platform/refusal";
import { StartupError } from "../platform/startupError";
import { backUp, restore } from "./backup";
import { startProduction } from "./production";
import { startDemo, type DemoOptions } from "./startDemo";
import { auditBooks, makeAdmin } from "./tasks";

const DEMO_FOLDER = ".data";
const SHUTDOWN_MS = 25_000;
const { env } = process;

function parsePort(given: string): number {
  if (!/^\d+$/.test(given) || Number(given) > 65_535) throw new InvalidArgumentError("Use a number from 0 to 65535.");
  return Number(given);
}

/** Finishes what is under way before exiting. A terminal and npm each send Ctrl-C, so repeats are ignored. */
function closeOnSignal(close: () => Promise<void>): void {
  let closing = false;
  function shutDown() {
    if (closing) return;
    closing = true;
    setTimeout(() => process.exit(1), SHUTDOWN_MS);
    void close().then(() => process.exit());
  }
  process.on("SIGINT", shutDown).on("SIGTERM", shutDown);
}

const lanAddresses = () =>
  Object.values(networkInterfaces())
    .flat()
    .flatMap((network) => (network?.family === "IPv4" && !network.internal ? [network.address] : []));

const program = new Command("nightlife").description("The Nightlife server");

program
  .command("demo")
  .description("run the server, web app, console and sandbox provider with made-up data")
  .option("--port <n>", "the port; 0 picks a free one", parsePort, 4000)
  .option("--data <dir>", 'the data folder, or "memory" to keep nothing', DEMO_FOLDER)
  .option("--empty", "create only the admin, +8613800000001")
  .option("--lan", "let other devices on this network in")
  .action(async (options: Omit<DemoOptions, "env">) => {
    const { url, port, close } = await startDemo({ ...options, env });
    closeOnSignal(close);
    console.log(`Nightlife demo: ${url}\nConsole:        ${url}/console`);
    if (options.lan) for (const address of lanAddresses()) console.log(`From a phone:   http://${address}:${port}`);
  });

program
  .command("serve")
  .description("run in production, configured by the environment")
  .action(async () => {
    const { url, close } = await startProduction(env);
    closeOnSignal(close);
    console.log(`Nightlife is listening on ${url}`);
  });

program
  .command("admin <phone>")
  .description("make this phone number's account an admin")
  .action(async (phone: string) =>
    console.log(`${await makeAdmin(phone, env)} is an admin, and can sign in at /console.`),
  );

program
  .command("audit")
  .description("check the ledger against the orders, the bills and the provider's statement")
  .option("--data <dir>", "a stopped demo's data folder, used without DATABASE_URL", DEMO_FOLDER)
  .action(async ({ data }: { data: string }) => {
    const { ok, problems } = await auditBooks(data, env);
    console.log(ok ? "The books balance." : problems.join("\n"));
    process.exitCode = ok ? 0 : 1;
  });

program
  .command("backup <dir>")
  .description("copy the database and the media into a new folder")
  .action((folder: string) => backUp(folder, env).then(() => console.log(`Backed up to ${folder}.`)));

program
  .command("restore <dir>")
  .description("put a backup into an empty database")
  .action((folder: string) => restore(folder, env).then(() => console.log(`Restored from ${folder}.`)));

await program.parseAsync().catch((error: unknown) => {
  // The system's own errors, such as a folder that can't be made, name their cause without a stack.
  const isPlain =
    error instanceof StartupError || error instanceof Refusal || (error instanceof Error && "syscall" in error);
  console.error(isPlain ? error.message : error);
  process.exit(1);
});
