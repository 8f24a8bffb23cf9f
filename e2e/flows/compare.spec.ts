import { expect } from "@playwright/test";

import { chooseBankFile } from "../bank-file";
import { chooseOption, fillField, pressButton, test } from "../preview";
import { PHARMACY_DISBURSEMENT, completeSetup, enterTransaction } from "../steps";

test("a bank file corrects one entry, adds another and supplies the balance", async ({ page }) => {
  await completeSetup(page);
  await enterTransaction(page, { ...PHARMACY_DISBURSEMENT, amount: "54.10", date: "2026-03-02" });
  await page.goto("/compare");

  await chooseBankFile(page, "checking.csv", [
    "Date,Description,Amount,Balance",
    "03/03/2026,POS CORNER PHARMACY 12,-45.10,954.90",
    "04/01/2026,PENSION FUND,250.00,1204.90",
    "01/04/2027,PENSION FUND,250.00,1454.90",
  ]);
  await pressButton(page, "Month first: Apr 1, 2026");
  await pressButton(page, "Compare with my records");
  await expect(page.getByText("2 things to look at")).toBeVisible();

  await pressButton(page, /^Correct it/);
  await pressButton(page, "Change amount");
  await pressButton(page, /^Add to my records/);
  await pressButton(page, /^Category:/);
  await chooseOption(page, "Pension");
  await pressButton(page, "Save receipt");
  await expect(page.getByText("No differences found")).toBeVisible();

  await pressButton(page, "Use as the statement balance");
  await pressButton(page, "Use balance");
  await expect(page.getByText(/Reconcile has this balance/)).toBeVisible();
  await pressButton(page, "Done");
  await expect(page.getByText("Balanced")).toBeVisible();
});

test("the file's balance replaces the figure typed in Reconcile", async ({ page }) => {
  await completeSetup(page);
  await pressButton(page, /^Reconciliation:/);
  await fillField(page, "Statement balance", "900");
  await pressButton(page, /^Compare with a bank file/);
  await chooseBankFile(page, "checking.csv", [
    "Date,Description,Amount,Balance",
    "03/13/2026,POS CORNER PHARMACY,-45.10,954.90",
    "01/14/2027,PENSION FUND,250.00,1204.90",
  ]);
  await pressButton(page, "Compare with my records");

  await pressButton(page, "Use as the statement balance");
  await pressButton(page, "Use balance");
  await expect(page.getByText(/Reconcile has this balance/)).toBeVisible();
  await pressButton(page, "Done");

  await expect(page.getByRole("textbox", { name: "Statement balance" })).toHaveValue("954.90");
});
