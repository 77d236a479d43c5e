import type { Bill } from "@nightlife/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { go } from "../../../navigation";
import { isClosed } from "../services/figures";
import { ItemList } from "./ItemList";
import { ItemSheet } from "./ItemSheet";

/** The items, each opening its sheet, or staff mode for the manager. */
export function MemberItems({ bill }: { bill: Bill }) {
  const { t } = useTranslation("bills");
  const [openId, setOpenId] = useState<string>();
  const open = bill.items.find(({ id }) => id === openId);
  const toStaffMode = () => go.to("FloorTable", { outingId: bill.outingId });
  return (
    <>
      <ItemList
        bill={bill}
        empty={t(isClosed(bill) ? "item.noneAtAll" : "item.none")}
        onPress={bill.viewer.role === "manager" ? toStaffMode : setOpenId}
      />
      {open && <ItemSheet key={open.id} bill={bill} item={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
