import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { TONE_COLORS, type Tone } from "@/styles/themes";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { preventValueBreaks } from "./line-breaks";
import { Touchable } from "./touchable";
import { useAnnouncement } from "./use-announcement";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  info: "information-circle",
  neutral: "information-circle",
  success: "checkmark-circle",
  warning: "alert-circle",
  error: "alert-circle",
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
  /** Defaults to true for an error. */
  isAnnounced?: boolean;
}

export function Notice({
  message,
  tone = "info",
  icon = DEFAULT_ICONS[tone],
  actions = [],
  isAnnounced = tone === "error",
}: NoticeProps) {
  useAnnouncement(isAnnounced ? message : undefined);
  const actionColor = tone === "neutral" ? "primary" : TONE_COLORS[tone].foreground;

  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      style={styles.notice(tone, actions.length > 0)}
    >
      <Icon name={icon} color={TONE_COLORS[tone].foreground} />
      <View style={styles.content}>
        <AppText variant="secondary">{preventValueBreaks(message)}</AppText>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} onPress={() => onPress()} style={styles.action}>
              <AppText variant="secondaryStrong" color={actionColor}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: (tone: Tone, hasActions: boolean) => ({
    flexDirection: "row",
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingTop: theme.spacing.md,
    paddingBottom: hasActions ? 0 : theme.spacing.md,
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors[TONE_COLORS[tone].background],
  }),
  content: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: theme.spacing.lg },
  action: { justifyContent: "center", flexShrink: 1 },
}));
