import { type CalendarDate, countDaysBetween, toCalendarDate } from "@/lib/dates";
import type { Settings } from "@/lib/db/schema";

const SUGGESTION_INTERVAL_DAYS = 30;

export type BackupSuggestion = "periodClosed" | "noBackup" | "outdatedBackup";

export interface BackupHistory extends Pick<
  Settings,
  "recordsRevision" | "lastBackupRevision" | "lastBackupAt" | "backupNoticeDismissedAt"
> {
  wardCreatedAt: string;
  latestClosedAt: string | null;
  /** True when any period has a visit, decision, condition entry or transaction. */
  hasRecords: boolean;
}

export function hasChangesSinceBackup(
  settings: Pick<Settings, "recordsRevision" | "lastBackupRevision">,
): boolean {
  return settings.recordsRevision !== settings.lastBackupRevision;
}

/** A dismissal suppresses the suggestion as a backup does: for 30 days, or until the next close. */
export function getBackupSuggestion(
  history: BackupHistory,
  today: CalendarDate,
): BackupSuggestion | null {
  if (!history.hasRecords || !hasChangesSinceBackup(history)) return null;
  const { lastBackupAt, backupNoticeDismissedAt, latestClosedAt, wardCreatedAt } = history;
  const lastResponseAt = [lastBackupAt, backupNoticeDismissedAt]
    .filter((timestamp) => timestamp !== null)
    .sort()
    .at(-1);

  if (latestClosedAt !== null && latestClosedAt > (lastResponseAt ?? "")) return "periodClosed";
  const startDate = toCalendarDate(new Date(lastResponseAt ?? wardCreatedAt));
  if (countDaysBetween(startDate, today) < SUGGESTION_INTERVAL_DAYS) return null;
  return lastBackupAt === null ? "noBackup" : "outdatedBackup";
}
