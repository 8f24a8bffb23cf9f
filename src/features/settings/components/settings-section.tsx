import type { ReactNode } from "react";
import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { SectionHeading } from "@/components/ui/section-heading";

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
  footnote?: string;
}

export function SettingsSection({ title, children, footnote }: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <Card>{children}</Card>
      {footnote !== undefined && (
        <AppText variant="secondary" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.spacing.xs },
  footnote: { paddingTop: theme.spacing.xs },
}));
