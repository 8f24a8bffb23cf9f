import { parseDirection } from "../bank-amounts";
import { countWhere, findMaxBy } from "../collections";
import { TEXT_ROLES } from "./column-names";
import { type ColumnProfile, profileColumns } from "./column-profiles";
import type { CsvTable } from "./csv-table";
import { detectAmountColumns } from "./detect-amount-columns";

/**
 * Zero-based column indexes. `debit` and `credit` apply when `amount` is null. `direction` is a
 * column of words such as "Debit" and "Credit" that gives an unsigned `amount` its sign.
 */
export type Columns = Record<
  "date" | "description" | "checkNumber" | "amount" | "debit" | "credit" | "direction" | "balance",
  number | null
>;

/** The posting date is preferred, because statements and balances follow it. */
function detectDateColumn(profiles: ColumnProfile[]): ColumnProfile | undefined {
  const maxDateCount = Math.max(...profiles.map(({ dateCount }) => dateCount));
  const candidates = profiles.filter(({ dateCount }) => dateCount >= maxDateCount / 2);
  return (
    candidates.find(({ role }) => role === "postingDate") ??
    findMaxBy(candidates, ({ role, dateCount }) => dateCount * (role === "date" ? 2 : 1))
  );
}

/** Returns a column of transaction types only when the signs in `amount` do not give them. */
function detectDirectionColumn(profiles: ColumnProfile[], amount: ColumnProfile) {
  const candidates = profiles
    .filter(({ role, values }) => {
      const isSingleWords = values.every((value) => !value.includes(" "));
      return role !== "description" && role !== "payee" && (role !== "memo" || isSingleWords);
    })
    .filter(({ values }) => !values.some((value) => /\d/.test(value)))
    .map((column) => ({ column, directions: column.values.map(parseDirection) }))
    .filter(({ column, directions }) => column.contentType !== "empty" && directions.some(Boolean))
    // "IN" in a column named "State" is Indiana.
    .filter(({ column, directions }) => column.role !== "status" || directions.includes(-1));
  const best = findMaxBy(
    candidates,
    ({ column, directions }) =>
      countWhere(directions, Boolean) +
      countWhere(column.values, (value) => /^(debit|credit|dr|cr)$/i.test(value)) / 1000,
  );
  if (!best) return undefined;

  const { column, directions } = best;
  const knownShare = countWhere(directions, Boolean) / directions.length;
  if (amount.amounts.every((cents) => (cents ?? 0) >= 0)) {
    return knownShare >= 0.5 ? column : undefined;
  }
  const debits = amount.amounts.filter((_, index) => directions[index] === -1);
  const areDebitsPositive = countWhere(debits, (cents) => (cents ?? 0) > 0) > debits.length / 2;
  return knownShare === 1 && areDebitsPositive ? column : undefined;
}

function detectDescriptionColumn(profiles: ColumnProfile[]): ColumnProfile | undefined {
  const textColumns = profiles.filter(({ contentType }) => contentType === "text");
  const namedColumns = TEXT_ROLES.flatMap((textRole) =>
    textColumns.filter(({ role }) => role === textRole),
  );
  // Some banks fill a column with one text, such as "No Description".
  const namedColumn =
    namedColumns.find(({ values }) => new Set(values).size > 1) ?? namedColumns[0];
  const countDistinctLetters = ({ values }: ColumnProfile) =>
    [...new Set(values)].join("").replace(/[\d\s]/g, "").length;
  const unnamedColumns = textColumns.filter(({ role }) => role === null || role === "other");
  return namedColumn ?? findMaxBy(unnamedColumns, countDistinctLetters);
}

/** An unnamed column holds check numbers when it has short integers, on some rows only. */
function detectCheckNumberColumn(profiles: ColumnProfile[]): ColumnProfile | undefined {
  return (
    profiles.find(({ role }) => role === "checkNumber") ??
    profiles.find(
      ({ role, contentType, amounts }) =>
        role === null &&
        contentType === "integer" &&
        amounts.some(Boolean) &&
        !amounts.every(Boolean) &&
        amounts.every((cents) => (cents ?? 0) / 100 < 1_000_000),
    )
  );
}

export function detectColumns(table: CsvTable): { columns: Columns; isAmbiguous: boolean } {
  const profiles = profileColumns(table);
  const date = detectDateColumn(profiles);
  const { amount, debit, credit, balance, isAmbiguous } = detectAmountColumns(
    profiles.filter((column) => column !== date),
  );
  const unusedColumns = profiles.filter(
    (column) => ![date, amount, debit, credit, balance].includes(column),
  );
  const description = detectDescriptionColumn(unusedColumns);
  const direction = amount && detectDirectionColumn(unusedColumns, amount);

  const getIndex = (column?: ColumnProfile) => column?.index ?? null;
  return {
    columns: {
      date: getIndex(date),
      description: getIndex(description),
      checkNumber: getIndex(detectCheckNumberColumn(unusedColumns)),
      amount: getIndex(amount),
      debit: getIndex(debit),
      credit: getIndex(credit),
      direction: getIndex(direction),
      balance: getIndex(balance),
    },
    isAmbiguous,
  };
}
