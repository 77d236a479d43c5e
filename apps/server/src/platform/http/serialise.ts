import compile, { type Schema } from "fast-json-stringify";
import { z } from "zod";

const writers = new WeakMap<z.ZodType, (value: unknown) => string>();

/** JSON with only the fields that the schema names, so a row's other columns never leave the server. */
export function serialise(schema: z.ZodType, value: unknown): string {
  const write =
    writers.get(schema) ?? compile(z.toJSONSchema(schema, { io: "input", target: "openapi-3.0" }) as Schema);
  writers.set(schema, write);
  return write(value);
}
