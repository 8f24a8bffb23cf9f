import { subDays } from "date-fns/subDays";
import { lt, lte } from "drizzle-orm";

import { selectSettings } from "@/features/preferences/repositories/settings-repository";
import type { Database, Session } from "@/lib/db/database";
import { analyticsEvents } from "@/lib/db/schema";
import { createTaskQueue } from "@/lib/task-queue";
import type { Analytics, AnalyticsEventName } from "@/services/analytics";
import type { Services } from "@/services/services";
import { getTimestamp } from "@/services/store";

const RETENTION_DAYS = 7;

async function isCollectionAllowed(session: Session): Promise<boolean> {
  const { analyticsEnabled, disclaimerAcceptedAt } = await selectSettings(session);
  return analyticsEnabled && disclaimerAcceptedAt !== null;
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
    const rows = await database.write(async (session) => {
      const expiry = subDays(services.clock.now(), RETENTION_DAYS).toISOString();
      await session.delete(analyticsEvents).where(lt(analyticsEvents.createdAt, expiry));
      if (!(await isCollectionAllowed(session))) return [];
      return session.select().from(analyticsEvents).orderBy(analyticsEvents.sequence);
    });
    const lastRow = rows.at(-1);
    if (!lastRow || !services.analyticsSender) return;

    await services.analyticsSender.send(
      rows.map(({ name, count }) => ({ name: name as AnalyticsEventName, count })),
    );
    await database.write((session) =>
      session.delete(analyticsEvents).where(lte(analyticsEvents.sequence, lastRow.sequence)),
    );
  }

  // A failure must never reach the user. Unsent events stay queued for the next flush.
  return {
    track: (name, count) => insertEvent(name, count).catch(() => undefined),
    flush: () => enqueueFlush(sendEvents).catch(() => undefined),
  };
}
