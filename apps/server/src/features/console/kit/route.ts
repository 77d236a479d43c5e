import { hash } from "node:crypto";
import type { Language } from "@nightlife/contract";
import type { FastifyReply } from "fastify";
import type { VNode } from "preact";
import type { z } from "zod";
import { once } from "../../../platform/http/idempotency";
import type { Scope, Work } from "../../../platform/scope";
import type { Viewer } from "../../../platform/viewer";
import { parseForm } from "./typed";

/** `venue` and `event` admit admins, and the staff of the venue that the path's `:id` is or belongs to. */
export type ConsoleAccess = "public" | "staff" | "venue" | "event" | "admin";

export type Translate = (en: string, zh: string) => string;

/** A form that was refused: where it was posted, what was typed, and the causes by field. */
export type Refused = {
  action: string;
  typed: Record<string, unknown>;
  causes: Record<string, string>;
  /** Each cause shows beside its field. */
  areMarked: boolean;
};

export type Visit = {
  scope: Scope;
  /** Refuses when nobody is signed in. */
  readonly viewer: Viewer;
  signedIn: boolean;
  language: Language;
  t: Translate;
  path: string;
  /** The page that is shown: `path`, or for a form the page that it is on. */
  pagePath: string;
  /** The path's `:id` and `:part`. */
  id: string;
  part: string;
  query: Record<string, string | undefined>;
  body: Record<string, unknown>;
  csrf: string;
  reply: FastifyReply;
  refused?: Refused;
};

export type ConsoleRoute = {
  method: "GET" | "POST";
  path: string;
  access: ConsoleAccess;
  /** Gives a page, an address to go on to, or a file. */
  answer(visit: Visit): Promise<VNode | string | Buffer>;
  /** The page that shows this form again when it is refused. */
  from?: ConsoleRoute;
};

/** The address of the page that is shown, with its search kept and these changes to it. */
export function samePage({ pagePath, query }: Visit, changes: Record<string, string>): string {
  const kept = Object.entries<string | undefined>({ ...query, saved: undefined, ...changes });
  return `${pagePath}?${new URLSearchParams(kept.filter((entry): entry is [string, string] => entry[1] !== undefined))}`;
}

export function page(path: string, access: ConsoleAccess, answer: ConsoleRoute["answer"]): ConsoleRoute {
  return { method: "GET", path: `/console${path}`, access, answer };
}

/** A form on the page `from` that manages its own transaction, if it has one. */
export function post(
  from: ConsoleRoute,
  name: string,
  access: ConsoleAccess,
  answer: ConsoleRoute["answer"],
): ConsoleRoute {
  return { method: "POST", path: `${from.path}/${name}`, access, answer, from };
}

/** Makes a change once, however often its form is posted. It leads back to its page, or to the address that `run` gives. */
export function saveOnce(visit: Visit, run: (work: Work) => Promise<unknown>): Promise<string> {
  const sent = Object.entries(visit.body).map(([name, value]) => [
    name,
    Buffer.isBuffer(value) ? hash("sha256", value) : value,
  ]);
  // Each rendering of a form has a `_key` of its own, so only a true repeat has the same digest.
  const key = hash("sha256", JSON.stringify([visit.path, sent]));
  return once(visit.scope.platform, { userId: visit.viewer.id, key, request: key }, async (work) => {
    const next = await run(work);
    return `${typeof next === "string" ? next : visit.pagePath}?saved=1`;
  });
}

/** A form on the page `from` that makes one change. */
export function change<Schema extends z.ZodType>(
  from: ConsoleRoute,
  name: string,
  access: ConsoleAccess,
  schema: Schema,
  run: (work: Work, form: z.output<Schema>, visit: Visit) => Promise<unknown>,
): ConsoleRoute {
  return post(from, name, access, (visit) => {
    const form = parseForm(schema, visit);
    return saveOnce(visit, (work) => run(work, form, visit));
  });
}
