import { useState } from "react";

import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorNotice } from "@/components/ui/error-notice";
import { RestoreFlow } from "@/features/backup/components/restore-flow";
import { useReopenStore } from "@/features/backup/hooks/use-reopen-store";
import { useServices } from "@/services/services-context";

import { setAsideRecords } from "../lib/set-aside-records";
import { canSetAsideRecords, getStartupErrorMessage } from "../lib/startup-errors";

export function StartupErrorScreen({ error }: { error: unknown }) {
  const services = useServices();
  const reopenStore = useReopenStore();
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);
  const [setAsideError, setSetAsideError] = useState<Error | null>(null);

  async function confirmAndSetAside() {
    const isConfirmed = await services.dialogs.confirm({
      title: "Start again with no records?",
      message:
        "The records that couldn’t be opened stay on this phone with their photos, under “Set-aside records” in Settings. Wardbook will no longer try to open them.",
      confirmLabel: "Start again",
      isDestructive: true,
    });
    if (isConfirmed) await setAsideRecords(services).then(reopenStore, setSetAsideError);
  }

  if (isRestoreOpen) {
    return <RestoreFlow currentStore={null} onBack={() => setIsRestoreOpen(false)} />;
  }
  return (
    <Screen
      hasHeader={false}
      footer={
        <>
          <ErrorNotice error={setAsideError} />
          <Button label="Try again" onPress={reopenStore} />
          <Button
            label="Restore from a backup"
            variant="secondary"
            onPress={() => setIsRestoreOpen(true)}
          />
          {canSetAsideRecords(error) && (
            <Button
              label="Start again with no records"
              variant="plain"
              onPress={() => void confirmAndSetAside()}
            />
          )}
        </>
      }
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title="Couldn’t open your records"
        message={getStartupErrorMessage(error)}
      />
    </Screen>
  );
}
