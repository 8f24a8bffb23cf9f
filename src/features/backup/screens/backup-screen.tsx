import { Stack, router } from "expo-router";

import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/error-notice";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";

import { Introduction } from "../components/introduction";
import { LastBackupRow } from "../components/last-backup-row";
import { ProgressCard } from "../components/progress-card";
import { useBackup } from "../hooks/use-backup";
import { getBackupErrorMessage } from "../lib/backup-errors";
import { formatByteCount, formatMissingPhotos } from "../lib/backup-text";

function BackupActions({
  backup,
  progress,
  creation,
  sharing,
  createAndShare,
}: ReturnType<typeof useBackup>) {
  if (backup) {
    return (
      <>
        {sharing.error ? (
          <ErrorNotice error={sharing.error} />
        ) : (
          <Notice
            isAnnounced
            message={`The backup file is ready (${formatByteCount(backup.byteCount)}). Wardbook can’t see where it goes, so check that it arrived.`}
          />
        )}
        <Button
          label="Share backup file"
          icon="share-outline"
          isBusy={sharing.isPending}
          onPress={() => void sharing.run(backup)}
        />
      </>
    );
  }
  if (creation.isPending) return <ProgressCard title="Creating the backup" fraction={progress} />;
  return (
    <>
      {creation.error && <Notice tone="error" message={getBackupErrorMessage(creation.error)} />}
      <Button label="Create backup" icon="archive-outline" onPress={() => void createAndShare()} />
    </>
  );
}

export function BackupScreen() {
  const backupState = useBackup();
  const missingPhotoCount = backupState.backup?.missingPhotoCount ?? 0;

  return (
    <Screen footer={<BackupActions {...backupState} />}>
      <Stack.Screen options={{ title: "Back up" }} />
      {missingPhotoCount > 0 && (
        <Notice isAnnounced tone="warning" message={formatMissingPhotos(missingPhotoCount)} />
      )}
      <Introduction
        title="Keep a copy off this phone"
        message="Your phone’s cloud backup leaves Wardbook out. A lost phone means lost records, unless you have made a backup."
      />
      <Card>
        <LastBackupRow />
      </Card>
      <Card>
        <ListRow
          leading={<IconTile name="share-outline" />}
          title="One file, with every record and photo"
          detail="Send it to a computer or your cloud drive."
        />
        <ListRow
          leading={<IconTile name="lock-open-outline" />}
          title="It has no password"
          detail="Anyone who has the file can read it, so choose somewhere private."
          hasDivider={false}
        />
      </Card>
      <Button
        label="Restore from a backup"
        icon="refresh-outline"
        variant="plain"
        isDisabled={backupState.creation.isPending}
        onPress={() => router.navigate("/restore")}
      />
    </Screen>
  );
}
