import { createPeriod } from "@/features/periods/repositories/period-repository";
import {
  closePeriod,
  markPeriodReconciled,
} from "@/features/periods/repositories/period-status-repository";
import { getPeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { periods, unclearedEntries } from "@/lib/db/schema";
import { PeriodClosedError, UnclearedInClosedPeriodError } from "@/lib/errors";
import { getPhotosDirectory } from "@/services/record-set";

import { addNextPeriod } from "@test/periods";
import { addDisbursement, addReceipt, createPhoto, createTestContext } from "@test/records";

import { listCategories } from "./category-repository";
import { deleteTransaction, getTransaction, saveTransaction } from "./transaction-repository";

let context;
let store;

beforeEach(async () => {
  context = await createTestContext();
  store = context.store;
});

const getSummary = () => getPeriodSummary(store, context.periodId);
const listPhotoFiles = () => store.files.list(getPhotosDirectory(store.recordSetDirectory));

async function addReconciledReceipt() {
  const input = await addReceipt(context);
  await store.database.write((session) =>
    session.update(periods).set({ statementBalanceCents: 125000 }),
  );
  await markPeriodReconciled(store, context.periodId);
  return input;
}

describe("saveTransaction", () => {
  test("changes the ending balance", async () => {
    await addReceipt(context, { amount: "250.00" });
    await addDisbursement(context, { amount: "175.50" });

    expect((await getSummary()).endingBalanceCents).toBe(107450);
  });

  test("stores one row when the same input is saved twice", async () => {
    await saveTransaction(store, await addReceipt(context));

    expect((await getSummary()).receiptCount).toBe(1);
  });

  test("stores a numeric reference as text", async () => {
    const { id } = await addReceipt(context, { reference: "01001" });

    expect((await getTransaction(store, id)).values.reference).toBe("01001");
  });

  test.each([
    [{ photos: [] }, "Voucher photo required"],
    [{ amount: "0" }, "more than zero"],
    [{ amount: "100,000,000.00" }, "The largest amount is 99,999,999.99"],
    [{ amount: "1.234" }, "Type an amount like"],
    [{ date: "2027-01-01" }, "Jan 1 – Dec 31, 2026"],
    [{ date: "2026-02-30" }, "Choose a date"],
    [{ party: "x".repeat(201) }, "200 characters or fewer"],
  ])("refuses a disbursement with %j", async (values, expectedMessage) => {
    await expect(addDisbursement(context, values)).rejects.toThrow(expectedMessage);
  });

  test("refuses a closed period", async () => {
    await closePeriod(store, context.periodId);

    await expect(addReceipt(context)).rejects.toThrow(PeriodClosedError);
  });

  test("returns a reconciled period to open after an edit", async () => {
    const input = await addReconciledReceipt();

    await saveTransaction(store, { ...input, values: { ...input.values, amount: "251" } });

    expect((await getSummary()).period.status).toBe("open");
  });

  test("keeps a period reconciled when the values are unchanged", async () => {
    const input = await addReconciledReceipt();

    await saveTransaction(store, { ...input, values: { ...input.values, amount: "250" } });

    expect((await getSummary()).period.status).toBe("reconciled");
  });

  test("marks a later period that lists the transaction as uncleared as changed", async () => {
    const input = await addDisbursement(context);
    const periodId = await addNextPeriod(context);
    await store.database.write((session) =>
      session.insert(unclearedEntries).values({ periodId, transactionId: input.id }),
    );

    await saveTransaction(store, { ...input, values: { ...input.values, party: "Hair salon" } });

    expect((await getPeriodSummary(store, periodId)).period.revision).toBe(2);
  });

  test("deletes the file of a replaced voucher", async () => {
    const input = await addDisbursement(context);
    const photo = await createPhoto(store);

    await saveTransaction(store, { ...input, values: { ...input.values, photos: [photo] } });

    expect(await listPhotoFiles()).toEqual([photo.fileName]);
  });

  test("stores one custom category for spellings that differ in case and spaces", async () => {
    await addDisbursement(context, { category: "Pet care" });
    await addDisbursement(context, { category: " pet  CARE " });

    expect((await listCategories(store, "disbursement")).slice(-2)).toEqual([
      "Bank fees",
      "Pet care",
    ]);
  });
});

describe("deleteTransaction", () => {
  test("deletes the voucher file", async () => {
    const { id } = await addDisbursement(context);

    await deleteTransaction(store, id);

    expect(await listPhotoFiles()).toEqual([]);
  });

  test("returns a reconciled period to open", async () => {
    const { id } = await addReconciledReceipt();

    await deleteTransaction(store, id);

    expect((await getSummary()).period.status).toBe("open");
  });

  test("refuses a closed period", async () => {
    const { id } = await addReceipt(context);
    await closePeriod(store, context.periodId);

    await expect(deleteTransaction(store, id)).rejects.toThrow(PeriodClosedError);
  });

  test("refuses a transaction that a later closed period lists as uncleared", async () => {
    const { id } = await addDisbursement(context);
    const periodId = await createPeriod(store, {
      startDate: "2027-01-01",
      endDate: "2027-12-31",
      dueDate: "2028-03-01",
      beginningBalance: "0",
    });
    await store.database.write((session) =>
      session.insert(unclearedEntries).values({ periodId, transactionId: id }),
    );
    await closePeriod(store, periodId);

    await expect(deleteTransaction(store, id)).rejects.toThrow(UnclearedInClosedPeriodError);
  });
});
