import { complain, describeIssue, placeLabel, type Language } from "@nightlife/contract";
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { z } from "zod";

/** Every field of a form that is wrong, with its cause. */
export class FormProblems extends Error {
  constructor(readonly causes: Record<string, string>) {
    super("A form was refused");
  }
}

const chineseIssues = z.locales.zhCN().localeError;

export function parseForm<Schema extends z.ZodType>(
  schema: Schema,
  { body, language }: { body: unknown; language: Language },
): z.output<Schema> {
  const parsed = schema.safeParse(body, language === "zh" ? { error: chineseIssues } : undefined);
  if (parsed.success) return parsed.data;
  const causes = parsed.error.issues.map((issue) => [String(issue.path[0] ?? ""), describeIssue(issue, language)]);
  throw new FormProblems(Object.fromEntries(causes.toReversed()) as Record<string, string>);
}

export const noFields = z.object({});
export const ticked = z.string().optional().transform(Boolean);

/** A file input's bytes, if a file was chosen. */
export const chosenFile = (megabytes: number) =>
  z
    .unknown()
    .optional()
    .transform((file, context) => {
      if (!Buffer.isBuffer(file) || file.length === 0) return undefined;
      const wording = { en: "Choose a file of at most {megabytes} MB.", zh: "请选择不超过 {megabytes} MB 的文件。" };
      return file.length > megabytes * 1024 * 1024 ? complain(context, wording, { megabytes }) : file;
    });
export const PICTURE_MB = 10;

/** A `datetime-local` value, still on the venue's clock. */
export const wallTime = z.string().superRefine((typed, context) => {
  if (!/^2\d{3}-[\d-]+T[\d:]+$/.test(typed) || !z.iso.datetime({ local: true }).safeParse(typed).success)
    complain(context, { en: "Enter a date and a time.", zh: "请填写日期和时间。" });
});
export const toWallTime = (moment: Date, timeZone: string) => formatInTimeZone(moment, timeZone, "yyyy-MM-dd'T'HH:mm");
export const shownTime = (moment: Date, timeZone: string) => formatInTimeZone(moment, timeZone, "yyyy-MM-dd HH:mm");

const MAX_SEATS = 5000;
const RANGE = /^(\D*)([1-9]\d{0,3})[-–~]\1?([1-9]\d{0,3})$/;

/** "A1-A3, B7" is A1, A2, A3 and B7. */
export const seatLabels = z
  .string()
  .transform((typed, context) => {
    const labels = new Set<string>();
    for (const word of typed.normalize("NFKC").split(/[,;、\n]/)) {
      const [, row, first, last] = RANGE.exec(word.trim().replace(/ *([-–~]) */, "$1")) ?? [];
      if (row === undefined || Number(last) < Number(first)) labels.add(word.trim());
      else for (let number = Number(first); number <= Number(last); number++) labels.add(row + number);
      labels.delete("");
      if (labels.size > MAX_SEATS)
        return complain(context, { en: "Use at most {max} seats.", zh: "最多 {max} 个座位。" }, { max: MAX_SEATS });
    }
    return [...labels];
  })
  .pipe(z.array(placeLabel));

/** The reverse of `seatLabels`. */
export function seatRanges(labels: string[]): string {
  const runs: { first: string; last: string }[] = [];
  for (const label of labels) {
    const run = runs.at(-1);
    const next = run?.last.replace(/(?<=^\D*)[1-9]\d{0,3}$/, (number) => String(Number(number) + 1));
    if (run && next === label) run.last = label;
    else runs.push({ first: label, last: label });
  }
  return runs.map(({ first, last }) => (first === last ? first : `${first}-${last}`)).join(", ");
}
