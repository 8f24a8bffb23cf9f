import { inferDirection, parseBankAmountCents } from "../bank-amounts";
import type { SkipReason } from "../bank-statement";
import type { CsvRecord } from "./csv-records";
import type { Columns } from "./detect-columns";
import { getCell } from "./read-amounts";

type Amount = number | SkipReason;

interface UnsignedRow {
  amount: Amount;
  balanceCents: number | null;
  description: string;
}

/** `rows` are oldest first. Returns null unless every change of balance equals its row's amount. */
function applyBalanceChanges(rows: UnsignedRow[]): Amount[] | null {
  const amounts: Amount[] = [];
  let previousCents: number | null = null;
  for (const { amount, balanceCents, description } of rows) {
    if (typeof amount === "string") {
      amounts.push(amount);
    } else if (balanceCents === null) {
      return null;
    } else if (previousCents === null) {
      const direction = inferDirection(description);
      amounts.push(direction === null ? "unknownDirection" : direction * amount);
    } else if (Math.abs(balanceCents - previousCents) === amount) {
      amounts.push(balanceCents - previousCents);
    } else {
      return null;
    }
    previousCents = balanceCents ?? previousCents;
  }
  return amounts;
}

/**
 * Signs one column of unsigned `amounts`, one for each of `records`, by the running balance.
 * Returns null unless the balance shows that the column mixes receipts and disbursements.
 */
export function inferSignsFromBalance(
  records: CsvRecord[],
  columns: Columns,
  amounts: Amount[],
): Amount[] | null {
  const hasSign = (values: Amount[], sign: 1 | -1) =>
    values.some((value) => typeof value === "number" && Math.sign(value) === sign);
  if (columns.amount === null || columns.direction !== null || hasSign(amounts, -1)) return null;

  const rows = records.map(({ cells }, index) => ({
    amount: amounts[index] ?? "noAmount",
    balanceCents: parseBankAmountCents(getCell(cells, columns.balance)),
    description: getCell(cells, columns.description),
  }));
  const oldestFirst = applyBalanceChanges(rows);
  const newestFirst = applyBalanceChanges(rows.reverse())?.reverse() ?? null;
  if (oldestFirst && newestFirst) return null;
  const signedAmounts = oldestFirst ?? newestFirst;
  return signedAmounts && hasSign(signedAmounts, 1) && hasSign(signedAmounts, -1)
    ? signedAmounts
    : null;
}
