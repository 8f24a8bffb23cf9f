import type { Clock } from "@/services/clock";
import type { PermissionState, Reminders } from "@/services/reminders";

interface ScheduledReminder {
  id: string;
  periodId: string;
  fireAt: Date;
}

export interface FakeReminders extends Reminders {
  /** The name and arguments of each call to `schedule`, `cancel`, `cancelAll` and the prompt. */
  calls: unknown[][];
  permission: PermissionState;
  /** The user's answer to the permission prompt. */
  promptResult: PermissionState;
  /** The reminders that have not fired at the clock's current time. */
  listScheduled(): ScheduledReminder[];
  listScheduledIds(): Promise<string[]>;
  /** Simulates a tap. Without a subscriber it is held, like the tap that launches the app. */
  tap(periodId: string): void;
}

export function createFakeReminders(clock: Clock): FakeReminders {
  let scheduled: ScheduledReminder[] = [];
  let scheduleCount = 0;
  let tapListener: ((periodId: string) => void) | null = null;
  let pendingPeriodId: string | null = null;

  const reminders: FakeReminders = {
    calls: [],
    permission: "undetermined",
    promptResult: "granted",
    listScheduled: () => scheduled.filter(({ fireAt }) => fireAt > clock.now()),
    listScheduledIds: async () => reminders.listScheduled().map(({ id }) => id),
    tap(periodId) {
      pendingPeriodId = tapListener ? null : periodId;
      tapListener?.(periodId);
    },
    permissionState: async () => reminders.permission,
    async requestPermission() {
      reminders.calls.push(["requestPermission"]);
      if (reminders.permission === "undetermined") reminders.permission = reminders.promptResult;
      return reminders.permission;
    },
    async schedule(periodId, fireAt) {
      reminders.calls.push(["schedule", periodId, fireAt]);
      if (reminders.permission !== "granted" || fireAt <= clock.now()) return null;
      scheduleCount += 1;
      const id = `reminder-${scheduleCount}`;
      scheduled.push({ id, periodId, fireAt });
      return id;
    },
    async cancel(id) {
      reminders.calls.push(["cancel", id]);
      scheduled = scheduled.filter((reminder) => reminder.id !== id);
    },
    async cancelAll() {
      reminders.calls.push(["cancelAll"]);
      scheduled = [];
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingPeriodId) reminders.tap(pendingPeriodId);
      return () => {
        tapListener = null;
      };
    },
  };
  return reminders;
}
