import { and, between, count, desc, eq, getTableColumns, isNotNull, max, sql } from "drizzle-orm";

import { type CalendarMonth, toCalendarMonth } from "@/lib/dates";
import type { Session } from "@/lib/db/database";
import { PAGE_SIZE, type Page, type PageCursor, isAfterCursor, toPage } from "@/lib/db/pagination";
import { type Visit, photos, visits } from "@/lib/db/schema";
import type { Store } from "@/services/store";

export interface VisitRow extends Visit {
  photoCount: number;
  /** The period's visits in this visit's month, including those on other pages. */
  monthVisitCount: number;
}

/** Counts every visit in the months that `pageRows`, sorted newest first, span. */
async function selectMonthCounts(
  session: Session,
  pageRows: Visit[],
): Promise<Map<CalendarMonth, number>> {
  const [newest] = pageRows;
  const oldest = pageRows.at(-1);
  if (!newest || !oldest) return new Map();

  const month = sql<CalendarMonth>`substr(${visits.date}, 1, 7)`;
  const rows = await session
    .select({ month, visitCount: count() })
    .from(visits)
    .where(
      and(
        eq(visits.periodId, newest.periodId),
        between(
          visits.date,
          `${toCalendarMonth(oldest.date)}-01`,
          `${toCalendarMonth(newest.date)}-31`,
        ),
      ),
    )
    .groupBy(month);
  return new Map(rows.map((row) => [row.month, row.visitCount]));
}

/** One page of a period's visits, newest first. */
export function getVisitPage(
  store: Store,
  periodId: string,
  cursor: PageCursor,
): Promise<Page<VisitRow>> {
  return store.database.read(async (session) => {
    const rows = await session
      .select({
        ...getTableColumns(visits),
        photoCount: session.$count(photos, eq(photos.ownerId, visits.id)),
      })
      .from(visits)
      .where(
        and(
          eq(visits.periodId, periodId),
          isAfterCursor([visits.date, visits.time, visits.sequence], cursor),
        ),
      )
      .orderBy(desc(visits.date), desc(visits.time), desc(visits.sequence))
      .limit(PAGE_SIZE);
    const monthCounts = await selectMonthCounts(session, rows);
    return toPage(
      rows.map((row) => ({
        ...row,
        monthVisitCount: monthCounts.get(toCalendarMonth(row.date)) ?? 0,
      })),
      (row) => [row.date, row.time, row.sequence],
    );
  });
}

/** The locations of all periods, most recently visited first. */
export async function listLocations(store: Store): Promise<string[]> {
  const rows = await store.database.read((session) =>
    session
      .select({ location: sql<string>`${visits.location}` })
      .from(visits)
      .where(isNotNull(visits.location))
      .groupBy(visits.location)
      .orderBy(desc(max(visits.date))),
  );
  return rows.map((row) => row.location);
}
