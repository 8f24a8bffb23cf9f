import type { Page } from "@playwright/test";

import { captureScreen } from "../capture";
import { openPreview, openTab, pressButton, test } from "../preview";

/** Opens a screen whose render throws, because the clock returns an invalid date meanwhile. */
async function openFailingScreen(page: Page, openScreen: () => Promise<void>): Promise<void> {
  await page.evaluate(() => {
    // React logs each error that a boundary catches.
    console.error = () => undefined;
    window.preview.services.clock.now = () => new Date(Number.NaN);
  });
  await openScreen();
  await page.getByRole("heading", { name: "Something went wrong" }).waitFor();
}

test("in a stack screen", async ({ page }) => {
  await openPreview(page, "empty", "/settings");
  await openFailingScreen(page, () => pressButton(page, /^Ward details/));
  await captureScreen(page, "route-error");
});

test("in a tab", async ({ page }) => {
  await openPreview(page, "empty", "/money");
  await openFailingScreen(page, () => openTab(page, "Care"));
  await captureScreen(page, "route-error-tab");

  await pressButton(page, "Make a backup");
  await captureScreen(page, "route-error-backup");
});
