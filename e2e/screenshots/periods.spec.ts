import { captureScreen, captureState } from "../capture";
import { captureQueryStates } from "../capture-query-states";
import {
  changePreviewState,
  chooseOption,
  fillField,
  openPreview,
  pickValue,
  pressButton,
  test,
} from "../preview";
import { closeUnreconciledPeriod } from "../steps";

test("list, editor and notices", async ({ page }) => {
  await openPreview(page, "year", "/money");
  await changePreviewState(page, { date: "2027-01-10" });
  await page.getByText("This period ended on").waitFor();
  await captureScreen(page, "home-period-ended");

  await pressButton(page, /^Periods:/);
  await pressButton(page, /^Dates and balance/);
  await captureScreen(page, "period-edit");
  await pickValue(page, "End date", "2026-10-31");
  await pressButton(page, "Save period");
  await captureState(page, "period-edit-records-outside");
  await pressButton(page, "Close");
  await pressButton(page, "Discard");

  await pressButton(page, "Close period");
  await captureState(page, "period-close-confirmation");
  await pressButton(page, "Close anyway");
  await page.getByText("Period closed").waitFor();
  await captureState(page, "period-next-offer");
  await pressButton(page, "Start next period");
  await captureScreen(page, "period-next");
  await pickValue(page, "Report due date", "2028-03-01");
  await fillField(page, "Beginning balance", "18,000.00");
  await pressButton(page, "Start period");
  await page.getByRole("button", { name: "Update balance" }).waitFor();
  await captureScreen(page, "home-balance-mismatch");

  await pressButton(page, /^Periods:/);
  await captureState(page, "periods-balance-mismatch");
  await page
    .getByRole("button", { name: /^Dates and balance/ })
    .first()
    .click();
  await page.getByText("The previous period ended with").waitFor();
  await captureScreen(page, "period-edit-previous-balance");
  await pressButton(page, "Close");
  await pressButton(page, "Update balance");
  await pressButton(page, "Update");
  await captureScreen(page, "periods");
  await pressButton(page, "Delete period");
  await captureState(page, "period-delete-confirmation");
  await pressButton(page, "Cancel");
  await pressButton(page, /^Dates and balance/);
  await captureState(page, "period-edit-closed");
  await pressButton(page, "Close");

  await chooseOption(page, /^Jan 1 – Dec 31, 2026/);
  await captureScreen(page, "home-period-closed");
});

test("longest values", async ({ page }) => {
  await openPreview(page, "longest", "/periods");
  await captureScreen(page, "periods-longest");
});

test("reminder", async ({ page }) => {
  await openPreview(page, "empty", "/periods");
  await pressButton(page, "Reminder: Not set");
  await captureScreen(page, "reminder");
  await fillField(page, "Days before", "90");
  await pressButton(page, "Save reminder");
  await captureState(page, "reminder-error");

  await changePreviewState(page, { date: "2027-01-10", areNotificationsAllowed: false });
  await fillField(page, "Days before", "60");
  await captureState(page, "reminder-past");
  await fillField(page, "Days before", "7");
  await pressButton(page, "Save reminder");
  await captureScreen(page, "reminder-notifications-off");
  await changePreviewState(page, { areNotificationsAllowed: true });
  await captureState(page, "reminder-scheduled");

  await pressButton(page, "Close");
  await closeUnreconciledPeriod(page);
  await page.goto("/edit/reminder");
  await page.getByText("Report due").waitFor();
  await captureState(page, "reminder-closed");
});

test("editors while loading and after a failed read", async ({ page }) => {
  await openPreview(page, "empty", "/periods");
  await page.getByRole("button", { name: "Reminder: Not set" }).waitFor();

  await captureQueryStates(page, "period-edit", () => pressButton(page, /^Dates and balance/));
  await page.getByRole("button", { name: "Save period" }).waitFor();
  await captureQueryStates(page, "reminder", () => pressButton(page, "Reminder: Not set"));
});

test("Home's reminder offer and previous report notice", async ({ page }) => {
  await openPreview(page, "empty", "/care");
  await page.getByRole("button", { name: "Set a reminder" }).waitFor();
  await captureScreen(page, "home-reminder-offer");

  await changePreviewState(page, { date: "2027-02-25" });
  await pressButton(page, "Start next period");
  await pickValue(page, "End date", "2028-06-30");
  await pickValue(page, "Report due date", "2028-09-01");
  await pressButton(page, "Start period");
  await page.getByRole("button", { name: "Open that report" }).waitFor();
  await captureScreen(page, "home-previous-report-due");
  await pressButton(page, "See periods");
  await captureScreen(page, "periods-across-years");
});
