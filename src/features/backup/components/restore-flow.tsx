import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { useServices } from "@/services/services-context";
import type { Store } from "@/services/store";

import { useRestore } from "../hooks/use-restore";
import { getRestoreErrorMessage } from "../lib/backup-errors";
import { formatTimestamp } from "../lib/backup-text";
import type { StagedRestore } from "../repositories/restore-repository";
import { Introduction } from "./introduction";
import { ProgressCard } from "./progress-card";
import { RestorePreview } from "./restore-preview";

const UNREADABLE_RECORDS_MESSAGE =
  "The records that couldn’t be opened stay on this phone, set aside. Your settings couldn’t be read either, so check App lock in Settings afterwards.";

interface RestoreFlowProps {
  /** Null when the database cannot be opened. */
  currentStore: Store | null;
  /** The ward whose records a restore replaces, if there is one. */
  currentWardName?: string;
  /** For use outside a navigator, where no header has a back button. */
  onBack?: () => void;
}

export function RestoreFlow({ currentStore, currentWardName, onBack }: RestoreFlowProps) {
  const { dialogs } = useServices();
  const { state, progress, chooseFile, commit } = useRestore(currentStore);
  const isCommitting = state.status === "committing";
  const backButton = onBack && (
    <Button label="Go back" variant="plain" isDisabled={isCommitting} onPress={onBack} />
  );

  async function confirmAndCommit(staged: StagedRestore) {
    const isConfirmed =
      currentWardName === undefined ||
      (await dialogs.confirm({
        title: "Replace the records on this phone?",
        message: `Anything that isn’t in the backup of ${formatTimestamp(staged.createdAt)} will be deleted. This can’t be undone.`,
        confirmLabel: "Replace records",
        isDestructive: true,
      }));
    if (isConfirmed) commit(staged);
  }

  if ("staged" in state) {
    return (
      <Screen
        hasHeader={!onBack}
        footer={
          <>
            <Button
              label="Restore this backup"
              isBusy={isCommitting}
              onPress={() => void confirmAndCommit(state.staged)}
            />
            {backButton ?? (
              <Button
                label="Choose another file"
                variant="plain"
                isDisabled={isCommitting}
                onPress={chooseFile}
              />
            )}
          </>
        }
      >
        {currentWardName !== undefined && (
          <Notice
            tone="warning"
            message={`Restoring replaces all the records for ${currentWardName} that are on this phone now.`}
          />
        )}
        {!currentStore && <Notice message={UNREADABLE_RECORDS_MESSAGE} />}
        <RestorePreview staged={state.staged} />
      </Screen>
    );
  }

  return (
    <Screen
      hasHeader={!onBack}
      footer={
        <>
          {state.status === "failed" && (
            <Notice
              tone="error"
              message={`${getRestoreErrorMessage(state.error)} Nothing on this phone was changed.`}
            />
          )}
          {state.status === "checking" ? (
            <ProgressCard title="Checking the backup" fraction={progress} />
          ) : (
            <Button
              label="Choose backup file"
              icon="folder-open-outline"
              isBusy={state.status === "picking"}
              onPress={chooseFile}
            />
          )}
          {backButton}
        </>
      }
    >
      <Introduction
        title="Bring your records back"
        message="Use a backup made in Wardbook, on this phone or another one."
      />
      <Card>
        <ListRow
          leading={<IconTile name="document-outline" />}
          title="Choose the file"
          detail="Its name starts with “Wardbook-backup”. Don’t unzip it."
        />
        <ListRow
          leading={<IconTile name="eye-outline" />}
          title="See what it holds"
          detail="Wardbook checks every record and photo first."
        />
        <ListRow
          leading={<IconTile name="checkmark-circle-outline" />}
          title="Confirm"
          detail="Nothing on this phone changes until you do."
          hasDivider={false}
        />
      </Card>
    </Screen>
  );
}
