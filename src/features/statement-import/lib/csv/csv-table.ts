import { groupBy } from "@/lib/group-by";

import { isBankAmount } from "../bank-amounts";
import { hasUnknownMonthName, isBankDate } from "../bank-dates";
import { BankFileError, MAX_ROW_COUNT } from "../bank-file-error";
import { countWhere, findMaxBy } from "../collections";
import { getColumnRole, isHeaderRow } from "./column-names";
import { type CsvRecord, isBlankLine, parseCsvRecords } from "./csv-records";
import { joinLastCells } from "./join-last-cells";

export interface TableRecord extends CsvRecord {
  /** False when the cells cannot be trusted to sit under their column names. */
  isAligned: boolean;
  /** The latest line such as "Account: Savings 1234" above the record, or "". */
  accountTitle: string;
  /** True between a "Pending transactions" heading and a later "Posted transactions" heading. */
  isInPendingSection: boolean;
}

export interface CsvTable {
  /** One for each column; "" when the file does not name it. */
  columnNames: string[];
  /** The records above the header that have a date and an amount. */
  preambleRecords: CsvRecord[];
  records: TableRecord[];
  /** The first aligned records that have a date and an amount, for column detection. */
  sampleRows: string[][];
}

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_SIZE = 200;
const MAX_COLUMN_COUNT = 100;

function isTransactionLike({ cells }: CsvRecord): boolean {
  const dateIndex = cells.findIndex(isBankDate);
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && isBankAmount(cell));
}

function detectDelimiter(sampleLines: string[]): string {
  const scoreDelimiter = (delimiter: string) =>
    countWhere(
      parseCsvRecords(sampleLines, delimiter),
      (record) => isTransactionLike(record) || isHeaderRow(record.cells),
    );
  return findMaxBy(DELIMITERS, scoreDelimiter) ?? ",";
}

function findUsualCellCount(records: CsvRecord[]): number {
  const groups = [...groupBy(records, ({ cells }) => cells.length)];
  groups.sort(([firstCount], [secondCount]) => firstCount - secondCount);
  return findMaxBy(groups, ([, group]) => group.length)?.[0] ?? 0;
}

/** Excludes an account summary line, whose first date is in another column than the rows' dates. */
function filterByUsualLayout(records: CsvRecord[]): CsvRecord[] {
  const groups = groupBy(records, ({ cells }) => cells.findIndex(isBankDate));
  return findMaxBy(groups.values(), (group) => group.length) ?? [];
}

/** Without recognized names, the header is a row of text directly above the first full row. */
function findHeader(records: CsvRecord[]): CsvRecord | undefined {
  const namedHeader = records.find(({ cells }) => isHeaderRow(cells));
  if (namedHeader) return namedHeader;

  const cellCount = findUsualCellCount(records.filter(isTransactionLike));
  const firstIndex = records.findIndex(
    (record) => record.cells.length === cellCount && isTransactionLike(record),
  );
  const candidate = records[firstIndex - 1];
  const names = candidate?.cells.filter(Boolean) ?? [];
  const isText = !names.some((name) => isBankDate(name) || isBankAmount(name));
  return isText && names.length > cellCount / 2 ? candidate : undefined;
}

/** A download that stops mid-line has no final line break, and a last row unlike the others. */
function isTruncated(lastRecord: CsvRecord, completeRecords: CsvRecord[]): boolean {
  if (lastRecord.hasUnclosedQuote) return true;
  const { cells, text } = lastRecord;
  const isRowStart = cells.some(isBankDate) || /^\d[\d/.-]*$/.test(cells[cells.length - 1] ?? "");
  if (!isRowStart || completeRecords.length === 0 || /total|balance/i.test(cells[0] ?? "")) {
    return false;
  }
  if (completeRecords.every((record) => record.cells.length > cells.length)) return true;

  const hasCents = (cell = "") => /[.,]\d\d\D*$/.test(cell);
  // The only debit below credits, or the reverse, rightly leaves the last cell empty.
  const hasAmountInUnusedColumn = cells.some(
    (cell, index) => hasCents(cell) && completeRecords.every((record) => !record.cells[index]),
  );
  return (
    completeRecords.length >= 3 &&
    completeRecords.every((record) => hasCents(record.cells.at(-1))) &&
    !hasCents(cells.at(-1)) &&
    !(cells.at(-1) === "" && hasAmountInUnusedColumn) &&
    !text.endsWith('"')
  );
}

function getRoleSignature({ cells }: CsvRecord): string {
  return cells.filter(Boolean).map(getColumnRole).join();
}

/** An unquoted delimiter, as in -1,200.00, adds a cell and shifts the cells after it. */
function hasExtraCells({ cells }: CsvRecord, namedCount: number, usualCount: number): boolean {
  return cells.length > Math.max(namedCount, usualCount) || isBankAmount(cells[namedCount] ?? "");
}

function toTableRecords(records: CsvRecord[], header: CsvRecord | undefined, usualCount: number) {
  const tableRecords: TableRecord[] = [];
  let accountTitle = "";
  let isUnderOtherHeader = false;
  const findHeadingLine = (pattern: RegExp) =>
    records.find(({ cells }) => pattern.test(cells[0] ?? ""))?.lineNumber;
  const pendingLine = findHeadingLine(/^pending (transactions|activity)/i) ?? Infinity;
  const postedLine = findHeadingLine(/^posted (transactions|activity)/i) ?? 0;

  for (const record of records) {
    const { cells, lineNumber, hasUnclosedQuote } = record;
    if (/^(account|acct)\b/i.test(cells[0] ?? "") && /\d{3}/.test(record.text)) {
      const isTitle = !cells.some(isBankDate) && !/balance/i.test(record.text);
      if (isTitle) accountTitle = cells.filter(Boolean).join(" ");
    }
    if (header && lineNumber <= header.lineNumber) continue;
    if (header && isHeaderRow(cells)) {
      isUnderOtherHeader = getRoleSignature(record) !== getRoleSignature(header);
      continue;
    }
    const isAligned =
      !isUnderOtherHeader &&
      !hasUnclosedQuote &&
      cells.length > 0 &&
      !hasExtraCells(record, header?.cells.length ?? usualCount, usualCount);
    const isInPendingSection = lineNumber > pendingLine && lineNumber < postedLine;
    tableRecords.push({ ...record, isAligned, accountTitle, isInPendingSection });
  }
  return tableRecords;
}

/** Finds the delimiter, the header and the rows of `text`. Throws BankFileError. */
export function parseCsvTable(text: string): CsvTable {
  const lines = text.split(/\r\n|\r|\n/);
  const filledLines = lines.filter((line) => !isBlankLine(line));
  const sampleLines = filledLines.slice(0, SAMPLE_SIZE);
  const delimiter = detectDelimiter(sampleLines);
  const headerLineCount = findHeader(parseCsvRecords(sampleLines, delimiter))?.lineNumber ?? 0;
  if (filledLines.length - headerLineCount > MAX_ROW_COUNT) throw new BankFileError("tooManyRows");

  const splitRecords = parseCsvRecords(lines, delimiter);
  const header = findHeader(splitRecords.slice(0, SAMPLE_SIZE));
  const bodyIndex = header ? splitRecords.indexOf(header) + 1 : 0;
  const allRecords = joinLastCells(splitRecords, header?.cells ?? [], delimiter);
  const body = allRecords.slice(bodyIndex);
  const sample = body.slice(0, SAMPLE_SIZE).filter(isTransactionLike);

  const lastRecord = body.at(-1);
  if (lastRecord && !isBlankLine(lines.at(-1) ?? "") && (header || sample.length > 0)) {
    const completeRecords = sample.filter((record) => record !== lastRecord);
    if (isTruncated(lastRecord, completeRecords)) throw new BankFileError("truncated");
  }
  if (sample.length === 0) {
    if (body.some(({ cells }) => cells.some(isBankDate))) throw new BankFileError("noAmounts");
    if (body.some(({ cells }) => cells.some(hasUnknownMonthName))) {
      throw new BankFileError("unknownMonthNames");
    }
    const hasRows = body.some((record) => /\d/.test(record.text));
    throw new BankFileError(header && !hasRows ? "noTransactions" : "noDates");
  }

  const usualCount = findUsualCellCount(sample);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(usualCount, header?.cells.length ?? 0));
  const records = toTableRecords(allRecords, header, usualCount);
  const alignedRecords = records
    .slice(0, SAMPLE_SIZE)
    .filter((record) => record.isAligned && isTransactionLike(record));
  const alignedSample = header ? alignedRecords : filterByUsualLayout(alignedRecords);
  return {
    columnNames: Array.from({ length: columnCount }, (_, index) => header?.cells[index] ?? ""),
    preambleRecords: allRecords.slice(0, bodyIndex).filter(isTransactionLike),
    records,
    sampleRows: (alignedSample.length > 0 ? alignedSample : sample).map(({ cells }) => cells),
  };
}
