import { parseBankAmountCents } from "../bank-amounts";
import type { SkipReason } from "../bank-statement";
import type { CsvRecord } from "./csv-records";
import type { Columns } from "./detect-columns";
import { getCell } from "./read-amounts";
import { measureBalanceAgreement } from "./running-balance";

type Amount = number | SkipReason;

/**
 * A fee column either itemizes a part of each amount or is charged on top of it. Subtracts the
 * fees from `amounts`, one for each of `records`, when that explains more of the running balance.
 */
export function deductFees(
  columnNames: string[],
  records: CsvRecord[],
  columns: Columns,
  amounts: Amount[],
): Amount[] {
  const feeIndex = columnNames.findIndex((name) => /\bfees?\b/i.test(name));
  if (feeIndex < 0 || columns.balance === null) return amounts;

  const readCents = (index: number, columnIndex: number | null) =>
    parseBankAmountCents(getCell(records[index]?.cells ?? [], columnIndex));
  const netAmounts = amounts.map((amount, index) => {
    const grossCents = amount === "noAmount" ? 0 : amount;
    if (typeof grossCents === "string") return amount;
    return grossCents - Math.abs(readCents(index, feeIndex) ?? 0) || "noAmount";
  });

  function scoreAmounts(candidates: Amount[]): number {
    const steps = candidates.map((amount, index) => ({
      amountCents: typeof amount === "number" ? amount : 0,
      balanceCents: readCents(index, columns.balance),
    }));
    return Math.max(
      measureBalanceAgreement(steps, 1) ?? 0,
      measureBalanceAgreement(steps.reverse(), 1) ?? 0,
    );
  }
  return scoreAmounts(netAmounts) > scoreAmounts(amounts) ? netAmounts : amounts;
}
