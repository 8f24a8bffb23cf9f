import type { Transaction } from "@/lib/db/schema";
import { groupBy } from "@/lib/group-by";
import { getSignedCents } from "@/lib/money";

import { toDayNumber } from "../bank-dates";
import type { BankRow, BankStatement } from "../bank-statement";
import { parseCheckNumber } from "../bank-text";
import { backdateHeldChecks } from "./check-sequence";
import { findPurchaseDate } from "./purchase-date";

/** A bank row or an entry, reduced to the evidence that the matcher compares. */
export interface MatchItem<Source> {
  source: Source;
  day: number;
  /** `day`, counting only Mondays to Fridays. A weekend day counts as the Monday after it. */
  weekday: number;
  /** Signed. */
  amountCents: number;
  checkNumber: string | null;
  /** The starts of the words that can identify the payee. */
  payeeTokens: string[];
  /** The first words of the payee, which stay the same when a bank cuts or numbers its text. */
  payeeKey: string;
}

export interface EntryItem extends MatchItem<Transaction> {
  /** 0 unless the entry is dated before the file's first day. */
  weekdaysBeforeFile: number;
  weekdaysUntilFileEnd: number;
  /** Negative for an entry outside the file's dates. */
  daysAfterFileStart: number;
  /** True when an earlier entry has the same payee and amount, and nearly the same date. */
  mayBeDuplicate: boolean;
}

export interface RowItem extends MatchItem<BankRow> {
  isCheck: boolean;
  /** True when no other row has the amount, so that an equal entry is no coincidence. */
  hasUniqueAmount: boolean;
}

export interface ItemPair {
  entry: EntryItem;
  row: RowItem;
}

/** Banks cut and abbreviate words, so only their starts are compared. */
const TOKEN_LENGTH = 4;
const MAX_TOKEN_COUNT = 12;
const MAX_DUPLICATE_GAP_DAYS = 2;
const GENERIC_WORDS = new Set(
  (
    "ach and atm authorized auto bill card check checkcard cheque chk com company conf corp credit " +
    "debit deposit des direct draft eft electronic for from inc indn llc ltd mobile online paid " +
    "payment pmt pos ppd purchase recurring ref share the transfer visa web withdrawal www zelle"
  ).split(" "),
);

function listWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’&\ufffd]/g, "")
    .replace(/(?:conf|ref)\w*[#: ]+\w+/g, " ")
    .split(/[^a-z\u00c0-\u1fff\u3040-\ud7ff]+/)
    .filter((word) => word.length > 1);
}

function describePayee(text: string) {
  const words = listWords(text).slice(0, MAX_TOKEN_COUNT * 2);
  // A short word is also joined to the next, so that "WAL-MART" meets "Walmart".
  const tokens = words.flatMap((word, index) => {
    if (GENERIC_WORDS.has(word)) return [];
    if (word.length >= TOKEN_LENGTH) return [word.slice(0, TOKEN_LENGTH)];
    const joinedWord = (word + (words[index + 1] ?? "")).slice(0, TOKEN_LENGTH);
    return word.length > 2 ? [word, joinedWord] : [];
  });
  const namingWords = words.filter((word) => word.length > 2 && !GENERIC_WORDS.has(word));
  return {
    payeeTokens: [...new Set(tokens)].slice(0, MAX_TOKEN_COUNT),
    payeeKey: (namingWords.length > 0 ? namingWords.slice(0, 2) : words)
      .map((word) => word.slice(0, TOKEN_LENGTH))
      .join(" "),
  };
}

function memoize<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const result = results.get(text) ?? compute(text);
    results.set(text, result);
    return result;
  };
}

/** Day 4 is a Monday. */
function toWeekdayNumber(day: number): number {
  return 5 * Math.floor((day + 3) / 7) + Math.min(5, (day + 3) % 7);
}

function sortByDay<Item extends MatchItem<unknown>>(items: Item[]): Item[] {
  return items.sort(
    (first, second) =>
      first.day - second.day || Number(first.checkNumber) - Number(second.checkNumber),
  );
}

function markPossibleDuplicates(sortedEntries: EntryItem[]): void {
  const latestEntries = new Map<string, EntryItem>();
  for (const entry of sortedEntries) {
    const key = entry.amountCents + entry.payeeKey;
    const previous = latestEntries.get(key);
    if (previous && entry.day - previous.day <= MAX_DUPLICATE_GAP_DAYS) {
      entry.mayBeDuplicate = true;
    }
    latestEntries.set(key, entry);
  }
}

/** Both lists are sorted by day. */
export function createMatchItems(
  entries: readonly Transaction[],
  { rows, dateRange }: Pick<BankStatement, "rows" | "dateRange">,
) {
  const getDay = memoize(toDayNumber);
  const getPayee = memoize(describePayee);
  const firstDay = dateRange ? getDay(dateRange.startDate) : 0;
  const lastDay = dateRange ? getDay(dateRange.endDate) : 0;

  const entryItems = entries.map((entry): EntryItem => {
    const checkNumber = parseCheckNumber(entry.reference ?? "");
    const day = getDay(entry.date);
    const weekday = toWeekdayNumber(day);
    return {
      source: entry,
      day,
      weekday,
      weekdaysBeforeFile: Math.max(0, toWeekdayNumber(firstDay) - weekday),
      weekdaysUntilFileEnd: toWeekdayNumber(lastDay) - weekday,
      daysAfterFileStart: day - firstDay,
      mayBeDuplicate: false,
      amountCents: getSignedCents(entry),
      checkNumber,
      ...getPayee(entry.party),
    };
  });
  const rowsByAmount = groupBy(rows, ({ amountCents }) => amountCents);
  const checkDays = backdateHeldChecks(rows, getDay);
  const rowItems = rows.map((row): RowItem => {
    const day = checkDays.get(row) ?? getDay(findPurchaseDate(row) ?? row.date);
    return {
      source: row,
      day,
      weekday: toWeekdayNumber(day),
      amountCents: row.amountCents,
      checkNumber: row.checkNumber,
      isCheck: row.checkNumber !== null || /^(check|cheque)( paid)?$/i.test(row.description),
      hasUniqueAmount: rowsByAmount.get(row.amountCents)?.length === 1,
      ...getPayee(`${row.description} ${row.memo}`.replace(/\d+/g, "0")),
    };
  });
  markPossibleDuplicates(sortByDay(entryItems));
  return { entryItems, rowItems: sortByDay(rowItems) };
}
