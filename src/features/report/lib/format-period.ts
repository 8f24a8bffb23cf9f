import { type DateRange, formatNumericDate } from "@/lib/dates";

/** "01/01/2026 to 12/31/2026" */
export function formatPeriodDates({ startDate, endDate }: DateRange): string {
  return `${formatNumericDate(startDate)} to ${formatNumericDate(endDate)}`;
}

/** "worksheet-2026-01-01-to-2026-12-31". It has no user text, so it is safe in any file system. */
export function formatFileStem(prefix: string, { startDate, endDate }: DateRange): string {
  return `${prefix}-${startDate}-to-${endDate}`;
}
