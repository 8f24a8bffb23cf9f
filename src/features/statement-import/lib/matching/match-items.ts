import type { CalendarDate } from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";
import { getSignedCents } from "@/lib/money";

import { toDayNumber } from "../bank-dates";
import type { BankRow, BankStatement } from "../bank-statement";
import { parseCheckNumber } from "../bank-text";
import { toBusinessDay } from "./business-days";
import { backdateHeldChecks } from "./check-sequence";
import { memoize } from "./memoize";
import { type PayeeText, parsePayeeText } from "./payee-text";
import { findPurchaseDay } from "./purchase-day";

/** A bank row or an entry, reduced to the evidence that the matcher compares. */
interface MatchItem<Source> {
  source: Source;
  /** For a row, an estimate of the latest day on which the payment was made. */
  day: number;
  /** The source's own date; see toBusinessDay. */
  businessDay: number;
  /** Signed. */
  amountCents: number;
  checkNumber: string | null;
  payee: PayeeText;
}

export interface EntryItem extends MatchItem<Transaction> {
  isCash: boolean;
  /** True when an earlier entry has the same payee and amount, and nearly the same date. */
  mayBeDuplicate: boolean;
  /** True for a gap in a series of regular payments. `source` is then the entry before the gap. */
  isGap: boolean;
}

export interface RowItem extends MatchItem<BankRow> {
  /** The row's own date. `day` is earlier for a held check or a stated purchase date. */
  postingDay: number;
  isCheck: boolean;
  /** True when `day` is the purchase date that the row's text states. */
  hasPurchaseDate: boolean;
  /** Equal for the rows of one payee, and for all checks. */
  aliasKey: string;
}

export interface ItemPair {
  entry: EntryItem;
  row: RowItem;
}

export interface ScoredPair extends ItemPair {
  score: number;
}

/** Both lists are sorted by `day`. The business days are the file's, or 0 without a date range. */
export interface MatchItems {
  entries: EntryItem[];
  rows: RowItem[];
  firstBusinessDay: number;
  lastBusinessDay: number;
}

export const CHECK_ALIAS_KEY = "#check";
const MAX_DUPLICATE_GAP_DAYS = 2;

export function hasEqualAmounts({ entry, row }: ItemPair): boolean {
  return entry.amountCents === row.amountCents;
}

function markPossibleDuplicates(sortedEntries: EntryItem[]): void {
  const latestEntries = new Map<string, EntryItem>();
  for (const entry of sortedEntries) {
    const key = entry.amountCents + entry.payee.key;
    const previous = latestEntries.get(key);
    if (previous && entry.day - previous.day <= MAX_DUPLICATE_GAP_DAYS) {
      entry.mayBeDuplicate = true;
    }
    latestEntries.set(key, entry);
  }
}

export function createMatchItems(
  transactions: readonly Transaction[],
  { rows: bankRows, dateRange }: Pick<BankStatement, "rows" | "dateRange">,
): MatchItems {
  const getDay = memoize(toDayNumber);
  const getBusinessDay = memoize((date: CalendarDate) => toBusinessDay(getDay(date)));
  const getPayee = memoize(parsePayeeText);
  const checkDays = backdateHeldChecks(bankRows, getDay);

  function createEntryItem(entry: Transaction): EntryItem {
    const payee = getPayee(entry.party);
    return {
      source: entry,
      day: getDay(entry.date),
      businessDay: getBusinessDay(entry.date),
      amountCents: getSignedCents(entry),
      checkNumber: parseCheckNumber(entry.reference ?? ""),
      payee,
      isCash: payee.mentionsCash || getPayee(entry.category).mentionsCash,
      mayBeDuplicate: false,
      isGap: false,
    };
  }

  function createRowItem(row: BankRow): RowItem {
    const payee = getPayee(`${row.description} ${row.memo}`.replace(/\d+/g, "0"));
    const isCheck = row.checkNumber !== null || /^(check|cheque)( paid)?$/i.test(row.description);
    const postingDay = getDay(row.date);
    const purchaseDay = isCheck ? null : findPurchaseDay(row, postingDay);
    return {
      source: row,
      day: checkDays.get(row) ?? purchaseDay ?? postingDay,
      postingDay,
      businessDay: getBusinessDay(row.date),
      amountCents: row.amountCents,
      checkNumber: row.checkNumber,
      payee,
      isCheck,
      hasPurchaseDate: purchaseDay !== null,
      aliasKey: isCheck ? CHECK_ALIAS_KEY : payee.key,
    };
  }

  const entries = transactions.map(createEntryItem);
  entries.sort(
    (first, second) => first.day - second.day || first.source.sequence - second.source.sequence,
  );
  markPossibleDuplicates(entries);
  const rows = bankRows.map(createRowItem);
  rows.sort(
    (first, second) =>
      first.day - second.day || Number(first.checkNumber) - Number(second.checkNumber),
  );

  return {
    entries,
    rows,
    firstBusinessDay: dateRange ? getBusinessDay(dateRange.startDate) : 0,
    lastBusinessDay: dateRange ? toBusinessDay(getDay(dateRange.endDate) + 1) - 1 : 0,
  };
}
