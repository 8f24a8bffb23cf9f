import { eq, sum } from "drizzle-orm";

import { selectPeriod } from "@/features/periods/repositories/period-guards";
import {
  type PeriodSummary,
  selectPeriodSummary,
  selectPreviousPeriodSummary,
} from "@/features/periods/repositories/period-summary-repository";
import { selectSettings } from "@/features/preferences/repositories/settings-repository";
import { selectStatementBreakdown } from "@/features/reconciliation/repositories/statement-repository";
import { selectPeriodTransactions } from "@/features/transactions/repositories/ledger-repository";
import { selectWard } from "@/features/ward/repositories/ward-repository";
import { toCalendarDate } from "@/lib/dates";
import type { Session } from "@/lib/db/database";
import { conditionEntries, decisions, photos, transactions, visits } from "@/lib/db/schema";
import type { Store } from "@/services/store";

import type { OwnedPhoto } from "../lib/appendices";
import { buildSchedules } from "../lib/schedules";
import {
  type CareRecords,
  type PreviousPeriod,
  type Worksheet,
  type WorksheetSections,
  isReconciled,
} from "../lib/worksheet";

interface WorksheetSource {
  worksheet: Worksheet;
  photos: OwnedPhoto[];
  sourceKey: string;
}

/** The period's context. `sourceKey` changes with anything that the worksheet prints. */
export async function selectWorksheetContext(session: Session, periodId: string) {
  const ward = await selectWard(session);
  if (!ward) throw new Error("The worksheet requires a row in wards.");
  const { currency } = await selectSettings(session);
  const summary = await selectPeriodSummary(session, await selectPeriod(session, periodId));
  const previousSummary = await selectPreviousPeriodSummary(session, summary.period);
  const sourceKey = JSON.stringify([
    summary.period.revision,
    isReconciled(summary),
    previousSummary?.period.id,
    previousSummary?.period.revision,
    ward,
    currency,
  ]);
  return { ward, currency, summary, previousSummary, sourceKey };
}

async function selectCareRecords(session: Session, periodId: string): Promise<CareRecords> {
  return {
    visits: await session
      .select()
      .from(visits)
      .where(eq(visits.periodId, periodId))
      .orderBy(visits.date, visits.time, visits.sequence),
    decisions: await session
      .select()
      .from(decisions)
      .where(eq(decisions.periodId, periodId))
      .orderBy(decisions.date, decisions.sequence),
    conditionEntries: await session
      .select()
      .from(conditionEntries)
      .where(eq(conditionEntries.periodId, periodId))
      .orderBy(conditionEntries.date, conditionEntries.sequence),
  };
}

async function selectPreviousPeriod(
  session: Session,
  summary: PeriodSummary,
): Promise<PreviousPeriod> {
  const { type, category } = transactions;
  const categoryAmounts = await session
    .select({ type, category, amountCents: sum(transactions.amountCents).mapWith(Number) })
    .from(transactions)
    .where(eq(transactions.periodId, summary.period.id))
    .groupBy(type, category)
    .orderBy(category);
  return { summary, categoryAmounts };
}

function selectOwnedPhotos(
  session: Session,
  owners: typeof visits | typeof transactions,
  periodId: string,
): Promise<OwnedPhoto[]> {
  return session
    .select({ ownerId: photos.ownerId, fileName: photos.fileName })
    .from(photos)
    .innerJoin(owners, eq(owners.id, photos.ownerId))
    .where(eq(owners.periodId, periodId))
    .orderBy(photos.position);
}

/** Reads in one queued task, so no write can fall between the schedules and their totals. */
export function getWorksheetSource(
  store: Store,
  periodId: string,
  sections: WorksheetSections,
): Promise<WorksheetSource> {
  return store.database.read(async (session) => {
    const { previousSummary, sourceKey, ...context } = await selectWorksheetContext(
      session,
      periodId,
    );
    return {
      sourceKey,
      worksheet: {
        ...context,
        preparedDate: toCalendarDate(store.clock.now()),
        breakdown: await selectStatementBreakdown(session, periodId),
        schedules: buildSchedules(await selectPeriodTransactions(session, periodId)),
        care: await selectCareRecords(session, periodId),
        previous: previousSummary && (await selectPreviousPeriod(session, previousSummary)),
      },
      photos: [
        ...(sections.visitPhotos ? await selectOwnedPhotos(session, visits, periodId) : []),
        ...(sections.voucherPhotos ? await selectOwnedPhotos(session, transactions, periodId) : []),
      ],
    };
  });
}
