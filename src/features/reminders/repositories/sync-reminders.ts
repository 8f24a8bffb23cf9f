import { eq } from "drizzle-orm";

import { periods } from "@/lib/db/schema";
import { createTaskQueue } from "@/lib/task-queue";
import type { Store } from "@/services/store";

import { type ReminderSetting, computeFireAt } from "../lib/reminder-status";

/** Overlapping runs would each schedule a notification for the same period. */
const enqueueSync = createTaskQueue();

/** The columns that determine which notifications are scheduled. */
export function listReminderSettings(store: Store) {
  const { id, status, dueDate, reminderDaysBefore, reminderTime } = periods;
  return store.database.read((session) =>
    session.select({ id, status, dueDate, reminderDaysBefore, reminderTime }).from(periods),
  );
}

async function scheduleReminder(store: Store, periodId: string, setting: ReminderSetting) {
  const fireAt = computeFireAt(setting);
  return fireAt ? store.reminders.schedule(periodId, fireAt) : null;
}

/**
 * Makes the scheduled notifications match the periods table. It replaces every notification,
 * because a date trigger follows no time zone change and Android drops it on a forced stop.
 */
export function syncReminders(store: Store): Promise<void> {
  return enqueueSync(async () => {
    const settings = await listReminderSettings(store);
    const outdatedIds = await store.reminders.listScheduledIds();

    // Scheduling precedes cancelling, so that a failure leaves the earlier notifications in place.
    const notificationIds = new Map<string, string | null>();
    for (const setting of settings) {
      const isClosed = setting.status === "closed";
      notificationIds.set(
        setting.id,
        isClosed ? null : await scheduleReminder(store, setting.id, setting),
      );
    }
    for (const id of outdatedIds) await store.reminders.cancel(id);

    await store.database.write(async (session) => {
      for (const [periodId, reminderNotificationId] of notificationIds) {
        await session
          .update(periods)
          .set({ reminderNotificationId })
          .where(eq(periods.id, periodId));
      }
    });
  });
}
