import { selectPeriod } from "@/features/periods/repositories/period-guards";
import {
  type PeriodSummary,
  selectPeriodSummary,
} from "@/features/periods/repositories/period-summary-repository";
import { selectPeriodTransactions } from "@/features/transactions/repositories/ledger-repository";
import type { Transaction } from "@/lib/db/schema";
import type { Store } from "@/services/store";

import type { StatementFormValues } from "../lib/statement-schema";
import {
  type StoredBreakdown,
  selectCarriedOver,
  selectStatementBreakdown,
  toStatementFormValues,
} from "./statement-repository";

/** Everything that the Reconcile screens show, from one consistent read. */
export interface ReconciliationData {
  summary: PeriodSummary;
  statement: StatementFormValues;
  breakdown: StoredBreakdown;
  transactions: Transaction[];
  /** Transactions of earlier periods that can still be uncleared in this one. */
  earlierTransactions: Transaction[];
  previousAccountNames: string[];
  previousEndingBalanceCents: number | null;
}

export function getReconciliationData(store: Store, periodId: string): Promise<ReconciliationData> {
  return store.database.read(async (session) => {
    const period = await selectPeriod(session, periodId);
    const breakdown = await selectStatementBreakdown(session, periodId);
    return {
      summary: await selectPeriodSummary(session, period),
      statement: toStatementFormValues(period, breakdown),
      breakdown,
      transactions: await selectPeriodTransactions(session, periodId),
      ...(await selectCarriedOver(session, period)),
    };
  });
}
