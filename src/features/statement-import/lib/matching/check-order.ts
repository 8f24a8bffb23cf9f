import { alignChecks } from "./check-alignment";
import { isNumberedCheck } from "./check-sequence";
import type { EntryItem, ItemPair, RowItem, ScoredPair } from "./match-items";

interface CheckOrderInput {
  /** Sorted by day. */
  entries: EntryItem[];
  rows: RowItem[];
  /** The pairs that a recorded check number has settled. */
  numberedPairs: ItemPair[];
  /** The entries whose payee is usually paid by check. */
  likelyChecks: Set<EntryItem>;
}

/** High enough that the alignment keeps the pair. */
const NUMBERED_PAIR_SCORE = 20;
const CHECK_ORDER_SCORE = 3;

/** Raises the score of each pair that fits the order of the checks, and lowers the others. */
export function applyCheckOrder(pairs: ScoredPair[], input: CheckOrderInput): void {
  const checkPairs = pairs.filter(({ row }) => isNumberedCheck(row));
  const numberedPairs = input.numberedPairs.map((pair) => ({
    ...pair,
    score: NUMBERED_PAIR_SCORE,
  }));
  const alignedPairs = alignChecks(input, [...checkPairs, ...numberedPairs], input.likelyChecks);
  for (const pair of checkPairs) {
    if (!alignedPairs.has(pair)) pair.score -= CHECK_ORDER_SCORE;
    else if (input.likelyChecks.has(pair.entry)) pair.score += CHECK_ORDER_SCORE;
  }
}
