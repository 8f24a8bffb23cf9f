import { captureScreen, captureState } from "../capture";
import {
  changePreviewState,
  chooseOption,
  fillField,
  openPreview,
  pressButton,
  test,
} from "../preview";
import { BENEFIT_RECEIPT, enterTransaction } from "../steps";

test("ledgers", async ({ page }) => {
  await openPreview(page, "year", "/money");
  await captureScreen(page, "money");

  await pressButton(page, /^Maple Court.*Dec 2/);
  await captureScreen(page, "transaction");
  await pressButton(page, "View photo 1 of 1");
  await captureState(page, "photo-viewer");
  await pressButton(page, "Close photo");
  await pressButton(page, "Close");

  await chooseOption(page, /^Receipts/);
  await captureState(page, "money-receipts");

  await pressButton(page, /^Social Security.*Dec/);
  await pressButton(page, "Repeat");
  await captureState(page, "transaction-repeat-after-period");
});

test("longest values", async ({ page }) => {
  await openPreview(page, "longest", "/money");
  await captureScreen(page, "money-longest");
  await page
    .getByRole("button", { name: /^Nguyễn/ })
    .first()
    .click();
  await captureScreen(page, "transaction-longest");
});

test("new disbursement", async ({ page }) => {
  await openPreview(page, "empty", "/money");
  await captureScreen(page, "money-empty");

  await pressButton(page, "Add disbursement");
  await captureState(page, "transaction-new");
  await pressButton(page, "Save disbursement");
  await captureState(page, "transaction-errors");

  await fillField(page, "Amount", "175.50");
  await fillField(page, "Paid to", "Corner Pharmacy");
  await pressButton(page, /^Category:/);
  await captureScreen(page, "category-sheet");
  await chooseOption(page, "Medical");

  await changePreviewState(page, { isCameraAllowed: false, isLibraryAllowed: false });
  await pressButton(page, "Take photo");
  await captureState(page, "transaction-camera-denied");
  await pressButton(page, "Choose from library");
  await captureState(page, "transaction-photos-denied");

  await changePreviewState(page, { isCameraAllowed: true });
  await pressButton(page, "Take photo");
  await page.getByRole("button", { name: "View photo 1 of 1" }).waitFor();
  await changePreviewState(page, { isStorageFull: true });
  await pressButton(page, "Save disbursement");
  await captureState(page, "transaction-storage-full");

  await changePreviewState(page, { isStorageFull: false });
  await page.waitForTimeout(1000);
  await page.goto("/money");
  await page.getByText("You have an unsaved").waitFor();
  await captureState(page, "draft-notice");
});

test("summary", async ({ page }) => {
  await openPreview(page, "year", "/money");
  await pressButton(page, "Money summary");
  await captureScreen(page, "money-summary");
  await chooseOption(page, "By month");
  await captureScreen(page, "money-summary-months");

  await openPreview(page, "longest", "/money-summary");
  await captureScreen(page, "money-summary-longest");
  await openPreview(page, "empty", "/money-summary");
  await captureState(page, "money-summary-empty");
});

test("fast entry", async ({ page }) => {
  await openPreview(page, "empty", "/money");
  await enterTransaction(page, BENEFIT_RECEIPT);
  await pressButton(page, /^Social Security/);
  await pressButton(page, "Repeat monthly");
  await captureScreen(page, "repeat-monthly");

  await openPreview(page, "year", "/edit/transaction");
  await fillField(page, "Paid to", "ma");
  await captureState(page, "transaction-suggestions");
});

test("missing photo", async ({ page }) => {
  await openPreview(page, "year", "/money");
  await page.evaluate(() => window.preview.services.files.remove("documents/records-1/photos"));
  await page.reload();
  await pressButton(page, /^Maple Court.*Dec 2/);
  await captureState(page, "transaction-photo-missing");
  await pressButton(page, "View photo 1 of 1");
  await captureState(page, "photo-viewer-missing");
});
