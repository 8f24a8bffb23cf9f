import { createAmountFrequencies } from "./amount-frequencies";
import { createAssignment } from "./assignment";
import {
  createCandidateFinder,
  createPayeeFinder,
  pairByCheckNumber,
  sortByPostingDay,
} from "./candidate-rows";
import { applyCheckOrder } from "./check-order";
import type { EntryItem, ItemPair, MatchItems, RowItem, ScoredPair } from "./match-items";
import { memoize } from "./memoize";
import { type EntryScorer, createScorerFactory } from "./pair-scores";
import { createPayeeStatistics } from "./payee-statistics";
import { listSeriesGaps } from "./series-gaps";

/** This many entries show each regular payee's bank text and posting delay. */
const MAX_TRIAL_ENTRY_COUNT = 1000;
/** In business days. This near to either end of the file, an entry's row can be on either side. */
const USUAL_POSTING_DELAY_DAYS = 2;

/** Pairs entries and rows one to one, and returns the pairs and the items that remain. */
export function pairItems(
  items: MatchItems,
  isRejected: (entry: EntryItem, row: RowItem) => boolean,
) {
  const numberedPairs = pairByCheckNumber(items.entries, items.rows, isRejected);
  const numberedItems = new Set(numberedPairs.flatMap(({ entry, row }) => [entry, row]));
  const entriesAndGaps = [...items.entries, ...listSeriesGaps(items.entries)].sort(
    (first, second) => first.day - second.day,
  );
  const entries = entriesAndGaps.filter((entry) => !numberedItems.has(entry));
  const rows = items.rows.filter((row) => !numberedItems.has(row));
  const finder = createCandidateFinder(rows);
  const frequencies = createAmountFrequencies(items);

  function learnScorerFactory(pairs: ItemPair[]) {
    return createScorerFactory(items, frequencies, createPayeeStatistics(pairs));
  }

  function scoreRows(scorer: EntryScorer, candidates: RowItem[]): ScoredPair[] {
    return candidates.filter((row) => !isRejected(scorer.entry, row)).map(scorer.scoreRow);
  }

  /** Mostly right, and enough to show that "AMZN MKTP" stands for "Amazon" and how fast it posts. */
  function listTrialPairs(): ItemPair[] {
    const trial = createAssignment<EntryItem, RowItem, ScoredPair>();
    const createScorer = learnScorerFactory(numberedPairs);
    let entryCount = 0;
    for (const entry of entries) {
      const candidates = entry.isGap ? [] : finder.findByAmount(entry);
      if (candidates.length === 0) continue;
      trial.addEntry(entry, scoreRows(createScorer(entry), candidates));
      entryCount += 1;
      if (entryCount === MAX_TRIAL_ENTRY_COUNT) break;
    }
    return trial.listEdges();
  }

  const getScorer = memoize(learnScorerFactory([...numberedPairs, ...listTrialPairs()]));

  /** True for a real entry dated in the file, or up to `leadDays` business days before it. */
  function isInFile({ isGap, businessDay }: EntryItem, leadDays = 0): boolean {
    const firstBusinessDay = items.firstBusinessDay - leadDays;
    return !isGap && businessDay >= firstBusinessDay && businessDay <= items.lastBusinessDay;
  }

  const findMistypedRows = memoize((entry: EntryItem) => {
    const { usualAliasKey, mayHaveSamePayee } = getScorer(entry);
    return finder.findByTypingError(entry, usualAliasKey).filter(mayHaveSamePayee);
  });

  function listCandidatePairs(entry: EntryItem): ScoredPair[] {
    const scorer = getScorer(entry);
    const equalRows = finder.findByAmount(entry, scorer.usualAliasKey);
    const isMistyped = equalRows.length === 0 && isInFile(entry, USUAL_POSTING_DELAY_DAYS);
    return scoreRows(scorer, isMistyped ? findMistypedRows(entry) : equalRows);
  }

  const candidatePairs = new Map(entries.map((entry) => [entry, listCandidatePairs(entry)]));
  applyCheckOrder([...candidatePairs.values()].flat(), {
    entries: entriesAndGaps,
    rows: items.rows,
    numberedPairs,
    likelyChecks: new Set(entriesAndGaps.filter((entry) => getScorer(entry).isLikelyCheck)),
  });
  const assignment = createAssignment<EntryItem, RowItem, ScoredPair>();
  for (const [entry, pairs] of candidatePairs) assignment.addEntry(entry, pairs);

  function listFreeEntries(): EntryItem[] {
    return entries.filter((entry) => !entry.isGap && assignment.isEntryFree(entry));
  }

  function listFreeRows(): RowItem[] {
    return rows.filter((row) => assignment.getEdge(row)?.entry.isGap ?? true);
  }

  function retryFreeEntries(findRows: (entry: EntryItem) => RowItem[]): void {
    for (const entry of listFreeEntries()) {
      if (!isInFile(entry)) continue;
      assignment.addEntry(entry, scoreRows(getScorer(entry), findRows(entry)));
    }
  }
  // A crowded window gave an entry only some of its rows, so the others may still be free.
  retryFreeEntries(createCandidateFinder(listFreeRows()).findByAmount);
  retryFreeEntries(findMistypedRows);
  retryFreeEntries(createPayeeFinder(listFreeRows()));

  /**
   * A gap can hold the row of an entry that is dated late, and `row.day` can be too early, as for a
   * check written out of number order. This pass therefore has no gaps and uses posting days.
   */
  function pairByPostingDay() {
    const postingDayFinder = createCandidateFinder(sortByPostingDay(listFreeRows()), "postingDay");
    const postingDayAssignment = createAssignment<EntryItem, RowItem, ScoredPair>();
    for (const entry of listFreeEntries()) {
      if (!isInFile(entry)) continue;
      // An entry that may not have cleared yet takes no row from a gap.
      const mayBeUncleared = entry.businessDay + USUAL_POSTING_DELAY_DAYS > items.lastBusinessDay;
      const candidates = postingDayFinder
        .findByAmount(entry)
        .filter((row) => !(mayBeUncleared && assignment.getEdge(row)));
      postingDayAssignment.addEntry(entry, scoreRows(getScorer(entry), candidates));
    }
    return postingDayAssignment;
  }
  const lastAssignment = pairByPostingDay();

  return {
    pairs: [
      ...numberedPairs,
      ...assignment.listEdges().filter(({ entry }) => !entry.isGap),
      ...lastAssignment.listEdges(),
    ],
    entries: listFreeEntries().filter(lastAssignment.isEntryFree),
    rows: listFreeRows().filter((row) => !lastAssignment.getEdge(row)),
  };
}
