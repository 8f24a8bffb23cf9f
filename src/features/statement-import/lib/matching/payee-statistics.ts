import { groupBy } from "@/lib/group-by";

import { CHECK_ALIAS_KEY, type EntryItem, type ItemPair, type RowItem } from "./match-items";
import { memoize } from "./memoize";
import { type DelayDistribution, learnCardDelays } from "./posting-delays";

/** What the other pairs show about the payee of one entry. */
export interface PayeeProfile {
  pairCount: number;
  /** The alias of nearly all of the payee's rows, when there is one. */
  usualAliasKey: string | undefined;
  /** The delays of the payee's payments other than checks. */
  cardDelays: DelayDistribution;
  /** The probability that the entry was paid by check, given `prior` for an unknown payee. */
  getCheckProbability(prior: number): number;
  /** The probability that the entry's row has the text of `row`, given `prior` likewise. */
  getAliasProbability(row: RowItem, prior: number): number;
  /** True when `aliasKey` paired with an entry of the same payee or category. */
  hasAlias(aliasKey: string): boolean;
}

/** The pairs of one payee or category. */
interface PairSummary {
  group: ItemPair[];
  byAlias: Map<string, ItemPair[]>;
  usualAliasKey: string | undefined;
}

/** How far a payee with few pairs, such as a second spelling, resembles its category. */
const CATEGORY_WEIGHT = 0.7;
const MIN_USUAL_COUNT = 5;
const MIN_USUAL_SHARE = 0.75;

function learnDelays(pairs: ItemPair[]): DelayDistribution {
  return learnCardDelays(
    pairs
      .filter(({ row }) => !row.isCheck)
      .map(({ entry, row }) => row.businessDay - entry.businessDay),
  );
}

/** Groups `pairs` by `getKey`, and returns a function that summarizes one group. */
function createSummaryGetter(pairs: ItemPair[], getKey: (pair: ItemPair) => string) {
  const groups = groupBy(pairs, getKey);
  return memoize((key: string): PairSummary => {
    const group = groups.get(key) ?? [];
    const byAlias = groupBy(group, ({ row }) => row.aliasKey);
    const minUsualCount = Math.max(MIN_USUAL_COUNT, MIN_USUAL_SHARE * group.length);
    const [usualAliasKey] = [...byAlias].find(([, { length }]) => length >= minUsualCount) ?? [];
    return { group, byAlias, usualAliasKey };
  });
}

/** Learns from `pairs` which bank texts go with which payees, and how fast each one posts. */
export function createPayeeStatistics(pairs: ItemPair[]) {
  const aliasKeyByEntry = new Map(pairs.map(({ entry, row }) => [entry, row.aliasKey]));
  const entryByRow = new Map(pairs.map(({ entry, row }) => [row, entry]));
  const pairsByAlias = groupBy(pairs, ({ row }) => row.aliasKey);
  const getPayeeSummary = createSummaryGetter(pairs, ({ entry }) => entry.payee.key);
  const getCategorySummary = createSummaryGetter(pairs, ({ entry }) => entry.source.category);
  const getPayeeDelays = memoize((key: string) => learnDelays(getPayeeSummary(key).group));

  function getPayeeProfile(entry: EntryItem): PayeeProfile {
    const payee = getPayeeSummary(entry.payee.key);
    const category = getCategorySummary(entry.source.category);
    const ownAliasKey = aliasKeyByEntry.get(entry);
    const ownCount = ownAliasKey === undefined ? 0 : 1;

    /** The share of `aliasKey` among the other pairs of `summary`, with `prior` as one more pair. */
    function getShare(
      summary: PairSummary,
      aliasKey: string,
      prior: number,
      hasCompetitor: boolean,
    ) {
      const competitorCount = hasCompetitor ? 1 : 0;
      const excludedCount = competitorCount + (aliasKey === ownAliasKey ? 1 : 0);
      const aliasCount = (summary.byAlias.get(aliasKey)?.length ?? 0) - excludedCount;
      return (aliasCount + prior) / (summary.group.length - ownCount - competitorCount + 1);
    }

    /**
     * Leaves out the pairs of `entry` and of `competitor`, the entry that has the row being scored,
     * so that a wrong pair is no evidence for itself.
     */
    function estimateProbability(aliasKey: string, prior: number, competitor?: EntryItem): number {
      const isSameCategory = competitor?.source.category === entry.source.category;
      const categoryShare = getShare(category, aliasKey, prior, isSameCategory);
      const payeePrior = CATEGORY_WEIGHT * categoryShare + (1 - CATEGORY_WEIGHT) * prior;
      return getShare(payee, aliasKey, payeePrior, competitor?.payee.key === entry.payee.key);
    }

    return {
      pairCount: payee.group.length - ownCount,
      usualAliasKey: payee.usualAliasKey ?? category.usualAliasKey,
      cardDelays: getPayeeDelays(entry.payee.key),
      getCheckProbability: (prior) => estimateProbability(CHECK_ALIAS_KEY, prior),
      getAliasProbability(row, prior) {
        const rowEntry = entryByRow.get(row);
        return estimateProbability(row.aliasKey, prior, rowEntry === entry ? undefined : rowEntry);
      },
      hasAlias: (aliasKey) => payee.byAlias.has(aliasKey) || category.byAlias.has(aliasKey),
    };
  }

  return {
    getPayeeProfile,
    getAliasDelays: memoize((aliasKey: string) => learnDelays(pairsByAlias.get(aliasKey) ?? [])),
  };
}

export type PayeeStatistics = ReturnType<typeof createPayeeStatistics>;
