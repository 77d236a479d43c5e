import { phrase, type Language, type Wording } from "@nightlife/contract";
import { analyse } from "chardet";
import { Parser } from "csv-parse";
import { parse } from "csv-parse/sync";
import type { z } from "zod";
import { refuse } from "../../../platform/refusal";
import { FormProblems, parseForm } from "../kit/typed";

export type SheetColumn = { title: Wording; headers: RegExp; optional?: boolean };

export type SheetKind<Row> = {
  columns: Record<keyof Row & string, SheetColumn>;
  row: z.ZodType<Row>;
  /** No two rows may share it. */
  nameOf(row: Row): string;
  maxRows: number;
};

/** The form field that a sheet's refusals are shown beside. */
const FIELD = "rows";

function orUnreadable<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    return refuse("sheet_unreadable", { cause: (error as Error).message.slice(0, 200) }, FIELD);
  }
}

/** What Excel and WPS write here. Left to choose among all encodings, chardet takes a short GBK file for Latin-1. */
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

/** "Min. spend (¥)" is "minspend". */
const bareHeader = (cell: string) =>
  cell
    .slice(0, 80)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]|\P{L}/gu, "")
    .replace(/(元|yuan|rmb|cny)$/, "");

const isTotalRow = (cells: string[]) =>
  cells.some((cell) => /^((sub|grand )?total|合计|总计|小计)[:：]?$/i.test(cell.trim()));

function findHeader(columns: [string, SheetColumn][], records: string[][], language: Language) {
  const missingFrom = (cells: string[]) =>
    columns.filter(([, { headers, optional }]) => !optional && !cells.some((cell) => headers.test(bareHeader(cell))));
  const candidates = records.slice(0, 50).map((cells, index) => ({ cells, index, missing: missingFrom(cells) }));
  const [best = { cells: [], index: 0, missing: missingFrom([]) }] = candidates.toSorted(
    (a, b) => a.missing.length - b.missing.length,
  );
  if (best.missing.length > 0)
    refuse(
      "sheet_headers",
      { columns: best.missing.map(([, { title }]) => phrase(title, language)).join(", ") },
      FIELD,
    );

  const places = columns.map(([name, { title, headers }]) => {
    const [place = -1, again] = best.cells.flatMap((cell, index) => (headers.test(bareHeader(cell)) ? [index] : []));
    if (again !== undefined) refuse("sheet_header_twice", { column: phrase(title, language) }, FIELD);
    return { name, title, place };
  });
  return { ...best, places };
}

/** Every row of a sheet, or a refusal that names the first bad one. */
export function readSheet<Row>(kind: SheetKind<Row>, text: string, language: Language): Row[] {
  if (text.trim() === "") refuse("sheet_missing", {}, FIELD);
  const options = { record_delimiter: ["\r\n", "\n", "\r"], relax_column_count: true, relax_quotes: true, bom: true };
  const records: string[][] = orUnreadable(() => parse(text, { ...options, delimiter: separatorOf(text) }));
  const header = findHeader(Object.entries<SheetColumn>(kind.columns), records, language);
  const filled = records
    .map((cells, index) => ({ cells, row: index + 1 }))
    .slice(header.index + 1)
    .filter(({ cells }) => cells.some((cell) => cell.trim()) && !isTotalRow(cells));
  if (filled.length === 0 || filled.length > kind.maxRows) refuse("sheet_size", { max: kind.maxRows }, FIELD);

  const names = new Set<string>();
  return filled.map(({ cells, row }) => {
    if (cells.slice(header.cells.length).some((cell) => cell.trim())) refuse("sheet_extra_cells", { row }, FIELD);
    const body = Object.fromEntries(header.places.map(({ name, place }) => [name, cells[place] ?? ""]));
    try {
      const parsed = parseForm(kind.row, { body, language });
      const value = kind.nameOf(parsed);
      return names.size === names.add(value).size ? refuse("sheet_repeat", { row, value }, FIELD) : parsed;
    } catch (error) {
      const bad = error instanceof FormProblems && header.places.find(({ name }) => error.causes[name]);
      if (!bad) throw error;
      const value = body[bad.name]?.slice(0, 40) ?? "";
      return refuse(
        "sheet_cell",
        { row, column: phrase(bad.title, language), value, cause: error.causes[bad.name] ?? "" },
        FIELD,
      );
    }
  });
}
