import { router } from "expo-router";

import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import type { Period } from "@/lib/db/schema";
import { useToday } from "@/services/use-today";

import { useSwitchPeriod } from "../hooks/use-switch-period";
import { formatDueStatus } from "../lib/period-status";

/** The due status of the previous `period`, which the header omits once the next is selected. */
export function PreviousReportNotice({ period }: { period: Period }) {
  const dueStatus = formatDueStatus(period, useToday()).toLowerCase();
  const { switchPeriod, error } = useSwitchPeriod();

  async function openReport() {
    if (await switchPeriod(period)) router.navigate("/report");
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="calendar"
        message={`The previous period’s report is ${dueStatus}. Once it’s filed, close that period.`}
        actions={[
          { label: "Open that report", onPress: () => void openReport() },
          { label: "See periods", onPress: () => router.navigate("/periods") },
        ]}
      />
      <ErrorNotice error={error} />
    </>
  );
}
