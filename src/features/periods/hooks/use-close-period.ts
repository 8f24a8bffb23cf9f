import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { useConfirmationSheet } from "@/components/ui/use-confirmation-sheet";
import { useSettings } from "@/features/preferences/hooks/use-settings";
import { useStore } from "@/services/services-context";
import { useStoreMutation } from "@/services/store-queries";

import { createCloseConfirmation, createNextPeriodOffer } from "../lib/close-confirmations";
import { closePeriod } from "../repositories/period-status-repository";
import { getNextPeriod, getPeriodSummary } from "../repositories/period-summary-repository";
import { useSwitchPeriod } from "./use-switch-period";

export function useClosePeriod() {
  const store = useStore();
  const { currency } = useSettings();
  const { confirm, confirmationSheet } = useConfirmationSheet();
  const closing = useStoreMutation(closePeriod, "period_closed");
  const switching = useSwitchPeriod();

  const flow = useMutation({
    async mutationFn(periodId: string) {
      // Read here, because the caller can have saved a statement balance since its last render.
      const summary = await getPeriodSummary(store, periodId);
      const nextPeriod = await getNextPeriod(store, summary.period);

      const confirmation = createCloseConfirmation(
        summary.period,
        summary.differenceCents,
        currency,
      );
      if (!(await confirm(confirmation))) return;
      if (!(await closing.run(periodId)).isSuccess) return;

      const offer = createNextPeriodOffer(nextPeriod);
      if (!(await store.dialogs.confirm(offer))) return;
      if (!nextPeriod) router.navigate("/edit/period");
      else if (await switching.switchPeriod(nextPeriod)) router.dismissAll();
    },
  });

  /** Confirms, closes, then offers the next period. It never rejects; a failure sets `error`. */
  function confirmAndClose(periodId: string): Promise<void> {
    return flow.mutateAsync(periodId).catch(() => undefined);
  }

  return {
    confirmAndClose,
    confirmationSheet,
    isPending: flow.isPending,
    error: flow.error ?? closing.error ?? switching.error,
  };
}
