import { router } from "expo-router";

import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/error-notice";
import { type InfoRow, InfoRows } from "@/components/ui/info-rows";
import { Notice } from "@/components/ui/notice";

import { useBackup } from "../hooks/use-backup";
import { getBackupErrorMessage } from "../lib/backup-errors";
import { formatByteCount, formatMissingPhotos } from "../lib/backup-text";
import type { Backup } from "../repositories/backup-repository";
import { Introduction } from "./introduction";
import { LastBackupRow } from "./last-backup-row";
import { OutcomeState } from "./outcome-state";
import { ProgressState } from "./progress-state";

const BACKUP_FACTS: InfoRow[] = [
  {
    icon: "share-outline",
    title: "Everything in one file",
    detail: "All your records and photos, to send to a computer or cloud drive.",
  },
  {
    icon: "lock-open-outline",
    title: "It has no password",
    detail: "Anyone who has the file can read it, so choose somewhere private.",
  },
];

function BackupOverview({ hasRestoreLink }: { hasRestoreLink: boolean }) {
  return (
    <>
      <Introduction
        title="Keep a copy off this phone"
        message="Your phone’s cloud backup leaves Wardbook out. A lost phone means lost records, unless you have made a backup."
      />
      <Card>
        <LastBackupRow />
      </Card>
      <Card>
        <InfoRows rows={BACKUP_FACTS} />
      </Card>
      {hasRestoreLink && (
        <Button
          label="Restore from a backup"
          icon="refresh-outline"
          variant="plain"
          onPress={() => router.navigate("/restore")}
        />
      )}
    </>
  );
}

function BackupResult({ backup }: { backup: Backup }) {
  return (
    <>
      <OutcomeState
        icon="archive-outline"
        title="The backup file is ready"
        message={`It’s ${formatByteCount(backup.byteCount)}. Send it somewhere off this phone. Wardbook can’t see where it goes, so check that it arrived.`}
      />
      {backup.missingPhotoCount > 0 && (
        <Notice
          isAnnounced
          tone="warning"
          message={formatMissingPhotos(backup.missingPhotoCount)}
        />
      )}
      <Card>
        <LastBackupRow />
      </Card>
    </>
  );
}

interface BackupFlowProps {
  /** For use outside a stack screen, where no header has a back button. */
  onBack?: () => void;
  hasTabBar?: boolean;
}

export function BackupFlow({ onBack, hasTabBar }: BackupFlowProps) {
  const { backup, progress, creation, sharing, createAndShare } = useBackup();

  const action = backup ? (
    <>
      <ErrorNotice error={sharing.error} />
      <Button
        label="Share backup file"
        icon="share-outline"
        isBusy={sharing.isPending}
        onPress={() => void sharing.run(backup)}
      />
    </>
  ) : (
    <>
      {creation.error && <Notice tone="error" message={getBackupErrorMessage(creation.error)} />}
      <Button
        label="Create backup"
        icon="archive-outline"
        isBusy={creation.isPending}
        onPress={() => void createAndShare()}
      />
    </>
  );

  return (
    <Screen
      hasHeader={!onBack}
      hasTabBar={hasTabBar}
      footer={
        <>
          {action}
          {onBack && <Button label="Go back" variant="plain" onPress={onBack} />}
        </>
      }
    >
      {backup && <BackupResult backup={backup} />}
      {!backup && creation.isPending && (
        <ProgressState title="Creating the backup" fraction={progress} />
      )}
      {!backup && !creation.isPending && <BackupOverview hasRestoreLink={!onBack} />}
    </Screen>
  );
}
