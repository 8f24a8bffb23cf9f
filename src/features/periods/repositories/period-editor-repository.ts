import { desc } from "drizzle-orm";

import type { CalendarDate } from "@/lib/dates";
import { type Period, periods } from "@/lib/db/schema";
import type { Store } from "@/services/store";

import { type PeriodFormValues, toPeriodFormValues } from "../lib/period-schema";
import { suggestNextPeriod } from "../lib/period-suggestions";
import { selectPeriod } from "./period-guards";
import { selectOtherPeriods, selectRecordDates } from "./period-repository";
import { selectPeriodSummary, selectPreviousPeriodSummary } from "./period-summary-repository";

export interface PeriodEditorState {
  /** Null for a new period. */
  period: Period | null;
  values: PeriodFormValues;
  otherPeriods: Period[];
  recordDates: CalendarDate[];
  /** Undefined for the first period. */
  previousEndingBalanceCents: number | undefined;
}

export function getPeriodEditorState(store: Store, periodId: string): Promise<PeriodEditorState> {
  return store.database.read(async (session) => {
    const period = await selectPeriod(session, periodId);
    return {
      period,
      values: toPeriodFormValues(period),
      otherPeriods: await selectOtherPeriods(session, periodId),
      recordDates: await selectRecordDates(session, periodId),
      previousEndingBalanceCents: (await selectPreviousPeriodSummary(session, period))
        ?.endingBalanceCents,
    };
  });
}

/** The editor's state for the period that follows the latest one. */
export function getNextPeriodEditorState(store: Store): Promise<PeriodEditorState> {
  return store.database.read(async (session) => {
    const otherPeriods = await session.select().from(periods).orderBy(desc(periods.startDate));
    const [latestPeriod] = otherPeriods;
    if (!latestPeriod) throw new Error("getNextPeriodEditorState requires a row in periods.");
    const { endingBalanceCents } = await selectPeriodSummary(session, latestPeriod);
    const values = suggestNextPeriod(latestPeriod.endDate, endingBalanceCents);
    return {
      period: null,
      values,
      otherPeriods,
      recordDates: [],
      previousEndingBalanceCents: endingBalanceCents,
    };
  });
}
