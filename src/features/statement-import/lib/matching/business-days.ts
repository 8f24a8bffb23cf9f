/** A day is a count of days since 1970-01-01, which was a Thursday. */
import { toDayNumber, toUtcDate } from "../bank-dates";
import { countWhere } from "../collections";
import { memoize } from "./memoize";

const [MONDAY, THURSDAY, SATURDAY, SUNDAY] = [0, 3, 5, 6];

/** The US federal holidays. With `weekday`, the holiday is the first such day from `date` on. */
const HOLIDAYS: { month: number; date: number; weekday?: number }[] = [
  { month: 1, date: 1 },
  { month: 1, date: 15, weekday: MONDAY },
  { month: 2, date: 15, weekday: MONDAY },
  { month: 5, date: 25, weekday: MONDAY },
  { month: 6, date: 19 },
  { month: 7, date: 4 },
  { month: 9, date: 1, weekday: MONDAY },
  { month: 10, date: 8, weekday: MONDAY },
  { month: 11, date: 11 },
  { month: 11, date: 22, weekday: THURSDAY },
  { month: 12, date: 25 },
];

function getWeek(day: number): number {
  return Math.floor((day + THURSDAY) / 7);
}

function getWeekday(day: number): number {
  return day + THURSDAY - 7 * getWeek(day);
}

/**
 * A holiday on a weekend moves to the nearest weekday, so that every year has as many. Banks may be
 * open on such a Friday, which makes a delay across it one day too short.
 */
const listHolidays = memoize((year: number) =>
  HOLIDAYS.map(({ month, date, weekday }) => {
    const day = toDayNumber(`${year}-${month}-${date}`);
    if (weekday !== undefined) return day + ((weekday - getWeekday(day) + 7) % 7);
    return day + Number(getWeekday(day) === SUNDAY) - Number(getWeekday(day) === SATURDAY);
  }),
);

/** Numbers the days on which banks are open. A closed day has the number of the next open day. */
export function toBusinessDay(day: number): number {
  const year = toUtcDate(day).getUTCFullYear();
  const holidayCount =
    HOLIDAYS.length * year + countWhere(listHolidays(year), (holiday) => holiday < day);
  return 5 * getWeek(day) + Math.min(SATURDAY, getWeekday(day)) - holidayCount;
}
