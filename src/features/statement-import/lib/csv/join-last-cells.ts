import { isBankAmount } from "../bank-amounts";
import { normalizeText } from "../bank-text";
import { TEXT_ROLES, findColumnIndexes } from "./column-names";
import type { CsvRecord } from "./csv-records";

/**
 * Some banks do not quote their last column. Its delimiters shift no other cell, provided that no
 * other column has free text and that no amount was split, as in -1,200.00.
 */
export function joinLastCells(
  records: CsvRecord[],
  columnNames: string[],
  delimiter: string,
): CsvRecord[] {
  const lastIndex = columnNames.length - 1;
  if (findColumnIndexes(columnNames, TEXT_ROLES)[0] !== lastIndex) return records;
  return records.map((record) => {
    const { cells } = record;
    if (!cells.slice(lastIndex + 1).some(Boolean)) return record;
    const hasSplitAmount = cells.some(
      (cell, index) => /^\d/.test(cell) && isBankAmount(`${cells[index - 1]}${delimiter}${cell}`),
    );
    if (hasSplitAmount) return record;
    const text = cells.slice(lastIndex).filter(Boolean).join(`${delimiter} `);
    return { ...record, cells: [...cells.slice(0, lastIndex), normalizeText(text)] };
  });
}
