export type PermissionState = "granted" | "denied" | "undetermined";

export interface Reminders {
  permissionState(): Promise<PermissionState>;
  /** Shows the system prompt when the system still allows it. */
  requestPermission(): Promise<PermissionState>;
  /** Returns the notification id, or null when `fireAt` is past or permission is not granted. */
  schedule(periodId: string, fireAt: Date): Promise<string | null>;
  /** The ids of all notifications that have not been delivered. */
  listScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Cancels scheduled notifications and dismisses delivered ones. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns an unsubscriber. */
  subscribeToTaps(listener: (periodId: string) => void): () => void;
}
