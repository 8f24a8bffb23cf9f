/** Checks are written in number order, which dates a check better than its posting day does. */
import type { CalendarDate } from "@/lib/dates";

import type { BankRow } from "../bank-statement";

/** A larger step between two numbers suggests another checkbook, or the bank's bill payer. */
const MAX_NUMBER_GAP = 25;

type Check = Pick<BankRow, "checkNumber" | "amountCents">;

/** A deposited check has its payer's number, which is of no use here. */
export function isNumberedCheck({ checkNumber, amountCents }: Check): boolean {
  return checkNumber !== null && amountCents < 0;
}

/** Returns the numbered checks, in number order. */
export function listChecks<Row extends Check>(rows: readonly Row[]): Row[] {
  return rows
    .filter(isNumberedCheck)
    .sort((first, second) => Number(first.checkNumber) - Number(second.checkNumber));
}

/** Returns how many numbers lie between two checks, or null when they are not of one checkbook. */
export function countNumbersBetween(lower: Check, upper: Check): number | null {
  const numberGap = Number(upper.checkNumber) - Number(lower.checkNumber);
  return numberGap > 0 && numberGap <= MAX_NUMBER_GAP ? numberGap - 1 : null;
}

/** Returns, for each check, the first day on which it or a later check had cleared. */
export function backdateHeldChecks(
  rows: readonly BankRow[],
  getDay: (date: CalendarDate) => number,
): Map<BankRow, number> {
  const days = new Map<BankRow, number>();
  let next: { check: BankRow; day: number } | undefined;
  for (const check of listChecks(rows).reverse()) {
    const nextDay = next && countNumbersBetween(check, next.check) !== null ? next.day : Infinity;
    next = { check, day: Math.min(getDay(check.date), nextDay) };
    days.set(check, next.day);
  }
  return days;
}
