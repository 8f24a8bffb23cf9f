import { router } from "expo-router";

import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { useNotificationPermission } from "@/features/reminders/hooks/use-notification-permission";
import { type ReminderStatus, getReminderStatus } from "@/features/reminders/lib/reminder-status";
import { useWard } from "@/features/ward/hooks/use-ward";
import { formatDateRange, formatTime } from "@/lib/dates";
import type { Period } from "@/lib/db/schema";
import { useServices } from "@/services/services-context";

import { CurrencyRow } from "./currency-row";
import { SettingsSection } from "./settings-section";

function describeReminder(period: Period, { kind }: ReminderStatus): string {
  const { status, reminderDaysBefore, reminderTime } = period;
  if (status === "closed") return "Off while this period is closed";
  if (reminderDaysBefore === null || reminderTime === null) return "Not set";
  if (kind === "notPermitted") return "Notifications are off";
  if (kind === "past") return "Its time has passed";
  const unit = reminderDaysBefore === 1 ? "day" : "days";
  return `${reminderDaysBefore} ${unit} before, at ${formatTime(reminderTime)}`;
}

export function GuardianshipSection() {
  const ward = useWard();
  const { period } = useSelectedPeriod();
  const { clock } = useServices();
  const permission = useNotificationPermission() ?? "granted";

  return (
    <SettingsSection title="Guardianship">
      <ListRow
        leading={<IconTile name="person-outline" />}
        title="Ward details"
        detail={ward?.name}
        maxLineCount={2}
        onPress={() => router.navigate("/settings/ward")}
      />
      <ListRow
        leading={<IconTile name="calendar-outline" />}
        title="Reporting periods"
        detail={formatDateRange(period)}
        onPress={() => router.navigate("/periods")}
      />
      <ListRow
        leading={<IconTile name="notifications-outline" />}
        title="Due date reminder"
        detail={describeReminder(period, getReminderStatus(period, permission, clock.now()))}
        onPress={() =>
          router.navigate({ pathname: "/edit/reminder", params: { periodId: period.id } })
        }
      />
      <CurrencyRow />
    </SettingsSection>
  );
}
