import { screen } from "@testing-library/react-native";

import { getPeriodSummary } from "@/features/periods/repositories/period-summary-repository";

import { goBack } from "@test/go-back";
import { addDisbursement, addReceipt, createTestContext } from "@test/records";
import { fillField, press, renderApp } from "@test/render-app";

/** A beginning balance of 1,000.00, a receipt of 250.00 and a disbursement of 175.50. */
async function openReconcile() {
  const context = await createTestContext({ beginningBalance: "1,000.00" });
  await addReceipt(context, { amount: "250.00" });
  await addDisbursement(context, { amount: "175.50" });
  await renderApp(context.services, "/money");
  await press("Reconcile");
  return context;
}

const getMarkButton = () => screen.getByRole("button", { name: "Mark reconciled" });

test("acceptance check 4: Reconcile shows the ending balance", async () => {
  await openReconcile();

  expect(screen.getByText("Ending balance").parent).toHaveTextContent("Ending balance$1,074.50");
});

describe("acceptance check 5: only a difference of 0 can be marked reconciled", () => {
  test("enables the button for a statement balance of 1,074.50", async () => {
    await openReconcile();

    await fillField("Statement balance", "1,074.50");

    expect(screen.getByRole("status", { name: /^Difference \$0\.00/ })).toBeOnTheScreen();
    expect(getMarkButton()).toBeEnabled();
  });

  test("keeps the button disabled for a statement balance of 1,070.00", async () => {
    await openReconcile();

    await fillField("Statement balance", "1,070.00");

    expect(screen.getByRole("status", { name: /^Difference −\$4\.50/ })).toBeOnTheScreen();
    expect(getMarkButton()).toBeDisabled();
  });
});

test("acceptance check 6: editing a receipt returns a reconciled period to open", async () => {
  const { store, periodId } = await openReconcile();
  const getStatus = async () => (await getPeriodSummary(store, periodId)).period.status;
  await fillField("Statement balance", "1,074.50");
  await press("Mark reconciled");
  expect(await getStatus()).toBe("reconciled");

  await goBack();
  await press(/^Receipts/, "radio");
  await press(/^Pension fund/);
  await fillField("Amount", "260.00");
  await press("Save receipt");
  await press("Reconcile");

  expect(await getStatus()).toBe("open");
  expect(screen.getByRole("status", { name: /^Difference −\$10\.00/ })).toBeOnTheScreen();
  expect(getMarkButton()).toBeDisabled();
});
