import { api, formatYuan, type Bill, type BillItem } from "@nightlife/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { Button, FactRow, Row, Sheet } from "../../../components/ui";
import { useSchemaForm, useWrite } from "../../../hooks";
import { useNames } from "../../bills/hooks/useNames";
import { closeUnlessEdited } from "../../bills/services/closeUnlessEdited";
import { amountOf } from "../../bills/services/figures";
import { confirmAmount } from "../services/confirmAmount";
import { asTyped, correctionForm } from "../services/itemForm";
import { NameAndPriceFields } from "./NameAndPriceFields";
import { QuantityField } from "./QuantityField";
import { ReasonField } from "./ReasonField";

const TASKS = {
  edit: { button: "item.saveEdit", usual: ["item.wrongCount", "item.wrongPrice"] },
  void: { button: "item.voidIt", usual: ["item.mistake", "item.onTheHouse"] },
  answer: { button: "item.sendAnswer", usual: ["item.served"] },
} as const;

type StaffItemSheetProps = { bill: Bill; item: BillItem; onClose: () => void };

/**
 * What the manager can do about an item. Mount it with the item's id as its key.
 * Every task is in this one sheet, since iOS won't present a second while the first is closing.
 */
export function StaffItemSheet({ bill, item, onClose }: StaffItemSheetProps) {
  const { t } = useTranslation("floor");
  const { namesOf } = useNames();
  const [task, setTask] = useState<keyof typeof TASKS>();
  const form = useSchemaForm(correctionForm, { ...asTyped(item), reason: "" });
  const afterwards = { refreshes: [api.getBill], onSuccess: onClose };
  const edit = useWrite(api.editItem, afterwards);
  const voidItem = useWrite(api.voidItem, afterwards);
  const answer = useWrite(api.answerQuestion, afterwards);
  const { isDirty } = form.formState;
  const questioned = item.questionedBy.length > 0;

  const submit = form.submit(async (body) => {
    const params = { id: bill.outingId, itemId: item.id };
    if (task !== "edit")
      await (task === "void" ? voidItem : answer).mutateAsync({ params, body: { reason: body.reason } });
    else if (amountOf(body) <= amountOf(item) || (await confirmAmount(body, bill.minSpendFen)))
      await edit.mutateAsync({ params, body });
  });

  const actions = task ? (
    <>
      <Banner tone="danger" message={form.failure} />
      <Button
        needsNetwork
        variant={task === "void" ? "danger" : "filled"}
        label={t(TASKS[task].button)}
        busy={form.busy}
        onPress={submit}
      />
    </>
  ) : (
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
    <Sheet visible title={item.name} onClose={() => closeUnlessEdited(isDirty, onClose)} actions={actions}>
      {task === "edit" ? (
        <>
          <NameAndPriceFields form={form} name="name" price="unitFen" />
          <QuantityField form={form} name="qty" />
        </>
      ) : (
        <FactRow strong label={`${item.qty} × ${formatYuan(item.unitFen)}`} fen={amountOf(item)} />
      )}
      {task ? (
        <ReasonField
          form={form}
          name="reason"
          label={t(task === "answer" ? "item.yourAnswer" : "item.reason")}
          usual={TASKS[task].usual.map((key) => t(key))}
        />
      ) : (
        <>
          {questioned && (
            <Banner tone="warning" message={t("item.askedBy", { names: namesOf(bill, item.questionedBy) })} />
          )}
          {!bill.viewer.canAddItems && <Banner message={t("table.closed")} />}
        </>
      )}
    </Sheet>
  );
}
