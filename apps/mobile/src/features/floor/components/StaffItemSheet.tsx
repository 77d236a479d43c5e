import { api, formatYuan, type Bill, type BillItem } from "@nightlife/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { Button, FactRow, Row, Sheet } from "../../../components/ui";
import { useWrite } from "../../../hooks";
import { useNames } from "../../bills/hooks/useNames";
import { amountOf } from "../../bills/services/figures";
import { EditItemSheet } from "./EditItemSheet";
import { ReasonSheet } from "./ReasonSheet";

type StaffItemSheetProps = { bill: Bill; item: BillItem; onClose: () => void };

/** What the manager can do about an item. Mount it with the item's id as its key. */
export function StaffItemSheet({ bill, item, onClose }: StaffItemSheetProps) {
  const { t } = useTranslation("floor");
  const { namesOf } = useNames();
  const [task, setTask] = useState<"edit" | "void" | "answer">();
  const voidItem = useWrite(api.voidItem, { refreshes: [api.getBill] });
  const answer = useWrite(api.answerQuestion, { refreshes: [api.getBill] });
  const params = { id: bill.outingId, itemId: item.id };
  const questioned = item.questionedBy.length > 0;
  const facts = <FactRow strong label={`${item.qty} × ${formatYuan(item.unitFen)}`} fen={amountOf(item)} />;

  if (task === "edit") return <EditItemSheet bill={bill} item={item} onClose={onClose} />;
  if (task) {
    const voiding = task === "void";
    return (
      <ReasonSheet
        title={item.name}
        action={t(voiding ? "item.voidIt" : "item.sendAnswer")}
        danger={voiding}
        usual={voiding ? [t("item.mistake"), t("item.onTheHouse")] : [t("item.served")]}
        onSubmit={(body) => (voiding ? voidItem : answer).mutateAsync({ params, body })}
        onClose={onClose}
      >
        {facts}
      </ReasonSheet>
    );
  }

  const actions = (
    <>
      {bill.viewer.canAddItems && (
        <Row>
          <Button grow needsNetwork variant="danger" label={t("item.void")} onPress={() => setTask("void")} />
          <Button grow needsNetwork variant="outlined" label={t("item.edit")} onPress={() => setTask("edit")} />
        </Row>
      )}
      {questioned && <Button needsNetwork label={t("item.answer")} onPress={() => setTask("answer")} />}
    </>
  );
  return (
    <Sheet visible title={item.name} onClose={onClose} actions={actions}>
      {facts}
      {questioned && <Banner tone="warning" message={t("item.askedBy", { names: namesOf(bill, item.questionedBy) })} />}
      {!bill.viewer.canAddItems && <Banner message={t("table.closed")} />}
    </Sheet>
  );
}
