import { addCalendarDays, formatDateTime, toLocalDate } from "@/lib/dates";
import type { Period } from "@/lib/db/schema";
import type { PermissionState } from "@/services/reminders";

export type ReminderSetting = Pick<Period, "dueDate" | "reminderDaysBefore" | "reminderTime">;

export type ReminderStatus =
  { kind: "unset" } | { kind: "past" | "notPermitted" | "scheduled"; fireAt: Date };

/** The instant in the current time zone, or null without a reminder. */
export function computeFireAt(setting: ReminderSetting): Date | null {
  const { dueDate, reminderDaysBefore, reminderTime } = setting;
  if (reminderDaysBefore === null || reminderTime === null) return null;
  return toLocalDate(addCalendarDays(dueDate, -reminderDaysBefore), reminderTime);
}

export function getReminderStatus(
  setting: ReminderSetting,
  permission: PermissionState,
  now: Date,
): ReminderStatus {
  const fireAt = computeFireAt(setting);
  if (!fireAt) return { kind: "unset" };
  if (fireAt <= now) return { kind: "past", fireAt };
  return { kind: permission === "granted" ? "scheduled" : "notPermitted", fireAt };
}

/** "Feb 22, 2027 at 9:00 AM" */
export function formatFireAt(fireAt: Date): string {
  return formatDateTime(fireAt);
}
