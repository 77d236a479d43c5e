import { networkInterfaces } from "node:os";
import { Command, InvalidArgumentError } from "commander";
import { StartupError } from "../platform/startupError";
import { startDemo, type DemoOptions } from "./startDemo";

function parsePort(given: string): number {
  if (!/^\d+$/.test(given) || Number(given) > 65_535) throw new InvalidArgumentError("Use a number from 0 to 65535.");
  return Number(given);
}

function closeOnSignal(close: () => Promise<void>): void {
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void close().then(() => process.exit()));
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
  .option("--data <dir>", 'the data folder, or "memory" to keep nothing', ".data")
  .option("--empty", "create only the admin, +8613800000001")
  .option("--lan", "let other devices on this network in")
  .action(async (options: Omit<DemoOptions, "env">) => {
    const { url, port, close } = await startDemo({ ...options, env: process.env });
    closeOnSignal(close);
    console.log(`Nightlife demo: ${url}`);
    if (options.lan) for (const address of lanAddresses()) console.log(`From a phone:   http://${address}:${port}`);
  });

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
