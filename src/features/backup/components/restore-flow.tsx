import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useServices } from "@/services/services-context";
import type { Store } from "@/services/store";

import { useRestore } from "../hooks/use-restore";
import { getRestoreErrorMessage } from "../lib/backup-errors";
import { formatTimestamp } from "../lib/backup-text";
import type { StagedRestore } from "../repositories/restore-repository";
import { Introduction } from "./introduction";
import { OutcomeState } from "./outcome-state";
import { ProgressState } from "./progress-state";
import { RestorePreview } from "./restore-preview";
import { RestoreSteps } from "./restore-steps";

const UNREADABLE_RECORDS_MESSAGE =
  "The records that couldn’t be opened stay on this phone, under “Set-aside records” in Settings. Your settings couldn’t be read either, so check App lock there afterwards.";

function getReplacementWarning(currentWardName: string, staged: StagedRestore): string {
  return currentWardName === staged.wardName
    ? "Restoring replaces all the records that are on this phone now."
    : `This phone has records under another name, ${currentWardName}. Restoring deletes them.`;
}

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

  const footer = (
    <>
      {"staged" in state ? (
        <Button
          label="Restore this backup"
          isBusy={isCommitting}
          onPress={() => void confirmAndCommit(state.staged)}
        />
      ) : (
        <Button
          label="Choose backup file"
          icon="folder-open-outline"
          isBusy={state.status === "picking"}
          isDisabled={state.status === "checking"}
          onPress={chooseFile}
        />
      )}
      {onBack && (
        <Button label="Go back" variant="plain" isDisabled={isCommitting} onPress={onBack} />
      )}
    </>
  );

  return (
    <Screen hasHeader={!onBack} footer={footer}>
      {(state.status === "idle" || state.status === "picking") && <RestoreSteps />}
      {state.status === "checking" && (
        <ProgressState title="Checking the backup" fraction={progress} />
      )}
      {state.status === "failed" && (
        <OutcomeState
          icon="alert-circle-outline"
          tone="warning"
          title="Couldn’t restore"
          message={`${getRestoreErrorMessage(state.error)} Nothing on this phone was changed.`}
        />
      )}
      {"staged" in state && (
        <>
          {currentWardName !== undefined && (
            <Notice tone="warning" message={getReplacementWarning(currentWardName, state.staged)} />
          )}
          {!currentStore && (
            <Introduction title="Restore this backup?" message={UNREADABLE_RECORDS_MESSAGE} />
          )}
          <RestorePreview staged={state.staged} />
          <Button
            label="Choose another file"
            variant="plain"
            isDisabled={isCommitting}
            onPress={chooseFile}
          />
        </>
      )}
    </Screen>
  );
}
