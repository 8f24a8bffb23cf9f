import { screen } from "@testing-library/react-native";

import { saveDraft } from "@/features/drafts/repositories/draft-repository";
import { toLocalDate } from "@/lib/dates";

import { addNextPeriod, getPeriod } from "@test/periods";
import { addReceipt, createTestContext } from "@test/records";
import { press, renderApp } from "@test/render-app";

import { saveReminder } from "../repositories/period-reminder-repository";
import { setSelectedPeriod } from "../repositories/period-repository";
import { closePeriod } from "../repositories/period-status-repository";

const ENDED_MESSAGE = "This period ended on Dec 31, 2026.";
const MISMATCH_MESSAGE =
  "This period begins with $1,000.00, but the previous one ended with $1,250.00.";

let context;

beforeEach(async () => {
  context = await createTestContext();
  context.services.clock.setNow(toLocalDate("2027-01-01"));
});

test("a period on its last day has no notice", async () => {
  context.services.clock.setNow(toLocalDate("2026-12-31", "23:30"));

  await renderApp(context.services, "/money");

  expect(screen.queryByText(ENDED_MESSAGE)).not.toBeOnTheScreen();
});

test("an ended period offers to start the next", async () => {
  await renderApp(context.services, "/money");

  await press("Start next period");

  expect(screen.getByRole("button", { name: "Start date: Jan 1, 2027" })).toBeOnTheScreen();
});

test("an ended period offers to switch to an existing next one", async () => {
  await addNextPeriod(context);
  await setSelectedPeriod(context.store, context.periodId);
  await renderApp(context.services, "/money");

  await press("Switch to next period");

  expect(screen.getByRole("button", { name: /^Periods: Jan 1 – Dec 31, 2027/ })).toBeOnTheScreen();
});

test("a closed period shows one notice, and reopens after a confirmation", async () => {
  await closePeriod(context.store, context.periodId);
  await renderApp(context.services, "/money");
  expect(screen.queryByText(ENDED_MESSAGE)).not.toBeOnTheScreen();

  await press("Reopen");
  await press("Reopen period");

  expect((await getPeriod(context)).status).toBe("open");
});

test("a draft replaces the period's notice", async () => {
  const { store, periodId } = context;
  await saveDraft(store, { id: "draft", periodId, label: "visit", href: "/", formValues: {} });

  await renderApp(context.services, "/money");

  expect(screen.getByText(/^You have an unsaved visit/)).toBeOnTheScreen();
  expect(screen.queryByText(ENDED_MESSAGE)).not.toBeOnTheScreen();
});

test("a beginning balance that differs from the previous ending balance updates on request", async () => {
  const periodId = await addNextPeriod(context);
  await addReceipt(context);
  await renderApp(context.services, "/money");
  expect(screen.getByText(MISMATCH_MESSAGE)).toBeOnTheScreen();

  await press("Update balance");
  await press("Update");

  expect(screen.queryByText(MISMATCH_MESSAGE)).not.toBeOnTheScreen();
  expect((await getPeriod({ ...context, periodId })).beginningBalanceCents).toBe(125_000);
});

test("a closed period's notice does not hide the backup suggestion", async () => {
  await addReceipt(context);
  await closePeriod(context.store, context.periodId);

  await renderApp(context.services, "/money");

  expect(screen.getByRole("button", { name: /^Back up now/ })).toBeOnTheScreen();
});

describe("the reminder offer", () => {
  const queryOffer = () => screen.queryByRole("button", { name: "Set a reminder" });

  test("sets a reminder for a period without records, then disappears", async () => {
    context.services.clock.setNow(toLocalDate("2026-01-02"));
    await renderApp(context.services, "/care");

    await press("Set a reminder");
    await press("Save reminder");

    expect(context.services.reminders.listScheduled()).toHaveLength(1);
    expect(queryOffer()).not.toBeOnTheScreen();
  });

  test.each([
    ["2026-12-31", false],
    ["2027-01-01", true],
    ["2027-02-27", true],
    ["2027-02-28", false],
  ])("for a period with records on %s is shown: %s", async (today, isExpected) => {
    await addReceipt(context);
    context.services.clock.setNow(toLocalDate(today));

    await renderApp(context.services, "/care");

    expect(queryOffer() !== null).toBe(isExpected);
  });

  test("is absent when the previous period's reminder was carried over", async () => {
    await saveReminder(context.store, context.periodId, { daysBefore: "7", time: "09:00" });
    await addNextPeriod(context);

    await renderApp(context.services, "/care");

    expect(queryOffer()).not.toBeOnTheScreen();
  });
});

describe("the previous period's report", () => {
  async function renderNextPeriod(today) {
    await addNextPeriod(context);
    context.services.clock.setNow(toLocalDate(today));
    await renderApp(context.services, "/care");
  }

  test.each([
    ["2027-01-30", "due in 30 days"],
    ["2027-03-01", "due today"],
    ["2027-03-02", "1 day overdue"],
  ])("on %s is %s", async (today, expectedStatus) => {
    await renderNextPeriod(today);

    expect(screen.getByText(new RegExp(`report is ${expectedStatus}\\.`))).toBeOnTheScreen();
  });

  test("is not mentioned 31 days before it is due", async () => {
    await renderNextPeriod("2027-01-29");

    expect(screen.queryByText(/^The previous period’s report/)).not.toBeOnTheScreen();
  });

  test("is not mentioned once that period is closed", async () => {
    await closePeriod(context.store, context.periodId);

    await renderNextPeriod("2027-03-02");

    expect(screen.queryByText(/^The previous period’s report/)).not.toBeOnTheScreen();
  });

  test("opens in that period's Report tab", async () => {
    await renderNextPeriod("2027-03-01");

    await press("Open that report");

    expect(screen.getByRole("heading", { name: "Report" })).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: /^Periods: Jan 1 – Dec 31, 2026/ }),
    ).toBeOnTheScreen();
  });
});
