/** Checks are written in number order, which dates a check better than its posting day does. */
import type { CalendarDate } from "@/lib/dates";
import { groupBy } from "@/lib/group-by";

import type { BankRow } from "../bank-statement";
import type { EntryItem, ItemPair, RowItem } from "./match-items";

/** A larger step between two numbers suggests another checkbook, or the bank's bill payer. */
const MAX_NUMBER_GAP = 25;
/** Equal amounts this close together can be mistaken for one another. */
const MIN_DISTINCT_GAP_DAYS = 20;

export interface DayRange {
  firstDay: number;
  lastDay: number;
  /** Estimated from the check number; null without any certain neighbor. */
  likeliestDay: number | null;
}

/** A neighboring check whose entry is known. */
interface Anchor {
  day: number;
  numberGap: number;
}

type Check = Pick<BankRow, "checkNumber" | "amountCents">;

function listChecks<Row extends Check>(rows: readonly Row[]): Row[] {
  return rows
    .filter(({ checkNumber, amountCents }) => checkNumber !== null && amountCents < 0)
    .sort((first, second) => Number(first.checkNumber) - Number(second.checkNumber));
}

function getNumberGap(first: Check, second: Check): number {
  return Math.abs(Number(first.checkNumber) - Number(second.checkNumber));
}

function isSameSequence(first: Check, second: Check): boolean {
  const numberGap = getNumberGap(first, second);
  return numberGap > 0 && numberGap <= MAX_NUMBER_GAP;
}

/** Returns, for each check, the first day on which it or a later check had cleared. */
export function backdateHeldChecks(
  rows: readonly BankRow[],
  getDay: (date: CalendarDate) => number,
): Map<BankRow, number> {
  const days = new Map<BankRow, number>();
  let next: { check: BankRow; day: number } | undefined;
  for (const check of listChecks(rows).reverse()) {
    const nextDay = next && isSameSequence(check, next.check) ? next.day : Infinity;
    next = { check, day: Math.min(getDay(check.date), nextDay) };
    days.set(check, next.day);
  }
  return days;
}

function listDistinctEntries(entries: EntryItem[]): Set<EntryItem> {
  const isFar = (entry: EntryItem, other?: EntryItem) =>
    !other || Math.abs(other.day - entry.day) >= MIN_DISTINCT_GAP_DAYS;
  const groups = [...groupBy(entries, ({ amountCents }) => amountCents).values()];
  return new Set(
    groups.flatMap((group) =>
      group.filter(
        (entry, index) => isFar(entry, group[index - 1]) && isFar(entry, group[index + 1]),
      ),
    ),
  );
}

function estimateWritingDay(daysPerCheck: number, lower?: Anchor, upper?: Anchor): DayRange {
  const range = { firstDay: lower?.day ?? -Infinity, lastDay: upper?.day ?? Infinity };
  if (!upper)
    return { ...range, likeliestDay: lower ? lower.day + lower.numberGap * daysPerCheck : null };
  if (!lower) return { ...range, likeliestDay: upper.day - upper.numberGap * daysPerCheck };
  const share = lower.numberGap / (lower.numberGap + upper.numberGap);
  return { ...range, likeliestDay: lower.day + share * (upper.day - lower.day) };
}

/** Bounds the day on which each check was written by its nearest certain neighbors in `pairs`. */
export function findCheckWritingDays(
  entries: EntryItem[],
  rows: RowItem[],
  pairs: ItemPair[],
): Map<RowItem, DayRange> {
  const distinctEntries = listDistinctEntries(entries);
  const certainDays = new Map(
    pairs
      .filter(({ row }) => row.checkNumber !== null)
      .filter(
        ({ entry, row }) => entry.checkNumber === row.checkNumber || distinctEntries.has(entry),
      )
      .map(({ entry, row }) => [row, entry.day]),
  );

  function findPrecedingAnchors(checks: RowItem[]): Map<RowItem, Anchor> {
    const anchors = new Map<RowItem, Anchor>();
    let previous: { check: RowItem; day: number } | undefined;
    for (const check of checks) {
      if (previous && isSameSequence(previous.check, check)) {
        anchors.set(check, { day: previous.day, numberGap: getNumberGap(previous.check, check) });
      }
      const day = certainDays.get(check);
      if (day !== undefined) previous = { check, day };
    }
    return anchors;
  }

  const checks = listChecks(rows);
  const daysPerCheck = ((rows.at(-1)?.day ?? 0) - (rows[0]?.day ?? 0)) / checks.length;
  const lowerAnchors = findPrecedingAnchors(checks);
  const upperAnchors = findPrecedingAnchors([...checks].reverse());
  return new Map(
    checks.map((check) => [
      check,
      estimateWritingDay(daysPerCheck, lowerAnchors.get(check), upperAnchors.get(check)),
    ]),
  );
}
