import { findProbableDuplicates } from "@/features/transactions/lib/find-duplicates";
import {
  type MissingMonth,
  findMissingMonths,
} from "@/features/transactions/lib/find-missing-months";
import { compareByDate } from "@/features/transactions/lib/transaction-keys";
import type { CalendarDate, DateRange } from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";
import { type TransactionAmount, getSignedCents, sumSignedCents } from "@/lib/money";

import { createPartyStatistics } from "./party-statistics";
import { isDecimalShift, isDigitSwap } from "./typing-errors";

export interface HintInput {
  /** The statement balance less the ending balance. */
  differenceCents: number;
  transactions: readonly Transaction[];
  period: DateRange & { beginningBalanceCents: number };
  statementDate: CalendarDate | null;
  /** Null for the first period. */
  previousEndingBalanceCents: number | null;
  /** These entries count in both balances, so no change to them affects the difference. */
  unclearedIds: readonly string[];
}

/** Correcting any one of `entries` explains the difference; "afterStatement" needs them all. */
export interface EntryHint {
  cause:
    | "afterStatement"
    | "duplicate"
    | "wrongType"
    | "slippedDecimal"
    | "swappedDigits"
    | "notOnStatement";
  /** Likeliest first. */
  entries: Transaction[];
}

export type Hint =
  | EntryHint
  | { cause: "missingMonth"; missingMonths: MissingMonth[] }
  | { cause: "beginningBalance"; previousEndingBalanceCents: number };

/** The amount that `transaction` would need for the difference to become 0. */
export function getCorrectedAmountCents(
  transaction: TransactionAmount,
  differenceCents: number,
): number {
  return transaction.amountCents + getSignedCents({ ...transaction, amountCents: differenceCents });
}

function findBeginningBalanceHints(input: HintInput): Hint[] {
  const { previousEndingBalanceCents, period, differenceCents } = input;
  return previousEndingBalanceCents === period.beginningBalanceCents + differenceCents
    ? [{ cause: "beginningBalance", previousEndingBalanceCents }]
    : [];
}

function findAfterStatementHints(input: HintInput, candidates: Transaction[]): Hint[] {
  const { statementDate, differenceCents } = input;
  if (statementDate === null) return [];
  const entries = candidates.filter(({ date }) => date > statementDate);
  return sumSignedCents(entries) === -differenceCents ? [{ cause: "afterStatement", entries }] : [];
}

function findDuplicateHints(equalEntries: Transaction[]): Hint[] {
  const entries = findProbableDuplicates(equalEntries).map(({ duplicate }) => duplicate);
  return entries.length > 0 ? [{ cause: "duplicate", entries }] : [];
}

function findMissingMonthHints({ transactions, period, ...input }: HintInput): Hint[] {
  const endDate =
    input.statementDate && input.statementDate < period.endDate
      ? input.statementDate
      : period.endDate;
  // The exact amount is evidence enough, so months at the ends of the range need no margin.
  const missingMonths = findMissingMonths(transactions, { ...period, endDate }, 0).filter(
    ({ example, expectedAmountsCents }) =>
      expectedAmountsCents.some(
        (amountCents) => getSignedCents({ ...example, amountCents }) === input.differenceCents,
      ),
  );
  return missingMonths.length > 0 ? [{ cause: "missingMonth", missingMonths }] : [];
}

/** The causes that can fit by coincidence, ordered by the score of their likeliest entry. */
function findScoredHints(
  { transactions, differenceCents }: HintInput,
  candidates: Transaction[],
  unexplainedEqualEntries: Transaction[],
): EntryHint[] {
  const { scoreAmountChange, scoreTypeChange } = createPartyStatistics(transactions);
  const getCorrectedCents = (entry: Transaction) => getCorrectedAmountCents(entry, differenceCents);
  const scoreCorrection = (entry: Transaction) =>
    scoreAmountChange(entry, getCorrectedCents(entry));
  const findMistyped = (isTypingError: typeof isDigitSwap) =>
    candidates.filter((entry) => isTypingError(entry.amountCents, getCorrectedCents(entry)));

  function rankEntries(
    cause: EntryHint["cause"],
    entries: Transaction[],
    getScore: (entry: Transaction) => number,
  ) {
    const ranked = entries
      .map((entry) => ({ entry, score: getScore(entry) }))
      .sort((first, second) => second.score - first.score);
    // The more entries fit a cause, the likelier it is that each fits by coincidence.
    const score = (ranked[0]?.score ?? 0) - Math.log(entries.length) / 2;
    return { cause, entries: ranked.map(({ entry }) => entry), score };
  }

  const wrongTypeEntries = candidates.filter(
    (entry) => 2 * getSignedCents(entry) === -differenceCents,
  );
  return [
    rankEntries("notOnStatement", unexplainedEqualEntries, () => 0),
    rankEntries("wrongType", wrongTypeEntries, scoreTypeChange),
    rankEntries("slippedDecimal", findMistyped(isDecimalShift), scoreCorrection),
    rankEntries("swappedDigits", findMistyped(isDigitSwap), scoreCorrection),
  ]
    .filter(({ entries }) => entries.length > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ cause, entries }) => ({ cause, entries }));
}

/** Returns every cause that would explain `differenceCents` exactly, likeliest first. */
export function findHints(input: HintInput): Hint[] {
  if (input.differenceCents === 0) return [];
  const unclearedIds = new Set(input.unclearedIds);
  // Newest first, which is the order of entries with equal scores.
  const candidates = input.transactions
    .filter(({ id }) => !unclearedIds.has(id))
    .sort((first, second) => compareByDate(second, first));
  const equalEntries = candidates.filter(
    (entry) => getSignedCents(entry) === -input.differenceCents,
  );
  const surplusHints = [
    ...findAfterStatementHints(input, candidates),
    ...findDuplicateHints(equalEntries),
  ];

  return [
    ...findBeginningBalanceHints(input),
    ...surplusHints,
    ...findMissingMonthHints(input),
    ...findScoredHints(input, candidates, surplusHints.length > 0 ? [] : equalEntries),
  ];
}
