import { countDaysBetween } from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";
import { groupBy } from "@/lib/group-by";

import { compareByDate, getPartyKey } from "./transaction-keys";

export interface ProbableDuplicate {
  original: Transaction;
  /** The later of the two in schedule order. */
  duplicate: Transaction;
}

/** Covers an entry made once from the bill and again with the bank's posting date. */
const MAX_INTERVAL_DAYS = 3;
/** From this count on, equal transactions are treated as a recurring payment. */
const MIN_RECURRING_COUNT = 4;
/** A check number repeated after more days than this can be a monthly bill's account number. */
const MAX_REFERENCE_INTERVAL_DAYS = 20;

/** `group` holds transactions of equal type, party and amount, in schedule order. */
function findDuplicatesInGroup(group: Transaction[]): ProbableDuplicate[] {
  const pairs = group.flatMap((duplicate, index) => {
    const original = group[index - 1];
    if (!original) return [];
    return { original, duplicate, intervalDays: countDaysBetween(original.date, duplicate.date) };
  });
  const intervals = pairs.map((pair) => pair.intervalDays).sort((first, second) => first - second);
  const medianIntervalDays = intervals[Math.floor((intervals.length - 1) / 2)] ?? 0;
  const transactionsByReference = groupBy(group, ({ reference }) => reference);

  return pairs
    .filter(({ original, duplicate, intervalDays }) => {
      if (original.reference && duplicate.reference) {
        if (original.reference !== duplicate.reference) return false;
        if (transactionsByReference.get(original.reference)?.length === 2) {
          return intervalDays <= MAX_REFERENCE_INTERVAL_DAYS;
        }
      }
      const isOffSchedule =
        group.length < MIN_RECURRING_COUNT || intervalDays < medianIntervalDays / 4;
      return isOffSchedule && intervalDays <= MAX_INTERVAL_DAYS;
    })
    .map(({ original, duplicate }) => ({ original, duplicate }));
}

/**
 * Finds pairs of equal type, party and amount that share a check number or are days apart, in
 * schedule order. Different check numbers, and recurring payments at their usual interval, are
 * not reported.
 */
export function findProbableDuplicates(transactions: readonly Transaction[]): ProbableDuplicate[] {
  const groups = groupBy(transactions, (entry) => `${entry.amountCents}:${getPartyKey(entry)}`);
  return [...groups.values()]
    .filter((group) => group.length > 1)
    .flatMap((group) => findDuplicatesInGroup(group.sort(compareByDate)))
    .sort((first, second) => compareByDate(first.duplicate, second.duplicate));
}
