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
import { hasBalanceMismatch, hasPeriodEnded } from "../lib/period-status";
import {
  getNextPeriod,
  getPreviousEndingBalanceCents,
} from "../repositories/period-summary-repository";
import { BalanceMismatchNotice } from "./balance-mismatch-notice";
import { ClosedPeriodNotice } from "./closed-period-notice";

/** Shows one notice at most: the most urgent. */
export function HomeNotice() {
  const { period } = useSelectedPeriod();
  const hasEnded = hasPeriodEnded(period, useToday());
  const { switchPeriod, error } = useSwitchPeriod();
  const { data: draft } = useStoreQuery(LATEST_DRAFT_QUERY_KEY, getLatestDraft);
  const { data: neighbors } = useStoreQuery(
    ["adjacent-periods", period.startDate],
    async (store) => ({
      nextPeriod: await getNextPeriod(store, period),
      previousEndingBalanceCents: await getPreviousEndingBalanceCents(store, period),
    }),
  );

  if (draft) return <DraftNotice />;
  if (!neighbors) return null;

  const { nextPeriod, previousEndingBalanceCents } = neighbors;
  const nextAction = nextPeriod
    ? { label: "Switch to next period", onPress: () => void switchPeriod(nextPeriod) }
    : { label: "Start next period", onPress: () => router.navigate("/edit/period") };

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
        actions={[nextAction]}
      />
    );
  }
  return null;
}
