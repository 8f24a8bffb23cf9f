import { z } from "zod";

import { type CalendarDate, type DateRange, formatDate, formatDateRange } from "@/lib/dates";
import type { Period } from "@/lib/db/schema";
import { createBalanceSchema, createDateSchema } from "@/lib/field-schemas";
import { formatAmountInput } from "@/lib/money";
import { formatCount } from "@/lib/text";

const dateFields = z.object({
  startDate: createDateSchema("Choose the period’s first day"),
  endDate: createDateSchema("Choose the period’s last day"),
  dueDate: createDateSchema("Choose the date the report is due"),
});

function formatOutsideMessage(recordCount: number, limit: string): string {
  return `${formatCount(recordCount, "record")} would fall outside the period. Choose ${limit}`;
}

/** `recordDates` holds the date of each of the period's records, in ascending order. */
export function createPeriodSchema(otherPeriods: DateRange[], recordDates: CalendarDate[] = []) {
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

      const earlierDates = recordDates.filter((date) => date < startDate);
      const firstDate = earlierDates.at(0);
      if (firstDate) {
        const limit = `${formatDate(firstDate)} or earlier`;
        addIssue("startDate", formatOutsideMessage(earlierDates.length, limit));
      }
      const laterDates = recordDates.filter((date) => date > endDate);
      const lastDate = laterDates.at(-1);
      if (lastDate) {
        const limit = `${formatDate(lastDate)} or later`;
        addIssue("endDate", formatOutsideMessage(laterDates.length, limit));
      }
    });
}

export type PeriodFormValues = z.input<ReturnType<typeof createPeriodSchema>>;

export function toPeriodFormValues(period: Period): PeriodFormValues {
  const { startDate, endDate, dueDate, beginningBalanceCents } = period;
  return {
    startDate,
    endDate,
    dueDate,
    beginningBalance: formatAmountInput(beginningBalanceCents),
  };
}
