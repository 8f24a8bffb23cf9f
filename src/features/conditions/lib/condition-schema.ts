import { z } from "zod";

import type { DateRange } from "@/lib/dates";
import { CONDITION_AREAS, CONDITION_STATUSES, type ConditionEntry } from "@/lib/db/schema";
import {
  MAX_NOTES_LENGTH,
  createDateInPeriodSchema,
  createRequiredTextSchema,
} from "@/lib/field-schemas";

export function createConditionSchema(period: DateRange) {
  return z.object({
    date: createDateInPeriodSchema(period),
    // The form's `area` and `status` are empty until chosen.
    area: z.string().pipe(z.enum(CONDITION_AREAS, "Choose an area")),
    status: z.string().pipe(z.enum(CONDITION_STATUSES, "Choose a status")),
    description: createRequiredTextSchema("Describe what you noticed", MAX_NOTES_LENGTH),
  });
}

export type ConditionFormValues = z.input<ReturnType<typeof createConditionSchema>>;

export function toConditionFormValues(entry: ConditionEntry): ConditionFormValues {
  const { date, area, status, description } = entry;
  return { date, area, status, description };
}
