import type { ComponentProps } from "react";

import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";

import { useReopenPeriod } from "../hooks/use-reopen-period";

export type NoticeActions = NonNullable<ComponentProps<typeof Notice>["actions"]>;

interface ClosedPeriodNoticeProps {
  periodId: string;
  extraActions?: NoticeActions;
}

export function ClosedPeriodNotice({ periodId, extraActions = [] }: ClosedPeriodNoticeProps) {
  const { confirmAndReopen, error } = useReopenPeriod();

  return (
    <>
      <Notice
        tone="neutral"
        icon="lock-closed"
        message="This period is closed, so its records can’t be changed."
        actions={[
          { label: "Reopen", onPress: () => void confirmAndReopen(periodId) },
          ...extraActions,
        ]}
      />
      <ErrorNotice error={error} />
    </>
  );
}
