import { sumAmountCents } from "@/lib/money";

import { inferDirection } from "../bank-amounts";
import { isSummaryLabel } from "../bank-text";
import { type CsvRow, listChronologicalOrders } from "./running-balance";

/** Weak evidence, which the amounts must confirm. It excludes "New Balance" and "Balance Therapy". */
const BALANCE_WORD_PATTERN =
  /^(?!new ).*\bbal(ance)?\b( (as of|at|from)\b|[^a-z]*$)|saldo|solde|vortrag|bertrag/i;
const TOTAL_PATTERN = /^total$/i;
const MIN_AFFIX_LENGTH = 5;

/** Returns each row's change of the running balance, or null. `rows` are oldest first. */
function listBalanceChanges(rows: CsvRow[]): (number | null)[] {
  let previousCents: number | null = null;
  return rows.map(({ amountCents, balanceCents }) => {
    const changeCents =
      balanceCents === null || previousCents === null ? null : balanceCents - previousCents;
    previousCents = balanceCents ?? (previousCents === null ? null : previousCents + amountCents);
    return changeCents;
  });
}

/** Splits out the rows that move the running balance by their amount, and those that restate it. */
function classifyByBalance(rows: CsvRow[]) {
  const changes = listBalanceChanges(rows);
  const isMoving = rows.map(
    ({ amountCents }, index) => Math.abs(changes[index] ?? 0) === Math.abs(amountCents),
  );
  return {
    movingRows: new Set(rows.filter((_, index) => isMoving[index])),
    // A bank that repeats the day's final balance on each row fails the test of the previous row.
    restatingRows: rows.filter(
      ({ amountCents, balanceCents, description }, index) =>
        (amountCents === balanceCents || TOTAL_PATTERN.test(description)) &&
        changes[index] === 0 &&
        (isMoving[index - 1] || changes[index - 1] === null),
    ),
  };
}

/** A row named "Total" that equals the sum of all rows above it, or of those since the last total. */
function findTotalRows(rows: CsvRow[], movingRows: Set<CsvRow>): CsvRow[] {
  const file = { rowCount: 0, cents: 0 };
  let section = { rowCount: 0, cents: 0 };
  return rows.filter((row) => {
    const isTotal =
      TOTAL_PATTERN.test(row.description) &&
      !movingRows.has(row) &&
      [file, section].some(
        ({ rowCount, cents }) => rowCount >= 2 && Math.abs(cents) === Math.abs(row.amountCents),
      );
    if (isTotal) {
      section = { rowCount: 0, cents: 0 };
      return true;
    }
    for (const sum of [file, section]) {
      sum.rowCount += 1;
      sum.cents += row.amountCents;
    }
    return false;
  });
}

/** A few round or repeated amounts add up to one of them too often to be evidence. */
function isSumOfRows(row: CsvRow, otherRows: CsvRow[]): boolean {
  if (otherRows.length < 2 || sumAmountCents(otherRows) !== row.amountCents) return false;
  if (BALANCE_WORD_PATTERN.test(row.description) || TOTAL_PATTERN.test(row.description)) {
    return true;
  }
  return (
    otherRows.length >= 3 &&
    otherRows.some(({ amountCents }) => amountCents % 100 !== 0) &&
    otherRows.every(({ amountCents }) => Math.abs(amountCents) !== Math.abs(row.amountCents))
  );
}

/** In most languages the two labels share a word: "Saldo początkowe" and "Saldo końcowe". */
function hasCommonAffix(firstText: string, secondText: string): boolean {
  const [first = "", second = ""] = [firstText, secondText].map((text) =>
    text.toLowerCase().replace(/[\d\s.,:/-]/g, ""),
  );
  return (
    first.length >= MIN_AFFIX_LENGTH &&
    (second.startsWith(first.slice(0, MIN_AFFIX_LENGTH)) ||
      second.endsWith(first.slice(-MIN_AFFIX_LENGTH)))
  );
}

/** True when the running balance is zero before `rows[0]`, and null without a running balance. */
function startsFromZeroBalance(rows: CsvRow[]): boolean | null {
  const balanceIndex = rows.findIndex(({ balanceCents }) => balanceCents !== null);
  if (balanceIndex < 0) return null;
  return sumAmountCents(rows.slice(0, balanceIndex + 1)) === rows[balanceIndex]?.balanceCents;
}

/**
 * The amounts cannot tell an opening balance from the first deposit of a new account, so the
 * wording of `rows[0]` must agree. `rows` are oldest first.
 */
function isOpeningBalance(rows: CsvRow[], closingRow: CsvRow | undefined): boolean {
  const description = rows[0]?.description ?? "";
  if (
    !BALANCE_WORD_PATTERN.test(description) &&
    !hasCommonAffix(description, closingRow?.description ?? "")
  ) {
    return false;
  }
  return (
    startsFromZeroBalance(rows) ?? sumAmountCents(rows.slice(0, -1)) === closingRow?.amountCents
  );
}

/** Returns the oldest of `rows` when its amount fits an opening balance and its wording is unknown. */
export function findPossibleOpeningRow(rows: CsvRow[]): CsvRow | null {
  const [orderedRows = []] = listChronologicalOrders(rows);
  const [row] = orderedRows;
  if (!row || row.amountCents < 0 || inferDirection(row.description) !== null) return null;
  return startsFromZeroBalance(orderedRows) ? row : null;
}

/** Finds the balances and totals among `rows`, which are in file order and have a date and an amount. */
export function findSummaryRows(rows: CsvRow[]): Set<CsvRow> {
  const [orderedRows = []] = listChronologicalOrders(rows);
  const [oldestRow, newestRow] = [orderedRows[0], orderedRows.at(-1)];
  if (!oldestRow || !newestRow) return new Set();

  const { movingRows, restatingRows } = classifyByBalance(orderedRows);
  const summaryRows = new Set([
    ...restatingRows,
    ...rows.filter((row) => isSummaryLabel(row.description) && !movingRows.has(row)),
  ]);
  const listOtherRows = (excludedRow?: CsvRow) =>
    rows.filter((row) => row !== excludedRow && !summaryRows.has(row));
  for (const row of findTotalRows(listOtherRows(), movingRows)) summaryRows.add(row);

  // A total is the sum of the transactions. A closing balance includes the opening balance.
  const otherRows = listOtherRows(newestRow);
  const isNewestSum =
    isSumOfRows(newestRow, otherRows) ||
    (summaryRows.has(oldestRow) && isSumOfRows(newestRow, [oldestRow, ...otherRows]));
  if (isNewestSum && !movingRows.has(newestRow)) summaryRows.add(newestRow);

  const closingRow = summaryRows.has(newestRow) ? newestRow : undefined;
  if (isOpeningBalance(orderedRows, closingRow)) summaryRows.add(oldestRow);
  return summaryRows;
}
