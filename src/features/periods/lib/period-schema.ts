import { z } from "zod";

import { type DateRange, formatDateRange } from "@/lib/dates";
import { createBalanceSchema, createDateSchema } from "@/lib/field-schemas";

const dateFields = z.object({
  startDate: createDateSchema("Choose the period’s first day"),
  endDate: createDateSchema("Choose the period’s last day"),
  dueDate: createDateSchema("Choose the date the report is due"),
});

export function createPeriodSchema(otherPeriods: DateRange[]) {
  return dateFields
    .extend({ beginningBalance: createBalanceSchema("Enter the beginning balance, or 0") })
    .superRefine(({ startDate, endDate, dueDate }, context) => {
      const addIssue = (field: string, message: string) =>
        context.addIssue({ code: "custom", path: [field], message });

      if (endDate <= startDate) addIssue("endDate", "The end date must be after the start date");
      if (dueDate < endDate) addIssue("dueDate", "The due date can’t be before the end date");

      const overlappingPeriod = otherPeriods.find(
        (other) => other.startDate <= endDate && other.endDate >= startDate,
      );
      if (overlappingPeriod) {
        addIssue(
          overlappingPeriod.startDate <= startDate ? "startDate" : "endDate",
          `These dates overlap the period ${formatDateRange(overlappingPeriod)}`,
        );
      }
    });
}

export type PeriodFormValues = z.input<ReturnType<typeof createPeriodSchema>>;
