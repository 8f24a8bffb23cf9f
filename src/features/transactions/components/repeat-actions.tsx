import { useState } from "react";
import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { getNextPeriod } from "@/features/periods/repositories/period-summary-repository";
import type { RecordEditor } from "@/features/records/hooks/use-record-editor";
import { formatCount } from "@/lib/text";
import { useStoreQuery } from "@/services/store-queries";

import { createRepeatRecord } from "../lib/repeat-record";
import type { TransactionFormValues } from "../lib/transaction-schema";
import { RepeatMonthlySheet } from "./repeat-monthly-sheet";

/** Both actions copy the saved transaction, so they are disabled while the form has changes. */
export function RepeatActions({ editor }: { editor: RecordEditor<TransactionFormValues> }) {
  const { id, period, savedValues, startNewRecord } = editor.session;
  const { data: nextPeriod = null } = useStoreQuery(["next-period", period.id], (store) =>
    getNextPeriod(store, period),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [addedCount, setAddedCount] = useState(0);

  function showAddedCount(count: number) {
    setIsSheetOpen(false);
    setAddedCount(count);
  }

  return (
    <>
      <View style={styles.actions}>
        <Button
          label="Repeat"
          icon="copy-outline"
          variant="secondary"
          size="compact"
          isDisabled={editor.hasChanges}
          onPress={() => startNewRecord(createRepeatRecord(savedValues, period, nextPeriod))}
        />
        {savedValues.type === "receipt" && (
          <Button
            label="Repeat monthly"
            icon="repeat"
            variant="secondary"
            size="compact"
            isDisabled={editor.hasChanges}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      {addedCount > 0 && (
        <Notice
          tone="success"
          isAnnounced
          message={`${formatCount(addedCount, "receipt")} added.`}
        />
      )}
      {isSheetOpen && (
        <RepeatMonthlySheet
          receiptId={id}
          onAdded={showAddedCount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
}));
