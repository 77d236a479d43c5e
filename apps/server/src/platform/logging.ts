import type { FastifyRequest, FastifyServerOptions } from "fastify";

// Phone numbers, and anything long enough to be a token. Ids have hyphens, so they stay readable.
const SENSITIVE = /(?<![\w-])\+?\d{7,15}(?![\w-])|[\w.+=]{40,}/g;
const mask = (text = "") => text.replace(SENSITIVE, "[hidden]");

/** A URL can hold an invite code, and a database error the row that caused it, so neither is logged whole. */
export function loggerOptions(level: string): FastifyServerOptions["logger"] {
  return {
    level,
    serializers: {
      req: ({ method, routeOptions }: FastifyRequest) => ({ method, url: routeOptions.url }),
      err: ({ name, code, message, stack }) => ({ type: name, code, message: mask(message), stack: mask(stack) }),
    },
  };
}
