import { toLocalDate } from "@/lib/dates";

import { getBackupSuggestion } from "./backup-suggestion";

const toTimestamp = (date) => toLocalDate(date).toISOString();

const HISTORY = {
  recordsRevision: 5,
  lastBackupRevision: 4,
  lastBackupAt: toTimestamp("2026-06-01"),
  backupNoticeDismissedAt: null,
  wardCreatedAt: toTimestamp("2026-01-01"),
  latestClosedAt: null,
  hasRecords: true,
};
const NO_BACKUP = { lastBackupAt: null, lastBackupRevision: null };
const DISMISSED = { backupNoticeDismissedAt: toTimestamp("2026-07-01") };
const CLOSED = { latestClosedAt: toTimestamp("2026-06-02") };

test.each([
  ["29 days after a backup", {}, "2026-06-30", null],
  ["30 days after a backup", {}, "2026-07-01", "outdatedBackup"],
  ["without changes", { lastBackupRevision: 5 }, "2027-01-01", null],
  ["29 days after setup", NO_BACKUP, "2026-01-30", null],
  ["30 days after setup", NO_BACKUP, "2026-01-31", "noBackup"],
  ["without records", { ...NO_BACKUP, hasRecords: false }, "2026-01-31", null],
  ["29 days after a dismissal", DISMISSED, "2026-07-30", null],
  ["30 days after a dismissal", DISMISSED, "2026-07-31", "outdatedBackup"],
  ["after a close", CLOSED, "2026-06-02", "periodClosed"],
  ["after a close and a dismissal", { ...CLOSED, ...DISMISSED }, "2026-07-02", null],
  ["after a close and a backup", { latestClosedAt: toTimestamp("2026-05-31") }, "2026-06-02", null],
])("getBackupSuggestion %s", (_, changes, today, expected) => {
  expect(getBackupSuggestion({ ...HISTORY, ...changes }, today)).toBe(expected);
});
