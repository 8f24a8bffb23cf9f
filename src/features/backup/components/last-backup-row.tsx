import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useSettings } from "@/features/preferences/hooks/use-settings";

import { hasChangesSinceBackup } from "../lib/backup-suggestion";
import { formatTimestamp } from "../lib/backup-text";

export function LastBackupRow() {
  const settings = useSettings();
  const hasChanges = hasChangesSinceBackup(settings);
  const changesText = hasChanges ? "Your records have changed since." : "No changes since.";

  return (
    <ListRow
      leading={<IconTile name="time-outline" tone={hasChanges ? "warning" : "info"} />}
      title={settings.lastBackupAt ? "Last backup created" : "No backup yet"}
      detail={
        settings.lastBackupAt
          ? `${formatTimestamp(settings.lastBackupAt)}\n${changesText}`
          : "This phone has the only copy."
      }
      hasDivider={false}
    />
  );
}
