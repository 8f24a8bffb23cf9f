import {
  type CalendarDate,
  type CalendarMonth,
  type DateRange,
  addCalendarDays,
  addCalendarMonths,
  getDayOfMonth,
  isDateInRange,
  toCalendarMonth,
} from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";
import { groupBy } from "@/lib/group-by";
import { sumAmountCents } from "@/lib/money";

import { compareByDate, getPartyKey } from "./transaction-keys";

export interface MissingMonth {
  month: CalendarMonth;
  /** The series' usual day in `month`. */
  expectedDate: CalendarDate;
  /** An entry of the series, for its type, party and category. */
  example: Transaction;
  /** The amounts before and after `month`: two values across a rate change, otherwise one. */
  expectedAmountsCents: number[];
}

const MIN_MONTH_COUNT = 4;
/** Weekends, holidays and "second Wednesday" schedules move a payment by up to this many days. */
const DAY_TOLERANCE = 6;

/** Days from `usualDay` to `day`, wrapped so that day 31 is just before day 1. */
function getDayOffset(day: number, usualDay: number): number {
  return ((day - usualDay + 46) % 31) - 15;
}

/** Months since year 0 of the nearest `usualDay`, so an early payment counts for its due month. */
function getMonthIndex(date: CalendarDate, usualDay: number): number {
  const day = getDayOfMonth(date);
  const monthOffset = (day - usualDay - getDayOffset(day, usualDay)) / 31;
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1 + monthOffset;
}

function getExpectedDate(monthIndex: number, usualDay: number): CalendarDate {
  const januaryDate = `${Math.floor(monthIndex / 12)}-01-${String(usualDay).padStart(2, "0")}`;
  return addCalendarMonths(januaryDate, monthIndex % 12);
}

/** The day of the month with the least total distance to `days`. */
function findUsualDay(days: number[]): number {
  const candidates = [...new Set(days)].map((usualDay) => ({
    usualDay,
    distance: days.reduce((total, day) => total + Math.abs(getDayOffset(day, usualDay)), 0),
  }));
  return candidates.sort((first, second) => first.distance - second.distance)[0]?.usualDay ?? 1;
}

/** The entries of one party that repeat an amount about once a month, or null without any. */
function findMonthlySeries(partyEntries: Transaction[]) {
  const entries = [...groupBy(partyEntries, (entry) => entry.amountCents).values()]
    .filter((group) => group.length > 1)
    .flat()
    .sort(compareByDate);
  const days = entries.map((entry) => getDayOfMonth(entry.date));
  const usualDay = findUsualDay(days);
  const entriesByMonth = groupBy(entries, (entry) => getMonthIndex(entry.date, usualDay));
  const firstIndex = Math.min(...entriesByMonth.keys());
  const lastIndex = Math.max(...entriesByMonth.keys());
  const onTimeDays = days.filter((day) => Math.abs(getDayOffset(day, usualDay)) <= DAY_TOLERANCE);

  const monthCount = entriesByMonth.size;
  const isMonthly =
    monthCount >= MIN_MONTH_COUNT &&
    monthCount >= 0.75 * entries.length &&
    monthCount >= 0.66 * (lastIndex - firstIndex + 1) &&
    onTimeDays.length >= 0.8 * entries.length;
  return isMonthly ? { entries, usualDay, firstIndex, lastIndex } : null;
}

function findPartyMissingMonths(
  partyEntries: Transaction[],
  range: DateRange,
  marginDays: number,
): MissingMonth[] {
  const series = findMonthlySeries(partyEntries);
  if (!series) return [];
  const { entries, usualDay, firstIndex, lastIndex } = series;
  const entriesByMonth = groupBy(partyEntries, (entry) => getMonthIndex(entry.date, usualDay));
  const getTotalCents = (index: number) => sumAmountCents(entriesByMonth.get(index) ?? []);
  const dueRange = {
    startDate: addCalendarDays(range.startDate, marginDays),
    endDate: addCalendarDays(range.endDate, -marginDays),
  };
  const isDue = (index: number) => isDateInRange(getExpectedDate(index, usualDay), dueRange);

  // A series that lacks two or more months at an end of the range started late or has stopped.
  const startIndex = isDue(firstIndex - 2) ? firstIndex : firstIndex - 1;
  const endIndex = isDue(lastIndex + 2) ? lastIndex : lastIndex + 1;

  const missingMonths: MissingMonth[] = [];
  for (let index = startIndex; index <= endIndex; index += 1) {
    const expectedDate = getExpectedDate(index, usualDay);
    const previous = entries.findLast((entry) => entry.date < expectedDate);
    const next = entries.find((entry) => entry.date >= expectedDate);
    const example = previous ?? next;
    if (!example || !isDateInRange(expectedDate, dueRange)) continue;

    const isPaid = getTotalCents(index) >= example.amountCents / 2;
    const isPaidInAdjacentMonth =
      Math.max(getTotalCents(index - 1), getTotalCents(index + 1)) >= example.amountCents * 2;
    if (isPaid || isPaidInAdjacentMonth) continue;

    missingMonths.push({
      month: toCalendarMonth(expectedDate),
      expectedDate,
      example,
      expectedAmountsCents: [...new Set([example.amountCents, (next ?? example).amountCents])],
    });
  }
  return missingMonths;
}

/**
 * Finds the months that a regular monthly entry lacks, in date order. For a period in progress,
 * `range` must end today. A payment due within `marginDays` of either end of `range` is not
 * reported, because it can have been made just outside the range.
 */
export function findMissingMonths(
  transactions: readonly Transaction[],
  range: DateRange,
  marginDays = DAY_TOLERANCE,
): MissingMonth[] {
  return [...groupBy(transactions, getPartyKey).values()]
    .flatMap((partyEntries) => findPartyMissingMonths(partyEntries, range, marginDays))
    .sort((first, second) => first.expectedDate.localeCompare(second.expectedDate));
}
