import { View } from "react-native";

import { router } from "expo-router";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { CONDITION_AREA_LABELS, CONDITION_STATUS_LABELS } from "@/features/records/lib/care-labels";
import { formatDate } from "@/lib/dates";
import type { ConditionEntry } from "@/lib/db/schema";
import { TONE_COLORS, type Tone } from "@/styles/themes";

const MARKER_SIZE = 32;

const STATUS_MARKERS: Record<ConditionEntry["status"], { icon: IconName; tone: Tone }> = {
  improved: { icon: "trending-up", tone: "success" },
  stable: { icon: "remove", tone: "neutral" },
  declined: { icon: "trending-down", tone: "error" },
  newConcern: { icon: "alert", tone: "warning" },
};

interface TimelineRowProps {
  entry: ConditionEntry;
  /** Draws the line down to the next entry's marker. */
  hasConnector: boolean;
}

export function TimelineRow({ entry, hasConnector }: TimelineRowProps) {
  const { icon, tone } = STATUS_MARKERS[entry.status];
  const { foreground } = TONE_COLORS[tone];
  const statusText = CONDITION_STATUS_LABELS[entry.status];
  const dateText = formatDate(entry.date);

  return (
    <Touchable
      aria-label={`${CONDITION_AREA_LABELS[entry.area]}: ${statusText}, ${dateText}, ${entry.description}`}
      onPress={() => router.navigate({ pathname: "/edit/condition", params: { id: entry.id } })}
      style={styles.row}
    >
      <View style={styles.markerColumn}>
        <View style={styles.marker(tone)}>
          <Icon name={icon} color={foreground} size={18} />
        </View>
        {hasConnector && <View style={styles.connector} />}
      </View>
      <View style={styles.content(hasConnector)}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" color={tone === "neutral" ? "text" : foreground}>
            {statusText}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {dateText}
          </AppText>
        </View>
        <AppText variant="secondary" numberOfLines={4}>
          {entry.description}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", gap: theme.spacing.md, paddingTop: theme.spacing.xs },
  markerColumn: { alignItems: "center", gap: theme.spacing.xs },
  marker: (tone: Tone) => ({
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors[TONE_COLORS[tone].background],
  }),
  connector: { flex: 1, width: 2, backgroundColor: theme.colors.border },
  content: (hasConnector: boolean) => ({
    flex: 1,
    paddingBottom: hasConnector ? theme.spacing.md : 0,
  }),
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
  },
}));
