import { act, screen } from "@testing-library/react-native";

import { addNextPeriod } from "@test/periods";
import { createTestContext } from "@test/records";
import { fillField, flushUpdates, press, renderApp } from "@test/render-app";

import { saveReminder } from "../repositories/period-reminder-repository";

const FIRST_PERIOD_CARD = { name: /^Periods: Jan 1 – Dec 31, 2026/ };

let context, reminders;

beforeEach(async () => {
  context = await createTestContext();
  ({ reminders } = context.services);
  await addNextPeriod(context);
});

async function tapNotification(periodId = context.periodId) {
  await act(() => reminders.tap(periodId));
  await flushUpdates();
}

function expectFirstPeriodReport() {
  expect(screen.getByRole("heading", { name: "Report" })).toBeOnTheScreen();
  expect(screen.getByRole("button", FIRST_PERIOD_CARD)).toBeOnTheScreen();
}

test("a launch schedules a reminder that the system has dropped", async () => {
  await saveReminder(context.store, context.periodId, { daysBefore: "7", time: "09:00" });
  await reminders.cancelAll();

  await renderApp(context.services);

  expect(reminders.listScheduled()).toHaveLength(1);
});

test("the tap that launches the app opens its period's Report", async () => {
  reminders.tap(context.periodId);

  await renderApp(context.services);

  expectFirstPeriodReport();
});

test("a tap closes a screen without a form", async () => {
  await renderApp(context.services, "/periods");

  await tapNotification();

  expectFirstPeriodReport();
});

test("a tap waits until an open editor closes", async () => {
  await renderApp(context.services, "/money");
  await press("Add disbursement");
  await fillField("Amount", "12.00");

  await tapNotification();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("12.00");

  await press("Close");
  await press("Discard");
  expectFirstPeriodReport();
});

test("a tap for a deleted period changes nothing", async () => {
  await renderApp(context.services, "/money");

  await tapNotification("deleted");

  expect(screen.getByRole("heading", { name: "Money" })).toBeOnTheScreen();
});
