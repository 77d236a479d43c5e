import type { Platform } from "./scope";
import { postSigned } from "./signedHttp";

/** Calls the operator's gateway. Give a retried message the same id, so that the gateway can drop repeats. */
export function callGateway({ config }: Platform, path: string, message: object, messageId?: string): Promise<unknown> {
  return postSigned(`${config.gateway.url}${path}`, config.gateway.secret, message, messageId);
}
