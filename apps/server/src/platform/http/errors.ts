import { describeIssue, type Language } from "@nightlife/contract";
import type { FastifyBaseLogger } from "fastify";
import { z } from "zod";
import { Refusal, refuse } from "../refusal";

const chineseIssues = z.locales.zhCN().localeError;

/** Checks input from outside, and refuses with the first problem and the field that has it. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  language: Language,
): z.output<Schema> {
  const parsed = schema.safeParse(input, language === "zh" ? { error: chineseIssues } : undefined);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues as [z.core.$ZodIssue];
  const field = issue.path.join(".") || undefined;
  const problem = describeIssue(issue, language);
  return refuse("malformed", { cause: field ? `${field}: ${problem}` : problem }, field);
}

const BY_STATUS = { 403: "forbidden", 404: "not_found", 413: "too_large", 429: "rate_limited" } as const;

// Connection faults, shutdowns and overload, from the network or from PostgreSQL.
const OUTAGE_CODE = /^(ECONN|EPIPE|08|53|57P)/;
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

/** What to tell the client about any error. One that is not the client's doing is logged, and not described. */
export function asRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  const {
    statusCode = 500,
    code = "",
    message = "",
  } = error as { statusCode?: number; code?: string; message?: string };
  if (statusCode in BY_STATUS) return new Refusal(BY_STATUS[statusCode as keyof typeof BY_STATUS]);
  if (statusCode < 500) return new Refusal("malformed", { cause: message });
  log.error({ err: error }, "A request failed");
  return new Refusal(OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message) ? "unavailable" : "internal");
}
