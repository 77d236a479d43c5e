import type { z } from "zod";

/**
 * Who may call a route. `user` is anyone signed in, `staff` a manager or an admin.
 * Rules that depend on the thing asked for (member, initiator, assigned manager) are the service's.
 */
export type Access = "public" | "user" | "staff" | "admin";

export type Route = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
};

export function route<const R extends Route>(definition: R): R {
  return definition;
}

type Part<R, Key extends string> = R extends Record<Key, infer Schema> ? Record<Key, z.input<Schema>> : unknown;
type OptionalPart<R, Key extends string> =
  R extends Record<Key, infer Schema>
    ? object extends z.input<Schema>
      ? Partial<Part<R, Key>>
      : Part<R, Key>
    : unknown;

/** What a client sends, and what it gets back, as JSON. */
export type RouteInput<R extends Route> = Part<R, "params"> & OptionalPart<R, "query"> & OptionalPart<R, "body">;
export type RouteAnswer<R extends Route> = z.input<R["response"]>;

export function pathOf({ path }: Route, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
