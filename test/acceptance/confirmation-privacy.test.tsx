import { screen } from "@testing-library/react-native";

import { updateSettings } from "@/features/preferences/repositories/settings-repository";
import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";

import { addNextPeriod } from "@test/periods";
import { addDisbursement, createTestContext } from "@test/records";
import { press, renderApp } from "@test/render-app";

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

async function openBalanceUpdate(context) {
  await addNextPeriod(context);
  await addDisbursement(context);
  await renderApp(context.services, "/money");
  await press("Update balance");
}

async function openComparisonAction(context, name) {
  await addDisbursement(context, { date: "2026-03-15" });
  await saveStatement(context.store, context.periodId, { balance: "900" });
  const bytes = new TextEncoder().encode(BANK_FILE);
  context.services.queuedDocuments.push({ name: "checking.csv", bytes });
  await renderApp(context.services, "/compare");
  await press("Choose a file");
  await press("Compare with my records");
  await press(name);
}

async function createContextWithAppLock() {
  const context = await createTestContext();
  await updateSettings(context.store, { appLockEnabled: true });
  return context;
}

// prettier-ignore
test.each([
  ["closing a period", openCloseConfirmation, /^The difference is −\$4\.50/],
  ["updating the beginning balance", openBalanceUpdate, /^It changes from \$1,000\.00 to \$824\.50/],
  ["correcting an amount", (context) => openComparisonAction(context, /^Correct it/), /^Your entry for Corner Pharmacy .* says \$175\.50/],
  ["using a file's balance", (context) => openComparisonAction(context, /^Use as the statement/), /in place of \$900\.00/],
])("with app lock on, %s names the amount outside a system alert", async (_name, openConfirmation, expectedText) => {
  const context = await createContextWithAppLock();

  await openConfirmation(context);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(context.services.dialogs.getOpenDialog()).toBeNull();
});

test("the system alert that offers the next period has no amount", async () => {
  const context = await createContextWithAppLock();
  await openCloseConfirmation(context);

  await press("Close anyway");

  expect(context.services.dialogs.getOpenDialog().message).toBe(
    "Start the next period with the ending balance carried over?",
  );
});

test("cancelling the sheet leaves the period open, and it can be opened again", async () => {
  await openCloseConfirmation(await createContextWithAppLock());

  await press("Cancel");
  await press("Close period");

  expect(screen.getByRole("button", { name: "Close anyway" })).toBeOnTheScreen();
});
