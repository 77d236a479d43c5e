/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { phrase } from "@nightlife/contract";
import { z } from "zod";
import type { Work } from "../../../platform/scope";
import { Field, Form, useVisit } from "../kit/Form";
import { List, type Column } from "../kit/parts";
import { change, post, type ConsoleRoute, type Visit } from "../kit/route";
import { Shell } from "../kit/Shell";
import { chosenFile, parseForm } from "../kit/typed";
import { decodeSheet } from "./cells";
import { readSheet, type SheetColumn, type SheetKind } from "./read";

const sheetForm = z.object({ rows: z.string().default(""), file: chosenFile(1) });

export function SheetForm<Row>({ kind, base }: { kind: SheetKind<Row>; base: string }) {
  const { t, language } = useVisit();
  const headers = Object.values<SheetColumn>(kind.columns)
    .map(({ title }) => phrase(title, language))
    .join(", ");
  return (
    <Form
      action={`${base}/preview`}
      fold={t("Import from a spreadsheet", "从表格导入")}
      submit={t("Preview", "预览")}
      upload
    >
      <Field
        name="rows"
        type="lines"
        label={t("Pasted rows", "粘贴表格内容")}
        hint={t(`Include the header row: ${headers}. Amounts are in yuan.`, `请包含表头：${headers}。金额单位为元。`)}
      />
      <Field name="file" type="file" accept=".csv,.tsv,.txt" label={t("Or a CSV file", "或上传 CSV 文件")} />
    </Form>
  );
}

type Importer<Row> = {
  kind: SheetKind<Row>;
  columns(visit: Visit): Column<Row>[];
  save(work: Work, rows: Row[], visit: Visit): Promise<unknown>;
};

/** The preview of a sheet, and the form on it that saves. */
export function importRoutes<Row>(from: ConsoleRoute, { kind, columns, save }: Importer<Row>): ConsoleRoute[] {
  const preview = post(from, "preview", from.access, async (visit) => {
    const { t } = visit;
    const { rows, file } = parseForm(sheetForm, visit);
    const text = file ? decodeSheet(file) : rows;
    const items = readSheet(kind, text, visit.language);
    const base = visit.pagePath;
    return (
      <Shell
        title={t("Preview", "预览")}
        about={t(
          "Nothing is saved yet. These rows will replace the whole list.",
          "尚未保存。保存后将以这些内容替换整个列表。",
        )}
      >
        <div class="row">
          <Form
            action={`${base}/import`}
            // A page can't carry NUL.
            hidden={{ rows: text.replaceAll("\0", " ") }}
            upload
            submit={t(`Save all ${items.length}`, `保存全部 ${items.length} 行`)}
          />
          <a class="button" href={base}>
            {t("Cancel", "取消")}
          </a>
        </div>
        <List items={items} columns={columns(visit)} />
      </Shell>
    );
  });
  return [
    preview,
    change(from, "import", from.access, sheetForm, (work, { rows }, visit) =>
      save(work, readSheet(kind, rows, visit.language), visit),
    ),
  ];
}
