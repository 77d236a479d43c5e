import type { ReactNode } from "react";
import { Banner } from "../../../components/feedback";
import { Button, Sheet } from "../../../components/ui";
import { useSchemaForm } from "../../../hooks";
import { reasonForm } from "../services/itemForm";
import { ReasonField } from "./ReasonField";

type ReasonSheetProps = {
  title: string;
  action: string;
  danger?: boolean;
  usual: string[];
  onSubmit: (body: { reason: string }) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
};

/** Something that the manager does with a reason: voiding, answering or reopening. */
export function ReasonSheet({ title, action, danger, usual, onSubmit, onClose, children }: ReasonSheetProps) {
  const form = useSchemaForm(reasonForm, { reason: "" });
  const submit = form.submit((body) => onSubmit(body).then(onClose));
  const button = (
    <Button needsNetwork variant={danger ? "danger" : "filled"} label={action} busy={form.busy} onPress={submit} />
  );
  return (
    <Sheet visible title={title} onClose={onClose} actions={button}>
      {children}
      <ReasonField form={form} name="reason" usual={usual} />
      <Banner tone="danger" message={form.failure} />
    </Sheet>
  );
}
