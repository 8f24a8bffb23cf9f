import { z } from "zod";

import type { DateRange } from "@/lib/dates";
import { DECISION_CATEGORIES, type Decision } from "@/lib/db/schema";
import {
  MAX_NOTES_LENGTH,
  createDateInPeriodSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from "@/lib/field-schemas";

const MIN_RATIONALE_LENGTH = 10;
const RATIONALE_MESSAGE = `Give your reasons in at least ${MIN_RATIONALE_LENGTH} characters`;

export function createDecisionSchema(period: DateRange) {
  return z.object({
    date: createDateInPeriodSchema(period),
    // The form's value is empty until a category is chosen.
    category: z.string().pipe(z.enum(DECISION_CATEGORIES, "Choose a category")),
    summary: createRequiredTextSchema("Write what you decided"),
    rationale: createRequiredTextSchema(RATIONALE_MESSAGE, MAX_NOTES_LENGTH).min(
      MIN_RATIONALE_LENGTH,
      RATIONALE_MESSAGE,
    ),
    consulted: createOptionalTextSchema(),
  });
}

export type DecisionFormValues = z.input<ReturnType<typeof createDecisionSchema>>;

export function toDecisionFormValues(decision: Decision): DecisionFormValues {
  return {
    date: decision.date,
    category: decision.category,
    summary: decision.summary,
    rationale: decision.rationale,
    consulted: decision.consulted ?? "",
  };
}
