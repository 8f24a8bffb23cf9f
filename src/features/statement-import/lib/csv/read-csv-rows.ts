import { parseBankAmountCents } from "../bank-amounts";
import { type DateOrder, parseBankDate } from "../bank-dates";
import type { SkipReason, SkippedRow } from "../bank-statement";
import { findCheckNumber, isSummaryLabel, normalizeText, parseCheckNumber } from "../bank-text";
import { TEXT_ROLES, findColumnIndexes } from "./column-names";
import type { CsvRecord } from "./csv-records";
import type { CsvTable, TableRecord } from "./csv-table";
import { deductFees } from "./deduct-fees";
import type { Columns } from "./detect-columns";
import { findPossibleOpeningRow, findSummaryRows } from "./find-summary-rows";
import { inferSignsFromBalance } from "./infer-signs-from-balance";
import { listSkipReasons } from "./list-skip-reasons";
import { getCell, readAmounts } from "./read-amounts";
import type { CsvRow } from "./running-balance";

interface Mapping {
  columns: Columns;
  dateOrder: DateOrder;
  isFirstRowBalance: boolean;
}

/** A non-zero amount with a minus sign or parentheses. */
const NEGATIVE_AMOUNT_PATTERN = /^(?=.*[1-9]).*[-(\u2212]/;
const MAX_SKIPPED_TEXT_LENGTH = 200;
const MAX_UNLABELED_CHECK_NUMBER_LENGTH = 5;

function toSkippedRow({ lineNumber, text }: CsvRecord, reason: SkipReason): SkippedRow {
  return {
    location: `Line ${lineNumber}`,
    text: normalizeText(text.slice(0, MAX_SKIPPED_TEXT_LENGTH)),
    reason,
  };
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

/** Returns a row or a skip reason for each of `records`. */
function readRecords(
  table: CsvTable,
  records: TableRecord[],
  { columns, dateOrder }: Mapping,
  skipReasons: (SkipReason | null)[],
): (CsvRow | SkipReason)[] {
  const memoIndexes = findColumnIndexes(table.columnNames, TEXT_ROLES).filter(
    (index) => index !== columns.description,
  );
  const usedIndexes = [
    columns.amount,
    columns.debit,
    columns.credit,
    columns.balance,
    ...findColumnIndexes(table.columnNames, ["account", "amount", "debit", "credit", "balance"]),
  ];
  const writtenAmounts = readAmounts(
    records.map(({ cells }, index) => (skipReasons[index] ? [] : cells)),
    columns,
  );
  const signedAmounts = inferSignsFromBalance(records, columns, writtenAmounts) ?? writtenAmounts;
  const amounts = deductFees(table.columnNames, records, columns, signedAmounts);

  return records.map(({ cells }, index) => {
    const [description = "", ...memos] = [columns.description, ...memoIndexes]
      .map((textIndex) => getCell(cells, textIndex))
      .filter((text) => !/^(no description)?$/i.test(text));
    const amount = skipReasons[index] ?? amounts[index] ?? "noAmount";
    const date = parseBankDate(getCell(cells, columns.date), dateOrder);
    if (typeof amount === "string") {
      const isSplitTotal = columns.amount === null && /^total$/i.test(description);
      if (isSummaryLabel(description) || (isSplitTotal && amount === "unknownDirection")) {
        return "summary";
      }
      return amount === "noAmount" && hasAmountInOtherColumn(cells, columns)
        ? "otherColumn"
        : amount;
    }
    if (date === null) return "invalidDate";
    return {
      date,
      amountCents: amount,
      description,
      memo: memos.join(" "),
      checkNumber:
        findCheckNumber(getCell(cells, columns.checkNumber), description) ??
        findUnlabeledCheckNumber(cells, [description, ...memos], usedIndexes),
      balanceCents: parseBankAmountCents(getCell(cells, columns.balance)),
      isNegativeCredit: amount > 0 && NEGATIVE_AMOUNT_PATTERN.test(getCell(cells, columns.credit)),
    };
  });
}

/** Turns each of `records` into either a row or a skipped row. */
export function readCsvRows(
  table: CsvTable,
  records: TableRecord[],
  mapping: Mapping,
): { rows: CsvRow[]; skippedRows: SkippedRow[]; possibleOpeningRow: CsvRow | null } {
  const skipReasons = listSkipReasons(table, records, mapping.columns);
  let results = readRecords(table, records, mapping, skipReasons);
  const candidateRows = results.filter((result) => typeof result !== "string");
  const summaryRows = findSummaryRows(candidateRows);
  const openingRow = findPossibleOpeningRow(candidateRows);
  const possibleOpeningRow = openingRow && !summaryRows.has(openingRow) ? openingRow : null;
  if (possibleOpeningRow && mapping.isFirstRowBalance) summaryRows.add(possibleOpeningRow);
  if (summaryRows.size > 0) {
    // The signs are inferred from all amounts, so they are read again without the summaries.
    const finalSkipReasons = results.map((result, index) =>
      typeof result !== "string" && summaryRows.has(result)
        ? "summary"
        : (skipReasons[index] ?? null),
    );
    results = readRecords(table, records, mapping, finalSkipReasons);
  }

  return {
    possibleOpeningRow,
    rows: results.filter((result) => typeof result !== "string"),
    skippedRows: [
      ...table.preambleRecords.map((record) =>
        toSkippedRow(record, /balance|total|account/i.test(record.text) ? "summary" : "misaligned"),
      ),
      ...records.flatMap((record, index) => {
        const result = results[index];
        return typeof result === "string" ? [toSkippedRow(record, result)] : [];
      }),
    ],
  };
}
