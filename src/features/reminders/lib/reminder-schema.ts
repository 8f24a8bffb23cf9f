import { z } from "zod";

import type { ReminderSetting } from "./reminder-status";

const DAYS_MESSAGE = "Enter a number of days from 1 to 60";

export const reminderSchema = z.object({
  daysBefore: z
    .string()
    .trim()
    .regex(/^\d{1,3}$/, DAYS_MESSAGE)
    .transform(Number)
    .pipe(z.number().min(1, DAYS_MESSAGE).max(60, DAYS_MESSAGE)),
  time: z.iso.time({ precision: -1, error: "Choose a time of day" }),
});

export type ReminderFormValues = z.input<typeof reminderSchema>;

/** Without a reminder, suggests two weeks before the due date, in the morning. */
export function toReminderFormValues(setting: ReminderSetting): ReminderFormValues {
  return {
    daysBefore: String(setting.reminderDaysBefore ?? 14),
    time: setting.reminderTime ?? "09:00",
  };
}
