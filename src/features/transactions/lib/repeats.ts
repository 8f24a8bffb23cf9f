import {
  type CalendarDate,
  addCalendarMonths,
  countDaysBetween,
  toCalendarMonth,
} from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";
import { toComparisonKey } from "@/lib/text";

/** A payment due on a weekend or holiday can arrive this many days off, in the adjacent month. */
const DATE_TOLERANCE_DAYS = 4;

type Entry = Pick<Transaction, "id" | "type" | "date" | "party" | "category">;

export interface MonthlyRepeat {
  date: CalendarDate;
  isAlreadyEntered: boolean;
}

/** Lists the monthly dates after `source`, up to and including `lastDate`. */
export function planMonthlyRepeats(
  source: Entry,
  entries: Entry[],
  lastDate: CalendarDate,
): MonthlyRepeat[] {
  const partyKey = toComparisonKey(source.party);
  const enteredDates = entries
    .filter(
      ({ id, type, category }) =>
        id !== source.id && type === source.type && category === source.category,
    )
    .filter(({ party }) => toComparisonKey(party) === partyKey)
    .map(({ date }) => date);

  const repeats: MonthlyRepeat[] = [];
  // Each date is computed from the source, so the 31st returns after a shorter month.
  for (
    let monthCount = 1;
    addCalendarMonths(source.date, monthCount) <= lastDate;
    monthCount += 1
  ) {
    repeats.push({ date: addCalendarMonths(source.date, monthCount), isAlreadyEntered: false });
  }

  for (const enteredDate of enteredDates) {
    const repeat =
      repeats.find(
        ({ date }) => Math.abs(countDaysBetween(date, enteredDate)) <= DATE_TOLERANCE_DAYS,
      ) ?? repeats.find(({ date }) => toCalendarMonth(date) === toCalendarMonth(enteredDate));
    if (repeat) repeat.isAlreadyEntered = true;
  }
  return repeats;
}
