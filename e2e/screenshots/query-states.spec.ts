import { type Page, expect } from "@playwright/test";

import { captureState } from "../capture";
import { changePreviewState, openPreview, openTab, pressButton, test } from "../preview";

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

    await changePreviewState(page, { isDatabasePaused: true });
    await openScreen(page);
    await captureState(page, `${name}-loading`);

    await changePreviewState(page, { isDatabasePaused: false, isDatabaseFailing: true });
    await page.getByText("Couldn’t load this").waitFor();
    await captureState(page, `${name}-load-error`);

    await changePreviewState(page, { isDatabaseFailing: false });
    await pressButton(page, "Try again");
    await expect(page.getByText("Couldn’t load this")).toBeHidden();
  });
}
