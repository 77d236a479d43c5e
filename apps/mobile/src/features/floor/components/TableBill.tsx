import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryFrame } from "../../../components/feedback";
import { BillClock } from "../../bills/components/BillClock";
import { ItemList } from "../../bills/components/ItemList";
import { useBill } from "../../bills/hooks/useBill";
import { StaffItemSheet } from "./StaffItemSheet";

export function TableBill({ outingId }: { outingId: string }) {
  const { t } = useTranslation("floor");
  const [openId, setOpenId] = useState<string>();
  return (
    <QueryFrame inline query={useBill(outingId)}>
      {(bill) => {
        const open = bill.items.find(({ id }) => id === openId);
        return (
          <>
            <BillClock bill={bill} />
            <ItemList bill={bill} empty={t("table.noItems")} onPress={setOpenId} />
            {open && <StaffItemSheet key={open.id} bill={bill} item={open} onClose={() => setOpenId(undefined)} />}
          </>
        );
      }}
    </QueryFrame>
  );
}
