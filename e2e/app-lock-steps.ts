import { type Page, expect } from "@playwright/test";

import { changePreviewState } from "./preview";

export async function enableAppLock(page: Page): Promise<void> {
  const appLockSwitch = page.getByRole("switch", { name: "App lock" });
  await appLockSwitch.click();
  await expect(appLockSwitch).toBeChecked();
}

/** react-native-web derives AppState from the document's visibility. */
export function setVisibility(page: Page, visibility: DocumentVisibilityState): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibility);
}

/** Spends two minutes in the background. The prompt on return fails, so the app stays locked. */
export async function lockApp(page: Page): Promise<void> {
  await changePreviewState(page, { isUnlockSuccessful: false });
  await setVisibility(page, "hidden");
  await page.evaluate(() => {
    const { clock } = window.preview.services;
    clock.setNow(new Date(clock.now().getTime() + 120_000));
  });
  await setVisibility(page, "visible");
  await expect(page.getByRole("heading", { name: "Wardbook is locked" })).toBeVisible();
}
