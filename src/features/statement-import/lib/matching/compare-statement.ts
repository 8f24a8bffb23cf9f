import { type DateRange, isDateInRange } from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";
import { groupBy } from "@/lib/group-by";

import type { BankRow, BankStatement } from "../bank-statement";
import { countWhere } from "../collections";
import {
  createRowKeyGetter,
  getEntryKey,
  getPairKey,
  listRejectedEntryIds,
} from "./comparison-keys";
import {
  type EntryItem,
  type ItemPair,
  type RowItem,
  createMatchItems,
  hasEqualAmounts,
} from "./match-items";
import { pairItems } from "./pair-items";
import { measurePayeeOverlap } from "./payee-text";

export interface ComparisonInput {
  statement: Pick<BankStatement, "rows" | "dateRange">;
  /** Entries of neighboring periods belong here too: last period's checks clear in this one. */
  entries: readonly Transaction[];
  period: DateRange;
  /** The guardian's stored decisions; see comparison-keys.ts. */
  dismissalKeys?: readonly string[];
}

export interface Pair {
  entry: Transaction;
  row: BankRow;
}

/** Each list is oldest first. */
export interface Comparison {
  matches: Pair[];
  /** Equal amounts and near dates, without evidence of the payee. */
  suggestions: Pair[];
  amountDifferences: Pair[];
  unmatchedRows: BankRow[];
  unmatchedEntries: Transaction[];
  dismissedRows: BankRow[];
  dismissedEntries: Transaction[];
  /** Unmatched, but outside the period. */
  outsideRowCount: number;
  /** Unmatched and in the period, but outside the file's dates. */
  outsideEntryCount: number;
  getRowKey(row: BankRow): string;
}

function partition<Item>(items: Item[], predicate: (item: Item) => boolean): [Item[], Item[]] {
  const groups = groupBy(items, predicate);
  return [groups.get(true) ?? [], groups.get(false) ?? []];
}

function isCertain({ entry, row }: ItemPair): boolean {
  return (
    (entry.checkNumber !== null && entry.checkNumber === row.checkNumber) ||
    measurePayeeOverlap(entry.payee, row.payee) > 0
  );
}

export function compareStatement(input: ComparisonInput): Comparison {
  const { statement, period } = input;
  const dismissalKeys = new Set(input.dismissalKeys);
  const rejectedEntryIds = listRejectedEntryIds(dismissalKeys);
  const getRowKey = createRowKeyGetter(statement.rows);
  const isRejected = ({ source: entry }: EntryItem, { source: row }: RowItem) =>
    rejectedEntryIds.has(entry.id) &&
    dismissalKeys.has(getPairKey("different", entry, getRowKey(row)));

  const result = pairItems(createMatchItems(input.entries, statement), isRejected);

  const isInPeriod = ({ date }: Transaction | BankRow) => isDateInRange(date, period);
  const toPairs = (itemPairs: ItemPair[]): Pair[] =>
    itemPairs
      .sort((first, second) => first.entry.day - second.entry.day)
      .map(({ entry, row }) => ({ entry: entry.source, row: row.source }))
      .filter(({ entry, row }) => isInPeriod(entry) || isInPeriod(row));
  const isConfirmed = ({ entry, row }: ItemPair) =>
    dismissalKeys.size > 0 &&
    dismissalKeys.has(getPairKey("same", entry.source, getRowKey(row.source)));
  const [equalPairs, amountDifferences] = partition(result.pairs, hasEqualAmounts);
  const [matches, suggestions] = partition(
    equalPairs,
    (pair) => isCertain(pair) || isConfirmed(pair),
  );

  const freeRows = result.rows.map(({ source }) => source);
  const [dismissedRows, unmatchedRows] = partition(
    freeRows
      .filter(isInPeriod)
      .sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date)),
    (row) => dismissalKeys.size > 0 && dismissalKeys.has(getRowKey(row)),
  );
  const [coveredEntries, outsideEntries] = partition(
    result.entries.map(({ source }) => source).filter(isInPeriod),
    ({ date }) => statement.dateRange !== null && isDateInRange(date, statement.dateRange),
  );
  const [dismissedEntries, unmatchedEntries] = partition(coveredEntries, (entry) =>
    dismissalKeys.has(getEntryKey(entry)),
  );

  return {
    matches: toPairs(matches),
    suggestions: toPairs(suggestions),
    amountDifferences: toPairs(amountDifferences),
    unmatchedRows,
    unmatchedEntries,
    dismissedRows,
    dismissedEntries,
    outsideRowCount: countWhere(freeRows, (row) => !isInPeriod(row)),
    outsideEntryCount: outsideEntries.length,
    getRowKey,
  };
}
