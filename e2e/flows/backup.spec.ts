import { expect } from "@playwright/test";

import { chooseBackupFile, downloadBackup } from "../backup-steps";
import { fillField, openPreview, openTab, pressButton, test } from "../preview";
import { PHARMACY_DISBURSEMENT, completeSetup, enterTransaction } from "../steps";

test("a backup brings back the records and photos after an erase", async ({ page }) => {
  await completeSetup(page);
  await enterTransaction(page, PHARMACY_DISBURSEMENT);
  await page.goto("/settings/backup");
  const backup = await downloadBackup(page);
  await expect(page.getByText("Last backup created")).toBeVisible();

  await page.goto("/settings/erase");
  await fillField(page, "Type “ERASE” to confirm", "ERASE");
  await pressButton(page, "Erase all data");
  await pressButton(page, "I understand");
  await pressButton(page, "Restore from a backup");
  await chooseBackupFile(page, backup);
  await pressButton(page, "Restore this backup");

  await openTab(page, "Money");
  await expect(page.getByText("$824.50")).toBeVisible();
  await expect(
    page.getByRole("button", { name: /^Corner Pharmacy/ }).locator("img"),
  ).toHaveJSProperty("naturalWidth", 420);
});

test("restoring over existing records returns to Home", async ({ page }) => {
  await openPreview(page, "empty", "/settings/backup");
  const backup = await downloadBackup(page);
  await openPreview(page, "year", "/settings/backup");

  await pressButton(page, "Restore from a backup");
  await chooseBackupFile(page, backup);
  await pressButton(page, "Restore this backup");
  await pressButton(page, "Replace records");

  await expect(page.getByText("No visits yet")).toBeVisible();
});
