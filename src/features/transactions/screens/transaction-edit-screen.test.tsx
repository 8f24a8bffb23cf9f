import { fireEvent, screen } from "@testing-library/react-native";

import { closePeriod } from "@/features/periods/repositories/period-status-repository";
import { getPeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { toLocalDate } from "@/lib/dates";

import { addNextPeriod } from "@test/periods";
import { addDisbursement, addReceipt, createTestContext } from "@test/records";
import { fillField, flushUpdates, pickValue, press, renderApp } from "@test/render-app";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const getSummary = () => getPeriodSummary(context.store, context.periodId);
const openEditor = (query) => renderApp(context.services, `/edit/transaction?${query}`);

async function fillReceipt() {
  await openEditor("type=receipt&party=Pension%20fund&category=Pension");
  await fillField("Amount", "250");
}

describe("a new transaction", () => {
  test("shows every missing value beside its field", async () => {
    await openEditor("type=disbursement");

    await press("Save disbursement");

    expect(
      screen.getAllByText(/^(Enter the|Choose a category|Voucher photo required)/),
    ).toHaveLength(4);
  });

  test("names the period for a date outside it", async () => {
    await fillReceipt();
    await pickValue("Date", "2027-01-01");

    await press("Save receipt");

    expect(
      screen.getByText("Choose a date in this period: Jan 1 – Dec 31, 2026"),
    ).toBeOnTheScreen();
  });

  test("has no date when today is outside the period", async () => {
    context.services.clock.setNow(toLocalDate("2027-01-10"));

    await openEditor("type=receipt");

    expect(screen.getByRole("button", { name: "Date: Choose" })).toBeOnTheScreen();
  });

  test("says before any typing that the period has ended", async () => {
    context.services.clock.setNow(toLocalDate("2027-01-10"));

    await openEditor("type=receipt");

    expect(screen.getByText(/ended on Dec 31, 2026\. For a later date/)).toBeOnTheScreen();
  });

  test("is stored once after a double tap on Save", async () => {
    await fillReceipt();
    const button = screen.getByRole("button", { name: "Save receipt" });

    await fireEvent.press(button);
    await fireEvent.press(button);
    await flushUpdates();

    expect((await getSummary()).receiptCount).toBe(1);
  });

  test("takes the latest category of a suggested payee", async () => {
    await addDisbursement(context, {
      party: "Hair salon",
      category: "Clothing",
      date: "2026-02-01",
    });
    await addDisbursement(context, {
      party: "Hair salon",
      category: "Personal care",
      date: "2026-03-01",
    });
    await openEditor("type=disbursement");

    await fillField("Paid to", "hair");
    await press("Hair salon");

    expect(screen.getByRole("button", { name: "Category: Personal care" })).toBeOnTheScreen();
  });

  test("accepts a typed category", async () => {
    await openEditor("type=disbursement");
    await press(/^Category:/);

    await fillField("Search or type your own category", "Pet care");
    await press("Use “Pet care”");

    expect(screen.getByRole("button", { name: "Category: Pet care" })).toBeOnTheScreen();
  });

  test("is followed by an empty form after Save and add another", async () => {
    await fillReceipt();

    await press("Save and add another");

    expect((await getSummary()).receiptCents).toBe(25000);
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("");
  });
});

describe("an existing transaction", () => {
  test("is deleted after a confirmation", async () => {
    await openEditor(`id=${(await addReceipt(context)).id}`);

    await press("Delete receipt");
    await press("Delete");

    expect((await getSummary()).receiptCount).toBe(0);
  });

  test("keeps its voucher when the change to a receipt is cancelled", async () => {
    await openEditor(`id=${(await addDisbursement(context)).id}`);

    await press(/^Receipt ?Money/, "radio");
    await press("Cancel");

    expect(screen.getByRole("button", { name: "View photo 1 of 1" })).toBeOnTheScreen();
  });

  test("is read-only in a closed period", async () => {
    const { id } = await addReceipt(context);
    await closePeriod(context.store, context.periodId);

    await openEditor(`id=${id}`);

    expect(screen.getByLabelText("Amount")).toHaveProp("readOnly", true);
    expect(screen.queryByRole("button", { name: "Save receipt" })).toBeNull();
  });

  test("is reported as deleted when its id is unknown", async () => {
    await openEditor("id=unknown");

    expect(screen.getByText("This record has been deleted.")).toBeOnTheScreen();
  });

  test("is repeated a month later without its voucher and reference", async () => {
    await openEditor(
      `id=${(await addDisbursement(context, { date: "2026-01-31", reference: "1101" })).id}`,
    );

    await press("Repeat");

    expect(screen.getByRole("button", { name: "Date: Feb 28, 2026" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Check or reference no. (optional)")).toHaveDisplayValue("");
    expect(screen.queryByRole("button", { name: /^View photo/ })).toBeNull();
  });

  test("is repeated into the next period from the period's last month", async () => {
    const { id } = await addReceipt(context, { date: "2026-12-03" });
    const nextPeriodId = await addNextPeriod(context);
    await openEditor(`id=${id}`);

    await press("Repeat");
    await press("Save receipt");

    expect((await getPeriodSummary(context.store, nextPeriodId)).receiptCents).toBe(25000);
  });

  test("is repeated without a date when no period has the next month", async () => {
    await openEditor(`id=${(await addReceipt(context, { date: "2026-12-03" })).id}`);

    await press("Repeat");

    expect(screen.getByRole("button", { name: "Date: Choose" })).toBeOnTheScreen();
    expect(screen.getByText(/Jan 3, 2027, after this period ends/)).toBeOnTheScreen();
  });

  test("is repeated monthly up to today, skipping an entered month", async () => {
    await addReceipt(context, { date: "2026-04-01" });
    await openEditor(`id=${(await addReceipt(context, { date: "2026-03-01" })).id}`);

    await press("Repeat monthly");
    await press("Add 2 receipts");

    expect((await getSummary()).receiptCents).toBe(100000);
  });
});
