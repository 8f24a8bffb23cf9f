/** @jest-environment ./test/time-zone-environment.js */
import { formatDueStatus, hasPeriodEnded } from "@/features/periods/lib/period-status";
import { saveReminder } from "@/features/periods/repositories/period-reminder-repository";
import { getPeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { loadEditorState } from "@/features/records/lib/load-editor-state";
import { syncReminders } from "@/features/reminders/repositories/sync-reminders";
import { TRANSACTION_DEFINITION } from "@/features/transactions/lib/transaction-definition";
import { toCalendarDate } from "@/lib/dates";

import { addReceipt, createTestContext } from "./records";
import { AUCKLAND, LOS_ANGELES, setTimeZone } from "./time-zone";

async function createContextAt(instant) {
  const context = await createTestContext();
  context.services.clock.setNow(new Date(instant));
  const { period } = await getPeriodSummary(context.store, context.periodId);
  return { ...context, period, today: toCalendarDate(context.store.clock.now()) };
}

async function getNewRecordDate({ store, period }) {
  const target = { isExisting: false, id: "new", prefilledValues: {} };
  const state = await loadEditorState(store, TRANSACTION_DEFINITION, target, period);
  return state.initialValues.date;
}

function listFireInstants({ services }) {
  return services.reminders.listScheduled().map(({ fireAt }) => fireAt.toISOString());
}

describe.each([
  [LOS_ANGELES, "-08:00"],
  [AUCKLAND, "+13:00"],
])("in %s", (timeZone, offset) => {
  beforeEach(() => setTimeZone(timeZone));

  describe.each([
    ["first", "2026-01-01", "Due in 424 days"],
    ["last", "2026-12-31", "Due in 60 days"],
  ])("at 23:30 on the period's %s day", (_, date, expectedDueStatus) => {
    const instant = `${date}T23:30${offset}`;

    test("a new record is dated that day and saves", async () => {
      const context = await createContextAt(instant);

      const recordDate = await getNewRecordDate(context);
      await addReceipt(context, { date: recordDate });

      expect(recordDate).toBe(date);
    });

    test("the header counts whole days to the due date", async () => {
      const { period, today } = await createContextAt(instant);

      expect(formatDueStatus(period, today)).toBe(expectedDueStatus);
    });

    test("the period has not ended", async () => {
      const { period, today } = await createContextAt(instant);

      expect(hasPeriodEnded(period, today)).toBe(false);
    });
  });

  test.each(["2025-12-31T23:30", "2027-01-01T00:30"])(
    "at %s a new record has no date",
    async (time) => {
      expect(await getNewRecordDate(await createContextAt(time + offset))).toBe("");
    },
  );

  test("the period has ended at 00:30 after its last day", async () => {
    const { period, today } = await createContextAt(`2027-01-01T00:30${offset}`);

    expect(hasPeriodEnded(period, today)).toBe(true);
  });

  test.each([
    ["2027-02-28T23:30", "Due in 1 day"],
    ["2027-03-01T23:30", "Due today"],
    ["2027-03-02T00:30", "1 day overdue"],
  ])("at %s the header reads %s", async (time, expected) => {
    const { period, today } = await createContextAt(time + offset);

    expect(formatDueStatus(period, today)).toBe(expected);
  });
});

test.each([
  [LOS_ANGELES, "2027-03-17", "09:00", "2027-03-10T17:00:00.000Z"],
  [LOS_ANGELES, "2027-11-10", "23:30", "2027-11-04T06:30:00.000Z"],
  [AUCKLAND, "2027-04-07", "09:00", "2027-03-30T20:00:00.000Z"],
  [AUCKLAND, "2027-09-29", "00:30", "2027-09-21T12:30:00.000Z"],
])(
  "in %s, a reminder 7 days before %s keeps %s across daylight saving",
  async (timeZone, dueDate, time, expectedInstant) => {
    setTimeZone(timeZone);
    const context = await createTestContext({ dueDate });

    await saveReminder(context.store, context.periodId, { daysBefore: "7", time });

    expect(listFireInstants(context)).toEqual([expectedInstant]);
  },
);

test("a reminder in the hour that daylight saving skips fires an hour later", async () => {
  setTimeZone(LOS_ANGELES);
  const context = await createTestContext({ dueDate: "2027-03-21" });

  await saveReminder(context.store, context.periodId, { daysBefore: "7", time: "02:30" });

  expect(listFireInstants(context)).toEqual(["2027-03-14T10:30:00.000Z"]);
});

test("after a time zone change, a sync moves the reminder to the new local time", async () => {
  setTimeZone(LOS_ANGELES);
  const context = await createTestContext();
  await saveReminder(context.store, context.periodId, { daysBefore: "7", time: "09:00" });
  expect(listFireInstants(context)).toEqual(["2027-02-22T17:00:00.000Z"]);

  setTimeZone(AUCKLAND);
  await syncReminders(context.store);

  expect(listFireInstants(context)).toEqual(["2027-02-21T20:00:00.000Z"]);
});

test("a time zone change moves no stored date", async () => {
  setTimeZone(AUCKLAND);
  const context = await createTestContext();
  const { id } = await addReceipt(context, { date: "2026-01-01" });

  setTimeZone(LOS_ANGELES);
  const record = await TRANSACTION_DEFINITION.getRecord(context.store, id);

  expect(record.values.date).toBe("2026-01-01");
});
