/** A status change keeps `periods.revision`, so closing a period does not outdate its PDF. */
import { eq } from "drizzle-orm";

import { incrementRecordsRevision } from "@/features/preferences/repositories/settings-repository";
import { periods } from "@/lib/db/schema";
import { PeriodNotBalancedError } from "@/lib/errors";
import { type Store, getTimestamp } from "@/services/store";

import { selectPeriod, selectWritablePeriod } from "./period-guards";
import { selectPeriodSummary } from "./period-summary-repository";

export function markPeriodReconciled(store: Store, periodId: string): Promise<void> {
  return store.database.write(async (session) => {
    const period = await selectWritablePeriod(session, periodId);
    if (period.status === "reconciled") return;
    const { differenceCents } = await selectPeriodSummary(session, period);
    if (differenceCents !== 0) throw new PeriodNotBalancedError(periodId);

    await session.update(periods).set({ status: "reconciled" }).where(eq(periods.id, periodId));
    await incrementRecordsRevision(session);
  });
}

export function closePeriod(store: Store, periodId: string): Promise<void> {
  return store.database.write(async (session) => {
    await selectWritablePeriod(session, periodId);
    await session
      .update(periods)
      .set({ status: "closed", closedAt: getTimestamp(store) })
      .where(eq(periods.id, periodId));
    await incrementRecordsRevision(session);
  });
}

export function reopenPeriod(store: Store, periodId: string): Promise<void> {
  return store.database.write(async (session) => {
    const period = await selectPeriod(session, periodId);
    if (period.status !== "closed") return;
    await session
      .update(periods)
      .set({ status: "open", closedAt: null })
      .where(eq(periods.id, periodId));
    await incrementRecordsRevision(session);
  });
}
