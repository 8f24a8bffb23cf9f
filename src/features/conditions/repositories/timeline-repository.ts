import { and, desc, eq } from "drizzle-orm";

import { PAGE_SIZE, type Page, type PageCursor, isAfterCursor, toPage } from "@/lib/db/pagination";
import { CONDITION_AREAS, type ConditionEntry, conditionEntries } from "@/lib/db/schema";
import type { Store } from "@/services/store";

/**
 * One page of a period's entries, by area in the order of CONDITION_AREAS and then newest first.
 * A null `area` selects all areas.
 */
export function getTimelinePage(
  store: Store,
  { periodId, area }: { periodId: string; area: ConditionEntry["area"] | null },
  cursor: PageCursor,
): Promise<Page<ConditionEntry>> {
  const areas = area ? [area] : CONDITION_AREAS;
  const firstAreaIndex = cursor ? areas.findIndex((name) => name === cursor[0]) : 0;

  return store.database.read(async (session) => {
    const rows: ConditionEntry[] = [];
    // The index sorts areas alphabetically, so each area is read with its own query.
    for (const [index, currentArea] of areas.slice(firstAreaIndex).entries()) {
      const areaCursor = cursor && index === 0 ? cursor.slice(1) : null;
      const areaRows = await session
        .select()
        .from(conditionEntries)
        .where(
          and(
            eq(conditionEntries.periodId, periodId),
            eq(conditionEntries.area, currentArea),
            isAfterCursor([conditionEntries.date, conditionEntries.sequence], areaCursor),
          ),
        )
        .orderBy(desc(conditionEntries.date), desc(conditionEntries.sequence))
        .limit(PAGE_SIZE - rows.length);
      rows.push(...areaRows);
      if (rows.length === PAGE_SIZE) break;
    }
    return toPage(rows, (row) => [row.area, row.date, row.sequence]);
  });
}
