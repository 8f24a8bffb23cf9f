import type { Page } from "@playwright/test";

import { chooseBackupFile, downloadBackup } from "../backup-steps";
import { captureScreen, captureState } from "../capture";
import { changePreviewState, fillField, openPreview, pressButton, test } from "../preview";

/** Makes every later extraction wait indefinitely, so that its progress stays on screen. */
function suspendExtraction(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.preview.services.zipArchiver.extract = () => new Promise(() => undefined);
  });
}

function removeFile(page: Page, path: string): Promise<void> {
  return page.evaluate((filePath) => window.preview.services.files.remove(filePath), path);
}

async function openRestore(page: Page): Promise<void> {
  await page.goto("/settings/backup");
  await pressButton(page, "Restore from a backup");
}

test("back up", async ({ page }) => {
  await openPreview(page, "year", "/settings/backup");
  await captureScreen(page, "backup");

  await changePreviewState(page, { isStorageFull: true });
  await pressButton(page, "Create backup");
  await captureState(page, "backup-storage-full");

  await changePreviewState(page, { isStorageFull: false });
  await removeFile(page, "documents/records-1/photos/visit-1-photo-1.jpg");
  await downloadBackup(page);
  await captureScreen(page, "backup-ready-missing-photo");

  await page.goto("/settings/backup");
  await page.getByText("Last backup created").waitFor();
  await suspendExtraction(page);
  await pressButton(page, "Create backup");
  await captureState(page, "backup-in-progress");
});

test("backup notice", async ({ page }) => {
  await openPreview(page, "year");
  await changePreviewState(page, { date: "2027-01-28" });
  await page.getByRole("button", { name: "Back up now" }).waitFor();
  await captureScreen(page, "backup-notice");
});

test("restore", async ({ page }) => {
  await openPreview(page, "year", "/settings/backup");
  const backup = await downloadBackup(page);
  await openRestore(page);
  await captureScreen(page, "restore");

  await chooseBackupFile(page, backup);
  await page.getByText("In this backup").waitFor();
  await captureScreen(page, "restore-preview");
  await pressButton(page, "Restore this backup");
  await captureState(page, "restore-confirmation");

  await openRestore(page);
  await suspendExtraction(page);
  await chooseBackupFile(page, backup);
  await captureState(page, "restore-in-progress");
});

test("restore with the longest values", async ({ page }) => {
  await openPreview(page, "longest", "/settings/backup");
  const backup = await downloadBackup(page);
  await openRestore(page);
  await chooseBackupFile(page, backup);
  await page.getByText("In this backup").waitFor();
  await captureScreen(page, "restore-preview-longest");
});

test("erase", async ({ page }) => {
  await openPreview(page, "year", "/settings/erase");
  await captureScreen(page, "erase");

  await fillField(page, "Type “ERASE” to confirm", "yes");
  await pressButton(page, "Erase all data");
  await captureState(page, "erase-wrong-word");
});

test("start-up failure and set-aside records", async ({ page }) => {
  await openPreview(page, "year", "/settings/backup");
  const backup = await downloadBackup(page);
  await page.getByText("Last backup created").waitFor();
  await removeFile(page, "documents/records-1/wardbook.db");
  await page.goto("/");
  await page.getByText("Couldn’t open your records").waitFor();
  await captureScreen(page, "startup-error");

  await pressButton(page, "Restore from a backup");
  await chooseBackupFile(page, backup);
  await page.getByText("In this backup").waitFor();
  await captureState(page, "startup-restore-preview");

  await pressButton(page, "Restore this backup");
  await pressButton(page, "Settings");
  await captureState(page, "settings-set-aside");
  await pressButton(page, /^Set-aside records/);
  await captureScreen(page, "set-aside");
  await changePreviewState(page, { isStorageFull: true });
  await pressButton(page, "Share as a zip file");
  await captureState(page, "set-aside-storage-full");
  await changePreviewState(page, { isStorageFull: false });
  await pressButton(page, "Delete from this phone");
  await captureState(page, "set-aside-delete-confirmation");
  await pressButton(page, "Delete");
  await captureState(page, "set-aside-empty");
});

test("start-up failure causes", async ({ page }) => {
  await openPreview(page, "empty");
  await changePreviewState(page, { isDatabaseFailing: true });
  await page.reload();
  await page.getByText("Nothing has been deleted").waitFor();
  await captureState(page, "startup-error-unreadable");

  await pressButton(page, "Start again with no records");
  await captureState(page, "startup-set-aside-confirmation");
  await pressButton(page, "Cancel");

  await changePreviewState(page, { isDatabaseFailing: false });
  await page.evaluate(async () => {
    const { sqlDriver } = window.preview.services;
    const connection = await sqlDriver.open("documents/records-1/wardbook.db");
    await connection.execute("PRAGMA user_version = 99");
    await connection.writeSnapshot("documents/records-1/wardbook.db");
  });
  await pressButton(page, "Try again");
  await page.getByText("newer Wardbook").waitFor();
  await captureState(page, "startup-error-newer-version");
});
