import {
  closePeriod,
  markPeriodReconciled,
} from "@/features/periods/repositories/period-status-repository";
import { getPeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";
import { PeriodClosedError } from "@/lib/errors";

import { createTestContext } from "@test/records";

import { savePlans } from "./plans-repository";

test("saving the plans leaves the period reconciled", async () => {
  const { store, periodId } = await createTestContext();
  await saveStatement(store, periodId, { balance: "1,000.00" });
  await markPeriodReconciled(store, periodId);

  await savePlans(store, periodId, { summaryAndPlans: " No move is planned. " });

  expect((await getPeriodSummary(store, periodId)).period).toMatchObject({
    status: "reconciled",
    summaryAndPlans: "No move is planned.",
  });
});

test("a closed period refuses the plans", async () => {
  const { store, periodId } = await createTestContext();
  await closePeriod(store, periodId);

  await expect(savePlans(store, periodId, { summaryAndPlans: "Late" })).rejects.toThrow(
    PeriodClosedError,
  );
});
