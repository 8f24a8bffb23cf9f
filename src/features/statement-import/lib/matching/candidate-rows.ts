import { findMaxBy } from "../collections";
import {
  CHECK_ALIAS_KEY,
  type EntryItem,
  type ItemPair,
  type RowItem,
  hasEqualAmounts,
} from "./match-items";
import { listIntendedAmounts } from "./mistyped-amounts";
import { type DayProperty, createRowIndex } from "./row-index";

const MAX_CARD_DELAY_DAYS = 14;
const MAX_CHECK_DELAY_DAYS = 90;
/** Banks may refuse a check after six months. */
export const MAX_NUMBERED_CHECK_DELAY_DAYS = 183;
/** For amounts of one payee that differ by more than a typing error, as after a tip. */
const MAX_OTHER_AMOUNT_DELAY_DAYS = 4;

/** With more rows of one amount than this, the payee narrows them down. */
const MAX_UNFILTERED_ROW_COUNT = 5;

/** A reference of another length is a confirmation or invoice number, not a different check. */
function areCompatibleChecks({ checkNumber }: EntryItem, row: RowItem): boolean {
  return checkNumber === row.checkNumber || checkNumber?.length !== row.checkNumber?.length;
}

export function sortByPostingDay(rows: RowItem[]): RowItem[] {
  return [...rows].sort((first, second) => first.postingDay - second.postingDay);
}

/** A deposited check has its payer's number, which can equal the number of one of the ward's. */
function mayBeSameCheck({ entry, row }: ItemPair): boolean {
  return (
    Math.sign(entry.amountCents) === Math.sign(row.amountCents) ||
    entry.amountCents === -row.amountCents
  );
}

function getDayDistance({ entry, row }: ItemPair): number {
  return Math.abs(row.postingDay - entry.day);
}

/** Pairs by check number. Where a number is reused, equal amounts pair first, then nearer dates. */
export function pairByCheckNumber(
  entries: EntryItem[],
  rows: RowItem[],
  isRejected: (entry: EntryItem, row: RowItem) => boolean,
): ItemPair[] {
  const index = createRowIndex(
    sortByPostingDay(rows.filter(({ checkNumber }) => checkNumber !== null)),
    ({ checkNumber }) => [checkNumber],
    "postingDay",
  );
  const candidates = entries
    .flatMap((entry) =>
      index
        .findRows(entry.checkNumber, entry.day, MAX_NUMBERED_CHECK_DELAY_DAYS)
        .map((row) => ({ entry, row })),
    )
    .filter((pair) => mayBeSameCheck(pair) && !isRejected(pair.entry, pair.row))
    .sort((first, second) => getDayDistance(first) - getDayDistance(second));

  const pairedItems = new Set<EntryItem | RowItem>();
  return [...candidates.filter(hasEqualAmounts), ...candidates].filter(({ entry, row }) => {
    if (pairedItems.has(entry) || pairedItems.has(row)) return false;
    pairedItems.add(entry).add(row);
    return true;
  });
}

/**
 * Each function returns the rows that could be an entry's. `usualAliasKey` is the bank's usual text
 * for the entry's payee, which narrows a crowded window. `rows` must be sorted by `dayProperty`.
 */
export function createCandidateFinder(rows: RowItem[], dayProperty: DayProperty = "day") {
  const indexRows = <Key>(getKeys: (row: RowItem) => Key[]) =>
    createRowIndex(rows, getKeys, dayProperty);
  const amounts = new Set(rows.map(({ amountCents }) => amountCents));
  const checks = indexRows((row) => (row.isCheck ? [row.amountCents] : []));
  const others = indexRows((row) => (row.isCheck ? [] : [row.amountCents]));
  const byAmountAndPayee = indexRows(({ amountCents, payee, aliasKey }) =>
    others.countRows(amountCents) + checks.countRows(amountCents) > MAX_UNFILTERED_ROW_COUNT
      ? [`${amountCents}=${aliasKey}`, ...payee.tokens.map((token) => amountCents + token)]
      : [],
  );

  /** Returns the rows with the payee's usual text, or else with its rarest word. */
  function findPayeeRows({ payee, day }: EntryItem, amountCents: number, usualAliasKey?: string) {
    if (usualAliasKey === CHECK_ALIAS_KEY) {
      return checks.findRows(amountCents, day, MAX_CHECK_DELAY_DAYS);
    }
    const keys = payee.tokens.map((token) => amountCents + token);
    const key =
      usualAliasKey === undefined
        ? findMaxBy(keys, (someKey) => -(byAmountAndPayee.countRows(someKey) || Infinity))
        : `${amountCents}=${usualAliasKey}`;
    return byAmountAndPayee.findRows(key ?? "", day, MAX_CARD_DELAY_DAYS);
  }

  function findRowsOfAmount(entry: EntryItem, amountCents: number, usualAliasKey?: string) {
    const otherRows = others.findRows(amountCents, entry.day, MAX_CARD_DELAY_DAYS);
    const payeeRows =
      otherRows.length > MAX_UNFILTERED_ROW_COUNT
        ? findPayeeRows(entry, amountCents, usualAliasKey)
        : [];
    const candidates =
      payeeRows.length > 0
        ? payeeRows
        : otherRows.concat(checks.findRows(amountCents, entry.day, MAX_CHECK_DELAY_DAYS));
    return entry.checkNumber === null
      ? candidates
      : candidates.filter((row) => areCompatibleChecks(entry, row));
  }

  return {
    findByAmount: (entry: EntryItem, usualAliasKey?: string) =>
      findRowsOfAmount(entry, entry.amountCents, usualAliasKey),
    findByTypingError: (entry: EntryItem, usualAliasKey?: string) =>
      listIntendedAmounts(entry.amountCents)
        .filter((amountCents) => amounts.has(amountCents))
        .flatMap((amountCents) => findRowsOfAmount(entry, amountCents, usualAliasKey)),
  };
}

/** Returns a function that finds rows of an entry's payee and type, a few days from its date. */
export function createPayeeFinder(rows: RowItem[]): (entry: EntryItem) => RowItem[] {
  const byToken = createRowIndex(rows, ({ payee }) => payee.tokens);
  return (entry) =>
    entry.payee.tokens
      .flatMap((token) => byToken.findRows(token, entry.day, MAX_OTHER_AMOUNT_DELAY_DAYS))
      .filter(
        (row) =>
          row.day >= entry.day - 1 &&
          Math.sign(row.amountCents) === Math.sign(entry.amountCents) &&
          areCompatibleChecks(entry, row),
      );
}
