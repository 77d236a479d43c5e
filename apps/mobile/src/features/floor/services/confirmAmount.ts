import { formatYuan, type ItemFields } from "@nightlife/contract";
import { confirm } from "../../../components/feedback";
import { i18n } from "../../../services";
import { amountOf } from "../../bills/services/figures";

const ALWAYS_USUAL_FEN = 200_000;

/** Asks again about one line that outweighs the table's whole minimum, which is most likely a slipped digit. */
export async function confirmAmount(fields: ItemFields, minSpendFen: number): Promise<boolean> {
  if (amountOf(fields) <= Math.max(minSpendFen, ALWAYS_USUAL_FEN)) return true;
  const values = { name: fields.name, qty: fields.qty, amount: formatYuan(amountOf(fields)) };
  return confirm({
    title: i18n.t("floor:item.largeTitle", values),
    message: i18n.t("floor:item.largeDetail", values),
    confirmLabel: i18n.t("floor:item.largeConfirm", values),
  });
}
