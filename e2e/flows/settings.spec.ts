import { type Page, expect } from "@playwright/test";

import { enableAppLock, lockApp } from "../app-lock-steps";
import {
  changePreviewState,
  chooseOption,
  fillField,
  openPreview,
  pressButton,
  test,
} from "../preview";

async function unlockApp(page: Page): Promise<void> {
  await changePreviewState(page, { isUnlockSuccessful: true });
  await pressButton(page, "Unlock");
}

test("settings persist over a restart", async ({ page }) => {
  await openPreview(page, "empty");
  await pressButton(page, "Settings");

  await pressButton(page, /^Ward details/);
  await fillField(page, "Ward’s name", "Renamed Ward");
  await pressButton(page, "Save changes");
  await pressButton(page, /^Currency/);
  await chooseOption(page, "Euro (€)");
  await expect(page.getByRole("radiogroup", { name: "Currency" })).toBeHidden();
  const analyticsSwitch = page.getByRole("switch", { name: "Anonymous usage counts" });
  await analyticsSwitch.click();
  await expect(analyticsSwitch).not.toBeChecked();
  await page.reload();

  await expect(page.getByRole("button", { name: "Ward details Renamed Ward" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Currency Euro (€)" })).toBeVisible();
  await expect(analyticsSwitch).not.toBeChecked();
});

test("the app lock covers an open sheet and keeps the form under it", async ({ page }) => {
  await openPreview(page, "empty");
  await pressButton(page, "Settings");
  await enableAppLock(page);
  await page.goBack();
  await page.getByRole("tab", { name: "Money" }).click();
  await pressButton(page, "Add disbursement");
  await fillField(page, "Amount", "175.50");
  await pressButton(page, /^Category:/);

  await lockApp(page);
  await unlockApp(page);

  await chooseOption(page, "Medical");
  await expect(page.getByRole("textbox", { name: "Amount" })).toHaveValue("175.50");
});

test("a link at launch opens after the unlock", async ({ page }) => {
  await openPreview(page, "empty", "/settings");
  await enableAppLock(page);
  await changePreviewState(page, { isUnlockSuccessful: false });

  await page.goto("/settings/ward");
  await expect(page.getByRole("heading", { name: "Wardbook is locked" })).toBeVisible();
  await expect(page.getByText("Sample Ward")).toHaveCount(0);
  await unlockApp(page);

  await expect(page.getByRole("textbox", { name: "Ward’s name" })).toHaveValue("Sample Ward");
});
