import { and, eq, sql } from "drizzle-orm";

import { incrementRecordsRevision } from "@/features/preferences/repositories/settings-repository";
import type { Session } from "@/lib/db/database";
import { type Period, periods } from "@/lib/db/schema";
import { PeriodClosedError, RecordNotFoundError } from "@/lib/errors";

export async function selectPeriod(session: Session, periodId: string): Promise<Period> {
  const period = await session.select().from(periods).where(eq(periods.id, periodId)).get();
  if (!period) throw new RecordNotFoundError("periods", periodId);
  return period;
}

/** The first step of every write to a period or its records. */
export async function selectWritablePeriod(session: Session, periodId: string): Promise<Period> {
  const period = await selectPeriod(session, periodId);
  if (period.status === "closed") throw new PeriodClosedError(periodId);
  return period;
}

/** The last step of a write to printed content. It outdates the period's PDF and the backup. */
export async function markPeriodChanged(session: Session, periodId: string): Promise<void> {
  await session
    .update(periods)
    .set({ revision: sql`${periods.revision} + 1` })
    .where(eq(periods.id, periodId));
  await incrementRecordsRevision(session);
}

/** Replaces markPeriodChanged for a write to a transaction or a balance. */
export async function markAccountingChanged(session: Session, periodId: string): Promise<void> {
  await session
    .update(periods)
    .set({ status: "open" })
    .where(and(eq(periods.id, periodId), eq(periods.status, "reconciled")));
  await markPeriodChanged(session, periodId);
}
