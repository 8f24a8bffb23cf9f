import { useSchemaForm } from "@/components/form/use-schema-form";
import { useToday } from "@/services/use-today";

import { createWardSchema, toWardFormValues } from "../lib/ward-schema";
import { saveWard } from "../repositories/ward-repository";
import { useWard } from "./use-ward";

export function useWardForm() {
  return useSchemaForm({
    schema: createWardSchema(useToday()),
    savedValues: toWardFormValues(useWard()),
    save: saveWard,
    eventName: "ward_saved",
  });
}
