import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { lightFormat } from "date-fns/lightFormat";

/** The text "YYYY-MM-DD". It has no time zone and sorts as text. */
export type CalendarDate = string;
/** The text "YYYY-MM". */
export type CalendarMonth = string;
/** The wall-clock text "HH:mm". */
export type ClockTime = string;

export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Represents a ClockTime as a Date. No daylight saving transition falls on this day. */
export const TIME_REFERENCE_DATE: CalendarDate = "2020-01-01";

/** `time` defaults to noon, which no daylight saving transition skips. */
export function toLocalDate(date: CalendarDate, time: ClockTime = "12:00"): Date {
  const [year = 0, month = 1, day = 1] = date.split("-").map(Number);
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  return new Date(year, month - 1, day, hour, minute);
}

export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, "yyyy-MM-dd");
}

export function toClockTime(instant: Date): ClockTime {
  return lightFormat(instant, "HH:mm");
}

export function toCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

/** Negative when `toDate` is earlier than `fromDate`. */
export function countDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(toDate), toLocalDate(fromDate));
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

/** Lists, in order, every month that has at least one day in `range`. */
export function listMonths(range: DateRange): CalendarMonth[] {
  const months: CalendarMonth[] = [];
  let firstDay = `${toCalendarMonth(range.startDate)}-01`;
  while (firstDay <= range.endDate) {
    months.push(toCalendarMonth(firstDay));
    firstDay = addCalendarMonths(firstDay, 1);
  }
  return months;
}

/** "Nov 27, 2026" */
export function formatDate(date: CalendarDate): string {
  return format(toLocalDate(date), "MMM d, yyyy");
}

/** "Nov 27" */
export function formatShortDate(date: CalendarDate): string {
  return format(toLocalDate(date), "MMM d");
}

/** "11/27/2026" */
export function formatNumericDate(date: CalendarDate): string {
  return `${date.slice(5, 7)}/${date.slice(8, 10)}/${date.slice(0, 4)}`;
}

/** "November 2026" */
export function formatMonth(month: CalendarMonth): string {
  return format(toLocalDate(`${month}-01`), "MMMM yyyy");
}

/** "2:30 PM" */
export function formatTime(time: ClockTime): string {
  return lightFormat(toLocalDate(TIME_REFERENCE_DATE, time), "h:mm a");
}

/** "Nov 27, 2026 at 2:30 PM", in the phone's time zone. */
export function formatDateTime(instant: Date): string {
  return `${formatDate(toCalendarDate(instant))} at ${formatTime(toClockTime(instant))}`;
}

/** "Jan 1 – Dec 31, 2026", with both years when they differ. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${isSameYear ? formatShortDate(startDate) : formatDate(startDate)} – ${formatDate(endDate)}`;
}
