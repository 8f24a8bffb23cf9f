import type { ReactNode } from "react";
import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { TONE_COLORS, type Tone } from "@/styles/themes";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

/** Below this height the icon takes less room, so that the message fits under a Home notice. */
const SHORT_SCREEN_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = "info", children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.circle(tone)}>
        <Icon name={icon} color={TONE_COLORS[tone].foreground} size={34} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  container: {
    alignItems: "center",
    gap: theme.spacing.sm,
    paddingTop: runtime.screen.height < SHORT_SCREEN_HEIGHT ? theme.spacing.lg : theme.spacing.xxl,
    paddingBottom: theme.spacing.md,
  },
  circle: (tone: Tone) => ({
    width: runtime.screen.height < SHORT_SCREEN_HEIGHT ? 56 : 80,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: runtime.screen.height < SHORT_SCREEN_HEIGHT ? 0 : theme.spacing.md,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors[TONE_COLORS[tone].background],
  }),
  message: { maxWidth: 320, marginBottom: theme.spacing.md },
}));
