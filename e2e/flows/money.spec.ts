import { expect } from "@playwright/test";

import { fillField, openPreview, openTab, pressButton, test } from "../preview";
import { PHARMACY_DISBURSEMENT, completeSetup, enterTransaction } from "../steps";

test("records and photos survive a reload", async ({ page }) => {
  await completeSetup(page);
  await enterTransaction(page, { ...PHARMACY_DISBURSEMENT, amount: "175,50" });

  await page.reload();
  await openTab(page, "Money");

  await expect(page.getByText("$824.50")).toBeVisible();
  await expect(
    page.getByRole("button", { name: /^Corner Pharmacy/ }).locator("img"),
  ).toHaveJSProperty("naturalWidth", 420);
});

test("closing a changed form asks before it discards the changes", async ({ page }) => {
  await openPreview(page, "empty", "/money");
  await pressButton(page, "Add disbursement");
  await fillField(page, "Amount", "12");

  await pressButton(page, "Close");
  await pressButton(page, "Discard");

  await expect(page.getByText("No disbursements yet")).toBeVisible();
});

test("scrolling 6,000 transactions keeps a bounded number of rows mounted", async ({ page }) => {
  await openPreview(page, "large", "/money");
  const rows = page.getByRole("button", { name: /running total$/ });
  await rows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText(/^Nov\s\d+ ·/).first()).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 120_000 });

  expect(await rows.count()).toBeLessThan(80);
});
