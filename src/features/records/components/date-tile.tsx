import { View } from "react-native";

import { format } from "date-fns/format";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { type CalendarDate, toLocalDate } from "@/lib/dates";

/** "March 2026, Tue 10". A row's accessible name must contain its visible text in order. */
export function formatDateTileLabel(date: CalendarDate): string {
  return format(toLocalDate(date), "MMMM yyyy, EEE d");
}

/** The weekday and the day of the month, for a row under a month heading. */
export function DateTile({ date }: { date: CalendarDate }) {
  const localDate = toLocalDate(date);
  return (
    <View style={styles.tile}>
      <AppText variant="caption" color="primary">
        {format(localDate, "EEE")}
      </AppText>
      <AppText variant="bodyStrong" color="primary" isNumeric>
        {localDate.getDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  tile: {
    minWidth: 46 * Math.min(runtime.fontScale, 1.5),
    alignItems: "center",
    padding: theme.spacing.xs,
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors.primaryContainer,
  },
}));
