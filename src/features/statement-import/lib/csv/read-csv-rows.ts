import { parseBankAmountCents } from "../bank-amounts";
import { type DateOrder, isBankDate, parseBankDate } from "../bank-dates";
import type { BankRow, SkipReason, SkippedRow } from "../bank-statement";
import { findCheckNumber, normalizeText, parseCheckNumber } from "../bank-text";
import { type ColumnRole, getColumnRole } from "./column-names";
import type { CsvRecord } from "./csv-records";
import type { CsvTable, TableRecord } from "./csv-table";
import type { Columns } from "./detect-columns";
import { inferSignsFromBalance } from "./infer-signs-from-balance";
import { getCell, readAmounts } from "./read-amounts";

export interface CsvRow extends BankRow {
  balanceCents: number | null;
}

const MAX_SKIPPED_TEXT_LENGTH = 200;
const MAX_UNLABELED_CHECK_NUMBER_LENGTH = 5;
const NOT_POSTED_PATTERN =
  /^(pending|processing|authori[sz]|uncleared|scheduled|declined|denied|failed|cancel|void|reverted)/i;
const BALANCE_LINE_PATTERN =
  /^((beginning|opening|starting|ending|closing|previous|daily|available) (ledger )?balance|balance (brought |carried )?(forward|[bc]\/f)|balance|(anfangs|end)?saldo( anterior| inicial| final)?|(ancien|nouveau) solde)( (as (of|at)|on|for)\b|[^a-z]*$)/i;
const TOTAL_LINE_PATTERN = /^(grand |sub)?totals?( debits| credits| deposits| withdrawals)?:?$/i;
/** A whole cell that marks a pending row, in whichever column. */
const PENDING_CELL_PATTERN = /^(pending|(umsatz )?vorgemerkt)$/i;

export function findColumnIndexes(table: CsvTable, roles: (ColumnRole | null)[]): number[] {
  return table.columnNames.flatMap((name, index) =>
    roles.includes(getColumnRole(name)) ? [index] : [],
  );
}

function toSkippedRow({ lineNumber, text }: CsvRecord, reason: SkipReason): SkippedRow {
  return {
    location: `Line ${lineNumber}`,
    text: normalizeText(text.slice(0, MAX_SKIPPED_TEXT_LENGTH)),
    reason,
  };
}

/** Returns the reason that `record` is not a posted transaction, whatever its amount. */
function findSkipReason(record: TableRecord, columns: Columns, statusIndexes: number[]) {
  const { cells, text } = record;
  if (!/\d/.test(text)) return "summary";
  if (!record.isAligned) return "misaligned";
  const statusTexts = [columns.date, ...statusIndexes].map((index) => getCell(cells, index));
  const description = getCell(cells, columns.description);
  if (statusTexts.some((status) => NOT_POSTED_PATTERN.test(status))) return "notPosted";
  if (record.isInPendingSection || /^pending ?[-:]/i.test(description)) return "notPosted";
  if (cells.some((cell, index) => index !== columns.balance && PENDING_CELL_PATTERN.test(cell))) {
    return "notPosted";
  }
  if (BALANCE_LINE_PATTERN.test(description) || TOTAL_LINE_PATTERN.test(description)) {
    return "summary";
  }
  if (isBankDate(getCell(cells, columns.date))) return null;

  const isLabeled = cells.some((cell) => /^(grand |sub)?totals?\b|^sum\b|balance\b/i.test(cell));
  const isDateMistyped = /^\d/.test(getCell(cells, columns.date));
  const isTitle = cells.filter(Boolean).length === 1;
  return (isLabeled || isTitle) && !isDateMistyped ? "summary" : "invalidDate";
}

function hasAmountInOtherColumn(cells: string[], columns: Columns): boolean {
  return cells.some(
    (cell, index) => index !== columns.balance && /[.,]\d/.test(cell) && parseBankAmountCents(cell),
  );
}

/** A row that says only "Check" has its number in a memo, or in a reference or type column. */
function findUnlabeledCheckNumber(
  cells: string[],
  texts: string[],
  usedIndexes: (number | null)[],
) {
  if (!texts.some((text) => /^(substitute |paid )?che(ck|que)( paid)?$/i.test(text))) return null;
  const numbers = cells
    .filter((_, index) => !usedIndexes.includes(index))
    .map(parseCheckNumber)
    .filter((number) => number !== null && number.length <= MAX_UNLABELED_CHECK_NUMBER_LENGTH);
  return numbers.length === 1 ? (numbers[0] ?? null) : null;
}

/** Turns each of `records` into either a row or a skipped row. */
export function readCsvRows(
  table: CsvTable,
  records: TableRecord[],
  { columns, dateOrder }: { columns: Columns; dateOrder: DateOrder },
): { rows: CsvRow[]; skippedRows: SkippedRow[] } {
  const statusIndexes = findColumnIndexes(table, ["status"]);
  const memoIndexes = findColumnIndexes(table, ["description", "payee", "memo"]).filter(
    (index) => index !== columns.description,
  );
  const usedIndexes = [
    columns.amount,
    columns.debit,
    columns.credit,
    columns.balance,
    ...findColumnIndexes(table, ["account", "amount", "debit", "credit", "balance"]),
  ];
  const skipReasons = records.map((record) => findSkipReason(record, columns, statusIndexes));
  const writtenAmounts = readAmounts(
    records.map(({ cells }, index) => (skipReasons[index] ? [] : cells)),
    columns,
  );
  const amounts = inferSignsFromBalance(records, columns, writtenAmounts) ?? writtenAmounts;

  const rows: CsvRow[] = [];
  const skippedRows = table.preambleRecords.map((record) =>
    toSkippedRow(record, /balance|total|account/i.test(record.text) ? "summary" : "misaligned"),
  );
  records.forEach((record, index) => {
    const { cells } = record;
    const amount = skipReasons[index] ?? amounts[index] ?? "noAmount";
    const date = parseBankDate(getCell(cells, columns.date), dateOrder);
    if (typeof amount === "string" || date === null) {
      const reason = typeof amount === "string" ? amount : "invalidDate";
      const isInOtherColumn = reason === "noAmount" && hasAmountInOtherColumn(cells, columns);
      skippedRows.push(toSkippedRow(record, isInOtherColumn ? "otherColumn" : reason));
      return;
    }
    const [description = "", ...memos] = [columns.description, ...memoIndexes]
      .map((textIndex) => getCell(cells, textIndex))
      .filter((text) => !/^(no description)?$/i.test(text));
    rows.push({
      date,
      amountCents: amount,
      description,
      memo: memos.join(" "),
      checkNumber:
        findCheckNumber(getCell(cells, columns.checkNumber), description) ??
        findUnlabeledCheckNumber(cells, [description, ...memos], usedIndexes),
      balanceCents: parseBankAmountCents(getCell(cells, columns.balance)),
    });
  });
  return { rows, skippedRows };
}
