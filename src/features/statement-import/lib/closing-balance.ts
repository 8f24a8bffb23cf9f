import type { CalendarDate } from "@/lib/dates";

import type { BankStatement } from "./bank-statement";

/** Returns the account's balance at the end of `endDate`, or null unless the file establishes it. */
export function findClosingBalanceCents(
  { rows, balances, hasRunningBalances }: BankStatement,
  endDate: CalendarDate,
): number | null {
  const statedBalance = balances.find(({ date }) => date === endDate);
  if (statedBalance) return statedBalance.balanceCents;
  if (!hasRunningBalances) return null;

  // An earlier balance still holds on endDate when the file's next row is after endDate.
  const earlierBalance = balances[balances.findIndex(({ date }) => date > endDate) - 1];
  if (!earlierBalance) return null;
  const hasLaterRow = rows.some(({ date }) => date > earlierBalance.date && date <= endDate);
  return hasLaterRow ? null : earlierBalance.balanceCents;
}
