import type { AddressInfo } from "node:net";
import type { Assembly } from "../platform/assemble";
import { StartupError } from "../platform/startupError";

/** Gives the port that it got. If it can't listen, the server is closed. */
export async function listen({ app, close }: Assembly, host: string, port: number): Promise<number> {
  try {
    await app.listen({ host, port });
    return (app.server.address() as AddressInfo).port;
  } catch (error) {
    await close();
    const { code, syscall, message } = error as NodeJS.ErrnoException;
    if (code === "EADDRINUSE") throw new StartupError(`Port ${port} is in use. Choose another.`);
    throw syscall ? new StartupError(`Can't listen on HOST ${host} and PORT ${port}: ${message}`) : error;
  }
}
