import { LedgerListRow } from "@/features/transactions/components/ledger-list-row";

import { addDisbursement, createTestContext } from "@test/records";
import { fillField, flushUpdates, press, renderApp } from "@test/render-app";

jest.mock("@/features/transactions/components/ledger-list-row", () => ({
  LedgerListRow: jest.fn(() => null),
}));

test("typing in an editor does not re-render the list's rows", async () => {
  const context = await createTestContext();
  await addDisbursement(context);
  await renderApp(context.services, "/money");
  await press("Add disbursement");
  expect(LedgerListRow).toHaveBeenCalled();
  LedgerListRow.mockClear();

  await fillField("Amount", "12.50");
  await fillField("Paid to", "Hair salon");
  await flushUpdates();
  await flushUpdates();

  expect(LedgerListRow).not.toHaveBeenCalled();
});
