import { router } from "expo-router";

import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import { useStoreMutation, useStoreQuery } from "@/services/store-queries";
import { useToday } from "@/services/use-today";

import { type BackupSuggestion, getBackupSuggestion } from "../lib/backup-suggestion";
import {
  dismissBackupSuggestion,
  getBackupHistory,
} from "../repositories/backup-history-repository";

const MESSAGES: Record<BackupSuggestion, string> = {
  periodClosed: "You’ve closed a period. This is a good time to make a backup.",
  noBackup: "This phone has the only copy of your records. A backup protects them if it’s lost.",
  outdatedBackup: "Your last backup is a month old or more, and your records have changed since.",
};

/** Suggests a backup on Home. */
export function BackupNotice() {
  const today = useToday();
  const { data: history } = useStoreQuery(["backup-history"], getBackupHistory);
  const dismissal = useStoreMutation(dismissBackupSuggestion);
  const suggestion = history && getBackupSuggestion(history, today);
  if (!suggestion) return null;

  return (
    <>
      <Notice
        icon="archive"
        message={MESSAGES[suggestion]}
        actions={[
          { label: "Back up now", onPress: () => router.navigate("/settings/backup") },
          { label: "Remind me later", onPress: () => void dismissal.run() },
        ]}
      />
      <ErrorNotice error={dismissal.error} />
    </>
  );
}
