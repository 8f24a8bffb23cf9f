import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import { useServices } from "@/services/services-context";
import { useStoreMutation } from "@/services/store-queries";

import { reopenPeriod } from "../repositories/period-status-repository";

export function ClosedPeriodNotice({ periodId }: { periodId: string }) {
  const { dialogs } = useServices();
  const reopening = useStoreMutation(reopenPeriod, "period_reopened");

  async function confirmAndReopen() {
    const isConfirmed = await dialogs.confirm({
      title: "Reopen this period?",
      message: "Its records can then be changed, and may no longer match a report you have filed.",
      confirmLabel: "Reopen period",
    });
    if (isConfirmed) await reopening.run(periodId);
  }

  return (
    <>
      <Notice
        tone="neutral"
        icon="lock-closed"
        message="This period is closed, so its records can’t be changed."
        actions={[{ label: "Reopen", onPress: () => void confirmAndReopen() }]}
      />
      <ErrorNotice error={reopening.error} />
    </>
  );
}
