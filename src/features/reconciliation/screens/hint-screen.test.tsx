import { screen } from "@testing-library/react-native";

import { createPeriod } from "@/features/periods/repositories/period-repository";

import { addDisbursement, addReceipt, createTestContext } from "@test/records";
import { fillField, pickValue, press, renderApp } from "@test/render-app";

let context;

async function enterBalance(text) {
  await renderApp(context.services, "/reconcile");
  await fillField("Statement balance", text);
}

const getMarkButton = () => screen.getByRole("button", { name: "Mark reconciled" });

beforeEach(async () => {
  context = await createTestContext();
});

test("opens the only entry that fits, and balances once it is corrected", async () => {
  await addDisbursement(context, { amount: "45.10" });
  await enterBalance("945.90");

  await press(/Corner Pharmacy, Mar 5: \$54\.10 in place of \$45\.10 would balance/);
  await fillField("Amount", "54.10");
  await press("Save disbursement");

  expect(getMarkButton()).toBeEnabled();
});

test("counts and lists the entries when several fit", async () => {
  await addDisbursement(context, { amount: "45.10" });
  await addDisbursement(context, { amount: "23.00", party: "Hair salon" });
  await enterBalance("922.90");

  await press(/Two digits swapped\?.*2 entries could each explain/);
  await press(/^Hair salon, Mar 5/);
  await fillField("Amount", "32.00");
  await press("Save disbursement");
  expect(screen.getByText("That balances")).toBeOnTheScreen();
  await press("Back to Reconcile");

  expect(getMarkButton()).toBeEnabled();
});

test("pre-fills a missing monthly entry", async () => {
  for (const month of ["01", "02", "04", "05"])
    await addReceipt(context, { date: `2026-${month}-10` });
  await enterBalance("2,250.00");

  await press(/Pension fund, March 2026: adding \$250\.00/);
  await press("Save receipt");

  expect(getMarkButton()).toBeEnabled();
});

test("follows a statement date that is not yet stored", async () => {
  await addDisbursement(context, { amount: "30.00", date: "2026-06-02" });
  await addDisbursement(context, { amount: "11.00", date: "2026-06-03" });
  await enterBalance("1,000.00");

  await pickValue("Statement date", "2026-05-31");

  expect(
    screen.getByText("2 entries after the statement date add up to the difference."),
  ).toBeOnTheScreen();
});

test("names the previous period's ending balance", async () => {
  await createPeriod(context.store, {
    startDate: "2027-01-01",
    endDate: "2027-12-31",
    dueDate: "2028-03-01",
    beginningBalance: "900.00",
  });
  await enterBalance("1,000.00");

  expect(screen.getByText(/^The last period ended with \$1,000\.00/)).toBeOnTheScreen();
});

test("shows at most three causes", async () => {
  await addDisbursement(context, { amount: "45.10" });
  await addDisbursement(context, { amount: "1.00", party: "Parking" });
  await addReceipt(context, { amount: "4.50" });
  await addReceipt(context, { amount: "9.00", party: "Bank" });
  await enterBalance("958.40");

  expect(screen.getAllByText(/\?$/)).toHaveLength(3);
});

test("says what to check next when no hint fits", async () => {
  await enterBalance("988.00");

  expect(screen.getByText(/a bank fee or an automatic payment/)).toBeOnTheScreen();
});
