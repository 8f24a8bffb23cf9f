import type { PeriodFormValues } from "@/features/periods/lib/period-schema";
import { createPeriod } from "@/features/periods/repositories/period-repository";
import { markPeriodReconciled } from "@/features/periods/repositories/period-status-repository";
import { getPeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";
import type { Period } from "@/lib/db/schema";

import type { TestContext } from "./records";

export async function getPeriod({ store, periodId }: TestContext): Promise<Period> {
  return (await getPeriodSummary(store, periodId)).period;
}

/** Creates and selects a period for 2027 that begins with 1,000.00, and returns its id. */
export function addNextPeriod(
  { store }: TestContext,
  values: Partial<PeriodFormValues> = {},
): Promise<string> {
  return createPeriod(store, {
    startDate: "2027-01-01",
    endDate: "2027-12-31",
    dueDate: "2028-03-01",
    beginningBalance: "1,000.00",
    ...values,
  });
}

/** For a period that ends with 1,000.00. */
export async function reconcilePeriod({ store, periodId }: TestContext): Promise<void> {
  await saveStatement(store, periodId, { balance: "1,000.00" });
  await markPeriodReconciled(store, periodId);
}
