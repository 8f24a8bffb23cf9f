import type { CalendarDate } from "@/lib/dates";

import { parseMonthName } from "./month-names";

export const DATE_ORDERS = ["monthFirst", "dayFirst", "yearFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MAX_DATE_LENGTH = 60;

const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
/** "03/16/2026 as of 03/15/2026" is a posting date and an effective date. */
const EFFECTIVE_DATE_PATTERN = / as of .*/;
const TIME_PATTERN = /(?:t|,? (?:at )?)\d{1,2}:\d\d[\d:.+ a-z()/-]*$/;
/** YYYYMMDD, optionally followed by the time and zone of an OFX timestamp. */
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:[t ]?\d{4,6}(?:[.:]\d+)?z?)? ?(?:\[.*)?$/;
const NUMERIC_PATTERN = /^(\d{1,4}) ?([-/. ]) ?(\d{1,2}) ?\2 ?(\d{1,4})\.?$/;
const NAMED_MONTH_PATTERN =
  /^(\d{0,4})[-/. ]*([a-z\u00df-\u017f\ufffd]{3,12})[-/., ]*(\d{1,4})(?:[-/, ]+(\d{2,4}))?$/;

function createDate(yearText: string, month: number, day: number): CalendarDate | null {
  if (yearText.length !== 2 && yearText.length !== 4) return null;
  const year = Number(yearText.padStart(4, "20"));
  if (year < 1970 || year > 2099 || month < 1 || month > 12 || day < 1) return null;
  if (day > 28 && day > new Date(Date.UTC(year, month, 0)).getUTCDate()) return null;
  return `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

function parseNumericDate(match: RegExpExecArray, order: DateOrder): CalendarDate | null {
  const [, first = "", , second = "", third = ""] = match;
  if (first.length === 4 || order === "yearFirst") {
    return createDate(first, Number(second), Number(third));
  }
  return order === "monthFirst"
    ? createDate(third, Number(first), Number(second))
    : createDate(third, Number(second), Number(first));
}

function parseNamedMonthDate(match: RegExpExecArray): CalendarDate | null {
  const [, before = "", name = "", after = "", last = ""] = match;
  const month = parseMonthName(name);
  if (month === null) return null;
  if (before === "") return createDate(last, month, Number(after));
  if (last !== "") return null;
  return before.length === 4
    ? createDate(before, month, Number(after))
    : createDate(after, month, Number(before));
}

/**
 * Returns the date as written: a time or a time zone never moves it to another day. `order`
 * applies only to all-numeric dates that do not start with a four-digit year.
 */
export function parseBankDate(text: string, order: DateOrder): CalendarDate | null {
  if (text.length < 6 || text.length > MAX_DATE_LENGTH) return null;
  const dateText = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, "")
    .replace(EFFECTIVE_DATE_PATTERN, "")
    .replace(TIME_PATTERN, "")
    .replace(/(\d)(?:st|nd|rd|th|er)\b/, "$1")
    .replaceAll(" de ", " ");

  const numericMatch = NUMERIC_PATTERN.exec(dateText);
  if (numericMatch) return parseNumericDate(numericMatch, order);
  const [, year, month, day] = COMPACT_PATTERN.exec(dateText) ?? [];
  if (year) return createDate(year, Number(month), Number(day));
  const namedMonthMatch = NAMED_MONTH_PATTERN.exec(dateText);
  return namedMonthMatch && parseNamedMonthDate(namedMonthMatch);
}

export function isBankDate(text: string): boolean {
  return DATE_ORDERS.some((order) => parseBankDate(text, order) !== null);
}

/** True for text such as "13 maart 2026", whose month name is in an unsupported language. */
export function hasUnknownMonthName(text: string): boolean {
  const [, day, name = "", year = ""] = NAMED_MONTH_PATTERN.exec(text.toLowerCase()) ?? [];
  return Boolean(day) && year.length >= 2 && parseMonthName(name) === null;
}

const MS_PER_DAY = 86_400_000;

/** Days since 1970-01-01. Subtracting two is much faster than countDaysBetween. */
export function toDayNumber(date: CalendarDate): number {
  const [year = 0, month = 1, day = 1] = date.split("-").map(Number);
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

/** The inverse of toDayNumber, at midnight UTC. */
export function toUtcDate(dayNumber: number): Date {
  return new Date(dayNumber * MS_PER_DAY);
}
