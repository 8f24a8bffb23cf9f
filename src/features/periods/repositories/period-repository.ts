import { eq, ne } from "drizzle-orm";
import { unionAll } from "drizzle-orm/sqlite-core";

import { getFormPhotos } from "@/features/drafts/repositories/draft-repository";
import { deleteUnreferencedPhotos } from "@/features/photos/repositories/photo-files";
import { incrementRecordsRevision } from "@/features/preferences/repositories/settings-repository";
import type { CalendarDate } from "@/lib/dates";
import type { Session } from "@/lib/db/database";
import {
  type Period,
  conditionEntries,
  decisions,
  drafts,
  periods,
  reports,
  settings,
  transactions,
  visits,
} from "@/lib/db/schema";
import { PeriodNotEmptyError } from "@/lib/errors";
import { formatAmountInput } from "@/lib/money";
import { hasChangedFields } from "@/lib/objects";
import { getReportsDirectory } from "@/services/record-set";
import type { Store } from "@/services/store";

import {
  type PeriodFormValues,
  createPeriodSchema,
  toPeriodFormValues,
} from "../lib/period-schema";
import {
  markAccountingChanged,
  markPeriodChanged,
  selectPeriod,
  selectWritablePeriod,
} from "./period-guards";
import { selectPreviousPeriodSummary } from "./period-summary-repository";

export type RecordTable =
  typeof visits | typeof decisions | typeof conditionEntries | typeof transactions;

function buildRecordDatesQuery(session: Session, periodId?: string) {
  const selectDates = (table: RecordTable) =>
    session
      .select({ date: table.date })
      .from(table)
      .where(periodId === undefined ? undefined : eq(table.periodId, periodId));
  return unionAll(
    selectDates(visits),
    selectDates(decisions),
    selectDates(conditionEntries),
    selectDates(transactions),
  );
}

/** The date of each record of the period, in ascending order. */
export async function selectRecordDates(
  session: Session,
  periodId: string,
): Promise<CalendarDate[]> {
  const rows = await buildRecordDatesQuery(session, periodId);
  return rows.map(({ date }) => date).sort();
}

/** Without `periodId`, it checks every period. */
export async function hasRecords(session: Session, periodId?: string): Promise<boolean> {
  const rows = await buildRecordDatesQuery(session, periodId).limit(1);
  return rows.length > 0;
}

export function selectOtherPeriods(session: Session, periodId: string): Promise<Period[]> {
  return session.select().from(periods).where(ne(periods.id, periodId));
}

/** Creates a period with the latest period's reminder setting, selects it and returns its id. */
export function createPeriod(store: Store, values: PeriodFormValues): Promise<string> {
  return store.database.write(async (session) => {
    const otherPeriods = await session.select().from(periods).orderBy(periods.startDate);
    const latestPeriod = otherPeriods.at(-1);
    const { beginningBalance, ...dates } = createPeriodSchema(otherPeriods).parse(values);
    const id = store.createId();

    await session.insert(periods).values({
      id,
      ...dates,
      beginningBalanceCents: beginningBalance,
      status: "open",
      reminderDaysBefore: latestPeriod?.reminderDaysBefore,
      reminderTime: latestPeriod?.reminderTime,
    });
    await session.update(settings).set({ selectedPeriodId: id });
    await markPeriodChanged(session, id);
    return id;
  });
}

async function writePeriodValues(session: Session, period: Period, values: PeriodFormValues) {
  const schema = createPeriodSchema(
    await selectOtherPeriods(session, period.id),
    await selectRecordDates(session, period.id),
  );
  const { beginningBalance, ...dates } = schema.parse(values);
  const fields = { ...dates, beginningBalanceCents: beginningBalance };
  if (!hasChangedFields(period, fields)) return;

  await session.update(periods).set(fields).where(eq(periods.id, period.id));
  if (beginningBalance === period.beginningBalanceCents)
    await markPeriodChanged(session, period.id);
  else await markAccountingChanged(session, period.id);
}

export function updatePeriod(
  store: Store,
  periodId: string,
  values: PeriodFormValues,
): Promise<void> {
  return store.database.write(async (session) =>
    writePeriodValues(session, await selectWritablePeriod(session, periodId), values),
  );
}

/** Sets the period's beginning balance to the previous period's ending balance. */
export function carryOverBalance(store: Store, periodId: string): Promise<void> {
  return store.database.write(async (session) => {
    const period = await selectWritablePeriod(session, periodId);
    const previousSummary = await selectPreviousPeriodSummary(session, period);
    if (!previousSummary) return;
    await writePeriodValues(session, period, {
      ...toPeriodFormValues(period),
      beginningBalance: formatAmountInput(previousSummary.endingBalanceCents),
    });
  });
}

/** Deletes a period without records, with its drafts, their photos and its PDF files. */
export async function deletePeriod(store: Store, periodId: string): Promise<void> {
  const { draftRows, reportRows } = await store.database.write(async (session) => {
    await selectWritablePeriod(session, periodId);
    if (await hasRecords(session, periodId)) throw new PeriodNotEmptyError(periodId);

    const rows = {
      draftRows: await session.select().from(drafts).where(eq(drafts.periodId, periodId)),
      reportRows: await session.select().from(reports).where(eq(reports.periodId, periodId)),
    };
    await session.delete(periods).where(eq(periods.id, periodId));
    await incrementRecordsRevision(session);
    return rows;
  });

  await deleteUnreferencedPhotos(
    store,
    draftRows.flatMap(({ formValues }) => getFormPhotos(formValues)),
  );
  const reportsDirectory = getReportsDirectory(store.recordSetDirectory);
  for (const filePath of reportRows.flatMap(({ filePaths }) => filePaths)) {
    // The deletion is committed, so a file that remains must not be reported as a failed write.
    await store.files.remove(`${reportsDirectory}/${filePath}`).catch(() => undefined);
  }
}

export function setSelectedPeriod(store: Store, periodId: string): Promise<void> {
  return store.database.write(async (session) => {
    await selectPeriod(session, periodId);
    await session.update(settings).set({ selectedPeriodId: periodId });
  });
}
