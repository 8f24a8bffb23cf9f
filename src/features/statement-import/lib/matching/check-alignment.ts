/**
 * Aligns the checks, in number order, with the entries, in date order. This tells equal checks
 * apart when the guardian recorded no check numbers, and shows which of them has not cleared.
 */
import { groupBy } from "@/lib/group-by";

import { countNumbersBetween, listChecks } from "./check-sequence";
import type { EntryItem, RowItem, ScoredPair } from "./match-items";

/** Where an entry lies among all entries, and among those that were probably paid by check. */
interface Position {
  index: number;
  day: number;
  checksBefore: number;
  checksThrough: number;
}

/** The last pair of a partial alignment. Costs and scores are in the unit of pair scores. */
interface Step {
  pair: ScoredPair;
  previous: Step | undefined;
  totalScore: number;
  /** The position of the latest entry in the alignment. */
  latest: Position;
  /** How many check numbers up to this pair's are absent from the file. */
  absentCount: number;
}

/** The number of partial alignments that the search keeps. */
const BEAM_WIDTH = 8;
const LIKELY_CHECK_SCORE = 7;
/** For each skipped entry without an absent check number, and the reverse. */
const MISCOUNT_COST = 2;
const MAX_MISCOUNT_COST = 6;
/** An entry that is dated late comes after the entries of the next checks. */
const MAX_REORDER_DAYS = 3;
const REORDER_COST = 1;

function locateEntries(entries: EntryItem[], likelyChecks: Set<EntryItem>) {
  let checkCount = 0;
  return new Map(
    entries.map((entry, index): [EntryItem, Position] => {
      const checksBefore = checkCount;
      if (likelyChecks.has(entry) && !entry.isGap && !entry.mayBeDuplicate) checkCount += 1;
      return [entry, { index, day: entry.day, checksBefore, checksThrough: checkCount }];
    }),
  );
}

function hasEntry(lastStep: Step, entry: EntryItem, { index }: Position): boolean {
  let step: Step | undefined = lastStep;
  for (; step && step.latest.index >= index; step = step.previous) {
    if (step.pair.entry === entry) return true;
  }
  return false;
}

/**
 * Returns the best alignments that end with `candidate`, a step without a predecessor. There is one
 * for each relation to the previous step, because each leaves other entries free for the next check.
 */
function extendAlignments(beam: Step[], candidate: Step): Step[] {
  const { pair, latest: position, absentCount } = candidate;
  const best: { distant: Step; near?: Step; reordered?: Step } = { distant: candidate };

  for (const previous of beam) {
    const { latest } = previous;
    const isReordered = position.index <= latest.index;
    const isNear = Math.abs(position.day - latest.day) <= MAX_REORDER_DAYS;
    if (isReordered && (!isNear || hasEntry(previous, pair.entry, position))) continue;

    const skippedCount = isReordered ? 0 : position.checksBefore - latest.checksThrough;
    const miscount = Math.abs(skippedCount - (absentCount - previous.absentCount));
    const cost =
      Math.min(MAX_MISCOUNT_COST, MISCOUNT_COST * miscount) + (isReordered ? REORDER_COST : 0);
    const totalScore = previous.totalScore + candidate.totalScore - cost;
    const relation = isReordered ? "reordered" : isNear ? "near" : "distant";
    if (totalScore > (best[relation]?.totalScore ?? -Infinity)) {
      best[relation] = {
        pair,
        previous,
        totalScore,
        latest: isReordered ? latest : position,
        absentCount,
      };
    }
  }
  return Object.values(best);
}

/** Splits the checks into checkbooks, and counts the absent numbers up to each check. */
function listCheckbooks(rows: RowItem[]) {
  const checkbooks: { row: RowItem; absentCount: number }[][] = [];
  for (const row of listChecks(rows)) {
    const checkbook = checkbooks.at(-1);
    const previous = checkbook?.at(-1);
    const numberCount = previous ? countNumbersBetween(previous.row, row) : null;
    if (previous && numberCount !== null) {
      checkbook?.push({ row, absentCount: previous.absentCount + numberCount });
    } else checkbooks.push([{ row, absentCount: 0 }]);
  }
  return checkbooks;
}

/** Returns those of `pairs` that the best alignment has. `items.entries` must be sorted by day. */
export function alignChecks(
  items: { entries: EntryItem[]; rows: RowItem[] },
  pairs: ScoredPair[],
  likelyChecks: Set<EntryItem>,
): Set<ScoredPair> {
  const positions = locateEntries(items.entries, likelyChecks);
  const pairsByRow = groupBy(pairs, ({ row }) => row);
  const alignedPairs = new Set<ScoredPair>();

  for (const checkbook of listCheckbooks(items.rows)) {
    let beam: Step[] = [];
    for (const { row, absentCount } of checkbook) {
      const steps = (pairsByRow.get(row) ?? []).flatMap((pair) => {
        const latest = positions.get(pair.entry);
        if (!latest) return [];
        const totalScore = pair.score + (likelyChecks.has(pair.entry) ? LIKELY_CHECK_SCORE : 0);
        return extendAlignments(beam, {
          pair,
          previous: undefined,
          totalScore,
          latest,
          absentCount,
        });
      });
      // The earlier alignments stay, since the check may have no entry.
      beam = [...beam, ...steps]
        .sort((first, second) => second.totalScore - first.totalScore)
        .slice(0, BEAM_WIDTH);
    }
    for (let step = beam[0]; step; step = step.previous) alignedPairs.add(step.pair);
  }
  return alignedPairs;
}
