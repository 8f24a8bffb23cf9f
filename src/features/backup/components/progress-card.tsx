import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useAnnouncement } from "@/components/ui/use-announcement";

export function ProgressCard({ title, fraction }: { title: string; fraction: number }) {
  useAnnouncement(title);
  return (
    <Card>
      <View style={styles.content}>
        <AppText variant="bodyMedium">{title}</AppText>
        <ProgressBar label={title} fraction={fraction} />
        <AppText variant="secondary" color="textMuted">
          With many photos this takes a few minutes. Keep Wardbook open.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.spacing.sm, paddingVertical: theme.spacing.md },
}));
