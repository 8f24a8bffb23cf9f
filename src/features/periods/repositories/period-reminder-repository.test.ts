import { syncReminders } from "@/features/reminders/repositories/sync-reminders";
import { toLocalDate } from "@/lib/dates";
import { PeriodClosedError } from "@/lib/errors";

import { addNextPeriod, getPeriod } from "@test/periods";
import { createTestContext } from "@test/records";

import { deleteReminder, saveReminder } from "./period-reminder-repository";
import { deletePeriod } from "./period-repository";
import { closePeriod } from "./period-status-repository";

const VALUES = { daysBefore: "7", time: "09:00" };

let context, store, periodId, reminders;

beforeEach(async () => {
  context = await createTestContext();
  ({ store, periodId } = context);
  ({ reminders } = context.services);
});

describe("saveReminder", () => {
  test.each([
    ["1", "2027-02-28"],
    ["60", "2026-12-31"],
  ])("schedules %s days before the due date on %s", async (daysBefore, expectedDate) => {
    await saveReminder(store, periodId, { daysBefore, time: "18:45" });

    expect(reminders.listScheduled()).toMatchObject([
      { periodId, fireAt: toLocalDate(expectedDate, "18:45") },
    ]);
  });

  test.each(["", "0", "61", "-1", "1.5", "1e1", "seven"])("refuses %j days", async (daysBefore) => {
    await expect(saveReminder(store, periodId, { ...VALUES, daysBefore })).rejects.toThrow(
      "Enter a number of days from 1 to 60",
    );
  });

  test("stores the notification id", async () => {
    await saveReminder(store, periodId, VALUES);

    expect((await getPeriod(context)).reminderNotificationId).toBe("reminder-1");
  });

  test("schedules nothing at the reminder's own minute", async () => {
    context.services.clock.setNow(toLocalDate("2027-02-22", "09:00"));

    const status = await saveReminder(store, periodId, VALUES);

    expect(status.kind).toBe("past");
    expect(reminders.listScheduled()).toEqual([]);
  });

  test("keeps the revision that the period's PDF was generated from", async () => {
    await saveReminder(store, periodId, VALUES);

    expect((await getPeriod(context)).revision).toBe(1);
  });

  test("refuses a closed period", async () => {
    await closePeriod(store, periodId);

    await expect(saveReminder(store, periodId, VALUES)).rejects.toThrow(PeriodClosedError);
  });
});

describe("with a saved reminder", () => {
  beforeEach(() => saveReminder(store, periodId, VALUES));

  test("deleteReminder cancels the notification", async () => {
    await deleteReminder(store, periodId);

    expect(reminders.listScheduled()).toEqual([]);
  });

  test("a second period has its own notification", async () => {
    const nextPeriodId = await addNextPeriod(context);

    await saveReminder(store, nextPeriodId, VALUES);

    expect(reminders.listScheduled()).toMatchObject([{ periodId }, { periodId: nextPeriodId }]);
  });

  test("concurrent syncs leave one notification", async () => {
    await Promise.all([syncReminders(store), syncReminders(store), syncReminders(store)]);

    expect(reminders.listScheduled()).toHaveLength(1);
  });

  test("a sync cancels the notification of a deleted period", async () => {
    await deletePeriod(store, periodId);

    await syncReminders(store);

    expect(reminders.listScheduled()).toEqual([]);
  });

  test("a sync that fails to schedule keeps the earlier notification", async () => {
    jest.spyOn(reminders, "schedule").mockRejectedValue(new Error("schedule failed"));

    await expect(syncReminders(store)).rejects.toThrow("schedule failed");

    expect(reminders.listScheduled()).toMatchObject([{ id: "reminder-1" }]);
  });
});

test("the next period inherits a closed period's reminder, counted from its own due date", async () => {
  await saveReminder(store, periodId, VALUES);
  await closePeriod(store, periodId);

  const nextPeriodId = await addNextPeriod(context);
  await syncReminders(store);

  expect(reminders.listScheduled()).toMatchObject([
    { periodId: nextPeriodId, fireAt: toLocalDate("2028-02-23", "09:00") },
  ]);
});
