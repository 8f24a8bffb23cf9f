import { count, eq } from "drizzle-orm";

import { selectPeriodTransactions } from "@/features/transactions/repositories/ledger-repository";
import type { CalendarDate } from "@/lib/dates";
import type { Session } from "@/lib/db/database";
import { conditionEntries, decisions, photos, transactions, visits } from "@/lib/db/schema";
import type { Store } from "@/services/store";

import { type FilingCheck, listFailedChecks } from "../lib/filing-checks";
import { selectWorksheetContext } from "./worksheet-repository";

export interface SectionCounts {
  visitCount: number;
  decisionCount: number;
  conditionCount: number;
  visitPhotoCount: number;
  voucherPhotoCount: number;
}

async function selectPhotoCount(
  session: Session,
  owners: typeof visits | typeof transactions,
  periodId: string,
): Promise<number> {
  const row = await session
    .select({ count: count() })
    .from(photos)
    .innerJoin(owners, eq(owners.id, photos.ownerId))
    .where(eq(owners.periodId, periodId))
    .get();
  return row?.count ?? 0;
}

export function getSectionCounts(store: Store, periodId: string): Promise<SectionCounts> {
  return store.database.read(async (session) => ({
    visitCount: await session.$count(visits, eq(visits.periodId, periodId)),
    decisionCount: await session.$count(decisions, eq(decisions.periodId, periodId)),
    conditionCount: await session.$count(conditionEntries, eq(conditionEntries.periodId, periodId)),
    visitPhotoCount: await selectPhotoCount(session, visits, periodId),
    voucherPhotoCount: await selectPhotoCount(session, transactions, periodId),
  }));
}

export function getFailedChecks(
  store: Store,
  periodId: string,
  today: CalendarDate,
): Promise<FilingCheck[]> {
  return store.database.read(async (session) => {
    const visitRows = await session
      .selectDistinct({ date: visits.date })
      .from(visits)
      .where(eq(visits.periodId, periodId));
    return listFailedChecks({
      ...(await selectWorksheetContext(session, periodId)),
      today,
      transactions: await selectPeriodTransactions(session, periodId),
      visitDates: visitRows.map(({ date }) => date),
    });
  });
}
