import { type CalendarDate, addCalendarDays, addCalendarMonths } from "@/lib/dates";

/** A year less a day after `startDate`. */
export function suggestEndDate(startDate: CalendarDate): CalendarDate {
  return addCalendarMonths(addCalendarDays(startDate, -1), 12);
}
