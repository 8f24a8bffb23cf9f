import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";

import { readPdfPages } from "@test/pdf-text";

import { fillField, openTab, pressButton, test } from "../preview";
import { PENSION_RECEIPT, PHARMACY_DISBURSEMENT, completeSetup, enterTransaction } from "../steps";

test("goes from first launch to a reconciled, downloaded PDF", async ({ page }) => {
  await completeSetup(page);
  await enterTransaction(page, PENSION_RECEIPT);
  await enterTransaction(page, PHARMACY_DISBURSEMENT);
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
