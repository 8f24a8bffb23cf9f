/**
 * A pair's score is the natural logarithm of a likelihood ratio: that the entry and the row are
 * one payment, against neither having a counterpart. The scores of separate pairs add up.
 */
import type { AmountFrequencies } from "./amount-frequencies";
import type { EntryItem, MatchItems, RowItem, ScoredPair } from "./match-items";
import { memoize } from "./memoize";
import type { PayeeProfile, PayeeStatistics } from "./payee-statistics";
import { measurePayeeOverlap } from "./payee-text";
import { CHECK_DELAYS, UNIFORM_DELAYS, getPurchaseOffsetProbability } from "./posting-delays";

/** Scores the candidate rows of one entry. */
export interface EntryScorer {
  entry: EntryItem;
  usualAliasKey: string | undefined;
  isLikelyCheck: boolean;
  /** False when the row's text speaks against a pair whose amounts differ. */
  mayHaveSamePayee(row: RowItem): boolean;
  scoreRow(row: RowItem): ScoredPair;
}

/** How often the records have each fault. */
const MISSING_ENTRY_PROBABILITY = 0.001;
const EXTRA_ENTRY_PROBABILITY = 0.001;
const MISTYPED_AMOUNT_PROBABILITY = 0.0002;
/** For an entry that repeats a recent one. */
const DUPLICATE_PROBABILITY = 0.03;
/** A gap in a series is this many times more often a skipped payment than a missing entry. */
const SKIPPED_PAYMENT_ODDS = 30;

/** The probability of a row's text for a payee about whom nothing is known. */
const ALIAS_PRIORS = { named: 0.01, unnamed: 0.15, cash: 0.4 };
/** For a row that has all the words of the payee. Half the words give half of it. */
const SAME_WORDS_PROBABILITY = 0.9;
/** An entry with a reference of digits is usually a check. */
const NUMBERED_CHECK_PROBABILITY = 0.9;
const MIN_KNOWN_PAYEE_PAIR_COUNT = 2;
/**
 * Among more equal rows per business day than this, a preference for short delays would shift the
 * whole series, and leave an entry and a row over at its ends.
 */
const MAX_DISTINCT_ROW_RATE = 0.5;
/** Spreads a total delay evenly between two pairs that would otherwise tie. */
const SQUARED_DAY_COST = 0.0001;

/** A row such as "CHECK 1187" or "DEPOSIT" names nobody, so it contradicts no payee. */
function isUnnamed({ isCheck, payee }: RowItem): boolean {
  return isCheck || payee.tokens.length === 0;
}

function getCheckProbability(entry: EntryItem, profile: PayeeProfile): number {
  if (entry.checkNumber !== null) return NUMBERED_CHECK_PROBABILITY;
  return profile.getCheckProbability(ALIAS_PRIORS.unnamed);
}

function getTextProbability(entry: EntryItem, row: RowItem, profile: PayeeProfile): number {
  const overlap = measurePayeeOverlap(entry.payee, row.payee);
  if (overlap > 0) return SAME_WORDS_PROBABILITY * overlap;
  if (row.isCheck && entry.checkNumber !== null) return NUMBERED_CHECK_PROBABILITY;
  const prior = isUnnamed(row) ? ALIAS_PRIORS.unnamed : ALIAS_PRIORS.named;
  const isCash = entry.isCash && row.payee.mentionsCash;
  return profile.getAliasProbability(row, isCash ? ALIAS_PRIORS.cash : prior);
}

/** An entry has no row when it is a mistake, or when its row lies before or after the file. */
function getUnpairedLikelihood(entry: EntryItem, profile: PayeeProfile, items: MatchItems): number {
  if (entry.isGap) return SKIPPED_PAYMENT_ODDS;
  const minDays = items.firstBusinessDay - entry.businessDay;
  const maxDays = items.lastBusinessDay - entry.businessDay;
  const checkProbability = getCheckProbability(entry, profile);
  return (
    (entry.mayBeDuplicate ? DUPLICATE_PROBABILITY : EXTRA_ENTRY_PROBABILITY) +
    checkProbability * CHECK_DELAYS.getProbabilityOutside(minDays, maxDays) +
    (1 - checkProbability) * profile.cardDelays.getProbabilityOutside(minDays, maxDays)
  );
}

export function createScorerFactory(
  items: MatchItems,
  frequencies: AmountFrequencies,
  statistics: PayeeStatistics,
): (entry: EntryItem) => EntryScorer {
  const getRowTerms = memoize((row: RowItem) => {
    const rate = frequencies.getRowRate(row);
    const delays = row.isCheck ? CHECK_DELAYS : statistics.getAliasDelays(row.aliasKey);
    return {
      delays: rate > MAX_DISTINCT_ROW_RATE ? UNIFORM_DELAYS : delays,
      unpairedLikelihood: MISSING_ENTRY_PROBABILITY * rate,
    };
  });

  return (entry) => {
    const profile = statistics.getPayeeProfile(entry);
    const unpairedLikelihood = getUnpairedLikelihood(entry, profile, items);

    function scoreRow(row: RowItem): ScoredPair {
      const rowTerms = getRowTerms(row);
      const dayCount = row.day - entry.day;
      let likelihood = row.hasPurchaseDate
        ? getPurchaseOffsetProbability(-dayCount)
        : rowTerms.delays.getProbability(row.businessDay - entry.businessDay);
      likelihood *= getTextProbability(entry, row, profile);
      if (entry.checkNumber !== null && !row.isCheck) likelihood *= 1 - NUMBERED_CHECK_PROBABILITY;
      if (entry.amountCents !== row.amountCents) {
        likelihood *=
          MISTYPED_AMOUNT_PROBABILITY * frequencies.getAmountRatio(entry, row.amountCents);
      }
      const ratio = likelihood / (unpairedLikelihood * rowTerms.unpairedLikelihood);
      return { entry, row, score: Math.log(ratio) - SQUARED_DAY_COST * dayCount ** 2 };
    }

    return {
      entry,
      usualAliasKey: profile.usualAliasKey,
      isLikelyCheck: getCheckProbability(entry, profile) > 0.5,
      mayHaveSamePayee: (row) =>
        measurePayeeOverlap(entry.payee, row.payee) > 0 ||
        profile.hasAlias(row.aliasKey) ||
        (profile.pairCount < MIN_KNOWN_PAYEE_PAIR_COUNT && isUnnamed(row)),
      scoreRow,
    };
  };
}
