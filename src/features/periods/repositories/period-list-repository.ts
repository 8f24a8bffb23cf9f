import { periods } from "@/lib/db/schema";
import type { Store } from "@/services/store";

import { hasRecords } from "./period-repository";
import { type PeriodSummary, selectPeriodSummary } from "./period-summary-repository";

export interface PeriodListEntry extends PeriodSummary {
  /** Null for the first period. */
  previousEndingBalanceCents: number | null;
  isEmpty: boolean;
}

/** Latest first. */
export function listPeriods(store: Store): Promise<PeriodListEntry[]> {
  return store.database.read(async (session) => {
    const entries: PeriodListEntry[] = [];
    for (const period of await session.select().from(periods).orderBy(periods.startDate)) {
      entries.unshift({
        ...(await selectPeriodSummary(session, period)),
        previousEndingBalanceCents: entries[0]?.endingBalanceCents ?? null,
        isEmpty: !(await hasRecords(session, period.id)),
      });
    }
    return entries;
  });
}
