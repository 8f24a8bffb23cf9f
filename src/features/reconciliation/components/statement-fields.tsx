import { View } from "react-native";

import { type Control, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";

import { BalanceField } from "@/components/form/balance-field";
import { DateField } from "@/components/form/date-field";
import { useSettings } from "@/features/preferences/hooks/use-settings";
import type { Period } from "@/lib/db/schema";
import { useToday } from "@/services/use-today";

import type { TypedStatementValues } from "../lib/statement-schema";

/** The longest balance that fits beside the date: "99,999.99". */
const MAX_PAIRED_BALANCE_LENGTH = 9;

interface StatementFieldsProps {
  control: Control<TypedStatementValues>;
  period: Period;
  /** False while the balance is computed from accounts. */
  hasBalanceField: boolean;
}

export function StatementFields({ control, period, hasBalanceField }: StatementFieldsProps) {
  const { currency } = useSettings();
  const today = useToday();
  const isBalanceLong = useWatch({ control, name: "balance" }).length > MAX_PAIRED_BALANCE_LENGTH;

  return (
    <View style={styles.row}>
      {hasBalanceField && (
        <View style={[styles.column(184), isBalanceLong && styles.fullWidth]}>
          <BalanceField
            control={control}
            name="balance"
            label="Statement balance"
            currency={currency}
          />
        </View>
      )}
      <View style={styles.column(154)}>
        <DateField
          control={control}
          name="date"
          label="Statement date"
          initialDate={today < period.endDate ? today : period.endDate}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: theme.spacing.sm,
    rowGap: theme.spacing.lg,
  },
  column: (minWidth: number) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: minWidth * runtime.fontScale,
  }),
  fullWidth: { flexBasis: "100%" },
}));
