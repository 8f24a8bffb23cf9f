import { captureScreen, captureState } from "../capture";
import { fillField, openPreview, pickValue, pressButton, test } from "../preview";

test("first run", async ({ page }) => {
  await openPreview(page, "none");
  await captureScreen(page, "disclaimer");

  await pressButton(page, "I understand");
  await pressButton(page, "Continue");
  await captureState(page, "ward-setup-errors");
  await fillField(page, "Ward’s name", "Sample Ward");
  await pickValue(page, "Date of birth (optional)", "1941-04-18");
  await fillField(page, "Your name", "Sample Guardian");
  await page.getByText("Step 1 of 2").scrollIntoViewIfNeeded();
  await captureScreen(page, "ward-setup");

  await pressButton(page, "Continue");
  await pressButton(page, "Start keeping records");
  await captureState(page, "period-setup-errors");
  await pickValue(page, "Start date", "2026-01-01");
  await pickValue(page, "Report due date", "2027-03-01");
  await fillField(page, "Beginning balance", "21,500.00");
  await captureScreen(page, "period-setup");
});
