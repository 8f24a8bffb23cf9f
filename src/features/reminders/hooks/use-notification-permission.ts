import { useQuery } from "@tanstack/react-query";

import type { PermissionState } from "@/services/reminders";
import { useServices } from "@/services/services-context";
import { useForegroundEffect } from "@/services/use-foreground-effect";

/** Undefined until the first read. It follows changes made in the system settings. */
export function useNotificationPermission(): PermissionState | undefined {
  const { reminders } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ["notification-permission"],
    queryFn: () => reminders.permissionState(),
    gcTime: 0,
  });
  useForegroundEffect(() => void refetch());
  return data;
}
