import type { Page } from "@playwright/test";

import { captureScreen } from "../capture";
import { fillField, openPreview, pressButton, test } from "../preview";

const FORMS = [
  { name: "ward", path: "/settings/ward", label: "Your name", text: "Another Guardian" },
  { name: "period", path: "/edit/period", label: "Beginning balance", text: "12.34" },
  { name: "reminder", path: "/edit/reminder", label: "Days before", text: "21" },
  { name: "accounts", path: "/reconcile/accounts", label: "Account 1 name", text: "Savings" },
];

/** Restarts the app over an unsaved form, and captures the notice on Home. */
async function captureDraftNotice(page: Page, name: string): Promise<void> {
  // The draft is written 500 ms after the last change.
  await page.waitForTimeout(1500);
  await page.goto("/care");
  await page.getByText("You have an unsaved").waitFor();
  await captureScreen(page, `draft-notice-${name}`);
}

for (const { name, path, label, text } of FORMS) {
  test(`${name} draft`, async ({ page }) => {
    await openPreview(page, "empty", path);
    await fillField(page, label, text);
    await captureDraftNotice(page, name);
  });
}

test("uncleared entries draft", async ({ page }) => {
  await openPreview(page, "year", "/reconcile");
  await fillField(page, "Statement balance", "100");
  await pressButton(page, /^Accounts and uncleared checks/);
  await pressButton(page, "Save accounts");
  await pressButton(page, /^Not yet cleared/);
  await page.getByRole("checkbox").first().click();
  await captureDraftNotice(page, "uncleared");
});
