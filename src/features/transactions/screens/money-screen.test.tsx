import { screen } from "@testing-library/react-native";

import { addDisbursement, addReceipt, createTestContext } from "@test/records";
import { fillField, press, renderApp } from "@test/render-app";

async function renderLedger(url) {
  const context = await createTestContext();
  await addReceipt(context, { amount: "250.00", date: "2026-01-05" });
  await addDisbursement(context, {
    party: "Hair salon",
    category: "Personal care",
    amount: "32.00",
    date: "2026-03-09",
  });
  await addDisbursement(context, { amount: "175.50", date: "2026-03-05" });
  await renderApp(context.services, url);
}

describe("Money", () => {
  test("shows running totals in date order", async () => {
    await renderLedger("/money");

    expect(
      screen.getByRole("button", { name: /^Hair salon.*\$32\.00, \$207\.50 running total$/ }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: /^Corner Pharmacy.*\$175\.50, \$175\.50 running total$/ }),
    ).toBeOnTheScreen();
  });

  test("switches to receipts", async () => {
    await renderLedger("/money");

    await press(/^Receipts/, "radio");

    expect(screen.getByText("Pension fund")).toBeOnTheScreen();
    expect(screen.queryByText("Hair salon")).toBeNull();
  });

  test("shows a receipt that is saved from the disbursements", async () => {
    await renderLedger("/money");
    await press("Add disbursement");
    await press(/^Receipt ?Money/, "radio");
    await fillField("Amount", "12");
    await fillField("Received from", "Savings bank");
    await press(/^Category:/);
    await press("Interest", "radio");

    await press("Save receipt");

    expect(screen.getByRole("button", { name: /^Savings bank/ })).toBeOnTheScreen();
  });
});

describe("Money summary", () => {
  test("states each category's total as text", async () => {
    await renderLedger("/money-summary");

    expect(screen.getByText("Personal care").parent).toHaveTextContent("Personal care$32.00");
  });

  test("states a month without transactions as zero", async () => {
    await renderLedger("/money-summary");

    await press("By month", "radio");

    expect(screen.getByText("February 2026").parent).toHaveTextContent(
      "February 2026$0.00 in$0.00 out",
    );
  });
});
