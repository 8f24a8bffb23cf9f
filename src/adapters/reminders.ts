import * as Notifications from "expo-notifications";

import type { PermissionState, Reminders } from "@/services/reminders";

const CHANNEL_ID = "report-reminders";

/** Reads `status`: on Android, `granted` can be true while the app's notifications are disabled. */
function toPermissionState(response: Notifications.NotificationPermissionsStatus): PermissionState {
  const isProvisional = response.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  return isProvisional ? "granted" : response.status;
}

async function getPermissionState(): Promise<PermissionState> {
  return toPermissionState(await Notifications.getPermissionsAsync());
}

/** Android prompts only once a channel exists. The call has no effect on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Report reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission(): Promise<PermissionState> {
  await createChannel();
  const response = await Notifications.getPermissionsAsync();
  const state = toPermissionState(response);
  // Android reports "denied" before the first prompt, so `canAskAgain` decides.
  if (state === "granted" || !response.canAskAgain) return state;
  return toPermissionState(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

async function scheduleNotification(periodId: string, fireAt: Date): Promise<string | null> {
  if ((await getPermissionState()) !== "granted") return null;
  await createChannel();
  // iOS throws for a date in the past, so this check directly precedes the call.
  if (fireAt.getTime() <= Date.now()) return null;

  return Notifications.scheduleNotificationAsync({
    // The lock screen shows this text, so it does not name the ward.
    content: {
      title: "Your report is due soon",
      body: "Open Wardbook to check your records and prepare the worksheet.",
      sound: true,
      data: { periodId },
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: (periodId: string) => void): () => void {
  function reportTap(response: Notifications.NotificationResponse) {
    // The module keeps the last response, which the next subscriber would receive again.
    Notifications.clearLastNotificationResponse();
    const periodId = response.notification.request.content.data?.periodId;
    if (typeof periodId === "string") listener(periodId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createReminders(): Reminders {
  // Without a handler, a notification that comes due in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permissionState: getPermissionState,
    requestPermission,
    schedule: scheduleNotification,
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
