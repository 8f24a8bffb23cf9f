import { PDFDocument } from "@cantoo/pdf-lib";
import type { Page } from "@playwright/test";

import { PRINT_PATH } from "@dev/server/print-endpoint";

import { captureScreen, captureState } from "../capture";
import { changePreviewState, fillField, openPreview, pressButton, test } from "../preview";

function scrollToEnd(page: Page): Promise<void> {
  return page
    .getByRole("button", { name: /^Export schedules as CSV/ })
    .evaluate((element) => element.scrollIntoView());
}

/** One page and an unused stream, which leave no room for a photo in the first volume. */
async function createFullVolume(): Promise<Buffer> {
  const document = await PDFDocument.create();
  document.context.register(document.context.stream(new Uint8Array(24_000_000)));
  return Buffer.from(await document.save());
}

/** Makes one photo unreadable, as a damaged file would be. */
function failNextImageDecode(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { decode } = HTMLImageElement.prototype;
    HTMLImageElement.prototype.decode = () => {
      HTMLImageElement.prototype.decode = decode;
      return Promise.reject(new Error("The image cannot be decoded."));
    };
  });
}

test("report", async ({ page }) => {
  await openPreview(page, "year", "/report");
  await page.getByText("Include in the PDF").waitFor();
  await captureScreen(page, "report");

  await pressButton(page, /^Summary and plans/);
  await fillField(
    page,
    "Summary and plans for next period",
    "A settled year at Maple Court.\nNo move is planned. The hearing aids are due for review in May.",
  );
  await captureScreen(page, "report-plans");
  await pressButton(page, "Save summary");

  await page.getByRole("switch", { name: "Visit photos" }).click();
  await page.getByRole("switch", { name: "Voucher photos" }).click();
  const download = page.waitForEvent("download", { timeout: 120_000 });
  await pressButton(page, "Generate PDF");
  await (await download).saveAs("screenshots/worksheet.pdf");
  await page.getByText("Latest PDF").waitFor();
  await page.getByRole("button", { name: "Search" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "report-latest");

  await pressButton(page, /^Summary and plans/);
  await fillField(page, "Summary and plans for next period", "No move is planned.");
  await pressButton(page, "Save summary");
  await page.getByText("Out of date").waitFor();
  await scrollToEnd(page);
  await captureScreen(page, "report-end");
  await page.getByRole("button", { name: "Search" }).scrollIntoViewIfNeeded();
  await captureState(page, "report-out-of-date");
});

test("progress and failure", async ({ page }) => {
  await openPreview(page, "empty", "/report");
  await page.getByText("Include in the PDF").waitFor();
  await captureState(page, "report-empty");

  // The request stays unanswered, which holds the screen in its progress state.
  await page.route(`**${PRINT_PATH}`, () => undefined);
  await pressButton(page, "Generate PDF");
  await captureScreen(page, "report-progress");
  await pressButton(page, "Cancel");

  await changePreviewState(page, { isPrinterFailing: true });
  await pressButton(page, "Generate PDF");
  await captureState(page, "report-failure");

  await pressButton(page, /months with no visit/);
  await captureState(page, "report-check-items");
});

test("volumes and missing photos", async ({ page }) => {
  await openPreview(page, "year", "/report");
  const body = await createFullVolume();
  await page.route(`**${PRINT_PATH}`, (route) => route.fulfill({ body }));
  await failNextImageDecode(page);

  await page.getByRole("switch", { name: "Visit photos" }).click();
  await pressButton(page, "Generate PDF");
  await page.getByText("Share volume 2 of 2").waitFor({ timeout: 120_000 });
  await page.getByText("1 photo couldn’t be found").waitFor();
  await page.getByRole("button", { name: "Search" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "report-volumes");
});

test("longest values", async ({ page }) => {
  await openPreview(page, "longest", "/report");
  await page.getByText("Include in the PDF").waitFor();
  await captureScreen(page, "report-longest");
  await scrollToEnd(page);
  await captureScreen(page, "report-longest-end");
});

test("balanced, then closed", async ({ page }) => {
  await openPreview(page, "year", "/report");
  await pressButton(page, /^The period is not reconciled/);
  await fillField(page, "Statement balance", "23,888.33");
  await page.goBack();
  await page.getByText("It balances, but is not marked").waitFor();
  await pressButton(page, "Generate PDF");
  await page.getByText("Mark this period reconciled?").waitFor();
  await captureState(page, "report-offer");
  const download = page.waitForEvent("download", { timeout: 120_000 });
  await pressButton(page, "Mark reconciled");
  await (await download).saveAs("screenshots/worksheet-reconciled.pdf");
  await page.getByText("Latest PDF").waitFor({ timeout: 120_000 });
  await page.getByText("Nothing stands out").waitFor();
  await page.getByRole("button", { name: "Search" }).scrollIntoViewIfNeeded();
  await captureState(page, "report-balanced");

  await page.goto("/reconcile");
  await pressButton(page, "Close period");
  await page.getByText("Close this period?").waitFor();
  await pressButton(page, "Close period");
  await page.getByText("Period closed").waitFor();
  await page.goto("/edit/plans");
  await page.getByRole("button", { name: "Reopen" }).waitFor();
  await captureState(page, "report-plans-closed");
});
