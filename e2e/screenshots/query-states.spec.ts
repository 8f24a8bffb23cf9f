import type { Page } from "@playwright/test";

import { captureQueryStates } from "../capture-query-states";
import { openPreview, openTab, pressButton, test } from "../preview";

/** How each screen that reads its own data is opened from the Money tab. */
const OPENERS: Record<string, (page: Page) => Promise<void>> = {
  care: (page) => openTab(page, "Care"),
  decisions: (page) => openTab(page, "Decisions"),
  condition: (page) => openTab(page, "Condition"),
  report: (page) => openTab(page, "Report"),
  money: (page) => page.getByRole("radio", { name: /^Receipts/ }).click(),
  "money-summary": (page) => pressButton(page, "Money summary"),
  transaction: (page) => pressButton(page, /^Maple Court, Dec 2/),
  reconcile: (page) => pressButton(page, "Reconcile"),
  periods: (page) => pressButton(page, /^Periods:/),
};

for (const [name, openScreen] of Object.entries(OPENERS)) {
  test(`${name} while loading and after a failed read`, async ({ page }) => {
    await openPreview(page, "year", "/money");
    await page.getByRole("button", { name: /^Maple Court, Dec 2/ }).waitFor();

    await captureQueryStates(page, name, () => openScreen(page));
  });
}
