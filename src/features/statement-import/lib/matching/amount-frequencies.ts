import { countBy } from "../collections";
import type { EntryItem, MatchItems, RowItem } from "./match-items";

/** How often amounts recur, which tells a coincidence from a pair. */
export interface AmountFrequencies {
  /** The expected number of rows per business day with the text and amount of `row`. */
  getRowRate(row: RowItem): number;
  /** How many times more often the entry's category has `amountCents` than the entry's amount. */
  getAmountRatio(entry: EntryItem, amountCents: number): number;
}

/** Stands in for the count of an amount that does not recur. */
const NEW_ROW_COUNT = 0.02;
const NEW_ENTRY_COUNT = 0.1;
/** An amount that other payees have, such as 20.00, is likelier for this payee too. */
const OTHER_PAYEE_WEIGHT = 0.05;
const MIN_BUSINESS_DAY_COUNT = 20;

export function createAmountFrequencies(items: MatchItems): AmountFrequencies {
  const getRowKey = ({ amountCents, aliasKey }: RowItem) => amountCents + aliasKey;
  const getRowCount = countBy(items.rows, getRowKey);
  const getAmountCount = countBy(items.rows, ({ amountCents }) => amountCents);
  const getEntryCount = countBy(
    items.entries,
    (entry) => `${entry.amountCents} ${entry.source.category}`,
  );
  const dayCount = Math.max(
    MIN_BUSINESS_DAY_COUNT,
    items.lastBusinessDay - items.firstBusinessDay + 1,
  );

  return {
    getRowRate(row) {
      const otherPayeeCount = OTHER_PAYEE_WEIGHT * (getAmountCount(row.amountCents) - 1);
      return (getRowCount(getRowKey(row)) - 1 + otherPayeeCount + NEW_ROW_COUNT) / dayCount;
    },
    getAmountRatio(entry, amountCents) {
      const countEntries = (cents: number) =>
        getEntryCount(`${cents} ${entry.source.category}`) + NEW_ENTRY_COUNT;
      return countEntries(amountCents) / (countEntries(entry.amountCents) - 1);
    },
  };
}
