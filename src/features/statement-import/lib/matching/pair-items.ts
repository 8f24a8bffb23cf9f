import { createAssignment } from "./assignment";
import { createCandidateFinder, createPayeeFinder } from "./candidate-rows";
import { findCheckWritingDays } from "./check-sequence";
import type { EntryItem, ItemPair, RowItem } from "./match-items";
import {
  type PairStatistics,
  createPairStatistics,
  measurePayeeOverlap,
  scorePair,
} from "./pair-scores";

interface ScoredPair extends ItemPair {
  score: number;
}

/** A check number outweighs all other evidence, and an equal amount decides between its rows. */
const CHECK_NUMBER_SCORE = 100;
const TYPING_ERROR_COST = 10;
/** Pairs that nothing competes with are kept, however unlikely, when they fit the date window. */
const MIN_SCORE = 0.01;
const MIN_KNOWN_PAYEE_PAIR_COUNT = 2;

function hasSameCheckNumber({ entry, row }: ItemPair): boolean {
  return entry.checkNumber !== null && entry.checkNumber === row.checkNumber;
}

function createScoredPair(entry: EntryItem, row: RowItem, statistics: PairStatistics): ScoredPair {
  const isSameAmount = entry.amountCents === row.amountCents;
  const score = scorePair(entry, row, statistics) - (isSameAmount ? 0 : TYPING_ERROR_COST);
  if (hasSameCheckNumber({ entry, row })) {
    return { entry, row, score: score + CHECK_NUMBER_SCORE * (isSameAmount ? 2 : 1) };
  }
  const isKept = isInsideFile(entry) || row.hasUniqueAmount;
  return { entry, row, score: isKept ? Math.max(score, MIN_SCORE) : score };
}

/** A file without stated dates starts at its first row, which can follow a closed weekend. */
function isInsideFile({ daysAfterFileStart, daysBeforeFileEnd }: EntryItem): boolean {
  return daysAfterFileStart >= -3 && daysBeforeFileEnd >= 0;
}

/** A row such as "CHECK 1187" or "DEPOSIT" names nobody, so it contradicts no payee. */
function mayHaveSamePayee(entry: EntryItem, row: RowItem, statistics: PairStatistics): boolean {
  if (measurePayeeOverlap(entry, row) > 0) return true;
  const { aliasCount, payeeCount } = statistics.countAliasPairs(entry, row);
  return (
    aliasCount > payeeCount / 4 ||
    (row.payeeTokens.length === 0 && (aliasCount > 0 || payeeCount < MIN_KNOWN_PAYEE_PAIR_COUNT))
  );
}

function classifyPairs(pairs: ItemPair[]) {
  const equalPairs = pairs.filter(({ entry, row }) => entry.amountCents === row.amountCents);
  const isCertain = (pair: ItemPair) =>
    hasSameCheckNumber(pair) || measurePayeeOverlap(pair.entry, pair.row) > 0;
  return {
    matches: equalPairs.filter(isCertain),
    suggestions: equalPairs.filter((pair) => !isCertain(pair)),
    amountDifferences: pairs.filter(({ entry, row }) => entry.amountCents !== row.amountCents),
  };
}

/** Pairs entries and rows one to one. Both lists must be sorted by day. */
export function pairItems(
  { entries, rows }: { entries: EntryItem[]; rows: RowItem[] },
  isRejected: (entry: EntryItem, row: RowItem) => boolean,
) {
  const finder = createCandidateFinder(rows);
  const candidates = new Map(
    entries.map((entry) => {
      const checkRows = finder.findByCheckNumber(entry).filter((row) => !isRejected(entry, row));
      if (checkRows.length > 0) return [entry, checkRows];
      return [entry, finder.findByAmount(entry).filter((row) => !isRejected(entry, row))];
    }),
  );

  function assignCandidates(statistics: PairStatistics) {
    const assignment = createAssignment<EntryItem, RowItem, ScoredPair>();
    for (const [entry, entryRows] of candidates) {
      assignment.addEntry(
        entry,
        entryRows.map((row) => createScoredPair(entry, row, statistics)),
      );
    }
    return assignment;
  }

  // A trial pairing is mostly right. It shows that "AMZN MKTP" stands for "Amazon" and how fast
  // each payee posts, which keeps different payees with equal amounts apart in the final one.
  const trial = assignCandidates(createPairStatistics([], new Map()));
  const trialPairs = entries.flatMap((entry) => trial.getEdge(entry) ?? []);
  const statistics = createPairStatistics(
    trialPairs,
    findCheckWritingDays(entries, rows, trialPairs),
  );
  const assignment = assignCandidates(statistics);

  const listFreeEntries = () => entries.filter((entry) => !assignment.getEdge(entry));
  function addCandidates(findRows: (entry: EntryItem) => RowItem[]): void {
    for (const entry of listFreeEntries().filter(isInsideFile)) {
      const entryRows = findRows(entry).filter((row) => !isRejected(entry, row));
      assignment.addEntry(
        entry,
        entryRows.map((row) => createScoredPair(entry, row, statistics)),
      );
    }
  }

  const typingErrorFinder = createCandidateFinder(rows);
  addCandidates((entry) => [
    ...typingErrorFinder.findByAmount(entry),
    ...typingErrorFinder
      .findByTypingError(entry)
      .filter((row) => mayHaveSamePayee(entry, row, statistics)),
  ]);
  addCandidates(createPayeeFinder(rows.filter(assignment.isRowFree)));

  return {
    ...classifyPairs(entries.flatMap((entry) => assignment.getEdge(entry) ?? [])),
    entries: listFreeEntries(),
    rows: rows.filter(assignment.isRowFree),
  };
}
