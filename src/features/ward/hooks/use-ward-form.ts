import { useSchemaForm } from "@/components/form/use-schema-form";
import { useToday } from "@/services/use-today";

import { type WardFormValues, createWardSchema, toWardFormValues } from "../lib/ward-schema";
import { saveWard } from "../repositories/ward-repository";
import { useWard } from "./use-ward";

export function useWardForm(draftValues?: Partial<WardFormValues>) {
  const savedValues = toWardFormValues(useWard());
  return useSchemaForm({
    schema: createWardSchema(useToday()),
    savedValues,
    initialValues: { ...savedValues, ...draftValues },
    save: saveWard,
    eventName: "ward_saved",
  });
}
