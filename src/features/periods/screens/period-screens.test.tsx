import { screen } from "@testing-library/react-native";

import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";

import { addNextPeriod, getPeriod, reconcilePeriod } from "@test/periods";
import { addReceipt, createTestContext } from "@test/records";
import { fillField, pickValue, press, renderApp } from "@test/render-app";

import { closePeriod } from "../repositories/period-status-repository";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function expectHomeInYear(year) {
  const name = new RegExp(`^Periods: Jan 1 – Dec 31, ${year}`);
  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
}

describe("the period list", () => {
  test("switches the period and returns to Home", async () => {
    await addNextPeriod(context);
    await renderApp(context.services, "/periods");

    await press(/^Jan 1 – Dec 31, 2026/, "radio");

    expectHomeInYear(2026);
  });

  test("names the difference before closing, and closes nothing on Cancel", async () => {
    await saveStatement(context.store, context.periodId, { balance: "995.50" });
    await renderApp(context.services, "/periods");

    await press("Close period");
    expect(screen.getByText(/^The difference is −\$4\.50/)).toBeOnTheScreen();
    await press("Cancel");

    expect((await getPeriod(context)).status).toBe("open");
  });

  test("names the period before closing it", async () => {
    await addNextPeriod(context);
    await renderApp(context.services, "/periods");

    await press("Close period");

    expect(screen.getByText(/locks the records for Jan 1 – Dec 31, 2026\./)).toBeOnTheScreen();
  });

  test("starts the next period with the closed one's ending balance", async () => {
    await addReceipt(context);
    await renderApp(context.services, "/periods");

    await press("Close period");
    await press("Close anyway");
    await press("Start next period");
    expect(screen.getByLabelText("Beginning balance")).toHaveDisplayValue("1,250.00");
    await pickValue("Report due date", "2028-03-01");
    await press("Start period");

    expectHomeInYear(2027);
  });

  test("offers to switch to an existing next period after closing", async () => {
    await reconcilePeriod(context);
    await addNextPeriod(context);
    await renderApp(context.services, "/periods");

    await press("Close period");
    await press("Close period");
    await press("Switch period");

    expectHomeInYear(2027);
    expect((await getPeriod(context)).status).toBe("closed");
  });

  test("offers Delete only for the empty period, and deletes it", async () => {
    await addReceipt(context);
    await addNextPeriod(context);
    await renderApp(context.services, "/periods");

    await press("Delete period");
    await press("Delete");

    expect(screen.getByRole("radio", { name: /2026/ })).toBeChecked();
    expect(screen.queryByRole("button", { name: "Delete period" })).not.toBeOnTheScreen();
  });

  test("returns to Period Setup when the only period is deleted", async () => {
    await renderApp(context.services, "/periods");

    await press("Delete period");
    await press("Delete");

    expect(screen.getByText("Your reporting period")).toBeOnTheScreen();
  });
});

describe("the period editor", () => {
  const openEditor = () => renderApp(context.services, `/edit/period?id=${context.periodId}`);

  test("says how many records the new dates leave outside", async () => {
    await addReceipt(context, { date: "2026-11-01" });
    await addReceipt(context, { date: "2026-12-01" });
    await openEditor();

    await pickValue("End date", "2026-10-31");
    await press("Save period");

    expect(
      screen.getByText("2 records would fall outside the period. Choose Dec 1, 2026 or later"),
    ).toBeOnTheScreen();
  });

  test("shows the previous period's current ending balance", async () => {
    const periodId = await addNextPeriod(context);
    await addReceipt(context);

    await renderApp(context.services, `/edit/period?id=${periodId}`);

    expect(screen.getByText("The previous period ended with $1,250.00.")).toBeOnTheScreen();
  });

  test("mentions no previous balance for the first period", async () => {
    await openEditor();

    expect(screen.queryByText(/^The previous period ended/)).not.toBeOnTheScreen();
  });

  test("keeps the end date when the start date changes", async () => {
    await openEditor();

    await pickValue("Start date", "2026-01-15");

    expect(screen.getByRole("button", { name: "End date: Dec 31, 2026" })).toBeOnTheScreen();
  });

  test("keeps unsaved values while the reminder is set", async () => {
    await openEditor();
    await fillField("Beginning balance", "5.00");

    await press("Reminder: Not set");
    await press("Save reminder");

    expect(screen.getByLabelText("Beginning balance")).toHaveDisplayValue("5.00");
    expect(
      screen.getByRole("button", { name: "Reminder: Feb 15, 2027 at 9:00 AM" }),
    ).toBeOnTheScreen();
  });

  test("is read-only until a closed period is reopened", async () => {
    await closePeriod(context.store, context.periodId);
    await openEditor();
    expect(screen.getByRole("button", { name: /^Start date:/ })).toBeDisabled();

    await press("Reopen");
    await press("Reopen period");

    expect(screen.getByRole("button", { name: /^Start date:/ })).toBeEnabled();
  });

  test("reports a deleted period", async () => {
    await renderApp(context.services, "/edit/period?id=deleted");

    expect(screen.getByText("This record has been deleted.")).toBeOnTheScreen();
  });
});
