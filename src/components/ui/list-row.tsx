import type { ReactNode } from "react";
import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import type { ColorName } from "@/styles/themes";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { preventValueBreaks } from "./line-breaks";
import { Touchable } from "./touchable";

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  detail?: string;
  /** Limits the title and the detail, for user text that the row's screen shows in full. */
  maxLineCount?: number;
  leading?: ReactNode;
  /** A pressable row shows a chevron unless `trailing` is given; null shows nothing. */
  trailing?: ReactNode;
  /** Replaces the name that a screen reader composes from a pressable row's text. */
  accessibilityLabel?: string;
  hasDivider?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  detail,
  maxLineCount,
  leading,
  trailing,
  accessibilityLabel,
  hasDivider = true,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.columns}>
        <View style={styles.text}>
          <AppText variant="bodyMedium" color={titleColor} numberOfLines={maxLineCount}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="secondary" color="textMuted" numberOfLines={maxLineCount}>
              {preventValueBreaks(detail)}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {onPress && trailing === undefined && (
        <Icon name="chevron-forward" color="textMuted" size={18} />
      )}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row(hasDivider)}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row(hasDivider)}>{content}</View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: (hasDivider: boolean) => ({
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
    borderBottomWidth: hasDivider ? 1 : 0,
    borderBottomColor: theme.colors.border,
  }),
  // `trailing` wraps below the text when both do not fit, so an amount is never truncated.
  columns: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: theme.spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 110 * runtime.fontScale, minWidth: 0 },
}));
