import { z } from "zod";

import { MAX_NOTES_LENGTH, createOptionalTextSchema } from "@/lib/field-schemas";

export const plansSchema = z.object({
  summaryAndPlans: createOptionalTextSchema(MAX_NOTES_LENGTH),
});

export type PlansFormValues = z.input<typeof plansSchema>;
