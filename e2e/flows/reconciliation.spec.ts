import { expect } from "@playwright/test";

import { fillField, openPreview, pressButton, test } from "../preview";
import { completeSetup, enterTransaction } from "../steps";

test("an uncleared check explains the difference, and the result survives a reload", async ({
  page,
}) => {
  await completeSetup(page);
  await enterTransaction(page, {
    type: "disbursement",
    amount: "30.00",
    party: "Hair salon",
    category: "Personal care",
    date: "2026-12-20",
  });
  await pressButton(page, "Reconcile");

  await fillField(page, "Statement balance", "1,000.00");
  await expect(page.getByText("Not cleared by the bank yet?")).toBeVisible();
  await pressButton(page, /^Accounts and uncleared checks/);
  await pressButton(page, "Save accounts");
  await pressButton(page, /^Not yet cleared/);
  await page.getByRole("checkbox", { name: /^Hair salon/ }).click();
  await pressButton(page, "Save");
  await pressButton(page, "Mark reconciled");
  await expect(page.getByText("Period reconciled")).toBeVisible();

  await page.reload();
  await expect(page.getByText("Reconciled. The bank and your records agree.")).toBeVisible();
});

test("a typed statement balance is kept on going back", async ({ page }) => {
  await openPreview(page, "empty", "/money");
  await pressButton(page, "Reconcile");
  await fillField(page, "Statement balance", "21491");

  await page.getByLabel(/back$/i).click();
  await pressButton(page, "Reconcile");

  await expect(page.getByRole("textbox", { name: "Statement balance" })).toHaveValue("21,491.00");
});
