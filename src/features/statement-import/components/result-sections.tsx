import { Button } from "@/components/ui/button";
import type { Transaction } from "@/lib/db/schema";
import { getSignedCents } from "@/lib/money";

import type { FindingActions } from "../hooks/use-finding-actions";
import type { BankRow } from "../lib/bank-statement";
import type { Comparison, Pair } from "../lib/matching/compare-statement";
import { getEntryKey, getPairKey, listRejectionKeys } from "../lib/matching/comparison-keys";
import { type FindingAction, FindingRow } from "./finding-row";
import { type Section, createSection } from "./section-list";

const TRANSFER_LABEL = "Transfer between the ward’s accounts";
const OTHER_ACCOUNT_LABEL = "Another account";

interface ResultSectionsInput {
  comparison: Comparison;
  dismissalKeys: string[];
  actions: FindingActions;
  isReadOnly: boolean;
}

/** The lists of a comparison, with those that need the guardian's attention first. */
export function createResultSections(input: ResultSectionsInput): Section[] {
  const { comparison, dismissalKeys, actions, isReadOnly } = input;
  const { getRowKey, suggestions } = comparison;
  const hasFindings = [
    comparison.amountDifferences,
    comparison.unmatchedRows,
    comparison.unmatchedEntries,
  ].some((findings) => findings.length > 0);
  const getKey = (verdict: "same" | "different", { entry, row }: Pair) =>
    getPairKey(verdict, entry, getRowKey(row));

  /** Returns no action in a closed period. */
  const createAction = (label: string, onPress: () => void): FindingAction[] =>
    isReadOnly ? [] : [{ label, onPress }];
  const createUndoAction = (keys: string[], label = "Undo") =>
    keys.length > 0 ? createAction(label, () => actions.deleteKeys(keys)) : [];
  const createRejectAction = (pair: Pair) =>
    createAction("Not the same", () =>
      actions.storeKeys([getKey("different", pair)], "Listed separately"),
    );
  const createOpenAction = (entry: Transaction) => [
    { label: "Open entry", onPress: () => actions.openEntry(entry) },
  ];
  const confirmPairs = (pairs: Pair[]) =>
    actions.storeKeys(
      pairs.map((pair) => getKey("same", pair)),
      "Moved to Matched",
    );

  function renderAmountDifference(pair: Pair) {
    const isSameType = Math.sign(getSignedCents(pair.entry)) === Math.sign(pair.row.amountCents);
    const rowActions = [
      ...(isSameType ? createAction("Correct it", () => actions.correctAmount(pair)) : []),
      ...createOpenAction(pair.entry),
      ...createRejectAction(pair),
    ];
    return <FindingRow {...pair} actions={rowActions} />;
  }

  function renderUnmatchedRow(row: BankRow) {
    const rowActions = [
      ...createAction("Add to my records", () => actions.addEntry(row)),
      ...createAction(TRANSFER_LABEL, () =>
        actions.storeKeys([getRowKey(row)], "Set aside as a transfer"),
      ),
    ];
    return <FindingRow row={row} actions={rowActions} />;
  }

  function renderUnmatchedEntry(entry: Transaction) {
    const rowActions = [
      ...createOpenAction(entry),
      ...createAction(OTHER_ACCOUNT_LABEL, () =>
        actions.storeKeys([getEntryKey(entry)], "Set aside as another account"),
      ),
      ...createUndoAction(listRejectionKeys(dismissalKeys, entry), "Undo “Not the same”"),
    ];
    return <FindingRow entry={entry} actions={rowActions} />;
  }

  function renderSuggestion(pair: Pair) {
    const rowActions = [
      ...createAction("Yes, the same", () => confirmPairs([pair])),
      ...createRejectAction(pair),
    ];
    return <FindingRow {...pair} actions={rowActions} />;
  }

  function renderMatch(pair: Pair) {
    const keys = dismissalKeys.filter((key) => key === getKey("same", pair));
    return <FindingRow {...pair} actions={createUndoAction(keys)} />;
  }

  return [
    createSection(comparison.amountDifferences, renderAmountDifference, {
      title: "Amounts that differ",
      help: "Each pair looks like one payment, with a typing error in the amount or the type.",
    }),
    createSection(comparison.unmatchedRows, renderUnmatchedRow, {
      title: "On the statement, not in your records",
    }),
    createSection(comparison.unmatchedEntries, renderUnmatchedEntry, {
      title: "In your records, not on the statement",
      help: "It may be entered twice, belong to another account, or not have cleared yet.",
    }),
    createSection(suggestions, renderSuggestion, {
      title: "Probably the same",
      help: "The amounts agree and the dates are close, but the bank’s text doesn’t name your payer or payee.",
      isInitiallyCollapsed: hasFindings && suggestions.length > 10,
      action: !isReadOnly && suggestions.length > 1 && (
        <Button
          variant="secondary"
          size="compact"
          label="Confirm all"
          onPress={() => confirmPairs(suggestions)}
        />
      ),
    }),
    createSection(comparison.matches, renderMatch, {
      title: "Matched",
      isInitiallyCollapsed: true,
    }),
    createSection(
      comparison.dismissedRows,
      (row) => <FindingRow row={row} actions={createUndoAction([getRowKey(row)])} />,
      { title: "Set aside: transfers", isInitiallyCollapsed: true },
    ),
    createSection(
      comparison.dismissedEntries,
      (entry) => <FindingRow entry={entry} actions={createUndoAction([getEntryKey(entry)])} />,
      { title: "Set aside: another account", isInitiallyCollapsed: true },
    ),
  ];
}
