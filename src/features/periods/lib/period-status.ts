import { type CalendarDate, countDaysBetween } from "@/lib/dates";
import type { Period } from "@/lib/db/schema";
import { formatCount } from "@/lib/text";

const DUE_SOON_DAY_COUNT = 30;

export type BalanceStatus = "notStarted" | "balanced" | "difference";

export function getBalanceStatus(differenceCents: number | null): BalanceStatus {
  if (differenceCents === null) return "notStarted";
  return differenceCents === 0 ? "balanced" : "difference";
}

export function formatDueStatus(period: Period, today: CalendarDate): string {
  if (period.status === "closed") return "Closed";
  const dayCount = countDaysBetween(today, period.dueDate);
  if (dayCount === 0) return "Due today";
  return dayCount > 0
    ? `Due in ${formatCount(dayCount, "day")}`
    : `${formatCount(-dayCount, "day")} overdue`;
}

/** Below 0 before the period and above 1 after it. */
export function getElapsedFraction(period: Period, today: CalendarDate): number {
  return (
    countDaysBetween(period.startDate, today) / countDaysBetween(period.startDate, period.endDate)
  );
}

export function hasPeriodEnded(period: Period, today: CalendarDate): boolean {
  return today > period.endDate;
}

/** True from DUE_SOON_DAY_COUNT days before the due date until the period is closed. */
export function isReportDueSoon(period: Period, today: CalendarDate): boolean {
  return (
    period.status !== "closed" && countDaysBetween(today, period.dueDate) <= DUE_SOON_DAY_COUNT
  );
}

/** True while the period has no reminder and the day before its due date is still ahead. */
export function canOfferReminder(period: Period, today: CalendarDate): boolean {
  return period.reminderDaysBefore === null && countDaysBetween(today, period.dueDate) > 1;
}

/** `previousEndingBalanceCents` is null for the first period. */
export function hasBalanceMismatch(
  period: Period,
  previousEndingBalanceCents: number | null,
): previousEndingBalanceCents is number {
  return (
    previousEndingBalanceCents !== null &&
    previousEndingBalanceCents !== period.beginningBalanceCents
  );
}
