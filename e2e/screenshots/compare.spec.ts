import type { Page } from "@playwright/test";

import { chooseBankFile } from "../bank-file";
import { captureScreen, captureState } from "../capture";
import { changePreviewState, openPreview, pressButton, test } from "../preview";
import { closeUnreconciledPeriod } from "../steps";

const HEADER = "Date,Description,Amount,Balance";
const DECEMBER_LINES = [
  HEADER,
  '12/01/2026,STATE TEACHERS PENSION PPD,"1,842.50","21,842.50"',
  '12/02/2026,MAPLE COURT RENT,"-3,590.00","18,252.50"',
  '12/03/2026,SSA TREAS 310 XXSOC SEC,"2,769.00","21,021.50"',
  '12/14/2026,ONLINE TRANSFER TO SAVINGS,-500.00,"20,521.50"',
  '12/16/2026,VALLEY HEALTH PLAN PREM,-148.20,"20,373.30"',
  '12/31/2026,INTEREST PAYMENT,1.70,"20,375.00"',
];

async function scrollList(page: Page, distance: number): Promise<void> {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, distance);
}

test("choosing and previewing", async ({ page }) => {
  await openPreview(page, "year", "/compare");
  await captureScreen(page, "compare");
  await chooseBankFile(page, "statement.pdf", ["%PDF-1.7"]);
  await captureState(page, "compare-refused");

  await chooseBankFile(page, "Checking.csv", DECEMBER_LINES);
  await captureScreen(page, "compare-preview");
  await pressButton(page, "Change how the file is read");
  await captureState(page, "compare-columns");
  await pressButton(page, /^Description column/);
  await captureState(page, "compare-column-sheet");
  await pressButton(page, "Close Description column");

  await pressButton(page, "Choose another file");
  await chooseBankFile(page, "Accounts.csv", [
    "Account,Date,Description,Amount",
    "Checking 000123456789,03/02/2026,CORNER PHARMACY,45.10",
    "Checking 000123456789,03/04/2026,HAIR SALON,#VALUE!",
    "Savings 000123450000,03/05/2026,INTEREST,0.20",
  ]);
  await captureScreen(page, "compare-question-account");
  await pressButton(page, "Checking …6789");
  await captureState(page, "compare-question-date");
  await pressButton(page, /^Month first/);
  await captureState(page, "compare-question-sign");
  await pressButton(page, "Money paid out");
  await captureState(page, "compare-unreadable-rows");
});

test("results", async ({ page }) => {
  await openPreview(page, "year", "/compare");
  await chooseBankFile(page, "Checking.csv", DECEMBER_LINES);
  await pressButton(page, "Compare with my records");
  await captureScreen(page, "compare-results");

  await changePreviewState(page, { isStorageFull: true });
  await pressButton(page, /^Transfer between.*ONLINE/);
  await captureState(page, "compare-storage-full");
  await changePreviewState(page, { isStorageFull: false });
  await pressButton(page, /^Transfer between.*ONLINE/);
  await scrollList(page, 5000);
  await pressButton(page, /^Set aside: transfers/);
  await scrollList(page, 5000);
  await captureScreen(page, "compare-results-end");
});

test("nothing to compare, and no differences", async ({ page }) => {
  await openPreview(page, "empty", "/compare");
  await chooseBankFile(page, "2025.csv", [HEADER, "03/13/2025,CORNER PHARMACY,-45.10,"]);
  await pressButton(page, "Compare with my records");
  await captureState(page, "compare-nothing");

  await pressButton(page, "View file");
  await pressButton(page, "Choose another file");
  await chooseBankFile(page, "2026.csv", [HEADER, "03/13/2026,TRANSFER TO SAVINGS,-45.10,"]);
  await pressButton(page, "Compare with my records");
  await pressButton(page, /^Transfer between/);
  await captureState(page, "compare-no-differences");
});

test("longest values", async ({ page }) => {
  await openPreview(page, "longest", "/compare");
  await chooseBankFile(page, `${"Statement".repeat(20)}.csv`, [
    HEADER,
    `01/01/2026,${"VERY LONG BANK TEXT ".repeat(10)},-99999999.98,`,
    "12/31/2026,INTEREST PAYMENT,1.70,",
  ]);
  await captureScreen(page, "compare-preview-longest");
  await pressButton(page, "Compare with my records");
  await captureScreen(page, "compare-results-longest");
});

test("closed period", async ({ page }) => {
  await openPreview(page, "year", "/reconcile");
  await closeUnreconciledPeriod(page);
  await page.goto("/compare");
  await chooseBankFile(page, "Checking.csv", DECEMBER_LINES);
  await pressButton(page, "Compare with my records");
  await captureState(page, "compare-closed");
});
