import type { Page } from "@playwright/test";

import { captureScreen, captureState } from "../capture";
import {
  changePreviewState,
  chooseOption,
  fillField,
  openPreview,
  openTab,
  pressButton,
  test,
} from "../preview";
import { closeUnreconciledPeriod } from "../steps";

const TABS = [
  { title: "Care", editorName: "visit", rowName: /, \d photos?$/ },
  { title: "Decisions", editorName: "decision", rowName: /, Medical · / },
  { title: "Condition", editorName: "condition-entry", rowName: /^Physical:/ },
];

async function captureTabsAndEditors(page: Page, suffix: string, capture = captureScreen) {
  for (const { title, editorName, rowName } of TABS) {
    await openTab(page, title);
    await capture(page, `${title.toLowerCase()}${suffix}`);
    await page.getByRole("button", { name: rowName }).first().click();
    await capture(page, `${editorName}${suffix}`);
    await pressButton(page, "Close");
  }
}

test("tabs and editors", async ({ page }) => {
  await openPreview(page, "year", "/care");
  await captureTabsAndEditors(page, "");

  await chooseOption(page, "Other");
  await captureState(page, "condition-filter-empty");

  await openTab(page, "Care");
  await pressButton(page, "Add visit");
  await page.getByRole("textbox", { name: "Location" }).focus();
  await captureState(page, "visit-suggestions");
});

test("longest values", async ({ page }) => {
  await openPreview(page, "longest", "/care");
  await captureTabsAndEditors(page, "-longest");
});

test("closed period", async ({ page }) => {
  await openPreview(page, "year", "/reconcile");
  await closeUnreconciledPeriod(page);
  await page.goto("/care");
  await captureTabsAndEditors(page, "-closed", captureState);
});

test("new visit", async ({ page }) => {
  await openPreview(page, "empty", "/care");
  await captureScreen(page, "care-empty");
  await pressButton(page, "Add visit");
  await captureState(page, "visit-new");

  await fillField(page, "Length in minutes (optional)", "1.5");
  await pressButton(page, "Save visit");
  await captureState(page, "visit-errors");

  await changePreviewState(page, { isCameraAllowed: false, isLibraryAllowed: false });
  await pressButton(page, "Take photo");
  await pressButton(page, "Choose from library");
  await page.getByText("Wardbook can’t use the camera or").scrollIntoViewIfNeeded();
  await captureState(page, "visit-photos-denied");
});

test("new decision and condition entry", async ({ page }) => {
  await openPreview(page, "empty", "/decisions");
  await captureState(page, "decisions-empty");
  await pressButton(page, "Add decision");
  await pressButton(page, "Save decision");
  await captureState(page, "decision-errors");
  await pressButton(page, "Close");

  await openTab(page, "Condition");
  await captureState(page, "condition-empty");
  await pressButton(page, "Add entry");
  await pressButton(page, "Save condition entry");
  await captureState(page, "condition-entry-errors");
});
