import { screen } from "@testing-library/react-native";

import { toLocalDate } from "@/lib/dates";

import { getPeriod } from "@test/periods";
import { createTestContext } from "@test/records";
import { changeAppState, fillField, pickValue, press, renderApp } from "@test/render-app";

const OFF_NOTICE = "Notifications are off – enable in system settings.";

/** The due date, 2027-03-01, is 10 days ahead. */
async function setReminder({ promptResult = "granted", daysBefore = "7" } = {}) {
  const context = await createTestContext();
  context.services.clock.setNow(toLocalDate("2027-02-19"));
  context.services.reminders.promptResult = promptResult;
  context.services.openSystemSettings = jest.fn();
  await renderApp(context.services, "/money");
  await press(/^Periods:/);
  await press("Reminder: Not set");
  await fillField("Days before", daysBefore);
  await pickValue("Time of day", "09:00");
  await press("Save reminder");
  return { ...context, reminders: context.services.reminders };
}

async function closePeriodFromList() {
  await press("Close period");
  await press("Close anyway");
  await press("Not now");
}

describe("acceptance check 9: notifications allowed", () => {
  test("schedules one notification 7 days before the due date at 09:00", async () => {
    const { reminders, periodId } = await setReminder();

    expect(reminders.listScheduled()).toMatchObject([
      { periodId, fireAt: new Date(2027, 1, 22, 9) },
    ]);
    expect(
      screen.getByRole("button", { name: "Reminder: Feb 22, 2027 at 9:00 AM" }),
    ).toBeOnTheScreen();
  });

  test("closing the period removes the notification", async () => {
    const { reminders } = await setReminder();

    await closePeriodFromList();

    expect(reminders.listScheduled()).toEqual([]);
  });

  test("reopening the period schedules it again", async () => {
    const { reminders } = await setReminder();
    await closePeriodFromList();

    await press("Reopen");
    await press("Reopen period");

    expect(reminders.listScheduled()).toMatchObject([{ fireAt: new Date(2027, 1, 22, 9) }]);
  });

  test("changing the due date replaces the notification", async () => {
    const { reminders } = await setReminder();

    await press(/^Dates and balance/);
    await pickValue("Report due date", "2027-04-01");
    await press("Save period");

    expect(reminders.listScheduled()).toMatchObject([{ fireAt: new Date(2027, 2, 25, 9) }]);
  });

  test("a past time is reported, and nothing is scheduled", async () => {
    const { reminders } = await setReminder({ daysBefore: "10" });

    expect(screen.getByText(/^Feb 19, 2027 at 9:00 AM has already passed/)).toBeOnTheScreen();
    expect(reminders.listScheduled()).toEqual([]);
  });

  test("turning the reminder off cancels the notification", async () => {
    const { reminders } = await setReminder();

    await press(/^Reminder:/);
    await press("Turn off reminder");

    expect(reminders.listScheduled()).toEqual([]);
  });
});

describe("acceptance check 10: notification permission denied", () => {
  test("saves the reminder and shows the off-notice", async () => {
    const context = await setReminder({ promptResult: "denied" });

    expect(screen.getByText(OFF_NOTICE)).toBeOnTheScreen();
    expect(await getPeriod(context)).toMatchObject({
      reminderDaysBefore: 7,
      reminderTime: "09:00",
      reminderNotificationId: null,
    });
  });

  test("schedules the reminder once the system settings grant permission", async () => {
    const { reminders, services } = await setReminder({ promptResult: "denied" });

    await press("Open settings");
    await changeAppState("background");
    reminders.permission = "granted";
    await changeAppState("active");

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
    expect(reminders.listScheduled()).toHaveLength(1);
    expect(screen.queryByText(OFF_NOTICE)).not.toBeOnTheScreen();
  });
});
