import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { showToast } from "@/components/ui/toast";
import { formatDateRange } from "@/lib/dates";
import type { Period } from "@/lib/db/schema";
import { useServices } from "@/services/services-context";
import { useStoreMutation } from "@/services/store-queries";

import { useClosePeriod } from "../hooks/use-close-period";
import { useReopenPeriod } from "../hooks/use-reopen-period";
import { deletePeriod } from "../repositories/period-repository";

/** Close and Delete for an open period, and Reopen for a closed one. */
export function PeriodActions({ period, isEmpty }: { period: Period; isEmpty: boolean }) {
  const { dialogs } = useServices();
  const closing = useClosePeriod();
  const reopening = useReopenPeriod();
  const deletion = useStoreMutation(deletePeriod);
  const isClosed = period.status === "closed";

  async function confirmAndDelete() {
    const isConfirmed = await dialogs.confirm({
      title: "Delete this period?",
      message: `${formatDateRange(period)} has no records. Its balances, reminder, written summary, unsaved drafts and PDF are deleted with it. This can’t be undone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed && (await deletion.run(period.id)).isSuccess) showToast("Period deleted");
  }

  return (
    <View style={styles.container}>
      <ErrorNotice error={isClosed ? reopening.error : (deletion.error ?? closing.error)} />
      <View style={styles.buttons}>
        {isClosed ? (
          <Button
            label="Reopen"
            icon="lock-open-outline"
            variant="secondary"
            size="compact"
            onPress={() => void reopening.confirmAndReopen(period.id)}
          />
        ) : (
          <Button
            label="Close period"
            icon="lock-closed-outline"
            variant="secondary"
            size="compact"
            isDisabled={closing.isPending}
            onPress={() => void closing.confirmAndClose(period.id)}
          />
        )}
        {isEmpty && !isClosed && (
          <Button
            label="Delete period"
            variant="destructive"
            size="compact"
            isBusy={deletion.isPending}
            onPress={() => void confirmAndDelete()}
          />
        )}
      </View>
      {closing.confirmationSheet}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.spacing.md, paddingVertical: theme.spacing.md },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: theme.spacing.sm,
  },
}));
