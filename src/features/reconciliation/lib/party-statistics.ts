import { getPartyKey } from "@/features/transactions/lib/transaction-keys";
import type { Transaction } from "@/lib/db/schema";
import { groupBy } from "@/lib/group-by";

/**
 * A score is positive when the corrected entry resembles the party's other entries more than the
 * stored one does. Scores are natural logarithms of ratios, so different kinds are comparable.
 */
export interface PartyStatistics {
  scoreAmountChange(transaction: Transaction, correctedCents: number): number;
  scoreTypeChange(transaction: Transaction): number;
}

export function createPartyStatistics(transactions: readonly Transaction[]): PartyStatistics {
  const profiles = new Map(
    [...groupBy(transactions, getPartyKey)].map(([key, entries]) => [
      key,
      {
        entryCount: entries.length,
        logAmountSum: entries.reduce((sum, entry) => sum + Math.log(entry.amountCents), 0),
        entriesByAmount: groupBy(entries, (entry) => entry.amountCents),
      },
    ]),
  );

  function scoreAmountChange(transaction: Transaction, correctedCents: number): number {
    const profile = profiles.get(getPartyKey(transaction));
    if (!profile || profile.entryCount === 1) return 0;
    const { amountCents } = transaction;
    const otherLogMean = (profile.logAmountSum - Math.log(amountCents)) / (profile.entryCount - 1);
    const getDeviation = (cents: number) => Math.abs(Math.log(cents) - otherLogMean);
    const countEntries = (cents: number) => profile.entriesByAmount.get(cents)?.length ?? 0;

    // Both counts include `transaction` itself.
    const repetitionRatio = (countEntries(correctedCents) + 1) / countEntries(amountCents);
    return getDeviation(amountCents) - getDeviation(correctedCents) + Math.log(repetitionRatio);
  }

  function scoreTypeChange({ type, party }: Transaction): number {
    const oppositeType = type === "receipt" ? "disbursement" : "receipt";
    const oppositeCount = profiles.get(getPartyKey({ type: oppositeType, party }))?.entryCount ?? 0;
    const sameTypeCount = profiles.get(getPartyKey({ type, party }))?.entryCount ?? 1;
    return Math.log((oppositeCount + 1) / sameTypeCount);
  }

  return { scoreAmountChange, scoreTypeChange };
}
