import { isBankDate } from "../bank-dates";
import type { SkipReason } from "../bank-statement";
import { isSummaryLabel } from "../bank-text";
import { findColumnIndexes } from "./column-names";
import type { CsvTable, TableRecord } from "./csv-table";
import type { Columns } from "./detect-columns";
import { getCell } from "./read-amounts";

const NOT_POSTED_PATTERN =
  /^(pending|processing|authori[sz]|uncleared|unposted|(on )?hold|memo.?post|declined|denied|failed|cancel|void|reverted)|scheduled/i;
/** A whole cell that marks a pending row, in whichever column. */
const PENDING_CELL_PATTERN = /^(pending|(umsatz )?vorgemerkt)$/i;
const PENDING_DESCRIPTION_PATTERN = /^pending ?[-:]|[([]pending[)\]]/i;
const PENDING_FLAG_NAME_PATTERN = /^(is ?)?pending\??$/i;
const TRUE_PATTERN = /^(y|yes|true|x|1)$/i;
const UNDATED_LABEL_PATTERN = /\b(sub)?totals?\b|^sum\b|balance\b/i;
/** In the description the word must come last, so that "Total Wine" is a payee. */
const UNDATED_DESCRIPTION_PATTERN = /(\b(sub)?totals?|^sum|balance)[^a-z]*$/i;

function isNotPosted(record: TableRecord, columns: Columns, statusIndexes: number[]): boolean {
  const { cells, isInPendingSection } = record;
  const statuses = [columns.date, ...statusIndexes].map((index) => getCell(cells, index));
  if (statuses.some((status) => NOT_POSTED_PATTERN.test(status))) return true;
  if (statuses.some((status) => /^(posted|cleared)$/i.test(status))) return false;
  return (
    isInPendingSection ||
    PENDING_DESCRIPTION_PATTERN.test(getCell(cells, columns.description)) ||
    cells.some((cell, index) => index !== columns.balance && PENDING_CELL_PATTERN.test(cell))
  );
}

function isUndatedSummary(cells: string[], columns: Columns): boolean {
  const isDateMistyped = /^\d/.test(getCell(cells, columns.date));
  const isTitle = cells.filter(Boolean).length === 1;
  const isLabeled = cells.some((cell, index) =>
    (index === columns.description ? UNDATED_DESCRIPTION_PATTERN : UNDATED_LABEL_PATTERN).test(
      cell,
    ),
  );
  return (isLabeled || isTitle) && !isDateMistyped;
}

/** Returns for each record the reason that it is not a posted transaction, whatever its amount. */
export function listSkipReasons(
  { columnNames }: CsvTable,
  records: TableRecord[],
  columns: Columns,
): (SkipReason | null)[] {
  const statusIndexes = findColumnIndexes(columnNames, ["status"]);
  const pendingFlagIndex = columnNames.findIndex((name) => PENDING_FLAG_NAME_PATTERN.test(name));
  return records.map((record) => {
    const { cells, text } = record;
    if (!/\d/.test(text)) return "summary";
    if (!record.isAligned) return "misaligned";
    if (isNotPosted(record, columns, statusIndexes)) return "notPosted";
    if (TRUE_PATTERN.test(getCell(cells, pendingFlagIndex))) return "notPosted";
    if (getCell(cells, columns.description) === "" && cells.some(isSummaryLabel)) return "summary";
    if (isBankDate(getCell(cells, columns.date))) return null;
    return isUndatedSummary(cells, columns) ? "summary" : "invalidDate";
  });
}
