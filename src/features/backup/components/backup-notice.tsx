import { View } from "react-native";

import { router } from "expo-router";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useStoreMutation, useStoreQuery } from "@/services/store-queries";
import { useToday } from "@/services/use-today";

import { type BackupSuggestion, getBackupSuggestion } from "../lib/backup-suggestion";
import {
  dismissBackupSuggestion,
  getBackupHistory,
} from "../repositories/backup-history-repository";

const REASONS: Record<BackupSuggestion, string> = {
  periodClosed: "You’ve closed a period.",
  noBackup: "This is your only copy.",
  outdatedBackup: "You’ve made changes.",
};

/** Suggests a backup on Home. It is one row, because it can appear under another notice. */
export function BackupNotice() {
  const today = useToday();
  const { data: history } = useStoreQuery(["backup-history"], getBackupHistory);
  const dismissal = useStoreMutation(dismissBackupSuggestion);
  const suggestion = history && getBackupSuggestion(history, today);
  if (!suggestion) return null;

  return (
    <>
      <View style={styles.notice}>
        <Touchable onPress={() => router.navigate("/settings/backup")} style={styles.link}>
          <Icon name="archive" color="primary" />
          <View style={styles.text}>
            <AppText variant="secondaryStrong" color="primary">
              Back up now
            </AppText>
            <AppText variant="secondary">{REASONS[suggestion]}</AppText>
          </View>
        </Touchable>
        <Touchable
          aria-label="Remind me later"
          onPress={() => void dismissal.run()}
          style={styles.dismissal}
        >
          <AppText variant="secondaryStrong" color="primary">
            Later
          </AppText>
        </Touchable>
      </View>
      <ErrorNotice error={dismissal.error} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: {
    flexDirection: "row",
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors.primaryContainer,
  },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.sm,
    paddingLeft: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
  },
  text: { flex: 1 },
  dismissal: { justifyContent: "center", paddingHorizontal: theme.spacing.lg },
}));
