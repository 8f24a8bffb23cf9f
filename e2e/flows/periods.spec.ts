import { expect } from "@playwright/test";

import {
  changePreviewState,
  chooseOption,
  fillField,
  openPreview,
  pickValue,
  pressButton,
  test,
} from "../preview";
import { PENSION_RECEIPT, PHARMACY_DISBURSEMENT, completeSetup, enterTransaction } from "../steps";

test("a whole year: record, reconcile, close, start the next, reopen the first", async ({
  page,
}) => {
  const getButton = (name: string | RegExp) =>
    page.getByRole("button", { name, exact: true }).last();

  await test.step("record", async () => {
    await completeSetup(page);
    await enterTransaction(page, { ...PENSION_RECEIPT, date: "2026-01-01" });
    await enterTransaction(page, { ...PHARMACY_DISBURSEMENT, date: "2026-12-31" });
    await changePreviewState(page, { date: "2027-01-10" });
    await expect(page.getByText("This period ended on Dec 31, 2026.").last()).toBeVisible();
  });

  await test.step("reconcile and close", async () => {
    await pressButton(page, /^Reconciliation:/);
    await fillField(page, "Statement balance", "1,074.50");
    await pressButton(page, "Mark reconciled");
    await expect(getButton("Go to the report")).toBeVisible();
    await pressButton(page, "Close period");
    await expect(page.getByText("Close this period?")).toBeVisible();
    await pressButton(page, "Close period");
    await expect(page.getByText("with the ending balance carried over")).toBeVisible();
  });

  await test.step("start the next period", async () => {
    await pressButton(page, "Start next period");
    await pickValue(page, "Report due date", "2028-03-01");
    await pressButton(page, "Start period");
    await expect(getButton(/^Periods: Jan 1 – Dec 31, 2027/)).toBeVisible();
    await expect(page.getByText("$1,074.50").last()).toBeVisible();
  });

  await test.step("reopen the first and correct it", async () => {
    await pressButton(page, /^Periods:/);
    await chooseOption(page, /^Jan 1 – Dec 31, 2026/);
    await pressButton(page, "Reopen");
    await pressButton(page, "Reopen period");
    await enterTransaction(page, { ...PHARMACY_DISBURSEMENT, amount: "4.50", date: "2026-06-15" });
    await expect(getButton("Reconciliation: Difference")).toBeVisible();
  });

  await test.step("carry the correction into the next period", async () => {
    await pressButton(page, "Switch to next period");
    await expect(page.getByText("the previous one ended with $1,070.00").last()).toBeVisible();
    await pressButton(page, "Update balance");
    await pressButton(page, "Update");
    await expect(getButton("Update balance")).toBeHidden();
    await expect(page.getByText("$1,070.00", { exact: true }).last()).toBeVisible();
  });
});

test("deleting the only period returns to Period Setup", async ({ page }) => {
  await openPreview(page, "empty", "/periods");

  await pressButton(page, "Delete period");
  await pressButton(page, "Delete");

  await expect(page.getByText("Your reporting period")).toBeVisible();
});
