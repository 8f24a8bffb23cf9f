import { router } from "expo-router";

import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useNotificationPermission } from "@/features/reminders/hooks/use-notification-permission";
import {
  type ReminderStatus,
  formatFireAt,
  getReminderStatus,
} from "@/features/reminders/lib/reminder-status";
import type { Period } from "@/lib/db/schema";
import { useServices } from "@/services/services-context";

const STATUS_ICONS = {
  unset: { name: "notifications-outline", color: "primary" },
  scheduled: { name: "notifications", color: "primary" },
  past: { name: "notifications-off-outline", color: "textMuted" },
  notPermitted: { name: "notifications-off", color: "warning" },
} as const;

function formatStatus(status: ReminderStatus): string {
  switch (status.kind) {
    case "unset":
      return "Not set";
    case "scheduled":
      return formatFireAt(status.fireAt);
    case "past":
      return `${formatFireAt(status.fireAt)} has passed`;
    case "notPermitted":
      return "Notifications are off";
  }
}

/** The state of the period's reminder. It opens the reminder's editor. */
export function ReminderRow({ period, hasDivider }: { period: Period; hasDivider: boolean }) {
  const { clock } = useServices();
  // Assumed until the first read, so that no warning flashes.
  const permission = useNotificationPermission() ?? "granted";
  const status = getReminderStatus(period, permission, clock.now());
  const detail = formatStatus(status);

  return (
    <ListRow
      title="Reminder"
      detail={detail}
      accessibilityLabel={`Reminder: ${detail}`}
      leading={<Icon {...STATUS_ICONS[status.kind]} />}
      hasDivider={hasDivider}
      onPress={() =>
        router.navigate({ pathname: "/edit/reminder", params: { periodId: period.id } })
      }
    />
  );
}
