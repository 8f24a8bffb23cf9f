import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { type DateRange, formatDateRange } from "@/lib/dates";

interface DateRangeTextProps extends Pick<ComponentProps<typeof AppText>, "variant" | "color"> {
  range: DateRange;
  trailing?: ReactNode;
}

/** A date range that wraps at its dash instead of inside a date. */
export function DateRangeText({ range, trailing, ...textProps }: DateRangeTextProps) {
  const [startText, endText] = formatDateRange(range).split(" – ");

  return (
    <View style={styles.range}>
      <AppText {...textProps}>{`${startText} –`}</AppText>
      <View style={styles.endDate}>
        <AppText {...textProps}>{endText}</AppText>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  range: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: theme.spacing.xs * runtime.fontScale,
  },
  endDate: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: theme.spacing.xs },
}));
