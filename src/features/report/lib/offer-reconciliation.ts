import { markPeriodReconciled } from "@/features/periods/repositories/period-status-repository";
import { getPeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";
import type { Store } from "@/services/store";

/**
 * Offers to mark an open period reconciled when it balances, or when it has no money in it at all.
 * Resolves with true when the period was marked.
 */
export async function offerReconciliation(store: Store, periodId: string): Promise<boolean> {
  const summary = await getPeriodSummary(store, periodId);
  const hasNoMoney =
    summary.statementBalanceCents === null &&
    summary.beginningBalanceCents === 0 &&
    summary.receiptCount + summary.disbursementCount === 0;
  const canReconcile = hasNoMoney || summary.differenceCents === 0;
  if (summary.period.status !== "open" || !canReconcile) return false;

  const isConfirmed = await store.dialogs.confirm({
    title: hasNoMoney ? "Did you handle no money?" : "Mark this period reconciled?",
    message: hasNoMoney
      ? "This period has no balance and no entries, so you can reconcile zero against zero. Otherwise the PDF says UNRECONCILED."
      : "Your records match the statement. Until the period is marked, the PDF says UNRECONCILED.",
    confirmLabel: "Mark reconciled",
    cancelLabel: "Not now",
  });
  if (!isConfirmed) return false;
  if (hasNoMoney) await saveStatement(store, periodId, { balance: "0" });
  await markPeriodReconciled(store, periodId);
  void store.analytics.track("period_reconciled", 1);
  return true;
}
