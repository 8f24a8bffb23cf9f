import { View } from "react-native";

import { router } from "expo-router";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Touchable } from "@/components/ui/touchable";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { formatDateRange } from "@/lib/dates";
import { joinDetails } from "@/lib/text";
import { useToday } from "@/services/use-today";

import { formatDueStatus, hasBalanceMismatch } from "../lib/period-status";
import type { PeriodListEntry } from "../repositories/period-list-repository";
import { BalanceMismatchNotice } from "./balance-mismatch-notice";
import { DateRangeText } from "./date-range-text";
import { PeriodActions } from "./period-actions";
import { ReminderRow } from "./reminder-row";

const STATUS_LABELS = { open: "Open", reconciled: "Reconciled", closed: "Closed" };

interface PeriodListCardProps {
  entry: PeriodListEntry;
  isSelected: boolean;
  onSelect: () => void;
}

export function PeriodListCard({ entry, isSelected, onSelect }: PeriodListCardProps) {
  const { period, endingBalanceCents, previousEndingBalanceCents, isEmpty } = entry;
  const formatAmount = useAmountFormatter();
  const today = useToday();
  const isClosed = period.status === "closed";
  const dateRange = formatDateRange(period);
  const statusText = joinDetails([
    STATUS_LABELS[period.status],
    !isClosed && formatDueStatus(period, today),
  ]);

  return (
    <View role="group" aria-label={dateRange}>
      <Card>
        <Touchable
          role="radio"
          aria-label={`${dateRange}, ${statusText}`}
          aria-checked={isSelected}
          onPress={onSelect}
          style={styles.header}
        >
          <Icon
            name={isSelected ? "radio-button-on" : "radio-button-off"}
            color={isSelected ? "primary" : "textMuted"}
          />
          <View style={styles.titles}>
            <DateRangeText range={period} variant="headline" />
            <AppText variant="secondary" color="textMuted">
              {statusText}
            </AppText>
          </View>
        </Touchable>
        {hasBalanceMismatch(period, previousEndingBalanceCents) && (
          <View style={styles.notice}>
            <BalanceMismatchNotice
              period={period}
              previousEndingBalanceCents={previousEndingBalanceCents}
            />
          </View>
        )}
        <ListRow
          title="Dates and balance"
          detail={`Beginning ${formatAmount(period.beginningBalanceCents)}\nEnding ${formatAmount(endingBalanceCents)}`}
          leading={<Icon name="calendar-outline" color="primary" />}
          onPress={() => router.navigate({ pathname: "/edit/period", params: { id: period.id } })}
        />
        {!isClosed && <ReminderRow period={period} hasDivider />}
        <PeriodActions period={period} isEmpty={isEmpty} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
  },
  titles: { flex: 1 },
  notice: { gap: theme.spacing.sm, paddingTop: theme.spacing.md },
}));
