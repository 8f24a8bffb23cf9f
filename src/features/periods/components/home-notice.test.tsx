import { screen } from "@testing-library/react-native";

import { saveDraft } from "@/features/drafts/repositories/draft-repository";
import { toLocalDate } from "@/lib/dates";

import { addNextPeriod, getPeriod } from "@test/periods";
import { addReceipt, createTestContext } from "@test/records";
import { press, renderApp } from "@test/render-app";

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
  await saveDraft(store, { id: "draft", periodId, label: "visit", pathname: "/", formValues: {} });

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
  await closePeriod(context.store, context.periodId);

  await renderApp(context.services, "/money");

  expect(screen.getByRole("button", { name: "Back up now" })).toBeOnTheScreen();
});
