import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";

import { readPdfPages } from "@test/pdf-text";

import { fillField, openPreview, openTab, pressButton, test } from "../preview";
import { completeSetup, enterTransaction } from "../steps";

test("goes from first launch to a reconciled, downloaded PDF", async ({ page }) => {
  await openPreview(page, "none");
  await completeSetup(page);
  await enterTransaction(page, {
    type: "receipt",
    amount: "250.00",
    party: "Pension fund",
    category: "Pension",
    date: "2026-03-01",
  });
  await enterTransaction(page, {
    type: "disbursement",
    amount: "175.50",
    party: "Corner Pharmacy",
    category: "Medical",
    date: "2026-03-05",
  });
  await openTab(page, "Report");
  await pressButton(page, /^The period is not reconciled/);
  await fillField(page, "Statement balance", "1,074.50");
  await pressButton(page, "Mark reconciled");
  await page.goBack();
  await page.getByRole("switch", { name: "Voucher photos" }).click();

  const downloadEvent = page.waitForEvent("download");
  await pressButton(page, "Generate PDF");
  const download = await downloadEvent;

  const text = readPdfPages(readFileSync(await download.path())).join(" ");
  expect(download.suggestedFilename()).toBe("worksheet-2026-01-01-to-2026-12-31.pdf");
  expect(text).toContain("Ending balance $1,074.50");
  expect(text).toContain("Voucher B-1, 03/05/2026, $175.50");
  expect(text).not.toContain("UNRECONCILED");
  await expect(page.getByRole("button", { name: /^Share PDF/ })).toBeVisible();
});
