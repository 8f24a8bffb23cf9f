import { markPeriodReconciled } from "@/features/periods/repositories/period-status-repository";
import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";

import { readSharedPdfPages } from "@test/pdf-text";
import { type TestContext, addDisbursement, addReceipt, createTestContext } from "@test/records";
import { press, renderApp } from "@test/render-app";

/** Two receipts and three disbursements, entered out of date order, that end with 1,074.50. */
async function createLedger(statementBalance: string): Promise<TestContext> {
  const context = await createTestContext();
  const interest = { party: "Bank", category: "Interest" };
  await addReceipt(context, { date: "2026-01-31", amount: "10.00", ...interest });
  await addReceipt(context, { date: "2026-01-03", amount: "240.00" });
  await addDisbursement(context, { date: "2026-02-11", amount: "98.40", reference: "1103" });
  await addDisbursement(context, { date: "2026-01-09", amount: "45.10" });
  await addDisbursement(context, { date: "2026-01-16", amount: "32.00" });
  await saveStatement(context.store, context.periodId, { balance: statementBalance });
  return context;
}

async function generatePdf({ services }: TestContext): Promise<string[]> {
  await renderApp(services, "/report");
  await press("Generate PDF");
  return readSharedPdfPages(services);
}

test("acceptance check 7: the PDF has both schedules, the summary and the disclaimer", async () => {
  const context = await createLedger("1,074.50");
  await markPeriodReconciled(context.store, context.periodId);

  const pages = await generatePdf(context);

  const [, , scheduleA, scheduleB, summary] = pages;
  expect(scheduleA).toContain(
    "Schedule A: Receipts Entry Date Reference Payer and description Category Amount " +
      "A-1 01/03/2026 Pension fund Pension $240.00 " +
      "A-2 01/31/2026 Bank Interest $10.00 " +
      "Total receipts $250.00",
  );
  expect(scheduleB).toContain(
    "Schedule B: Disbursements Voucher Date Check no. Payee and purpose Category Amount " +
      "B-1 01/09/2026 Corner Pharmacy Prescriptions Medical $45.10 " +
      "B-2 01/16/2026 Corner Pharmacy Prescriptions Medical $32.00 " +
      "B-3 02/11/2026 1103 Corner Pharmacy Prescriptions Medical $98.40 " +
      "Total disbursements $175.50",
  );
  expect(summary).toContain(
    "Reconciliation summary Beginning balance $1,000.00 Plus receipts (Schedule A) $250.00 " +
      "Beginning balance plus receipts $1,250.00 Less disbursements (Schedule B) $175.50 " +
      "Ending balance $1,074.50",
  );
  expect(pages).toHaveLength(5);
  pages.forEach((page, index) => {
    expect(page).toContain("not an official court form and not legal advice");
    expect(page).toContain(`Page ${index + 1} of 5`);
    expect(page).not.toContain("UNRECONCILED");
  });
});

test("acceptance check 8: an unreconciled PDF has the banner with the difference", async () => {
  const pages = await generatePdf(await createLedger("1,070.00"));

  expect(pages[0]).toContain("UNRECONCILED – difference −$4.50");
  expect(pages.at(-1)).toContain("UNRECONCILED – difference −$4.50");
});
