import { subDays } from "date-fns/subDays";
import { lt, lte, sql } from "drizzle-orm";

import { selectSettings } from "@/features/preferences/repositories/settings-repository";
import type { Database, Session } from "@/lib/db/database";
import { analyticsEvents, settings } from "@/lib/db/schema";
import { createTaskQueue } from "@/lib/task-queue";
import type { Analytics, AnalyticsEventName } from "@/services/analytics";
import type { Services } from "@/services/services";
import { type Store, getTimestamp } from "@/services/store";

const RETENTION_DAYS = 7;

async function isCollectionAllowed(session: Session): Promise<boolean> {
  const { analyticsEnabled, disclaimerAcceptedAt } = await selectSettings(session);
  return analyticsEnabled && disclaimerAcceptedAt !== null;
}

/** One total per name bounds the request size and omits the order of the user's actions. */
function selectTotals(session: Session) {
  return session
    .select({
      name: sql<AnalyticsEventName>`${analyticsEvents.name}`,
      count: sql<number>`sum(${analyticsEvents.count})`,
      lastSequence: sql<number>`max(${analyticsEvents.sequence})`,
    })
    .from(analyticsEvents)
    .groupBy(analyticsEvents.name)
    .orderBy(analyticsEvents.name);
}

/** Disabling also empties the queue. */
export function setAnalyticsEnabled(store: Store, isEnabled: boolean): Promise<void> {
  return store.database.write(async (session) => {
    await session.update(settings).set({ analyticsEnabled: isEnabled });
    if (!isEnabled) await session.delete(analyticsEvents);
  });
}

export function createAnalyticsQueue(database: Database, services: Services): Analytics {
  const enqueueFlush = createTaskQueue();

  function insertEvent(name: AnalyticsEventName, count: number): Promise<void> {
    return database.write(async (session) => {
      if (!(await isCollectionAllowed(session))) return;
      await session
        .insert(analyticsEvents)
        .values({ name, count, createdAt: getTimestamp(services) });
    });
  }

  async function sendEvents(): Promise<void> {
    const totals = await database.write(async (session) => {
      const expiry = subDays(services.clock.now(), RETENTION_DAYS).toISOString();
      await session.delete(analyticsEvents).where(lt(analyticsEvents.createdAt, expiry));
      if (!(await isCollectionAllowed(session))) return [];
      return selectTotals(session);
    });
    if (totals.length === 0 || !services.analyticsSender) return;

    await services.analyticsSender.send(totals.map(({ name, count }) => ({ name, count })));
    // Events queued during the request have higher sequence numbers, and stay queued.
    const lastSequence = Math.max(...totals.map((total) => total.lastSequence));
    await database.write((session) =>
      session.delete(analyticsEvents).where(lte(analyticsEvents.sequence, lastSequence)),
    );
  }

  // A failure must never reach the user. Unsent events stay queued for the next flush.
  return {
    track: (name, count) => insertEvent(name, count).catch(() => undefined),
    flush: () => enqueueFlush(sendEvents).catch(() => undefined),
  };
}
