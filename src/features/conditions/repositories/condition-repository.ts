import { eq } from "drizzle-orm";

import {
  markPeriodChanged,
  selectWritablePeriod,
} from "@/features/periods/repositories/period-guards";
import type { RecordInput, StoredRecord } from "@/features/records/lib/record-types";
import type { Session } from "@/lib/db/database";
import { type ConditionEntry, conditionEntries } from "@/lib/db/schema";
import { hasChangedFields } from "@/lib/objects";
import { type Store, getTimestamp } from "@/services/store";

import {
  type ConditionFormValues,
  createConditionSchema,
  toConditionFormValues,
} from "../lib/condition-schema";

function selectEntry(session: Session, id: string): Promise<ConditionEntry | undefined> {
  return session.select().from(conditionEntries).where(eq(conditionEntries.id, id)).get();
}

export async function getConditionEntry(
  store: Store,
  id: string,
): Promise<StoredRecord<ConditionFormValues> | null> {
  const entry = await store.database.read((session) => selectEntry(session, id));
  return entry ? { periodId: entry.periodId, values: toConditionFormValues(entry) } : null;
}

export function saveConditionEntry(
  store: Store,
  { id, periodId, values }: RecordInput<ConditionFormValues>,
): Promise<void> {
  return store.database.write(async (session) => {
    const existing = await selectEntry(session, id);
    const period = await selectWritablePeriod(session, existing?.periodId ?? periodId);
    const fields = createConditionSchema(period).parse(values);
    if (existing && !hasChangedFields(existing, fields)) return;

    const changes = { ...fields, updatedAt: getTimestamp(store) };
    await session
      .insert(conditionEntries)
      .values({ id, periodId: period.id, ...changes })
      .onConflictDoUpdate({ target: conditionEntries.id, set: changes });
    await markPeriodChanged(session, period.id);
  });
}

export function deleteConditionEntry(store: Store, id: string): Promise<void> {
  return store.database.write(async (session) => {
    const entry = await selectEntry(session, id);
    if (!entry) return;
    await selectWritablePeriod(session, entry.periodId);
    await session.delete(conditionEntries).where(eq(conditionEntries.id, id));
    await markPeriodChanged(session, entry.periodId);
  });
}
