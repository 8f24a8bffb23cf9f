import { type CalendarDate, countDaysBetween } from "@/lib/dates";
import type { Period } from "@/lib/db/schema";
import { formatCount } from "@/lib/text";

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
