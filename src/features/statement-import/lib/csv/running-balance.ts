import type { CalendarDate } from "@/lib/dates";

import type { BankRow, DatedBalance } from "../bank-statement";

export interface CsvRow extends BankRow {
  balanceCents: number | null;
  /** True for a receipt that the credit column writes as a negative amount. */
  isNegativeCredit: boolean;
}

interface BalanceStep {
  amountCents: number;
  /** The balance after the row. Some banks state it only on the last row of each day. */
  balanceCents: number | null;
}

interface DatedBalanceStep extends BalanceStep {
  date: CalendarDate;
}

/**
 * Returns the share of the balance changes that the amounts explain, or null with fewer than two
 * balances. `steps` are oldest first, and each amount is multiplied by `sign`.
 */
export function measureBalanceAgreement(steps: BalanceStep[], sign: 1 | -1): number | null {
  let expectedCents: number | null = null;
  let changeCount = 0;
  let explainedCount = 0;
  for (const { amountCents, balanceCents } of steps) {
    if (expectedCents !== null) expectedCents += sign * amountCents;
    if (balanceCents === null) continue;
    if (expectedCents !== null) changeCount += 1;
    if (expectedCents === balanceCents) explainedCount += 1;
    expectedCents = balanceCents;
  }
  return changeCount === 0 ? null : explainedCount / changeCount;
}

/** Banks list rows oldest or newest first. When all rows have one date, both are possible. */
export function listChronologicalOrders<Step extends DatedBalanceStep>(steps: Step[]): Step[][] {
  const firstDate = steps[0]?.date ?? "";
  const lastDate = steps.at(-1)?.date ?? "";
  const reversedSteps = [...steps].reverse();
  if (firstDate === lastDate) return [steps, reversedSteps];
  return [firstDate < lastDate ? steps : reversedSteps];
}

/** Returns the running balances, or none unless they are in date order and all add up. */
export function listVerifiedBalances(steps: DatedBalanceStep[]): DatedBalance[] {
  const verifiedSteps = listChronologicalOrders(steps).find(
    (orderedSteps) =>
      measureBalanceAgreement(orderedSteps, 1) === 1 &&
      orderedSteps.every(({ date }, index) => date >= (orderedSteps[index - 1]?.date ?? date)),
  );
  return (verifiedSteps ?? []).flatMap(({ date, balanceCents }, index, allSteps) => {
    const isLastOfDay = allSteps[index + 1]?.date !== date;
    return isLastOfDay && balanceCents !== null ? [{ date, balanceCents }] : [];
  });
}

/** Either sign counts as agreement, because a card's running balance is a debt. */
export function hasBalanceMismatch(steps: DatedBalanceStep[]): boolean {
  return listChronologicalOrders(steps).every((orderedSteps) =>
    ([1, -1] as const).every((sign) => (measureBalanceAgreement(orderedSteps, sign) ?? 1) < 1),
  );
}
