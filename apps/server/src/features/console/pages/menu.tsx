/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatYuan, type MenuItem } from "@nightlife/contract";
import { refuse } from "../../../platform/refusal";
import { takeTurnOn, type Work } from "../../../platform/scope";
import { getVenue, replaceMenu } from "../../venues/venues";
import { Field, Form } from "../kit/Form";
import { List, type Column } from "../kit/parts";
import { change, type Visit } from "../kit/route";
import { importRoutes, SheetForm } from "../sheets/importing";
import { menuSheet, typedMenuItem } from "../sheets/kinds";
import { venueTab } from "./frames";

const columns = ({ t }: Visit): Column<MenuItem>[] => [
  [t("Name", "名称"), ({ name }) => name],
  [t("Category", "分类"), ({ category }) => category],
  [t("Price", "单价"), ({ unitFen }) => formatYuan(unitFen), "figure"],
];

const menu = venueTab("/menu", (visit, venue, base) => {
  const { t } = visit;
  const remove = ({ name, category }: MenuItem) => (
    <Form action={`${base}/remove`} hidden={{ name, category }} submit={t("Remove", "移除")} tone="danger" />
  );
  return (
    <>
      <SheetForm kind={menuSheet} base={base} />
      <Form
        action={`${base}/item`}
        fold={t("Add an item or change its price", "添加商品或修改价格")}
        submit={t("Save", "保存")}
      >
        <Field name="name" label={t("Name", "名称")} />
        <Field name="category" label={t("Category", "分类")} />
        <Field name="unitFen" type="yuan" label={t("Price", "单价")} />
      </Form>
      <List
        items={venue.menu}
        columns={[...columns(visit), ["", remove]]}
        empty={t("No menu yet. Managers add to bills from it.", "还没有酒单。经理记账时会从酒单中选择。")}
      />
    </>
  );
});

/** Puts `replacement` where the item of that name and category is, or at the end. */
async function replaceItem(
  work: Work,
  { viewer, id }: Visit,
  { name, category }: Omit<MenuItem, "unitFen">,
  replacement: MenuItem[],
) {
  await takeTurnOn(work, `edit venue ${id}`);
  const items = (await getVenue(work, id)).menu;
  const index = items.findIndex((item) => item.name === name && item.category === category);
  const edited = items.toSpliced(index < 0 ? items.length : index, 1, ...replacement);
  if (edited.length > menuSheet.maxRows) refuse("too_large");
  await replaceMenu(work, viewer, id, edited);
}

export const menuPages = [
  menu,
  change(menu, "item", "venue", typedMenuItem, (work, item, visit) => replaceItem(work, visit, item, [item])),
  change(menu, "remove", "venue", typedMenuItem.omit({ unitFen: true }), (work, item, visit) =>
    replaceItem(work, visit, item, []),
  ),
  ...importRoutes(menu, {
    kind: menuSheet,
    columns,
    save: (work, items, { viewer, id }) => replaceMenu(work, viewer, id, items),
  }),
];
