import { type Page, expect } from "@playwright/test";

import { chooseOption, fillField, openPreview, openTab, pickValue, pressButton } from "./preview";

/** From a fresh install to Home, with a 2026 period that begins with 1,000.00. */
export async function completeSetup(page: Page): Promise<void> {
  await openPreview(page, "none");
  await pressButton(page, "I understand");
  await fillField(page, "Ward’s name", "Sample Ward");
  await fillField(page, "Your name", "Sample Guardian");
  await pressButton(page, "Continue");
  await pickValue(page, "Start date", "2026-01-01");
  await pickValue(page, "Report due date", "2027-03-01");
  await fillField(page, "Beginning balance", "1,000.00");
  await pressButton(page, "Start keeping records");
}

interface TransactionEntry {
  type: "receipt" | "disbursement";
  amount: string;
  party: string;
  category: string;
  date: string;
}

export const PENSION_RECEIPT: TransactionEntry = {
  type: "receipt",
  amount: "250.00",
  party: "Pension fund",
  category: "Pension",
  date: "2026-03-01",
};

export const BENEFIT_RECEIPT: TransactionEntry = {
  type: "receipt",
  amount: "2,769",
  party: "Social Security",
  category: "Social Security",
  date: "2026-01-03",
};

export const PHARMACY_DISBURSEMENT: TransactionEntry = {
  type: "disbursement",
  amount: "175.50",
  party: "Corner Pharmacy",
  category: "Medical",
  date: "2026-03-05",
};

export async function enterTransaction(page: Page, entry: TransactionEntry): Promise<void> {
  const isReceipt = entry.type === "receipt";
  await openTab(page, "Money");
  await chooseOption(page, isReceipt ? /^Receipts/ : /^Disbursements/);
  await pressButton(page, `Add ${entry.type}`);
  await fillField(page, "Amount", entry.amount);
  await fillField(page, isReceipt ? "Received from" : "Paid to", entry.party);
  await pickValue(page, "Date", entry.date);
  await pressButton(page, /^Category:/);
  await chooseOption(page, entry.category);
  if (!isReceipt) {
    await pressButton(page, "Take photo");
    await expect(page.getByRole("button", { name: "View photo 1 of 1" })).toBeEnabled();
  }
  await pressButton(page, `Save ${entry.type}`);
  await expect(page.getByRole("textbox", { name: "Amount" })).toBeHidden();
}

/** From Reconcile or the period list. It declines the offer of a next period. */
export async function closeUnreconciledPeriod(page: Page): Promise<void> {
  await pressButton(page, "Close period");
  await pressButton(page, "Close anyway");
  await pressButton(page, "Not now");
}
