import { eq } from "drizzle-orm";

import { incrementRecordsRevision } from "@/features/preferences/repositories/settings-repository";
import { type ReminderFormValues, reminderSchema } from "@/features/reminders/lib/reminder-schema";
import {
  type ReminderSetting,
  type ReminderStatus,
  getReminderStatus,
} from "@/features/reminders/lib/reminder-status";
import { syncReminders } from "@/features/reminders/repositories/sync-reminders";
import { type Period, periods } from "@/lib/db/schema";
import { hasChangedFields } from "@/lib/objects";
import type { Store } from "@/services/store";

import { selectWritablePeriod } from "./period-guards";

function writeReminder(
  store: Store,
  periodId: string,
  fields: Omit<ReminderSetting, "dueDate">,
): Promise<Period> {
  return store.database.write(async (session) => {
    const period = await selectWritablePeriod(session, periodId);
    if (hasChangedFields(period, fields)) {
      await session.update(periods).set(fields).where(eq(periods.id, periodId));
      // The worksheet omits the reminder, so the period's PDF stays current.
      await incrementRecordsRevision(session);
    }
    return { ...period, ...fields };
  });
}

/** The setting is kept even when permission is denied or its time has passed. */
export async function saveReminder(
  store: Store,
  periodId: string,
  values: ReminderFormValues,
): Promise<ReminderStatus> {
  const { daysBefore, time } = reminderSchema.parse(values);
  const period = await writeReminder(store, periodId, {
    reminderDaysBefore: daysBefore,
    reminderTime: time,
  });
  const permission = await store.reminders.requestPermission();
  await syncReminders(store);
  return getReminderStatus(period, permission, store.clock.now());
}

export async function deleteReminder(store: Store, periodId: string): Promise<void> {
  await writeReminder(store, periodId, { reminderDaysBefore: null, reminderTime: null });
  await syncReminders(store);
}
