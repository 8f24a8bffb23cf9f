import { createPeriod } from "@/features/periods/repositories/period-repository";
import {
  closePeriod,
  markPeriodReconciled,
} from "@/features/periods/repositories/period-status-repository";
import { getPeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { PeriodClosedError, RecordNotFoundError } from "@/lib/errors";

import { addDisbursement, addReceipt, createTestContext } from "@test/records";

import { getStatement, saveStatement, selectStatementBreakdown } from "./statement-repository";

const CHECKING = { name: "Checking", balance: "1,000.00" };

let context;
const save = (changes, periodId = context.periodId) =>
  saveStatement(context.store, periodId, changes);
const getSummary = (periodId = context.periodId) => getPeriodSummary(context.store, periodId);
const createNextPeriod = (beginningBalance) =>
  createPeriod(context.store, {
    startDate: "2027-01-01",
    endDate: "2027-12-31",
    dueDate: "2028-03-01",
    beginningBalance,
  });

beforeEach(async () => {
  context = await createTestContext();
});

test("stores a typed balance and a date after the period's end", async () => {
  await save({ balance: "-35", date: "2027-01-15" });
  expect(await getStatement(context.store, context.periodId)).toEqual({
    balance: "-35.00",
    date: "2027-01-15",
    accounts: [],
    unclearedIds: [],
  });
});

test.each([
  ["", null],
  ["-", null],
  ["0", 0],
])("stores the balance %j as %j", async (balance, expectedCents) => {
  await save({ balance: "5.00" });
  await save({ balance });
  expect((await getSummary()).statementBalanceCents).toBe(expectedCents);
});

test.each([
  [{ balance: "1.2.3" }, "Type an amount like"],
  [{ date: "2025-12-31" }, "Choose Jan 1, 2026 or later"],
  [{ accounts: [{ name: " ", balance: "1" }] }, "Enter a name"],
  [{ accounts: [{ name: "Checking", balance: "" }] }, "Enter the closing balance"],
  [{ accounts: Array(21).fill(CHECKING) }, "List 20 accounts or fewer"],
])("refuses invalid values (%#)", async (changes, expectedMessage) => {
  await expect(save(changes)).rejects.toThrow(expectedMessage);
});

test("refuses a closed period", async () => {
  await closePeriod(context.store, context.periodId);
  await expect(save({ balance: "1" })).rejects.toThrow(PeriodClosedError);
});

describe("a reconciled period", () => {
  beforeEach(async () => {
    await save({ accounts: [CHECKING], date: "2026-12-31" });
    await markPeriodReconciled(context.store, context.periodId);
  });

  test("is not changed by saving the same values", async () => {
    const summary = await getSummary();
    await save({ accounts: [{ name: "Checking ", balance: "1000" }], date: "2026-12-31" });
    expect(await getSummary()).toEqual(summary);
  });

  test("returns to open when the balance changes", async () => {
    await save({ accounts: [], balance: "999.99" });
    expect((await getSummary()).period.status).toBe("open");
  });

  test("stays reconciled, with a new revision, when only the date changes", async () => {
    const { revision } = (await getSummary()).period;
    await save({ date: "2026-12-30" });
    expect((await getSummary()).period).toMatchObject({
      status: "reconciled",
      revision: revision + 1,
    });
  });
});

test("reconciles books of 19,223.96 with a bank balance of 19,253.96 and a check of 30.00", async () => {
  context = await createTestContext({ beginningBalance: "19,253.96" });
  const check = await addDisbursement(context, { amount: "30.00" });
  await save({ accounts: [{ name: "Checking", balance: "19,253.96" }], unclearedIds: [check.id] });
  expect(await getSummary()).toMatchObject({ endingBalanceCents: 1_922_396, differenceCents: 0 });
});

test("adds up the accounts and an uncleared receipt", async () => {
  const receipt = await addReceipt(context);
  await save({
    accounts: [CHECKING, { name: "Savings", balance: "-20.00" }],
    unclearedIds: [receipt.id],
  });
  expect((await getSummary()).statementBalanceCents).toBe(123_000);
  expect(
    await context.store.database.read((session) =>
      selectStatementBreakdown(session, context.periodId),
    ),
  ).toMatchObject({
    accounts: [
      { name: "Checking", balanceCents: 100_000 },
      { name: "Savings", balanceCents: -2000 },
    ],
    unclearedTransactions: [{ id: receipt.id, amountCents: 25_000 }],
  });
});

test("removes the uncleared entries together with the last account", async () => {
  const check = await addDisbursement(context);
  await save({ accounts: [CHECKING], unclearedIds: [check.id] });
  await save({ accounts: [], balance: "824.50" });
  expect(await getStatement(context.store, context.periodId)).toMatchObject({
    balance: "824.50",
    unclearedIds: [],
  });
});

test("lets the next period list a check that is still uncleared", async () => {
  const check = await addDisbursement(context);
  await save({ accounts: [CHECKING], unclearedIds: [check.id] });
  const nextPeriodId = await createNextPeriod("824.50");
  await save({ accounts: [CHECKING], unclearedIds: [check.id] }, nextPeriodId);
  expect((await getSummary(nextPeriodId)).differenceCents).toBe(0);
});

test("refuses an entry that cleared in the previous period, and stores nothing", async () => {
  const check = await addDisbursement(context);
  const nextPeriodId = await createNextPeriod("824.50");
  await expect(
    save({ accounts: [CHECKING], unclearedIds: [check.id] }, nextPeriodId),
  ).rejects.toThrow(RecordNotFoundError);
  expect((await getSummary(nextPeriodId)).statementBalanceCents).toBeNull();
});
