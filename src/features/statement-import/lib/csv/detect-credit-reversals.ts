import { inferDirection } from "../bank-amounts";
import { type CsvRow, listChronologicalOrders, measureBalanceAgreement } from "./running-balance";

const REVERSAL_PATTERN = /revers|return|reclaim|recall|charge ?back|correction/i;

export function reverseNegativeCredits(rows: CsvRow[]): CsvRow[] {
  return rows.map((row) =>
    row.isNegativeCredit ? { ...row, amountCents: -row.amountCents } : row,
  );
}

/** Either sign counts as agreement, because a card's running balance is a debt. */
function scoreBalanceAgreement(rows: CsvRow[]): number {
  return Math.max(
    ...listChronologicalOrders(rows).flatMap((orderedRows) =>
      ([1, -1] as const).map((sign) => measureBalanceAgreement(orderedRows, sign) ?? 0),
    ),
  );
}

/**
 * A credit column with only negative amounts holds either receipts, as some card issuers write
 * them, or reversed deposits. The running balance decides, then the wording of a receipt.
 */
export function detectCreditReversals(rows: CsvRow[]): {
  areReversals: boolean;
  isAmbiguous: boolean;
} {
  const descriptions = rows.filter((row) => row.isNegativeCredit).map((row) => row.description);
  if (descriptions.length === 0) return { areReversals: false, isAmbiguous: false };

  const scoreGain =
    scoreBalanceAgreement(reverseNegativeCredits(rows)) - scoreBalanceAgreement(rows);
  if (scoreGain !== 0) return { areReversals: scoreGain > 0, isAmbiguous: false };

  const otherDescriptions = descriptions.filter((text) => !REVERSAL_PATTERN.test(text));
  return {
    areReversals: otherDescriptions.length === 0,
    isAmbiguous: !otherDescriptions.some((text) => inferDirection(text) === 1),
  };
}
