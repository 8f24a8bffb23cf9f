import {
  type CalendarDate,
  addCalendarDays,
  addCalendarMonths,
  getDayOfMonth,
  toCalendarMonth,
} from "@/lib/dates";
import { formatAmountInput } from "@/lib/money";

import type { PeriodFormValues } from "./period-schema";

/** A year less a day after `startDate`. */
export function suggestEndDate(startDate: CalendarDate): CalendarDate {
  // Counted from the month's first day, because adding a year to February 28 or 29 can lose a day.
  const firstDay = addCalendarMonths(`${toCalendarMonth(startDate)}-01`, 12);
  const daysIntoMonth = getDayOfMonth(startDate) - 1;
  return addCalendarDays(firstDay, daysIntoMonth - 1);
}

/** The due date stays empty, because the court sets it. */
export function suggestNextPeriod(
  previousEndDate: CalendarDate,
  previousEndingBalanceCents: number,
): PeriodFormValues {
  const startDate = addCalendarDays(previousEndDate, 1);
  return {
    startDate,
    endDate: suggestEndDate(startDate),
    dueDate: "",
    beginningBalance: formatAmountInput(previousEndingBalanceCents),
  };
}
