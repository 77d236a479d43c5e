import { api, formatYuan, type FloorTable } from "@nightlife/contract";
import PenLine from "lucide-react-native/icons/pen-line";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Sheet, Text } from "../../../components/ui";
import { useMe, useRead, useSchemaForm } from "../../../hooks";
import { haptics } from "../../../services";
import { amountOf } from "../../bills/services/figures";
import { confirmAmount } from "../services/confirmAmount";
import { asTyped, itemForm } from "../services/itemForm";
import { queueItem } from "../services/unsentItems.service";
import { MenuPicker } from "./MenuPicker";
import { NameAndPriceFields } from "./NameAndPriceFields";
import { QuantityField } from "./QuantityField";

const BLANK = { name: "", qty: 1, unitFen: "" };

type AddItemSheetProps = { table: FloorTable; visible: boolean; onClose: () => void };

/** Stays mounted while it is closed, so that a stray tap outside loses nothing typed. */
export function AddItemSheet({ table, visible, onClose }: AddItemSheetProps) {
  const { t } = useTranslation("floor");
  const me = useMe();
  const menu = useRead(api.getMenu, { params: { id: table.event.venueId } }).data?.items ?? [];
  const [chosenStep, setStep] = useState<"menu" | "picked" | "typing">("menu");
  const step = menu.length === 0 ? "typing" : chosenStep;
  const form = useSchemaForm(itemForm, BLANK);
  const item = itemForm.safeParse(useWatch({ control: form.control })).data;
  const pickedName = useWatch({ control: form.control, name: "name" });

  const goTo = (next: typeof step) => {
    form.reset(BLANK);
    setStep(next);
  };
  const close = () => {
    // A pick that was still there at the next order could be added by mistake.
    if (step === "picked") goTo("menu");
    onClose();
  };
  const add = form.submit(async (fields) => {
    if (!(await confirmAmount(fields, table.minSpendFen))) return;
    queueItem(me.id, table, fields);
    haptics.success();
    goTo("menu");
    onClose();
  });

  const actions =
    step === "menu" ? (
      <Button variant="outlined" icon={PenLine} label={t("item.type")} onPress={() => goTo("typing")} />
    ) : (
      <Button
        label={item ? t("item.addFor", { amount: formatYuan(amountOf(item)) }) : t("item.add")}
        busy={form.busy}
        onPress={add}
      />
    );

  return (
    <Sheet visible={visible} title={t("table.named", { table: table.tableLabel })} onClose={close} actions={actions}>
      {step === "menu" && (
        <MenuPicker
          menu={menu}
          onPick={(choice) => {
            haptics.tick();
            form.reset(asTyped({ ...choice, qty: 1 }));
            setStep("picked");
          }}
        />
      )}
      {step === "picked" && <Text variant="title">{pickedName}</Text>}
      {step === "typing" && (
        <NameAndPriceFields form={form} name="name" price="unitFen" onType={() => setStep("typing")} />
      )}
      {step !== "menu" && <QuantityField form={form} name="qty" />}
      {step !== "menu" && menu.length > 0 && (
        <Button variant="quiet" label={t("item.backToMenu")} onPress={() => goTo("menu")} />
      )}
    </Sheet>
  );
}
