import {
  computeReconciliation,
  computeStatementBalanceCents,
} from "@/features/periods/lib/reconciliation";
import type { Transaction } from "@/lib/db/schema";

import type { ReconciliationData } from "../repositories/reconciliation-repository";

/** The difference that the stored accounts would give with `uncleared` as the uncleared entries. */
export function computeUnclearedDifferenceCents(
  { summary, breakdown }: ReconciliationData,
  uncleared: Transaction[],
): number {
  const accountCents = breakdown.accounts.reduce((sum, account) => sum + account.balanceCents, 0);
  const statementBalanceCents = computeStatementBalanceCents(accountCents, uncleared);
  return computeReconciliation({ ...summary, statementBalanceCents }).differenceCents ?? 0;
}
