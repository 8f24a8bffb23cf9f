import type { EntryItem, RowItem } from "./match-items";
import { listIntendedAmounts } from "./mistyped-amounts";
import { createRowIndex } from "./row-index";

const MAX_CARD_DELAY_DAYS = 14;
const MAX_CHECK_DELAY_DAYS = 90;
/** Banks may refuse a check after six months. */
export const MAX_NUMBERED_CHECK_DELAY_DAYS = 183;
/** For amounts of one payee that differ by more than a typing error, as after a tip. */
const MAX_OTHER_AMOUNT_DELAY_DAYS = 4;

/** A reference of another length is a confirmation or invoice number, not a different check. */
function areCompatibleChecks({ checkNumber }: EntryItem, row: RowItem): boolean {
  return checkNumber === row.checkNumber || checkNumber?.length !== row.checkNumber?.length;
}

/** Each function returns the rows that could be an entry's, and must be called in day order. */
export function createCandidateFinder(rows: RowItem[]) {
  const amounts = new Set(rows.map(({ amountCents }) => amountCents));
  const byCheckNumber = createRowIndex(rows, (row) => (row.checkNumber ? [row.checkNumber] : []));
  const checksByAmount = createRowIndex(rows, (row) => (row.isCheck ? [row.amountCents] : []));
  const othersByAmount = createRowIndex(rows, (row) => (row.isCheck ? [] : [row.amountCents]));
  const byAmountAndToken = createRowIndex(rows, ({ amountCents, payeeTokens }) =>
    payeeTokens.map((token) => amountCents + token),
  );

  function findRowsOfAmount(entry: EntryItem, amountCents: number): RowItem[] {
    const checks = checksByAmount.findRows(amountCents, entry.day, MAX_CHECK_DELAY_DAYS);
    const others = othersByAmount.findRows(amountCents, entry.day, MAX_CARD_DELAY_DAYS);
    const payeeRows = (others.isPartial ? entry.payeeTokens : []).flatMap(
      (token) =>
        byAmountAndToken.findRows(amountCents + token, entry.day, MAX_CARD_DELAY_DAYS).rows,
    );
    return [...new Set([...payeeRows, ...others.rows, ...checks.rows])].filter((row) =>
      areCompatibleChecks(entry, row),
    );
  }

  return {
    findByCheckNumber: ({ checkNumber, day }: EntryItem) =>
      byCheckNumber.findRows(checkNumber ?? "", day, MAX_NUMBERED_CHECK_DELAY_DAYS).rows,
    findByAmount: (entry: EntryItem) => findRowsOfAmount(entry, entry.amountCents),
    findByTypingError: (entry: EntryItem) =>
      listIntendedAmounts(entry.amountCents)
        .filter((amountCents) => amounts.has(amountCents))
        .flatMap((amountCents) => findRowsOfAmount(entry, amountCents)),
  };
}

/** Returns a function that finds rows of an entry's payee and type, a few days from its date. */
export function createPayeeFinder(rows: RowItem[]): (entry: EntryItem) => RowItem[] {
  const byToken = createRowIndex(rows, ({ payeeTokens }) => payeeTokens);
  return (entry) =>
    entry.payeeTokens
      .flatMap((token) => byToken.findRows(token, entry.day, MAX_OTHER_AMOUNT_DELAY_DAYS).rows)
      .filter(
        (row) =>
          row.day >= entry.day - 1 &&
          Math.sign(row.amountCents) === Math.sign(entry.amountCents) &&
          areCompatibleChecks(entry, row),
      );
}
