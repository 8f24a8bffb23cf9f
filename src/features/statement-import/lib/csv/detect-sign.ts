import { inferDirection, parseAmountMarker } from "../bank-amounts";
import { getColumnRole } from "./column-names";
import type { CsvTable } from "./csv-table";
import type { Columns } from "./detect-columns";
import { getCell } from "./read-amounts";
import { type CsvRow, listChronologicalOrders, measureBalanceAgreement } from "./running-balance";

const MAX_SURPLUS_ROWS_PER_RECEIPT = 4;

function isExplainedByBalance(rows: CsvRow[], sign: 1 | -1): boolean {
  return listChronologicalOrders(rows).some(
    (orderedRows) => (measureBalanceAgreement(orderedRows, sign) ?? 0) > 0.5,
  );
}

/** True when column names, a type column or markers say which amounts are debits. */
function isDirectionStated({ columnNames, sampleRows }: CsvTable, columns: Columns): boolean {
  if (columns.amount !== null) {
    return (
      columns.direction !== null ||
      sampleRows.some((cells) => parseAmountMarker(getCell(cells, columns.amount)) !== null)
    );
  }
  return (
    getColumnRole(getCell(columnNames, columns.debit)) === "debit" ||
    getColumnRole(getCell(columnNames, columns.credit)) === "credit" ||
    sampleRows.some((cells) => /[-(\u2212]/.test(getCell(cells, columns.debit)))
  );
}

/**
 * Each score is positive when it supports the signs as written, and negative when it supports
 * reversing them. None is conclusive: a savings account has more receipts than disbursements, and
 * a card's running balance is a debt, so it agrees with the wrong signs.
 */
function scoreWrittenSigns(rows: CsvRow[]) {
  let textScore = 0;
  let countScore = 0;
  for (const { amountCents, description } of rows) {
    textScore += Math.sign(amountCents) * (inferDirection(description) ?? 0);
    countScore -= Math.sign(amountCents);
  }
  const balanceScore =
    Number(isExplainedByBalance(rows, 1)) - Number(isExplainedByBalance(rows, -1));
  return { textScore, countScore, balanceScore };
}

/** Decides whether `rows` have disbursements as positive amounts, as card issuers write them. */
export function detectSign(
  table: CsvTable,
  columns: Columns,
  rows: CsvRow[],
): { isReversed: boolean; isAmbiguous: boolean } {
  if (rows.length === 0 || isDirectionStated(table, columns)) {
    return { isReversed: false, isAmbiguous: false };
  }
  const { textScore, countScore, balanceScore } = scoreWrittenSigns(rows);
  const isReversed =
    textScore <= 0 &&
    [textScore < 0, countScore <= 0, balanceScore < 0].filter(Boolean).length >= 2;
  if (isReversed) return { isReversed, isAmbiguous: balanceScore >= 0 };
  if (textScore < 0) return { isReversed, isAmbiguous: true };

  if (textScore > 0) {
    const mayBeUnsigned =
      rows.every(({ amountCents }) => amountCents > 0) &&
      rows.some(({ description }) => inferDirection(description) !== 1);
    // A few shop names such as "Benefit Cosmetics" do not explain many positive rows.
    const mayBeCard = -countScore > MAX_SURPLUS_ROWS_PER_RECEIPT * textScore;
    return { isReversed, isAmbiguous: mayBeCard || (mayBeUnsigned && balanceScore <= 0) };
  }
  const isColumnOrderUnconfirmed = columns.amount === null && balanceScore === 0;
  return {
    isReversed,
    isAmbiguous: countScore < 0 || balanceScore < 0 || isColumnOrderUnconfirmed,
  };
}
