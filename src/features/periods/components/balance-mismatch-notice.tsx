import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import { showToast } from "@/components/ui/toast";
import { useConfirmationSheet } from "@/components/ui/use-confirmation-sheet";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import type { Period } from "@/lib/db/schema";
import { useStoreMutation } from "@/services/store-queries";

import { carryOverBalance } from "../repositories/period-repository";
import type { NoticeActions } from "./closed-period-notice";

interface BalanceMismatchNoticeProps {
  period: Period;
  previousEndingBalanceCents: number;
  extraActions?: NoticeActions;
}

export function BalanceMismatchNotice({
  period,
  previousEndingBalanceCents,
  extraActions = [],
}: BalanceMismatchNoticeProps) {
  const { confirm, confirmationSheet } = useConfirmationSheet();
  const formatAmount = useAmountFormatter();
  const update = useStoreMutation(carryOverBalance, "period_saved");
  const beginningText = formatAmount(period.beginningBalanceCents);
  const previousText = formatAmount(previousEndingBalanceCents);

  async function confirmAndUpdate() {
    const isConfirmed = await confirm({
      title: "Update the beginning balance?",
      message: `It changes from ${beginningText} to ${previousText}, and this period’s ending balance changes with it.`,
      confirmLabel: "Update",
    });
    if (isConfirmed && (await update.run(period.id)).isSuccess)
      showToast("Beginning balance updated");
  }

  const updateAction = { label: "Update balance", onPress: () => void confirmAndUpdate() };
  return (
    <>
      <Notice
        tone="warning"
        message={`This period begins with ${beginningText}, but the previous one ended with ${previousText}.`}
        actions={period.status === "closed" ? extraActions : [updateAction, ...extraActions]}
      />
      <ErrorNotice error={update.error} />
      {confirmationSheet}
    </>
  );
}
