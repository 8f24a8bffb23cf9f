import { useRef } from "react";
import { Keyboard } from "react-native";

import { zodResolver } from "@hookform/resolvers/zod";
import {
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
  useForm,
  useWatch,
} from "react-hook-form";
import type { ZodType } from "zod";

import type { AnalyticsEventName } from "@/services/analytics";
import { useServices } from "@/services/services-context";
import type { Store } from "@/services/store";
import { useStoreMutation } from "@/services/store-queries";

interface SchemaFormOptions<Values, Result> {
  schema: ZodType<unknown, Values>;
  /** The values that count as unchanged. */
  savedValues: Values;
  /** Defaults to `savedValues`. */
  initialValues?: Values;
  save: (store: Store, values: Values) => Promise<Result>;
  eventName?: AnalyticsEventName;
}

export interface SchemaForm<Values extends FieldValues, Result> {
  form: UseFormReturn<Values>;
  hasChanges: boolean;
  isSaving: boolean;
  saveError: Error | null;
  /** Validates, saves, then calls `onSaved`. It does nothing while a submit is in progress. */
  submit: (onSaved?: (result: Result, values: Values) => void | Promise<void>) => void;
}

/** A form that validates with `schema` and passes its unparsed values to the repository. */
export function useSchemaForm<Values extends FieldValues, Result>({
  schema,
  savedValues,
  initialValues = savedValues,
  save,
  eventName,
}: SchemaFormOptions<Values, Result>): SchemaForm<Values, Result> {
  const { playSaveHaptic } = useServices();
  const mutation = useStoreMutation(save, eventName);
  const isSubmittingRef = useRef(false);
  const form = useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: zodResolver(schema, undefined, { raw: true }),
  });
  const hasChanges = useWatch({
    control: form.control,
    compute: (values: Values) => JSON.stringify(values) !== JSON.stringify(savedValues),
  });

  const submit: SchemaForm<Values, Result>["submit"] = (onSaved) => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    Keyboard.dismiss();

    const validateAndSave = form.handleSubmit(async (values) => {
      const outcome = await mutation.run(values);
      if (!outcome.isSuccess) return;
      playSaveHaptic();
      await onSaved?.(outcome.result, values);
    });
    void validateAndSave().finally(() => {
      isSubmittingRef.current = false;
    });
  };

  return { form, hasChanges, isSaving: mutation.isPending, saveError: mutation.error, submit };
}
