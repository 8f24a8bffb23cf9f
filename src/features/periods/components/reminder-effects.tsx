import { useEffect, useEffectEvent, useRef } from "react";

import { useQuery } from "@tanstack/react-query";
import { router, useSegments } from "expo-router";

import {
  listReminderSettings,
  syncReminders,
} from "@/features/reminders/repositories/sync-reminders";
import { useStore } from "@/services/services-context";
import type { Store } from "@/services/store";
import { useStoreMutation } from "@/services/store-queries";
import { useForegroundEffect } from "@/services/use-foreground-effect";

import { setSelectedPeriod } from "../repositories/period-repository";

/** A failed sync is repeated at the next return to the foreground. */
function startSync(store: Store): void {
  syncReminders(store).catch(() => undefined);
}

function useReminderSync(): void {
  const store = useStore();
  // Every write refetches this query, and `data` keeps its identity unless a value has changed.
  const { data: reminderSettings } = useQuery({
    queryKey: ["reminder-settings"],
    queryFn: () => listReminderSettings(store),
  });

  useEffect(() => {
    if (reminderSettings) startSync(store);
  }, [reminderSettings, store]);
  useForegroundEffect(() => startSync(store));
}

/** The period is selected only once the tabs are in front, so no form changes under the user. */
function useReminderTaps(): void {
  const { reminders } = useStore();
  const segments: string[] = useSegments();
  const isHomeFocused = segments.includes("(tabs)");
  // An editor or a restore stays open. Any other screen asks before it discards changes.
  const canDismissScreen = !segments.includes("edit") && !segments.includes("restore");
  const selection = useStoreMutation(setSelectedPeriod);
  const pendingPeriodIdRef = useRef<string | null>(null);

  const openPendingReport = useEffectEvent(async () => {
    const periodId = pendingPeriodIdRef.current;
    pendingPeriodIdRef.current = null;
    if (periodId && (await selection.run(periodId)).isSuccess) router.navigate("/report");
  });

  const handleTap = useEffectEvent((periodId: string) => {
    pendingPeriodIdRef.current = periodId;
    if (isHomeFocused) void openPendingReport();
    else if (canDismissScreen && router.canDismiss()) router.dismissAll();
  });

  useEffect(() => reminders.subscribeToTaps((periodId) => handleTap(periodId)), [reminders]);
  useEffect(() => {
    if (isHomeFocused) void openPendingReport();
  }, [isHomeFocused]);
}

/** Keeps the notifications in step with the periods, and opens Report when one is tapped. */
export function ReminderEffects() {
  useReminderSync();
  useReminderTaps();
  return null;
}
