import { createAssignment } from "./assignment";
import { createCandidateFinder, createPayeeFinder, pairByCheckNumber } from "./candidate-rows";
import { reconstructCheckbook } from "./check-sequence";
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

const TYPING_ERROR_COST = 10;
/** Pairs that nothing competes with are kept, however unlikely, when they fit the date window. */
const MIN_SCORE = 0.01;
const MIN_KNOWN_PAYEE_PAIR_COUNT = 2;

/** A file without stated dates starts at its first row, which can follow a closed weekend. */
function isInsideFile({ daysAfterFileStart, weekdaysUntilFileEnd }: EntryItem): boolean {
  return daysAfterFileStart >= -3 && weekdaysUntilFileEnd >= 0;
}

function createScoredPair(entry: EntryItem, row: RowItem, statistics: PairStatistics): ScoredPair {
  const amountCost = entry.amountCents === row.amountCents ? 0 : TYPING_ERROR_COST;
  const score = scorePair(entry, row, statistics) - amountCost;
  const isRaised = score < MIN_SCORE && (row.hasUniqueAmount || isInsideFile(entry));
  return { entry, row, score: isRaised ? MIN_SCORE : score };
}

/** A row such as "CHECK 1187" or "DEPOSIT" names nobody, so it contradicts no payee. */
function mayHaveSamePayee(entry: EntryItem, row: RowItem, statistics: PairStatistics): boolean {
  if (measurePayeeOverlap(entry, row) > 0) return true;
  const { aliasCount, payeeCount } = statistics.countAliasPairs(entry, row);
  const isUnnamed = row.payeeTokens.length === 0;
  if (aliasCount > (isUnnamed ? 0 : payeeCount / 4)) return true;
  const isNewPayee = payeeCount < MIN_KNOWN_PAYEE_PAIR_COUNT;
  return isNewPayee && (isUnnamed || statistics.isCategoryAlias(entry, row));
}

function classifyPairs(pairs: ItemPair[]) {
  const equalPairs = pairs.filter(({ entry, row }) => entry.amountCents === row.amountCents);
  const isCertain = ({ entry, row }: ItemPair) =>
    (entry.checkNumber !== null && entry.checkNumber === row.checkNumber) ||
    measurePayeeOverlap(entry, row) > 0;
  return {
    matches: equalPairs.filter(isCertain),
    suggestions: equalPairs.filter((pair) => !isCertain(pair)),
    amountDifferences: pairs.filter(({ entry, row }) => entry.amountCents !== row.amountCents),
  };
}

/** Pairs entries and rows one to one. Both lists must be sorted by day. */
export function pairItems(
  items: { entries: EntryItem[]; rows: RowItem[] },
  isRejected: (entry: EntryItem, row: RowItem) => boolean,
) {
  const checkPairs = pairByCheckNumber(items.entries, items.rows, isRejected);
  const checkItems = new Set(checkPairs.flatMap(({ entry, row }) => [entry, row]));
  const entries = items.entries.filter((entry) => !checkItems.has(entry));
  const rows = items.rows.filter((row) => !checkItems.has(row));

  const finder = createCandidateFinder(rows);
  const candidates = new Map(entries.map((entry) => [entry, finder.findByAmount(entry)]));

  function createPairing(statistics: PairStatistics) {
    const assignment = createAssignment<EntryItem, RowItem, ScoredPair>();
    function addEntry(entry: EntryItem, entryRows: RowItem[]): void {
      const allowedRows = entryRows.filter((row) => !isRejected(entry, row));
      assignment.addEntry(
        entry,
        allowedRows.map((row) => createScoredPair(entry, row, statistics)),
      );
    }
    for (const [entry, entryRows] of candidates) addEntry(entry, entryRows);
    return {
      addEntry,
      listPairs: () => [...checkPairs, ...assignment.listEdges()],
      listFreeEntries: () => entries.filter(assignment.isEntryFree),
      listFreeRows: () => rows.filter(assignment.isRowFree),
    };
  }

  // A trial pairing is mostly right. It shows that "AMZN MKTP" stands for "Amazon" and how fast
  // each payee posts, which keeps different payees with equal amounts apart in the final one.
  const trialPairs = createPairing(
    createPairStatistics(checkPairs, { entryIndexes: new Map(), positions: new Map() }),
  ).listPairs();
  const statistics = createPairStatistics(
    trialPairs,
    reconstructCheckbook(items.entries, items.rows, trialPairs),
  );
  const pairing = createPairing(statistics);

  function retryFreeEntries(findRows: (entry: EntryItem) => RowItem[]): void {
    for (const entry of pairing.listFreeEntries().filter(isInsideFile)) {
      pairing.addEntry(entry, findRows(entry));
    }
  }
  // A crowded window gave an entry only some of its rows, so the others may still be free.
  retryFreeEntries(createCandidateFinder(pairing.listFreeRows()).findByAmount);
  retryFreeEntries((entry) =>
    finder.findByTypingError(entry).filter((row) => mayHaveSamePayee(entry, row, statistics)),
  );
  retryFreeEntries(createPayeeFinder(pairing.listFreeRows()));

  return {
    ...classifyPairs(pairing.listPairs()),
    entries: pairing.listFreeEntries(),
    rows: pairing.listFreeRows(),
  };
}
