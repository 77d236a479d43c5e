import { menuItem, placeLabel, typedYuan, wholeNumber, type MenuItem, type TableFields } from "@nightlife/contract";
import { z } from "zod";
import type { SheetKind } from "./read";

/** A spreadsheet may write 8 as "8.0", and people as "8人". */
const headCount = z
  .string()
  .transform((typed): string | number => typed.trim().replace(/([.,]0{1,2}|\s*[人位])$/, ""))
  .pipe(wholeNumber(1, 100));

/** A spreadsheet may write 12800 as "1.28E+04". */
const price = z
  .string()
  .transform((typed) => (/^\d(\.\d+)?E\+\d\d?$/i.test(typed) ? String(Number(typed)) : typed))
  .pipe(typedYuan);

export const typedTable = z.object({
  label: placeLabel,
  capacity: headCount,
  minSpendFen: price,
  depositFen: price,
});
export const typedMenuItem = menuItem.extend({ unitFen: price });

export const tableSheet: SheetKind<TableFields> = {
  columns: {
    label: {
      title: { en: "Label", zh: "桌号" },
      headers: /^(label|name|table(label|name|no|number)?|桌号|台号|桌台|桌位|桌名|卡座号?|名称)$/,
    },
    capacity: {
      title: { en: "Capacity", zh: "人数" },
      headers: /^(capacity|seats|people|guests|pax|容量|(可?容纳|可坐)?人数|座位数)$/,
    },
    minSpendFen: {
      title: { en: "Minimum spend", zh: "最低消费" },
      headers: /^(min(imum)?(spend(ing)?)?|最低消费|低消)$/,
    },
    depositFen: { title: { en: "Deposit", zh: "订金" }, headers: /^(deposit|定金|订金|押金)$/ },
  },
  row: typedTable,
  nameOf: ({ label }) => label,
  maxRows: 500,
};

export const menuSheet: SheetKind<MenuItem> = {
  columns: {
    name: {
      title: { en: "Name", zh: "名称" },
      headers: /^(name|item(name)?|product|drink|名称|品名|商品(名称)?|酒水(名称)?)$/,
    },
    category: {
      title: { en: "Category", zh: "分类" },
      headers: /^(category|type|section|分类|类别|类型)$/,
      optional: true,
    },
    unitFen: { title: { en: "Price", zh: "单价" }, headers: /^((unit)?price|单价|价格|售价)$/ },
  },
  row: typedMenuItem,
  nameOf: ({ category, name }) => `${category} ${name}`.trim(),
  maxRows: 1000,
};
