import { updateSettings } from "@/features/preferences/repositories/settings-repository";
import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";
import { formatConfirmationText } from "@/services/dialogs";

import { addNextPeriod } from "@test/periods";
import { addDisbursement, createTestContext } from "@test/records";
import { press, renderApp } from "@test/render-app";

const PRIVATE_TEXT_PATTERN = /\$|Corner Pharmacy|Sample Ward/;
const BANK_FILE = [
  "Date,Description,Amount,Balance",
  "03/16/2026,POS CORNER PHARMACY,-157.50,842.50",
  "01/14/2027,PENSION FUND,250.00,1092.50",
].join("\r\n");

async function openCloseConfirmation({ services, store, periodId }) {
  await saveStatement(store, periodId, { balance: "995.50" });
  await renderApp(services, "/periods");
  await press("Close period");
}

async function openNextPeriodOffer(context) {
  await openCloseConfirmation(context);
  await press("Close anyway");
}

async function openBalanceUpdate(context) {
  await addNextPeriod(context);
  await addDisbursement(context);
  await renderApp(context.services, "/money");
  await press("Update balance");
}

async function openComparisonAction(context, name) {
  await addDisbursement(context, { date: "2026-03-15" });
  const bytes = new TextEncoder().encode(BANK_FILE);
  context.services.queuedDocuments.push({ name: "checking.csv", bytes });
  await renderApp(context.services, "/compare");
  await press("Choose a file");
  await press("Compare with my records");
  await press(name);
}

describe.each([
  ["closing a period", openCloseConfirmation],
  ["starting the next period", openNextPeriodOffer],
  ["updating the beginning balance", openBalanceUpdate],
  ["correcting an amount", (context) => openComparisonAction(context, /^Correct it/)],
  ["using a file's balance", (context) => openComparisonAction(context, /^Use as the statement/)],
])("the alert for %s", (_name, openAlert) => {
  async function readAlertText(appLockEnabled) {
    const context = await createTestContext();
    await updateSettings(context.store, { appLockEnabled });
    await openAlert(context);
    const dialog = context.services.dialogs.getOpenDialog();
    return `${dialog.title} ${formatConfirmationText(dialog)}`;
  }

  test("has no name or amount while app lock is on", async () => {
    expect(await readAlertText(true)).not.toMatch(PRIVATE_TEXT_PATTERN);
  });

  test("has the amount while app lock is off", async () => {
    expect(await readAlertText(false)).toMatch(/\$\d/);
  });
});
