/** Checks are written in number order, which dates a check better than its posting day does. */
import type { CalendarDate } from "@/lib/dates";
import { groupBy } from "@/lib/group-by";

import type { BankRow } from "../bank-statement";
import { countWhere } from "../collections";
import type { EntryItem, ItemPair, RowItem } from "./match-items";

/** A larger step between two numbers suggests another checkbook, or the bank's bill payer. */
const MAX_NUMBER_GAP = 25;
/** Equal amounts this close together can be mistaken for one another. */
const MIN_DISTINCT_GAP_DAYS = 20;

/** Where a check lies in the checkbook, judged from its nearest certain neighbors. */
export interface CheckPosition {
  firstDay: number;
  lastDay: number;
  /** For each neighbor, the index that the check's entry would have in `Checkbook.entryIndexes`. */
  expectedIndexes: number[];
}

export interface Checkbook {
  /** The entries that were probably paid by check, numbered in the order of writing. */
  entryIndexes: Map<EntryItem, number>;
  positions: Map<RowItem, CheckPosition>;
}

/** A neighboring check whose entry is known. */
interface Anchor {
  day: number;
  expectedIndex: number;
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

/** An entry counts as a check when most entries of its payee paired with checks. */
function indexCheckEntries(entries: EntryItem[], pairs: ItemPair[]): Map<EntryItem, number> {
  const checkPayeeKeys = new Set(
    [...groupBy(pairs, ({ entry }) => entry.payeeKey)]
      .filter(([, group]) => countWhere(group, ({ row }) => row.isCheck) > group.length / 2)
      .map(([payeeKey]) => payeeKey),
  );
  return new Map(
    entries
      .filter(({ amountCents, mayBeDuplicate }) => amountCents < 0 && !mayBeDuplicate)
      .filter(({ checkNumber, payeeKey }) => checkNumber !== null || checkPayeeKeys.has(payeeKey))
      .sort(
        (first, second) => first.day - second.day || first.source.sequence - second.source.sequence,
      )
      .map((entry, index) => [entry, index]),
  );
}

/** Locates each check among the entries, from the pairs in `pairs` that are certain. */
export function reconstructCheckbook(
  entries: EntryItem[],
  rows: RowItem[],
  pairs: ItemPair[],
): Checkbook {
  const entryIndexes = indexCheckEntries(entries, pairs);
  const distinctEntries = listDistinctEntries(entries);
  const certainEntries = new Map(
    pairs
      .filter(({ row }) => row.checkNumber !== null)
      .filter(
        ({ entry, row }) => entry.checkNumber === row.checkNumber || distinctEntries.has(entry),
      )
      .map(({ entry, row }) => [row, entry]),
  );

  function findPrecedingAnchors(checks: RowItem[]): Map<RowItem, Anchor> {
    const anchors = new Map<RowItem, Anchor>();
    let previous: { check: RowItem; day: number; index: number } | undefined;
    for (const check of checks) {
      if (previous && isSameSequence(previous.check, check)) {
        const step = Number(check.checkNumber) - Number(previous.check.checkNumber);
        anchors.set(check, { day: previous.day, expectedIndex: previous.index + step });
      }
      const entry = certainEntries.get(check);
      const index = entry && entryIndexes.get(entry);
      if (entry && index !== undefined) previous = { check, day: entry.day, index };
    }
    return anchors;
  }

  const checks = listChecks(rows);
  const lowerAnchors = findPrecedingAnchors(checks);
  const upperAnchors = findPrecedingAnchors([...checks].reverse());

  function getPosition(check: RowItem): CheckPosition {
    const lower = lowerAnchors.get(check);
    const upper = upperAnchors.get(check);
    return {
      firstDay: lower?.day ?? -Infinity,
      lastDay: upper?.day ?? Infinity,
      expectedIndexes: [lower, upper].flatMap((anchor) => anchor?.expectedIndex ?? []),
    };
  }
  return { entryIndexes, positions: new Map(checks.map((check) => [check, getPosition(check)])) };
}
