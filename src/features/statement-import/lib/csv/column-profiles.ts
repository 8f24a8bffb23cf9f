import { isBlankAmount, parseBankAmountCents } from "../bank-amounts";
import { isBankDate } from "../bank-dates";
import { countWhere } from "../collections";
import { type ColumnRole, getColumnRole } from "./column-names";
import type { CsvTable } from "./csv-table";

/** What a column's name and its values in `CsvTable.sampleRows` show. */
export interface ColumnProfile {
  index: number;
  role: ColumnRole | null;
  values: string[];
  /** One for each value; null unless the value is an amount. */
  amounts: (number | null)[];
  dateCount: number;
  contentType: "empty" | "date" | "money" | "integer" | "text";
}

function getContentType(values: string[], amounts: (number | null)[], dateCount: number) {
  const filledCount = countWhere(values, (value) => !isBlankAmount(value));
  if (filledCount === 0) return "empty";
  if (dateCount > filledCount / 2) return "date";
  const numbers = values.filter((_, index) => amounts[index] !== null);
  if (numbers.length < filledCount / 2) return "text";
  return numbers.every((value) => /^\d+(\.0)?$/.test(value)) ? "integer" : "money";
}

export function profileColumns({ columnNames, sampleRows }: CsvTable): ColumnProfile[] {
  return columnNames.map((name, index) => {
    const values = sampleRows.map((cells) => cells[index] ?? "");
    const amounts = values.map(parseBankAmountCents);
    const dateCount = countWhere(values, isBankDate);
    const contentType = getContentType(values, amounts, dateCount);
    return { index, role: getColumnRole(name), values, amounts, dateCount, contentType };
  });
}
