import { screen } from "@testing-library/react-native";

import { createPeriod } from "@/features/periods/repositories/period-repository";
import { closePeriod } from "@/features/periods/repositories/period-status-repository";
import { deleteTransaction } from "@/features/transactions/repositories/transaction-repository";

import { addDisbursement, createTestContext } from "@test/records";
import { changeAppState, fillField, press, renderApp } from "@test/render-app";

import { getStatement, saveStatement } from "../repositories/statement-repository";

let context;
let check;

const getDifference = () => screen.getByRole("status");

function saveBreakdown() {
  return saveStatement(context.store, context.periodId, {
    accounts: [
      { name: "Credit union", balance: "19,000.00" },
      { name: "Savings", balance: "253.96" },
    ],
    unclearedIds: [check.id],
  });
}

beforeEach(async () => {
  context = await createTestContext({ beginningBalance: "19,253.96" });
  check = await addDisbursement(context, { amount: "30.00", reference: "1187" });
});

test("reconciles books of 19,223.96 with a bank balance of 19,253.96 and a check of 30.00", async () => {
  await renderApp(context.services, "/reconcile");
  await fillField("Statement balance", "19,253.96");

  await press(/^Accounts and uncleared checks/);
  await press("Save accounts");
  await press(/^Not yet cleared/);
  await press(/^Corner Pharmacy, \$30\.00 paid out/, "checkbox");
  expect(getDifference()).toHaveAccessibleName(/^Difference \$0\.00/);
  await press("Save");
  await press("Mark reconciled");

  expect(screen.getByText("Statement balance").parent).toHaveTextContent(/\$19,223\.96$/);
  expect(getDifference()).toHaveAccessibleName(/Reconciled/);
});

test("refuses an account without a name or a balance", async () => {
  await renderApp(context.services, "/reconcile");
  await press(/^Accounts and uncleared checks/);
  await fillField("Account 1 closing balance", "0");
  await press("Add another account");

  await press("Save accounts");

  expect(screen.getByText("Enter a name, such as Checking")).toBeOnTheScreen();
  expect(screen.getByText("Enter the closing balance, or 0")).toBeOnTheScreen();
});

test("removes one account", async () => {
  await saveBreakdown();
  await renderApp(context.services, "/reconcile");
  await press(/^Accounts/);

  await press("Remove account 2");
  await press("Save accounts");

  expect(getDifference()).toHaveAccessibleName(/^Difference −\$253\.96/);
});

test("keeps the statement balance on returning to one figure", async () => {
  await saveBreakdown();
  await renderApp(context.services, "/reconcile");
  await press(/^Accounts/);

  await press("Type one figure instead");
  await press("Remove accounts");

  expect(screen.getByLabelText("Statement balance")).toHaveDisplayValue("19,223.96");
});

test("carries account names and an uncleared check over to the next period", async () => {
  await saveBreakdown();
  await createPeriod(context.store, {
    startDate: "2027-01-01",
    endDate: "2027-12-31",
    dueDate: "2028-03-01",
    beginningBalance: "19,223.96",
  });
  await renderApp(context.services, "/reconcile");

  await press(/^Accounts and uncleared checks/);
  expect(screen.getByLabelText("Account 2 name")).toHaveDisplayValue("Savings");
  await fillField("Account 1 closing balance", "19,000.00");
  await fillField("Account 2 closing balance", "253.96");
  await press("Save accounts");
  await press(/^Not yet cleared/);
  await press(/Mar 5, 2026 · #1187 · Earlier period/, "checkbox");
  await press("Save");

  expect(screen.getByRole("button", { name: "Mark reconciled" })).toBeEnabled();
});

describe("the uncleared list's draft", () => {
  let fee;

  beforeEach(async () => {
    fee = await addDisbursement(context, { party: "Bank fee", amount: "5.00" });
    await saveBreakdown();
    await renderApp(context.services, "/reconcile/uncleared");
    await press(/^Bank fee/, "checkbox");
    await changeAppState("background");
    await screen.unmount();
  });

  test("is offered again after a restart", async () => {
    await renderApp(context.services, "/money");

    await press("Continue");

    expect(screen.getByRole("checkbox", { name: /^Bank fee/ })).toBeChecked();
  });

  test("saves without an entry that has since been deleted", async () => {
    await deleteTransaction(context.store, fee.id);
    await renderApp(context.services, "/money");
    await press("Continue");

    await press("Save");

    expect(screen.queryByRole("checkbox")).toBeNull();
    expect((await getStatement(context.store, context.periodId)).unclearedIds).toEqual([check.id]);
  });
});

test("redirects a link to the accounts of a closed period", async () => {
  await closePeriod(context.store, context.periodId);

  await renderApp(context.services, "/reconcile/accounts");

  expect(await screen.findByText(/^This period is closed/)).toBeOnTheScreen();
});
