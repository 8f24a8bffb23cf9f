import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./app-text";

interface AmountRowProps {
  label: string;
  amountText: string;
  /** Emphasizes the row and draws a rule above it. */
  isTotal?: boolean;
}

export function AmountRow({ label, amountText, isTotal = false }: AmountRowProps) {
  return (
    <View accessible style={[styles.row, isTotal && styles.total]}>
      <AppText variant={isTotal ? "bodyStrong" : "body"} numberOfLines={3} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={isTotal ? "bodyStrong" : "bodyMedium"} isNumeric style={styles.amount}>
        {amountText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
  },
  total: {
    marginTop: theme.spacing.xs,
    paddingVertical: theme.spacing.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  // The label wraps first; the amount moves below it only when flexBasis does not fit.
  label: { flexGrow: 1, flexBasis: 130 * runtime.fontScale },
  amount: { marginLeft: "auto" },
}));
