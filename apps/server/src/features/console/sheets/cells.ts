import { stripVTControlCharacters } from "node:util";
import { analyse } from "chardet";
import { Parser } from "csv-parse";
import { parse } from "csv-parse/sync";
import { refuse } from "../../../platform/refusal";

/** The form field that a sheet's refusals are shown beside. */
export const FIELD = "rows";

function orUnreadable<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    return refuse("sheet_unreadable", { cause: (error as Error).message.slice(0, 200) }, FIELD);
  }
}

/** What Excel and WPS write here. Left to choose among all encodings, chardet takes GBK for Latin-2 or Korean. */
const ENCODINGS = ["UTF-8", "UTF-16LE", "UTF-16BE", "GB18030"];

export function decodeSheet(bytes: Buffer): string {
  const encoding = analyse(bytes).find(({ name }) => ENCODINGS.includes(name))?.name;
  return orUnreadable(() => new TextDecoder(encoding, { fatal: true }).decode(bytes));
}

/** csv-parse's discovery throws on quotes and on anything beyond ASCII, so it is shown the separators alone. */
function separatorOf(text: string) {
  const discovery = new Parser({
    delimiter_auto: { size: 1, score: ({ lines, total }) => lines.filter(Boolean).length + total / (total + 1) },
  });
  discovery.on("error", () => undefined).write(text.slice(0, 65_536).replace(/"[^"]*"|[^,;|\t\r\n]/g, ""));
  discovery.destroy();
  return discovery.options.delimiter;
}

/** A label has to match the plan's, so nothing that can't be seen may set them apart. */
const asSeen = (cell: string) =>
  stripVTControlCharacters(cell)
    .normalize("NFC")
    .replaceAll("\u200b", "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();

/** Each row's cells, as one line of text each. */
export function cellsOf(text: string): string[][] {
  const options = { record_delimiter: ["\r\n", "\n", "\r"], relax_column_count: true, relax_quotes: true, bom: true };
  return orUnreadable(() => parse(text, { ...options, delimiter: separatorOf(text) })).map((row) => row.map(asSeen));
}
