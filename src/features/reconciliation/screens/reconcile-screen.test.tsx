import { screen } from "@testing-library/react-native";
import { sql } from "drizzle-orm";

import { closePeriod } from "@/features/periods/repositories/period-status-repository";
import { getPeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { analyticsEvents } from "@/lib/db/schema";

import { goBack } from "@test/go-back";
import { createTestContext } from "@test/records";
import { changeAppState, fillField, pickValue, press, renderApp } from "@test/render-app";

import { getStatement, saveStatement } from "../repositories/statement-repository";

let context;
const readStatement = () => getStatement(context.store, context.periodId);
const readPeriod = async () => (await getPeriodSummary(context.store, context.periodId)).period;

async function openReconcile() {
  await renderApp(context.services, "/money");
  await press("Reconcile");
}

beforeEach(async () => {
  context = await createTestContext();
});

test("does not take an empty statement balance for zero", async () => {
  context = await createTestContext({ beginningBalance: "0" });
  await openReconcile();

  expect(screen.queryByRole("status")).toBeNull();
  expect(screen.getByRole("button", { name: "Mark reconciled" })).toBeDisabled();
});

test("reconciles a negative balance entered with the sign control, and tracks it", async () => {
  context = await createTestContext({ beginningBalance: "-35.00" });
  await openReconcile();

  await fillField("Statement balance", "35");
  await press("Below zero", "checkbox");
  await press("Mark reconciled");

  expect(screen.getByText("Reconciled. The bank and your records agree.")).toBeOnTheScreen();
  expect(
    await context.store.database.read((session) => session.select().from(analyticsEvents)),
  ).toContainEqual(expect.objectContaining({ name: "period_reconciled" }));
});

test("stores the balance and the date on leaving the screen", async () => {
  await openReconcile();
  await fillField("Statement balance", "990");
  await pickValue("Statement date", "2026-05-31");

  await goBack();

  expect(screen.queryByLabelText("Statement balance")).toBeNull();
  expect(await readStatement()).toMatchObject({ balance: "990.00", date: "2026-05-31" });
});

test("stores the balance on leaving the app", async () => {
  await openReconcile();
  await fillField("Statement balance", "990");

  await changeAppState("background");

  expect((await readStatement()).balance).toBe("990.00");
});

test("asks before leaving with a balance that cannot be read", async () => {
  await openReconcile();
  await fillField("Statement balance", "1.234");

  await goBack();
  await press("Keep editing");

  expect(screen.getByLabelText("Statement balance")).toHaveDisplayValue("1.234");
  expect(screen.getByText(/^Type an amount like/)).toBeOnTheScreen();
});

test("keeps the typed balance on screen when storage is full", async () => {
  await openReconcile();
  await context.store.database.write((session) =>
    session.run(
      sql`CREATE TRIGGER fail_update BEFORE UPDATE ON periods BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    ),
  );
  await fillField("Statement balance", "990");

  await goBack();
  await press("Keep editing");

  expect(screen.getByLabelText("Statement balance")).toHaveDisplayValue("990");
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test("keeps a period reconciled when the same balance is typed again", async () => {
  await openReconcile();
  await fillField("Statement balance", "1000");
  await press("Mark reconciled");

  await fillField("Statement balance", "10");
  await fillField("Statement balance", "1000.0");
  await goBack();

  expect((await readPeriod()).status).toBe("reconciled");
});

test("leads from a reconciled period to the Report tab", async () => {
  await openReconcile();
  await fillField("Statement balance", "1000");
  await press("Mark reconciled");

  await press("Go to the report");

  expect(screen.getByRole("button", { name: "Generate PDF" })).toBeOnTheScreen();
});

test("asks for the last day's balance when the statement is dated after the period", async () => {
  await openReconcile();

  await pickValue("Statement date", "2027-01-15");

  expect(screen.getByText(/Use the balance it shows on Dec 31, 2026/)).toBeOnTheScreen();
});

test("names the typed difference before closing the period", async () => {
  await openReconcile();
  await fillField("Statement balance", "995.50");

  await press("Close period");

  expect(screen.getByText(/^The difference is −\$4\.50,/)).toBeOnTheScreen();
});

test("is read-only in a closed period until it is reopened", async () => {
  await saveStatement(context.store, context.periodId, { balance: "1,000.00" });
  await closePeriod(context.store, context.periodId);
  await openReconcile();
  expect(screen.getByLabelText("Statement balance")).toBeDisabled();
  expect(screen.queryByRole("button", { name: "Mark reconciled" })).toBeNull();

  await press("Reopen");
  await press("Reopen period");

  expect(screen.getByRole("button", { name: "Mark reconciled" })).toBeEnabled();
});
