import { CONDITION_DEFINITION } from "@/features/conditions/lib/condition-definition";
import { DECISION_DEFINITION } from "@/features/decisions/lib/decision-definition";
import {
  closePeriod,
  markPeriodReconciled,
} from "@/features/periods/repositories/period-status-repository";
import { getPeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { VISIT_DEFINITION } from "@/features/visits/lib/visit-definition";
import { periods } from "@/lib/db/schema";
import { PeriodClosedError } from "@/lib/errors";

import { addConditionEntry, addDecision, addVisit } from "./care-records";
import { createTestContext } from "./records";

describe.each([
  ["visit", VISIT_DEFINITION, addVisit],
  ["decision", DECISION_DEFINITION, addDecision],
  ["condition entry", CONDITION_DEFINITION, addConditionEntry],
])("the %s repository", (_name, { getRecord, saveRecord, deleteRecord }, addRecord) => {
  let context;
  let store;
  let input;

  beforeEach(async () => {
    context = await createTestContext();
    store = context.store;
    input = await addRecord(context);
  });

  const getPeriod = async () => (await getPeriodSummary(store, context.periodId)).period;
  const saveDate = (date) => saveRecord(store, { ...input, values: { ...input.values, date } });

  test("reads back the saved values", async () => {
    expect(await getRecord(store, input.id)).toEqual({
      periodId: context.periodId,
      values: input.values,
    });
  });

  test("updates a record", async () => {
    await saveDate("2026-12-31");

    expect((await getRecord(store, input.id)).values.date).toBe("2026-12-31");
  });

  test("deletes a record", async () => {
    await deleteRecord(store, input.id);

    expect(await getRecord(store, input.id)).toBeNull();
  });

  test("increments the period's revision for an insert, an update and a delete", async () => {
    const { revision } = await getPeriod();

    await addRecord(context);
    await saveDate("2026-01-01");
    await deleteRecord(store, input.id);

    expect((await getPeriod()).revision).toBe(revision + 3);
  });

  test("keeps the period's revision for an unchanged save", async () => {
    const { revision } = await getPeriod();

    await saveRecord(store, input);

    expect((await getPeriod()).revision).toBe(revision);
  });

  test("keeps a reconciled period reconciled", async () => {
    await store.database.write((session) =>
      session.update(periods).set({ statementBalanceCents: 100000 }),
    );
    await markPeriodReconciled(store, context.periodId);

    await saveDate("2026-01-01");

    expect((await getPeriod()).status).toBe("reconciled");
  });

  test.each(["2025-12-31", "2027-01-01"])("refuses %s, outside the period", async (date) => {
    await expect(saveDate(date)).rejects.toThrow("Choose a date in this period");
  });

  test("refuses every write in a closed period", async () => {
    await closePeriod(store, context.periodId);

    await expect(addRecord(context)).rejects.toThrow(PeriodClosedError);
    await expect(saveDate("2026-01-01")).rejects.toThrow(PeriodClosedError);
    await expect(deleteRecord(store, input.id)).rejects.toThrow(PeriodClosedError);
  });
});
