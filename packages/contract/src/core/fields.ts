import { z } from "zod";
import { formatYuan, parseYuan } from "../rules/money";
import { countCharacters } from "../rules/text";
import { phrase, type Language, type Wording, type WordingValues } from "./language";
import { limits } from "./limits";

const complaints = {
  required: { en: "Fill this in.", zh: "请填写此项。" },
  tooShort: { en: "Use at least {min} characters.", zh: "至少需要 {min} 个字符。" },
  tooLong: { en: "Use at most {max} characters.", zh: "最多 {max} 个字符。" },
  unstorable: { en: "Remove the invisible control characters.", zh: "请删除不可见的控制字符。" },
  outOfRange: { en: "Enter a whole number from {min} to {max}.", zh: "请输入 {min} 到 {max} 之间的整数。" },
  notAnAmount: { en: "Enter an amount in yuan, such as 128 or 19.99.", zh: "请输入金额（元），如 128 或 19.99。" },
  tooManyDecimals: { en: "An amount has at most two decimal places.", zh: "金额最多保留两位小数。" },
  tooLarge: { en: "An amount is at most {max}.", zh: "金额不能超过 {max}。" },
} satisfies Record<string, Wording>;

/** Reports a problem from inside a refinement or transform, in words that `describeIssue` gives in either language. */
export function complain(
  context: z.RefinementCtx,
  wording: Wording,
  values: WordingValues = {},
  path?: string[],
): never {
  const params = { zh: phrase(wording, "zh", values) };
  context.addIssue({ code: "custom", message: phrase(wording, "en", values), params, ...(path && { path }) });
  return z.NEVER;
}

export function describeIssue(issue: z.core.$ZodIssue, language: Language): string {
  const translated: unknown = issue.code === "custom" ? issue.params?.[language] : undefined;
  return typeof translated === "string" ? translated : issue.message;
}

export const id = z.uuid().toLowerCase();
export const byId = z.object({ id });

/** An ISO time on the wire and in the app (`z.input`), a Date on the server (`z.output`). */
export const instant = z.codec(z.iso.datetime({ offset: true }), z.date(), {
  decode: (iso) => new Date(iso),
  encode: (date) => date.toISOString(),
});

/** A calendar date that names a night; see `nightOf`. */
export const night = z.iso.date().refine((date) => date >= "1970", "Use a date after 1970.");

export const fen = z.int().min(0).max(limits.amountFen);

// No real text spends more code units than this on each character that people see.
const CODE_UNITS_PER_CHARACTER = 32;
// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Trimmed text whose length is counted as people see it. */
export function text(max: number, min = 0) {
  return z
    .string()
    .trim()
    .superRefine((value, context) => {
      const length = value.length > max * CODE_UNITS_PER_CHARACTER ? Infinity : countCharacters(value);
      if (length > max) complain(context, complaints.tooLong, { max });
      else if (length < min) complain(context, length === 0 ? complaints.required : complaints.tooShort, { min });
      else if (UNSTORABLE.test(value)) complain(context, complaints.unstorable);
    });
}

/** A code, key or cursor that the server issued: printable ASCII. */
export const token = (max = 200) =>
  z
    .string()
    .max(max)
    .regex(/^[\x20-\x7e]*$/);

/** A whole number, given as one or as typed into a field, full-width digits included. */
export function wholeNumber(min: number, max: number) {
  return z.union([z.number(), z.string()]).transform((given, context) => {
    const digits = String(given).normalize("NFKC").trim();
    const value = /^\d{1,15}$/.test(digits) ? Number(digits) : NaN;
    return value >= min && value <= max ? value : complain(context, complaints.outOfRange, { min, max });
  });
}

/** Yuan as typed into a field or a spreadsheet cell, read as fen. */
export const typedYuan = z.string().transform((typed, context) => {
  if (typed.trim() === "") return complain(context, complaints.required);
  const amount = parseYuan(typed);
  return "fen" in amount
    ? amount.fen
    : complain(context, complaints[amount.problem], { max: formatYuan(limits.amountFen) });
});

/** A path on the server, such as `/media/…`. Resolve it against the server's address. */
export const mediaUrl = token(300).regex(/^\/media\/[\w-]+\.\w+$/, "Use a URL from POST /media.");

export const pageQuery = z.object({
  cursor: token().optional(),
  limit: wholeNumber(1, limits.maxPageSize).default(limits.pageSize),
});

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const done = z.object({ ok: z.literal(true) });
