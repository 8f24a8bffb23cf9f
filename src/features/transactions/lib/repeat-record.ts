import type { NewRecord } from "@/features/records/lib/load-editor-state";
import { addCalendarMonths, formatDate, formatDateRange, isDateInRange } from "@/lib/dates";
import type { Period } from "@/lib/db/schema";

import type { TransactionFormValues } from "./transaction-schema";

/**
 * A copy dated a month later, without the voucher and the reference of the original, in the period
 * that contains that date. When neither period does, its date is empty.
 */
export function createRepeatRecord(
  values: TransactionFormValues,
  period: Period,
  nextPeriod: Period | null,
): NewRecord<TransactionFormValues> {
  const date = addCalendarMonths(values.date, 1);
  const prefilledValues = { ...values, date, photos: [], reference: "" };

  if (isDateInRange(date, period)) {
    const message = "This is a copy, dated a month later. Check it, then save.";
    return { periodId: period.id, prefilledValues, notice: { tone: "info", message } };
  }
  if (nextPeriod && isDateInRange(date, nextPeriod)) {
    const message = `This is a copy, dated a month later, so it goes in the next period: ${formatDateRange(nextPeriod)}. Check it, then save.`;
    return { periodId: nextPeriod.id, prefilledValues, notice: { tone: "info", message } };
  }
  const message = `This is a copy. A month later is ${formatDate(date)}, after this period ends. Choose an earlier date, or start the next period first.`;
  return {
    periodId: period.id,
    prefilledValues: { ...prefilledValues, date: "" },
    notice: { tone: "warning", message },
  };
}
