import type { Page } from "@playwright/test";

import { formatAmountInput, parseAmountCents } from "@/lib/money";

import { captureScreen, captureState } from "../capture";
import {
  changePreviewState,
  fillField,
  openPreview,
  pickValue,
  pressButton,
  test,
} from "../preview";

/** Types the statement balance that gives `differenceCents`. */
async function enterDifference(page: Page, differenceCents: number): Promise<void> {
  const text = await page.getByText("Ending balance").locator("+ *").innerText();
  const endingBalanceCents = parseAmountCents(text) ?? 0;
  await fillField(
    page,
    "Statement balance",
    formatAmountInput(endingBalanceCents + differenceCents),
  );
}

async function openReconcile(page: Page, sample: "empty" | "year" | "longest"): Promise<void> {
  await openPreview(page, sample, "/money");
  await pressButton(page, "Reconcile");
  await page.getByText("Ending balance").waitFor();
}

test("difference, hints, reconciled and closed", async ({ page }) => {
  await openReconcile(page, "year");
  await captureState(page, "reconcile-not-started");
  await fillField(page, "Statement balance", "1.234");
  await captureState(page, "reconcile-invalid");

  await enterDifference(page, -900);
  await pickValue(page, "Statement date", "2026-12-31");
  await captureScreen(page, "reconcile");
  await pressButton(page, /^Two digits swapped/);
  await captureScreen(page, "reconcile-hint-list");
  await page.goBack();

  await enterDifference(page, -1234);
  await pickValue(page, "Statement date", "2027-01-15");
  await captureState(page, "reconcile-no-hint");

  await enterDifference(page, 0);
  await pickValue(page, "Statement date", "2026-12-31");
  await changePreviewState(page, { isStorageFull: true });
  await pressButton(page, "Mark reconciled");
  await captureState(page, "reconcile-storage-full");
  await changePreviewState(page, { isStorageFull: false });
  await pressButton(page, "Mark reconciled");
  await page.getByText("Period reconciled").waitFor();
  await captureScreen(page, "reconcile-reconciled");

  await pressButton(page, "Close period");
  await page.getByRole("button", { name: "Cancel" }).waitFor();
  await pressButton(page, "Close period");
  await pressButton(page, "Not now");
  await captureState(page, "reconcile-closed");
  await page.goto("/reconcile/hint?cause=swappedDigits");
  await page.getByText("That balances").waitFor();
  await captureState(page, "reconcile-hint-resolved");
});

test("accounts and uncleared entries", async ({ page }) => {
  await openReconcile(page, "year");
  await enterDifference(page, -500_000);
  await pressButton(page, /^Accounts and uncleared checks/);
  await pressButton(page, "Add another account");
  await pressButton(page, "Save accounts");
  await captureState(page, "reconcile-accounts-errors");
  await fillField(page, "Account 2 name", "Savings");
  await fillField(page, "Account 2 closing balance", "5,148.20");
  await captureScreen(page, "reconcile-accounts");
  await pressButton(page, "Save accounts");

  await pressButton(page, /^Not yet cleared/);
  await page.getByRole("checkbox", { name: /^Valley Health Plan.*Dec 15/ }).click();
  await captureScreen(page, "reconcile-uncleared");
  await pressButton(page, "Save");
  await captureScreen(page, "reconcile-breakdown");
});

test("no entries to tick", async ({ page }) => {
  await openReconcile(page, "empty");
  await enterDifference(page, 0);
  await pressButton(page, /^Accounts and uncleared checks/);
  await pressButton(page, "Save accounts");
  await pressButton(page, /^Not yet cleared/);
  await captureState(page, "reconcile-uncleared-empty");
});

test("longest values", async ({ page }) => {
  await openReconcile(page, "longest");
  await fillField(page, "Statement balance", "-99,999,999.99");
  await captureScreen(page, "reconcile-longest");
  await pressButton(page, /^Accounts and uncleared checks/);
  await fillField(page, "Account 1 name", "Resident trust account ".repeat(9).slice(0, 200));
  await pressButton(page, "Save accounts");
  await captureState(page, "reconcile-breakdown-longest");
  await pressButton(page, /^Not yet cleared/);
  await captureScreen(page, "reconcile-uncleared-longest");
});
