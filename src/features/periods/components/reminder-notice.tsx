import { Notice } from "@/components/ui/notice";
import { useNotificationPermission } from "@/features/reminders/hooks/use-notification-permission";
import { type ReminderFormValues, reminderSchema } from "@/features/reminders/lib/reminder-schema";
import { formatFireAt, getReminderStatus } from "@/features/reminders/lib/reminder-status";
import type { Period } from "@/lib/db/schema";
import { useServices } from "@/services/services-context";

interface ReminderNoticeProps {
  period: Period;
  values: ReminderFormValues;
  /** True when `values` equals the stored reminder. */
  isSaved: boolean;
  onRequestPermission: () => void;
}

/** What the form's values lead to. It renders nothing while they are invalid. */
export function ReminderNotice({
  period,
  values,
  isSaved,
  onRequestPermission,
}: ReminderNoticeProps) {
  const { clock, openSystemSettings } = useServices();
  const permission = useNotificationPermission();
  const { data } = reminderSchema.safeParse(values);
  if (!data || !permission) return null;

  const setting = { ...period, reminderDaysBefore: data.daysBefore, reminderTime: data.time };
  const status = getReminderStatus(setting, permission, clock.now());
  if (status.kind === "unset") return null;
  const fireAtText = formatFireAt(status.fireAt);

  if (status.kind === "past") {
    return (
      <Notice
        tone="warning"
        isAnnounced={isSaved}
        message={`${fireAtText} has already passed, so no reminder will be sent. Choose fewer days or a later time.`}
      />
    );
  }
  if (!isSaved) {
    return <Notice icon="notifications" message={`Save to be reminded on ${fireAtText}.`} />;
  }
  if (status.kind === "scheduled") {
    return <Notice tone="success" message={`You’ll be reminded on ${fireAtText}.`} />;
  }
  return (
    <>
      <Notice tone="success" message={`Your reminder is saved for ${fireAtText}.`} />
      <Notice
        tone="warning"
        icon="notifications-off"
        isAnnounced
        message="Notifications are off – enable in system settings."
        actions={[
          // iOS lists no notification setting for an app that has not asked, as after a restore.
          permission === "undetermined"
            ? { label: "Allow notifications", onPress: onRequestPermission }
            : { label: "Open settings", onPress: openSystemSettings },
        ]}
      />
    </>
  );
}
