import { View } from "react-native";

import { router } from "expo-router";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Touchable } from "@/components/ui/touchable";
import { formatDateRange } from "@/lib/dates";
import { useToday } from "@/services/use-today";

import { useSelectedPeriod } from "../hooks/use-selected-period";
import { formatDueStatus, getBalanceStatus, getElapsedFraction } from "../lib/period-status";
import { DateRangeText } from "./date-range-text";

const BALANCE_BADGES = {
  notStarted: { label: "Not started", icon: "ellipse-outline", color: "onSummaryCardMuted" },
  balanced: { label: "Balanced", icon: "checkmark-circle", color: "summaryCardSuccess" },
  difference: { label: "Difference", icon: "alert-circle", color: "accent" },
} as const;

export function PeriodCard() {
  const { period, differenceCents } = useSelectedPeriod();
  const today = useToday();
  const badge = BALANCE_BADGES[getBalanceStatus(differenceCents)];
  const dateRange = formatDateRange(period);
  const dueStatus = formatDueStatus(period, today);

  return (
    <View style={styles.card}>
      <View style={styles.controls}>
        <Touchable
          aria-label={`Periods: ${dateRange}, ${dueStatus}`}
          onPress={() => router.navigate("/periods")}
          style={styles.period}
        >
          <DateRangeText
            range={period}
            variant="secondary"
            color="onSummaryCardMuted"
            trailing={<Icon name="chevron-down" color="onSummaryCardMuted" size={16} />}
          />
          <AppText variant="headline" color="onSummaryCard">
            {dueStatus}
          </AppText>
        </Touchable>
        <Touchable
          aria-label={`Reconciliation: ${badge.label}`}
          onPress={() => router.navigate("/reconcile")}
          style={styles.badgeTarget}
        >
          <View style={styles.badge}>
            <Icon name={badge.icon} color={badge.color} size={16} />
            <AppText variant="secondaryStrong" color="onSummaryCard">
              {badge.label}
            </AppText>
          </View>
        </Touchable>
      </View>
      <ProgressBar
        label="Period elapsed"
        fraction={getElapsedFraction(period, today)}
        color="accent"
        trackColor="summaryCardOverlay"
      />
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  card: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: 14,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.summaryCard,
  },
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: theme.spacing.sm,
  },
  period: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * runtime.fontScale },
  badgeTarget: { justifyContent: "center" },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.summaryCardOverlay,
  },
}));
