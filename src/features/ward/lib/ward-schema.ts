import { z } from "zod";

import type { CalendarDate } from "@/lib/dates";
import { GUARDIAN_ROLES, type Ward } from "@/lib/db/schema";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  optionalDateSchema,
} from "@/lib/field-schemas";

export const GUARDIAN_ROLE_LABELS: Record<Ward["guardianRole"], string> = {
  guardian: "Guardian",
  conservator: "Conservator",
  both: "Guardian and conservator",
};

export function createWardSchema(today: CalendarDate) {
  return z.object({
    name: createRequiredTextSchema("Enter the ward’s name"),
    dateOfBirth: optionalDateSchema.refine(
      (date) => date === null || date <= today,
      "The date of birth can’t be in the future",
    ),
    caseNumber: createOptionalTextSchema(),
    courtName: createOptionalTextSchema(),
    guardianName: createRequiredTextSchema("Enter your name"),
    guardianRole: z.enum(GUARDIAN_ROLES),
  });
}

export type WardFormValues = z.input<ReturnType<typeof createWardSchema>>;

export function toWardFormValues(ward: Ward | null): WardFormValues {
  return {
    name: ward?.name ?? "",
    dateOfBirth: ward?.dateOfBirth ?? "",
    caseNumber: ward?.caseNumber ?? "",
    courtName: ward?.courtName ?? "",
    guardianName: ward?.guardianName ?? "",
    guardianRole: ward?.guardianRole ?? "guardian",
  };
}
