import { type Page, expect } from "@playwright/test";

import { openPreview, pressButton, test } from "../preview";
import { BENEFIT_RECEIPT, enterTransaction } from "../steps";

/** Returns a function that reads the number of taps since this call. */
async function startTapCounter(page: Page): Promise<() => number> {
  let tapCount = 0;
  await page.exposeFunction("countTap", () => (tapCount += 1));
  await page.evaluate("document.addEventListener('pointerdown', () => countTap(), true)");
  return () => tapCount;
}

test("a repeated disbursement with its voucher takes 4 taps", async ({ page }) => {
  await openPreview(page, "empty", "/money");
  await enterTransaction(page, {
    type: "disbursement",
    amount: "3,950",
    party: "Maple Court",
    category: "Care facility",
    date: "2026-01-02",
  });
  const getTapCount = await startTapCounter(page);

  await pressButton(page, /^Maple Court/);
  await pressButton(page, "Repeat");
  await page.getByText("This is a copy").waitFor();
  await pressButton(page, "Take photo");
  await page.getByRole("button", { name: "View photo 1 of 1" }).waitFor();
  await pressButton(page, "Save disbursement");

  await expect(
    page.getByRole("button", { name: /^Maple Court, Feb 2.*\$7,900\.00/ }),
  ).toBeVisible();
  expect(getTapCount()).toBe(4);
});

test("a year of one monthly benefit takes one form and 4 more taps", async ({ page }) => {
  await openPreview(page, "empty", "/money");
  await enterTransaction(page, BENEFIT_RECEIPT);
  const getTapCount = await startTapCounter(page);

  await pressButton(page, /^Social Security/);
  await pressButton(page, "Repeat monthly");
  await pressButton(page, "Add 11 receipts");
  await page.getByText("11 receipts added.").waitFor();
  await pressButton(page, "Close");

  await expect(page.getByText("$33,228.00 in")).toBeVisible();
  expect(getTapCount()).toBe(4);
});

test("a year of monthly repeats leaves its button in view on a small phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openPreview(page, "empty", "/money");
  await enterTransaction(page, BENEFIT_RECEIPT);

  await pressButton(page, /^Social Security/);
  await pressButton(page, "Repeat monthly");

  await expect(page.getByRole("button", { name: "Add 11 receipts" })).toBeInViewport({ ratio: 1 });
});
