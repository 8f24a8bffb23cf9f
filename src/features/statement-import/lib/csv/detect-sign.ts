import { parseAmountMarker } from "../bank-amounts";
import { countWhere } from "../collections";
import { getColumnRole } from "./column-names";
import type { CsvTable } from "./csv-table";
import type { Columns } from "./detect-columns";
import { getCell } from "./read-amounts";
import type { CsvRow } from "./read-csv-rows";
import { listChronologicalOrders, measureBalanceAgreement } from "./running-balance";

const RECEIPT_PATTERN =
  /deposit|payroll|salary|pension|interest (paid|earned|payment)|dividend|benefit|soc(ial)? sec|transfer from/i;
const CARD_PAYMENT_PATTERN = /thank you|payment received/i;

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

/** Decides whether `rows` have disbursements as positive amounts, as card issuers write them. */
export function detectSign(
  table: CsvTable,
  columns: Columns,
  rows: CsvRow[],
): { isReversed: boolean; isAmbiguous: boolean } {
  if (rows.length === 0 || isDirectionStated(table, columns)) {
    return { isReversed: false, isAmbiguous: false };
  }
  const positiveRows = rows.filter(({ amountCents }) => amountCents > 0);
  const negativeRows = rows.filter(({ amountCents }) => amountCents < 0);
  // A card's running balance is a debt, so it agrees with the reversed signs.
  if (negativeRows.some(({ description }) => CARD_PAYMENT_PATTERN.test(description))) {
    const isReversed = positiveRows.length >= negativeRows.length;
    return { isReversed, isAmbiguous: isReversed };
  }

  const isReversed = isExplainedByBalance(rows, -1);
  if (isReversed !== isExplainedByBalance(rows, 1)) return { isReversed, isAmbiguous: false };

  const countReceipts = (someRows: CsvRow[]) =>
    countWhere(someRows, ({ description }) => RECEIPT_PATTERN.test(description));
  const isAmbiguous =
    columns.amount === null ||
    negativeRows.length === 0 ||
    countReceipts(negativeRows) > countReceipts(positiveRows) ||
    (positiveRows.length > 2 * negativeRows.length && countReceipts(positiveRows) === 0);
  return { isReversed: false, isAmbiguous };
}
