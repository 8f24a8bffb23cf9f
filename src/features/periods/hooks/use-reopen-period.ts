import { useServices } from "@/services/services-context";
import { useStoreMutation } from "@/services/store-queries";

import { reopenPeriod } from "../repositories/period-status-repository";

export function useReopenPeriod() {
  const { dialogs } = useServices();
  const reopening = useStoreMutation(reopenPeriod, "period_reopened");

  async function confirmAndReopen(periodId: string) {
    const isConfirmed = await dialogs.confirm({
      title: "Reopen this period?",
      message: "Its records can then be changed, and may no longer match a report you have filed.",
      confirmLabel: "Reopen period",
    });
    if (isConfirmed) await reopening.run(periodId);
  }

  return { confirmAndReopen, error: reopening.error };
}
