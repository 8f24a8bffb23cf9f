import type { Page } from "@playwright/test";

import { enableAppLock, lockApp, setVisibility } from "../app-lock-steps";
import { captureScreen, captureState } from "../capture";
import {
  changePreviewState,
  chooseOption,
  fillField,
  openPreview,
  pressButton,
  test,
} from "../preview";

function scrollToEnd(page: Page): Promise<void> {
  return page.getByRole("button", { name: "Erase all data" }).scrollIntoViewIfNeeded();
}

test("settings", async ({ page }) => {
  await openPreview(page, "empty", "/settings");
  await captureScreen(page, "settings");
  await scrollToEnd(page);
  await captureScreen(page, "settings-end");

  await changePreviewState(page, { isScreenLockSet: false });
  await captureState(page, "settings-no-screen-lock");
  await changePreviewState(page, { isScreenLockSet: true });
  await enableAppLock(page);
  await changePreviewState(page, { isScreenLockSet: false });
  await captureState(page, "settings-screen-lock-removed");

  await pressButton(page, /^Currency/);
  await captureScreen(page, "settings-currency");
  await changePreviewState(page, { isStorageFull: true });
  await chooseOption(page, "Euro (€)");
  await captureState(page, "settings-currency-error");
  await pressButton(page, "Close Currency");

  await pressButton(page, "Disclaimer");
  await captureScreen(page, "settings-disclaimer");
});

test("ward details", async ({ page }) => {
  await openPreview(page, "empty", "/settings/ward");
  await captureScreen(page, "settings-ward");

  await fillField(page, "Ward’s name", "");
  await pressButton(page, "Save changes");
  await captureState(page, "settings-ward-errors");

  await fillField(page, "Ward’s name", "Sample Ward ".repeat(16));
  await pressButton(page, "Save changes");
  await captureState(page, "settings-ward-saved");
});

test("settings with the longest values", async ({ page }) => {
  await openPreview(page, "longest", "/settings");
  await captureState(page, "settings-longest");
});

test("app lock", async ({ page }) => {
  await openPreview(page, "empty", "/settings");
  await enableAppLock(page);
  await setVisibility(page, "hidden");
  await captureState(page, "app-lock-cover");
  await setVisibility(page, "visible");

  await lockApp(page);
  await captureScreen(page, "app-lock");

  await page.evaluate(() => {
    window.preview.services.deviceAuthenticator.authenticate = () =>
      Promise.reject(new Error("Simulated authenticator failure."));
  });
  await pressButton(page, "Unlock");
  await captureState(page, "app-lock-error");
});
