import { type Direction, inferDirection, parseBankAmountCents } from "../bank-amounts";
import type { SkipReason } from "../bank-statement";
import type { CsvRecord } from "./csv-records";
import type { Columns } from "./detect-columns";
import { getCell } from "./read-amounts";

type Amount = number | SkipReason;

interface UnsignedRow {
  amount: Amount;
  /** The direction that the row's type gives, if any. */
  direction: Direction | null;
  balanceCents: number | null;
  description: string;
}

/** `rows` are oldest first. Returns null unless every change of balance equals its row's amount. */
function applyBalanceChanges(rows: UnsignedRow[]): Amount[] | null {
  const amounts: Amount[] = [];
  let previousCents: number | null = null;
  for (const { amount, direction, balanceCents, description } of rows) {
    if (typeof amount === "string") {
      amounts.push(amount);
    } else if (balanceCents === null) {
      return null;
    } else if (previousCents === null) {
      const sign = direction ?? inferDirection(description);
      amounts.push(sign === null ? "unknownDirection" : sign * amount);
    } else {
      const changeCents = balanceCents - previousCents;
      const isOppositeToType = direction === -Math.sign(changeCents);
      if (Math.abs(changeCents) !== amount || isOppositeToType) return null;
      amounts.push(changeCents);
    }
    previousCents = balanceCents ?? previousCents;
  }
  return amounts;
}

/**
 * Signs one column of unsigned `amounts`, one for each of `records`, by the running balance.
 * Without a type column, returns null unless the balance shows both receipts and disbursements.
 * With one, only the rows of an unknown type, such as "Transfer", get their sign this way.
 */
export function inferSignsFromBalance(
  records: CsvRecord[],
  columns: Columns,
  amounts: Amount[],
): Amount[] | null {
  const hasSign = (values: Amount[], sign: 1 | -1) =>
    values.some((value) => typeof value === "number" && Math.sign(value) === sign);
  const hasTypes = columns.direction !== null;
  const isSigned = hasTypes ? !amounts.includes("unknownDirection") : hasSign(amounts, -1);
  if (columns.amount === null || isSigned) return null;

  const rows = records.map(({ cells }, index): UnsignedRow => {
    const amount = amounts[index] ?? "noAmount";
    const cents =
      amount === "unknownDirection"
        ? (parseBankAmountCents(getCell(cells, columns.amount)) ?? amount)
        : amount;
    return {
      amount: typeof cents === "number" ? Math.abs(cents) : cents,
      direction: hasTypes && typeof amount === "number" ? (amount > 0 ? 1 : -1) : null,
      balanceCents: parseBankAmountCents(getCell(cells, columns.balance)),
      description: getCell(cells, columns.description),
    };
  });
  const oldestFirst = applyBalanceChanges(rows);
  const newestFirst = applyBalanceChanges(rows.reverse())?.reverse() ?? null;
  if (oldestFirst && newestFirst) return null;
  const signedAmounts = oldestFirst ?? newestFirst;
  if (hasTypes || !signedAmounts) return signedAmounts;
  return hasSign(signedAmounts, 1) && hasSign(signedAmounts, -1) ? signedAmounts : null;
}
