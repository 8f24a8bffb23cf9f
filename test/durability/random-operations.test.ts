import fc from "fast-check";
import { ZodError } from "zod";

import { updatePeriod } from "@/features/periods/repositories/period-repository";
import {
  closePeriod,
  markPeriodReconciled,
  reopenPeriod,
} from "@/features/periods/repositories/period-status-repository";
import { getPeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";
import {
  deleteTransaction,
  saveTransaction,
} from "@/features/transactions/repositories/transaction-repository";
import { periods, photos, statementAccounts, transactions } from "@/lib/db/schema";
import { PeriodClosedError, PeriodNotBalancedError } from "@/lib/errors";

import { createTestContext } from "@test/records";

const MAX_CENTS = 9_999_999_999n;
const PERIOD_DATES = { startDate: "2026-01-01", endDate: "2026-12-31", dueDate: "2027-03-01" };

const abs = (cents) => (cents < 0n ? -cents : cents);
const formatCents = (cents) =>
  `${cents < 0n ? "-" : ""}${abs(cents) / 100n}.${String(abs(cents) % 100n).padStart(2, "0")}`;

/** The expected figures, in BigInt, with no code shared with the app. */
function computeTotals(model) {
  const sumCents = (type, entries = [...model.entries.values()]) =>
    entries.reduce((total, entry) => total + (entry.type === type ? entry.cents : 0n), 0n);
  const uncleared = [...model.entries.values()].filter((entry) => entry.isUncleared);
  const endingCents = model.beginningCents + sumCents("receipt") - sumCents("disbursement");
  const adjustmentCents = sumCents("receipt", uncleared) - sumCents("disbursement", uncleared);
  return {
    receiptCents: sumCents("receipt"),
    disbursementCents: sumCents("disbursement"),
    endingCents,
    differenceCents:
      model.bankCents === null ? null : model.bankCents + adjustmentCents - endingCents,
  };
}

/** Each operation updates `model` only after the repository accepts the write. */
const OPERATIONS = {
  async save({ store, periodId }, model, { id, type, cents }) {
    const photo = { id, fileName: `${id}.jpg`, width: 1, height: 1, takenAt: "" };
    const values = {
      type,
      amount: formatCents(cents),
      party: "Party",
      date: "2026-03-01",
      category: type === "receipt" ? "Pension" : "Medical",
      photos: type === "receipt" ? [] : [photo],
      description: "",
      reference: "",
    };
    await saveTransaction(store, { id, periodId, values });
    model.entries.set(id, { ...model.entries.get(id), type, cents });
  },
  async delete({ store }, model, { id }) {
    await deleteTransaction(store, id);
    model.entries.delete(id);
  },
  async setBeginningBalance({ store, periodId }, model, { type, cents }) {
    const beginningCents = type === "receipt" ? cents : -cents;
    const values = { ...PERIOD_DATES, beginningBalance: formatCents(beginningCents) };
    await updatePeriod(store, periodId, values);
    model.beginningCents = beginningCents;
  },
  async setStatementBalance({ store, periodId }, model, { cents }) {
    await saveStatement(store, periodId, { balance: formatCents(cents), accounts: [] });
    model.bankCents = cents;
    for (const entry of model.entries.values()) entry.isUncleared = false;
  },
  /** Enters an account balance that matches the records, with `id` as an uncleared entry. */
  async matchStatementAndReconcile({ store, periodId }, model, { id }) {
    const entry = model.entries.get(id);
    const unclearedCents = entry?.type === "disbursement" ? -entry.cents : (entry?.cents ?? 0n);
    const bankCents = computeTotals(model).endingCents - unclearedCents;
    await saveStatement(store, periodId, {
      accounts: [{ name: "Checking", balance: formatCents(bankCents) }],
      unclearedIds: entry ? [id] : [],
    });
    model.bankCents = bankCents;
    for (const other of model.entries.values()) other.isUncleared = other === entry;
    await markPeriodReconciled(store, periodId);
  },
  reconcile: ({ store, periodId }) => markPeriodReconciled(store, periodId),
  close: ({ store, periodId }) => closePeriod(store, periodId),
  reopen: ({ store, periodId }) => reopenPeriod(store, periodId),
};

const stepArbitrary = fc.record({
  name: fc.constantFrom("save", "save", "save", ...Object.keys(OPERATIONS)),
  id: fc.constantFrom("a", "b", "c"),
  type: fc.constantFrom("receipt", "disbursement"),
  cents: fc.oneof(fc.bigInt(0n, 100_000n), fc.bigInt(1n, MAX_CENTS)),
});

function resetPeriod({ store }) {
  return store.database.write(async (session) => {
    for (const table of [transactions, photos, statementAccounts]) await session.delete(table);
    await session.update(periods).set({
      status: "open",
      closedAt: null,
      beginningBalanceCents: 0,
      statementBalanceCents: null,
    });
  });
}

function ignoreRefusal(error) {
  const refusalClasses = [PeriodClosedError, PeriodNotBalancedError, ZodError];
  if (!refusalClasses.some((errorClass) => error instanceof errorClass)) throw error;
}

test("1,000 random sequences keep exact totals and no reconciled period has a difference", async () => {
  const context = await createTestContext();
  let reconciledCount = 0;

  async function checkSequence(steps) {
    await resetPeriod(context);
    const model = { entries: new Map(), beginningCents: 0n, bankCents: null };
    for (const step of steps) {
      await OPERATIONS[step.name](context, model, step).catch(ignoreRefusal);

      const summary = await getPeriodSummary(context.store, context.periodId);
      const expected = computeTotals(model);
      expect({
        receiptCents: BigInt(summary.receiptCents),
        disbursementCents: BigInt(summary.disbursementCents),
        endingCents: BigInt(summary.endingBalanceCents),
        differenceCents: summary.differenceCents === null ? null : BigInt(summary.differenceCents),
      }).toEqual(expected);
      if (summary.period.status !== "reconciled") continue;
      expect(expected.differenceCents).toBe(0n);
      reconciledCount += 1;
    }
  }

  const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 3, maxLength: 6 });
  await fc.assert(fc.asyncProperty(sequenceArbitrary, checkSequence), { seed: 1, numRuns: 1000 });
  expect(reconciledCount).toBeGreaterThan(300);
});
