import { Stack, router } from "expo-router";

import { Screen } from "@/components/navigation/screen";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { usePreservedRecordSets } from "@/features/backup/hooks/use-preserved-record-sets";
import { useSettings } from "@/features/preferences/hooks/use-settings";
import { formatDate, toCalendarDate } from "@/lib/dates";
import { useServices } from "@/services/services-context";

import { GuardianshipSection } from "../components/guardianship-section";
import { PrivacySection } from "../components/privacy-section";
import { SettingsSection } from "../components/settings-section";

export function SettingsScreen() {
  const { appVersion } = useServices();
  const { lastBackupAt } = useSettings();
  const hasPreservedRecords = Boolean(usePreservedRecordSets().data?.length);
  const backupDetail = lastBackupAt
    ? `Last created ${formatDate(toCalendarDate(new Date(lastBackupAt)))}`
    : "No backup created yet";

  return (
    <Screen>
      <Stack.Screen options={{ title: "Settings" }} />
      <GuardianshipSection />
      <SettingsSection
        title="Your records"
        footnote="Your phone’s cloud backup doesn’t include these records. A lost phone means lost records, unless you have made a backup."
      >
        <ListRow
          leading={<IconTile name="archive-outline" />}
          title="Back up"
          detail={backupDetail}
          onPress={() => router.navigate("/settings/backup")}
        />
        <ListRow
          leading={<IconTile name="refresh-outline" />}
          title="Restore from a backup"
          hasDivider={hasPreservedRecords}
          onPress={() => router.navigate("/restore")}
        />
        {hasPreservedRecords && (
          <ListRow
            leading={<IconTile name="file-tray-full-outline" tone="warning" />}
            title="Set-aside records"
            detail="Share or delete them"
            hasDivider={false}
            onPress={() => router.navigate("/settings/preserved-records")}
          />
        )}
      </SettingsSection>
      <PrivacySection />
      <SettingsSection title="About">
        <ListRow title="Disclaimer" onPress={() => router.navigate("/settings/disclaimer")} />
        <ListRow
          title="Version"
          trailing={<AppText color="textMuted">{appVersion}</AppText>}
          hasDivider={false}
        />
      </SettingsSection>
      <Card>
        <ListRow
          leading={<IconTile name="trash-outline" tone="error" />}
          title="Erase all data"
          titleColor="error"
          hasDivider={false}
          onPress={() => router.navigate("/settings/erase")}
        />
      </Card>
    </Screen>
  );
}
