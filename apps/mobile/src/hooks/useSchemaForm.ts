import { describeIssue } from "@nightlife/contract";
import { get, set, useForm, type DefaultValues, type FieldValues, type Path, type Resolver } from "react-hook-form";
import type { z } from "zod";
import { CallError } from "../services/api/CallError";
import { haptics } from "../services/device/haptics";
import { currentLanguage } from "../services/i18n/language";

function resolverOf<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
): Resolver<Typed, unknown, Parsed> {
  return (typed) => {
    const result = schema.safeParse(typed);
    if (result.success) return { values: result.data, errors: {} };
    const errors = {};
    for (const issue of result.error.issues) {
      const name = issue.path.join(".") || "form";
      if (!get(errors, name)) set(errors, name, { type: issue.code, message: describeIssue(issue, currentLanguage()) });
    }
    return { values: {}, errors };
  };
}

/** react-hook-form over a zod schema, with the server's refusals shown beside the field that they name. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
) {
  const form = useForm<Typed, unknown, Parsed>({ resolver: resolverOf(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  /** Makes a press handler that validates, runs `save`, and shows what it throws. */
  const submit = (save: (values: Parsed) => unknown) => () =>
    form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (thrown) {
        const { field, message } = CallError.from(thrown);
        const isShown = field !== undefined && get(form.getValues(), field) !== undefined;
        form.setError(isShown ? (field as Path<Typed>) : "root", { message });
        haptics.refusal();
      }
    })();

  /** `failure` is the error that belongs to no field. */
  const failure: string | undefined = errors.root?.message ?? get(errors, "form.message");
  return { ...form, submit, busy: isSubmitting, failure };
}
