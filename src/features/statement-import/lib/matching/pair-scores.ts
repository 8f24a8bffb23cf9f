/** Scores and costs are natural logarithms of rough likelihood ratios, so they add up. */
import { groupBy } from "@/lib/group-by";

import type { Checkbook } from "./check-sequence";
import type { EntryItem, ItemPair, RowItem } from "./match-items";

/** About one row or entry in a thousand has no counterpart. */
const UNPAIRED_COST = 7;
const UNPAIRED_DUPLICATE_COST = 4;
const PAYEE_WORD_SCORE = 4;
const EARLY_POSTING_COST = 3;
/** An entry with a reference of digits is usually a check. */
const MISSING_CHECK_NUMBER_COST = 2;
/** For each check that lies between an entry and the position that the row's number implies. */
const SEQUENCE_OFFSET_COST = 2;
const MAX_OUT_OF_SEQUENCE_COST = 8;
/** Delays are in weekdays, because banks post nothing on weekends. */
const TYPICAL_CARD_DELAY_DAYS = 1.5;
const TYPICAL_CHECK_DELAY_DAYS = 5;
/** The chance that a row's text goes with a payee about whom nothing is known. */
const ALIAS_PRIOR = 0.1;

/** What a trial pairing shows about this bank and these payees. */
export interface PairStatistics {
  /** How many other entries of the payee paired at all, and with the row's text. */
  countAliasPairs(entry: EntryItem, row: RowItem): { aliasCount: number; payeeCount: number };
  /** True when the row's text paired with any entry of the entry's category. */
  isCategoryAlias(entry: EntryItem, row: RowItem): boolean;
  getTypicalDelayDays(row: RowItem): number;
  checkbook: Checkbook;
}

function getDefaultDelayDays({ isCheck }: RowItem): number {
  return isCheck ? TYPICAL_CHECK_DELAY_DAYS : TYPICAL_CARD_DELAY_DAYS;
}

export function createPairStatistics(pairs: ItemPair[], checkbook: Checkbook): PairStatistics {
  const rowByEntry = new Map(pairs.map(({ entry, row }) => [entry, row]));
  const payees = new Map<string, { count: number; aliases: Map<string, ItemPair[]> }>();
  for (const [payeeKey, payeePairs] of groupBy(pairs, ({ entry }) => entry.payeeKey)) {
    const aliases = groupBy(payeePairs, ({ row }) => row.payeeKey);
    payees.set(payeeKey, { count: payeePairs.length, aliases });
  }
  const getCategoryKey = ({ entry, row }: ItemPair) => `${entry.source.category}|${row.payeeKey}`;
  const categoryKeys = new Set(pairs.map(getCategoryKey));
  const delays = new Map<string, number>();
  for (const [payeeKey, rowPairs] of groupBy(pairs, ({ row }) => row.payeeKey)) {
    const dayCounts = rowPairs.map(({ entry, row }) =>
      Math.max(0, row.weekday - entry.weekday - entry.weekdaysBeforeFile),
    );
    const meanDays = dayCounts.reduce((sum, days) => sum + days, 0) / dayCounts.length;
    if (rowPairs.length >= 5) delays.set(payeeKey, meanDays + 0.25);
  }

  return {
    countAliasPairs(entry, row) {
      const payee = payees.get(entry.payeeKey);
      const ownRow = rowByEntry.get(entry);
      const aliasCount = payee?.aliases.get(row.payeeKey)?.length ?? 0;
      return {
        aliasCount: aliasCount - Number(ownRow?.payeeKey === row.payeeKey),
        payeeCount: (payee?.count ?? 0) - Number(ownRow !== undefined),
      };
    },
    isCategoryAlias: (entry, row) => categoryKeys.has(getCategoryKey({ entry, row })),
    getTypicalDelayDays: (row) => delays.get(row.payeeKey) ?? getDefaultDelayDays(row),
    checkbook,
  };
}

/** The share of the words of the entry's payee that the row's text has. */
export function measurePayeeOverlap({ payeeTokens }: EntryItem, row: RowItem): number {
  let sharedCount = 0;
  for (const token of payeeTokens) if (row.payeeTokens.includes(token)) sharedCount += 1;
  return sharedCount && sharedCount / payeeTokens.length;
}

function scorePayee(entry: EntryItem, row: RowItem, statistics: PairStatistics): number {
  const overlap = measurePayeeOverlap(entry, row);
  if (overlap > 0) return PAYEE_WORD_SCORE + overlap;
  const { aliasCount, payeeCount } = statistics.countAliasPairs(entry, row);
  return Math.log((aliasCount + ALIAS_PRIOR) / (payeeCount + 1) / ALIAS_PRIOR);
}

function getDelayCost(entry: EntryItem, row: RowItem, typicalDays: number): number {
  const delayDays = row.weekday - entry.weekday;
  if (delayDays < 0) return EARLY_POSTING_COST - delayDays / 2;
  // Most of a check's wait before the file's first day is explained by its absence from the file.
  const hiddenDays = row.isCheck ? entry.weekdaysBeforeFile : 0;
  const cost = (delayDays - hiddenDays) / typicalDays + hiddenDays / 20;
  // The square spreads a total delay evenly between two pairs that would otherwise tie.
  return Math.min(cost, 4 + cost / 4) + (row.day - entry.day) ** 2 / 10_000;
}

function getSequenceCost(entry: EntryItem, row: RowItem, checkbook: Checkbook): number {
  const position = checkbook.positions.get(row);
  if (!position || position.expectedIndexes.length === 0) return 0;
  const outsideDays = Math.max(0, position.firstDay - entry.day, entry.day - position.lastDay);
  const index = checkbook.entryIndexes.get(entry);
  const offset =
    index === undefined
      ? 1
      : Math.min(...position.expectedIndexes.map((expected) => Math.abs(index - expected)));
  return Math.min(MAX_OUT_OF_SEQUENCE_COST, outsideDays + offset * SEQUENCE_OFFSET_COST);
}

/** An entry costs little to leave unpaired when its row may lie before or after the file. */
function getUnpairedEntryCost(entry: EntryItem, row: RowItem): number {
  if (entry.daysAfterFileStart < 0) {
    const isRowBackdated = row.day < entry.day - entry.daysAfterFileStart;
    return row.isCheck || isRowBackdated ? 0 : Math.max(-4, 2.5 - 1.5 * entry.weekdaysBeforeFile);
  }
  const typicalDays = getDefaultDelayDays(row);
  const startCost = EARLY_POSTING_COST + entry.daysAfterFileStart;
  return Math.min(
    entry.mayBeDuplicate ? UNPAIRED_DUPLICATE_COST : UNPAIRED_COST,
    startCost,
    Math.max(0, entry.weekdaysUntilFileEnd) / typicalDays,
  );
}

/** Scores `entry` and `row` as one payment, given that their amounts are equal. */
export function scorePair(entry: EntryItem, row: RowItem, statistics: PairStatistics): number {
  const isCheckNumberMissing = entry.checkNumber !== null && !row.isCheck;
  return (
    UNPAIRED_COST +
    getUnpairedEntryCost(entry, row) +
    scorePayee(entry, row, statistics) -
    getDelayCost(entry, row, statistics.getTypicalDelayDays(row)) -
    getSequenceCost(entry, row, statistics.checkbook) -
    (isCheckNumberMissing ? MISSING_CHECK_NUMBER_COST : 0)
  );
}
