import { limits, outingFields } from "@nightlife/contract";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { Banner } from "../../../components/feedback";
import { Button, FormField, PageFrame, Stepper } from "../../../components/ui";
import { useSchemaForm } from "../../../hooks";

export type OutingValues = z.output<typeof outingFields>;

type OutingFormProps = {
  initial: OutingValues;
  submitLabel: string;
  onSubmit: (values: OutingValues) => Promise<unknown>;
  /** Each edit, for keeping a draft. */
  onEdit: (change: Partial<OutingValues>) => void;
  peopleHint?: string;
  above?: ReactNode;
  below?: ReactNode;
};

export function OutingForm({ initial, submitLabel, onSubmit, onEdit, peopleHint, above, below }: OutingFormProps) {
  const { t } = useTranslation("outings");
  const form = useSchemaForm(outingFields, initial);
  return (
    <PageFrame
      actions={
        <>
          <Banner tone="danger" message={form.failure} />
          <Button label={submitLabel} needsNetwork busy={form.busy} onPress={form.submit(onSubmit)} />
        </>
      }
    >
      {above}
      <FormField
        form={form}
        name="title"
        label={t("form.name")}
        placeholder={t("form.nameExample")}
        limit={limits.outingTitle}
        onChangeText={(title) => onEdit({ title })}
      />
      <Controller
        control={form.control}
        name="maxPeople"
        render={({ field, fieldState }) => (
          <Stepper
            {...limits.people}
            label={t("form.maxPeople")}
            hint={peopleHint ?? t("form.maxPeopleHint", limits.people)}
            error={fieldState.error?.message}
            value={Number(field.value)}
            onChange={(maxPeople) => {
              field.onChange(maxPeople);
              onEdit({ maxPeople });
            }}
          />
        )}
      />
      <FormField
        form={form}
        name="note"
        label={t("form.note")}
        placeholder={t("form.noteExample")}
        limit={limits.outingNote}
        multiline
        onChangeText={(note) => onEdit({ note })}
      />
      {below}
    </PageFrame>
  );
}
