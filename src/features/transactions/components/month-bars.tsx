import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { formatMonth } from "@/lib/dates";

import type { MoneySummary } from "../repositories/money-summary-repository";
import { AmountBar } from "./amount-bar";

export function MonthBars({ months }: { months: MoneySummary["months"] }) {
  const formatCents = useAmountFormatter();
  const maxCents = Math.max(...months.flatMap((row) => [row.receiptCents, row.disbursementCents]));

  return (
    <View>
      {months.map(({ month, receiptCents, disbursementCents }) => (
        <View key={month} accessible style={styles.month}>
          <AppText variant="bodyMedium">{formatMonth(month)}</AppText>
          <View style={styles.amounts}>
            <AppText
              variant="secondary"
              color="success"
              isNumeric
            >{`${formatCents(receiptCents)} in`}</AppText>
            <AppText
              variant="secondary"
              color="primary"
              isNumeric
            >{`${formatCents(disbursementCents)} out`}</AppText>
          </View>
          <AmountBar type="receipt" fraction={receiptCents / maxCents} />
          <AmountBar type="disbursement" fraction={disbursementCents / maxCents} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  month: { gap: theme.spacing.xs, paddingBottom: theme.spacing.screenEdge },
  amounts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: theme.spacing.md,
  },
}));
