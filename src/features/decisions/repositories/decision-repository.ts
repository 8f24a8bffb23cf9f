import { and, desc, eq } from "drizzle-orm";

import {
  markPeriodChanged,
  selectWritablePeriod,
} from "@/features/periods/repositories/period-guards";
import type { RecordInput, StoredRecord } from "@/features/records/lib/record-types";
import type { Session } from "@/lib/db/database";
import { PAGE_SIZE, type Page, type PageCursor, isAfterCursor, toPage } from "@/lib/db/pagination";
import { type Decision, decisions } from "@/lib/db/schema";
import { hasChangedFields } from "@/lib/objects";
import { type Store, getTimestamp } from "@/services/store";

import {
  type DecisionFormValues,
  createDecisionSchema,
  toDecisionFormValues,
} from "../lib/decision-schema";

function selectDecision(session: Session, id: string): Promise<Decision | undefined> {
  return session.select().from(decisions).where(eq(decisions.id, id)).get();
}

/** One page of a period's decisions, newest first. A null `category` selects all categories. */
export async function getDecisionPage(
  store: Store,
  { periodId, category }: { periodId: string; category: Decision["category"] | null },
  cursor: PageCursor,
): Promise<Page<Decision>> {
  const rows = await store.database.read((session) =>
    session
      .select()
      .from(decisions)
      .where(
        and(
          eq(decisions.periodId, periodId),
          category ? eq(decisions.category, category) : undefined,
          isAfterCursor([decisions.date, decisions.sequence], cursor),
        ),
      )
      .orderBy(desc(decisions.date), desc(decisions.sequence))
      .limit(PAGE_SIZE),
  );
  return toPage(rows, (row) => [row.date, row.sequence]);
}

export async function getDecision(
  store: Store,
  id: string,
): Promise<StoredRecord<DecisionFormValues> | null> {
  const decision = await store.database.read((session) => selectDecision(session, id));
  return decision ? { periodId: decision.periodId, values: toDecisionFormValues(decision) } : null;
}

export function saveDecision(
  store: Store,
  { id, periodId, values }: RecordInput<DecisionFormValues>,
): Promise<void> {
  return store.database.write(async (session) => {
    const existing = await selectDecision(session, id);
    const period = await selectWritablePeriod(session, existing?.periodId ?? periodId);
    const fields = createDecisionSchema(period).parse(values);
    if (existing && !hasChangedFields(existing, fields)) return;

    const changes = { ...fields, updatedAt: getTimestamp(store) };
    await session
      .insert(decisions)
      .values({ id, periodId: period.id, ...changes })
      .onConflictDoUpdate({ target: decisions.id, set: changes });
    await markPeriodChanged(session, period.id);
  });
}

export function deleteDecision(store: Store, id: string): Promise<void> {
  return store.database.write(async (session) => {
    const decision = await selectDecision(session, id);
    if (!decision) return;
    await selectWritablePeriod(session, decision.periodId);
    await session.delete(decisions).where(eq(decisions.id, id));
    await markPeriodChanged(session, decision.periodId);
  });
}
