import { firstCharacters, phrase, type Language, type Wording } from "@nightlife/contract";
import type { z } from "zod";
import { refuse } from "../../../platform/refusal";
import { FormProblems, parseForm } from "../kit/typed";
import { cellsOf, FIELD } from "./cells";

export type SheetColumn = { title: Wording; headers: RegExp; optional?: boolean };

export type SheetKind<Row> = {
  columns: Record<keyof Row & string, SheetColumn>;
  row: z.ZodType<Row>;
  /** No two rows may share it. */
  nameOf(row: Row): string;
  maxRows: number;
};

/** "Min. spend (¥)" is "minspend". */
const bareHeader = (cell: string) =>
  cell
    .slice(0, 80)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]|\P{L}/gu, "")
    .replace(/(元|yuan|rmb|cny)$/, "");

const isTotalRow = (cells: string[]) => cells.some((cell) => /^((sub|grand )?total|合计|总计|小计)[:：]?$/i.test(cell));

/** An empty cell, or one from a rule ("---") or a row of units ("元"). */
const saysNothing = (cell: string) => !/\p{N}/u.test(cell) && /^(people|人|位)?$/.test(bareHeader(cell));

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
  const records = cellsOf(text);
  const header = findHeader(Object.entries<SheetColumn>(kind.columns), records, language);
  const filled = records
    .map((cells, index) => ({ cells, row: index + 1 }))
    .slice(header.index + 1)
    .filter(({ cells }) => !cells.every(saysNothing) && !isTotalRow(cells));
  if (filled.length === 0 || filled.length > kind.maxRows) refuse("sheet_size", { max: kind.maxRows }, FIELD);

  const names = new Set<string>();
  return filled.map(({ cells, row }) => {
    if (cells.slice(header.cells.length).some(Boolean)) refuse("sheet_extra_cells", { row }, FIELD);
    const body = Object.fromEntries(header.places.map(({ name, place }) => [name, cells[place] ?? ""]));
    try {
      const parsed = parseForm(kind.row, { body, language });
      const value = kind.nameOf(parsed);
      return names.size === names.add(value).size ? refuse("sheet_repeat", { row, value }, FIELD) : parsed;
    } catch (error) {
      const bad = error instanceof FormProblems && header.places.find(({ name }) => error.causes[name]);
      if (!bad) throw error;
      const value = body[bad.name] ? ` “${firstCharacters(body[bad.name] ?? "", 40)}”` : "";
      return refuse(
        "sheet_cell",
        { row, column: phrase(bad.title, language), value, cause: error.causes[bad.name] ?? "" },
        FIELD,
      );
    }
  });
}
