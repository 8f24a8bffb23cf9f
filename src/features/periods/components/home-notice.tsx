import { router } from "expo-router";

import { Notice } from "@/components/ui/notice";
import { DraftNotice } from "@/features/drafts/components/draft-notice";
import { LATEST_DRAFT_QUERY_KEY } from "@/features/drafts/hooks/use-draft";
import { getLatestDraft } from "@/features/drafts/repositories/draft-repository";
import { formatDate } from "@/lib/dates";
import { getErrorMessage } from "@/lib/error-messages";
import { useStoreQuery } from "@/services/store-queries";
import { useToday } from "@/services/use-today";

import { useSelectedPeriod } from "../hooks/use-selected-period";
import { useSwitchPeriod } from "../hooks/use-switch-period";
import {
  canOfferReminder,
  hasBalanceMismatch,
  hasPeriodEnded,
  isReportDueSoon,
} from "../lib/period-status";
import { getHomeNoticeState } from "../repositories/home-notice-repository";
import { BalanceMismatchNotice } from "./balance-mismatch-notice";
import { ClosedPeriodNotice } from "./closed-period-notice";
import { PreviousReportNotice } from "./previous-report-notice";

/** Shows one notice at most: the most urgent. */
export function HomeNotice() {
  const { period } = useSelectedPeriod();
  const today = useToday();
  const { switchPeriod, error } = useSwitchPeriod();
  const { data: draft } = useStoreQuery(LATEST_DRAFT_QUERY_KEY, getLatestDraft);
  const { data: state } = useStoreQuery(["home-notice", period.id, period.startDate], (store) =>
    getHomeNoticeState(store, period),
  );

  if (draft) return <DraftNotice />;
  if (!state) return null;

  const { previousSummary, nextPeriod, isEmpty } = state;
  const previousEndingBalanceCents = previousSummary?.endingBalanceCents ?? null;
  const hasEnded = hasPeriodEnded(period, today);
  const shouldOfferReminder = canOfferReminder(period, today);
  const nextAction = nextPeriod
    ? { label: "Switch to next period", onPress: () => void switchPeriod(nextPeriod) }
    : { label: "Start next period", onPress: () => router.navigate("/edit/period") };
  const reminderAction = {
    label: "Set a reminder",
    onPress: () => router.navigate({ pathname: "/edit/reminder", params: { periodId: period.id } }),
  };

  if (error) return <Notice tone="error" message={getErrorMessage(error)} actions={[nextAction]} />;
  if (period.status === "closed") {
    return <ClosedPeriodNotice periodId={period.id} extraActions={[nextAction]} />;
  }
  if (hasBalanceMismatch(period, previousEndingBalanceCents)) {
    return (
      <BalanceMismatchNotice
        period={period}
        previousEndingBalanceCents={previousEndingBalanceCents}
        extraActions={hasEnded ? [nextAction] : []}
      />
    );
  }
  if (hasEnded) {
    return (
      <Notice
        icon="calendar"
        message={`This period ended on ${formatDate(period.endDate)}.`}
        actions={shouldOfferReminder ? [nextAction, reminderAction] : [nextAction]}
      />
    );
  }
  if (previousSummary && isReportDueSoon(previousSummary.period, today)) {
    return <PreviousReportNotice period={previousSummary.period} />;
  }
  // The first record removes the offer, so it needs no stored dismissal.
  if (isEmpty && shouldOfferReminder) {
    return (
      <Notice
        icon="notifications"
        message={`Your report is due on ${formatDate(period.dueDate)}.`}
        actions={[reminderAction]}
      />
    );
  }
  return null;
}
