import { countBy } from "../collections";

/** The distribution of the business days from an entry's date to its row's date. */
export interface DelayDistribution {
  getProbability(delayDays: number): number;
  /** The probability that the delay is less than `minDays` or more than `maxDays`. */
  getProbabilityOutside(minDays: number, maxDays: number): number;
}

/** The probability that an entry is dated 0, 1, 2… business days after the payment. */
const LATE_ENTRY_PROBABILITIES = [0.94, 0.03, 0.015, 0.01, 0.002, 0.0003, 0.0002];
const MAX_LATE_DAYS = LATE_ENTRY_PROBABILITIES.length - 1;
/** The probability that a card or electronic payment posts after 0, 1, 2… business days. */
const CARD_PROBABILITIES = [0.33, 0.28, 0.23, 0.07, 0.04, 0.025, 0.008, 0.004, 0.002, 0.001, 0.001];
/**
 * Most checks are deposited within three weeks, and some are held for months. A steeper slope would
 * shift the weekly checks of a slow payee by one week.
 */
const CHECK_WEIGHTS = Array.from(
  { length: 66 },
  (_, days) => Math.exp(-days / 20) * (days <= 15 ? 1 : 0.1),
);
/** CARD_PROBABILITIES weighs as much as this many observed delays. */
const PRIOR_COUNT = 5;
const MIN_PROBABILITY = 1e-6;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function createDistribution(postingWeights: number[]): DelayDistribution {
  const totalWeight = sumValues(postingWeights);
  const probabilities = Array.from({ length: MAX_LATE_DAYS + postingWeights.length }, (_, index) =>
    LATE_ENTRY_PROBABILITIES.reduce((sum, lateProbability, lateDays) => {
      const weight = postingWeights[index - MAX_LATE_DAYS + lateDays] ?? 0;
      return sum + (lateProbability * weight) / totalWeight;
    }, MIN_PROBABILITY),
  );

  return {
    getProbability: (delayDays) => probabilities[MAX_LATE_DAYS + delayDays] ?? MIN_PROBABILITY,
    getProbabilityOutside(minDays, maxDays) {
      const startIndex = Math.max(0, MAX_LATE_DAYS + minDays);
      const endIndex = Math.max(0, MAX_LATE_DAYS + maxDays + 1);
      if (startIndex === 0 && endIndex >= probabilities.length) return 0;
      return sumValues(probabilities.slice(0, startIndex).concat(probabilities.slice(endIndex)));
    },
  };
}

const CARD_DELAYS = createDistribution(CARD_PROBABILITIES);
export const CHECK_DELAYS = createDistribution(CHECK_WEIGHTS);
/** Every delay of up to four weeks is equally likely. */
export const UNIFORM_DELAYS = createDistribution(Array<number>(20).fill(1));

/** A delay that was observed only once may come from a wrong pair, so it does not count. */
export function learnCardDelays(observedDelays: number[]): DelayDistribution {
  if (observedDelays.length <= 1) return CARD_DELAYS;
  const getCount = countBy(observedDelays, (days) => days);
  return createDistribution(
    CARD_PROBABILITIES.map(
      (probability, days) => PRIOR_COUNT * probability + Math.max(0, getCount(days) - 1),
    ),
  );
}

/** The probability that an entry is dated 0, 1, 2… days after the purchase. */
const PURCHASE_OFFSET_PROBABILITIES = [0.93, 0.02, 0.015, 0.015, 0.002, 0.001, 0.001, 0.001];
/** For an entry one day before the purchase, as after an online order. */
const EARLY_ENTRY_PROBABILITY = 0.002;

/** `offsetDays` is the entry's day less the purchase day that the bank states. */
export function getPurchaseOffsetProbability(offsetDays: number): number {
  return PURCHASE_OFFSET_PROBABILITIES[offsetDays] ?? EARLY_ENTRY_PROBABILITY / offsetDays ** 2;
}
