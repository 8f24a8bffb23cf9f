import type { CalendarDate } from "@/lib/dates";

import { DATE_ORDERS, type DateOrder, parseBankDate, toDayNumber } from "../bank-dates";
import { getDateRange } from "../bank-statement";
import { findMaxBy } from "../collections";

export interface DateOrderDetection {
  order: DateOrder;
  isAmbiguous: boolean;
  /** A value of the file that depends on the order, and its readings; null when none does. */
  example: { text: string; readings: { order: DateOrder; date: CalendarDate }[] } | null;
}

/** Read in the wrong order, two-digit years and days spread one month over decades. */
const MAX_PLAUSIBLE_SPAN_DAYS = 3 * 366;

function readDates(texts: string[], order: DateOrder) {
  const results = texts.map((text) => parseBankDate(text, order));
  const dates = results.filter((date) => date !== null);
  const range = getDateRange(dates);
  const sortedText = [...dates].sort().join();
  return {
    order,
    results,
    count: dates.length,
    spanDays: range ? toDayNumber(range.endDate) - toDayNumber(range.startDate) : 0,
    isSorted: sortedText === dates.join() || sortedText === dates.reverse().join(),
  };
}

function findExample(texts: string[]): DateOrderDetection["example"] {
  const examples = texts.map((text) => ({
    text,
    readings: DATE_ORDERS.flatMap((order) => {
      const date = parseBankDate(text, order);
      return date ? [{ order, date }] : [];
    }),
  }));
  const countDates = ({ readings }: (typeof examples)[number]) =>
    new Set(readings.map(({ date }) => date)).size;
  const example = findMaxBy(examples, countDates);
  return example && countDates(example) > 1 ? example : null;
}

export function detectDateOrder(columnValues: string[]): DateOrderDetection {
  const texts = [...new Set(columnValues)];
  const readings = DATE_ORDERS.map((order) => readDates(texts, order));
  const maxCount = Math.max(...readings.map(({ count }) => count));
  const completeReadings = readings.filter(({ count }) => count === maxCount);
  const shortReadings = completeReadings.filter(
    ({ spanDays }) => spanDays <= MAX_PLAUSIBLE_SPAN_DAYS,
  );
  const candidates = shortReadings.length > 0 ? shortReadings : completeReadings;

  const usualOrder = texts.some((text) => /^\d+\.\d+\./.test(text)) ? "dayFirst" : "monthFirst";
  const best = findMaxBy(
    candidates,
    ({ order, isSorted }) =>
      (order === "yearFirst" ? 0 : 4) + (isSorted ? 2 : 0) + (order === usualOrder ? 1 : 0),
  );
  const hasConflictingReading = candidates.some(
    ({ results }) => results.join() !== best?.results.join(),
  );
  const hasMixedOrders = readings.some(({ results }) =>
    results.some((date, index) => date !== null && best?.results[index] === null),
  );
  const example = findExample(texts);
  return {
    order: best?.order ?? usualOrder,
    isAmbiguous: example !== null && (hasConflictingReading || hasMixedOrders),
    example,
  };
}
