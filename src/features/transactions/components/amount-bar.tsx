import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import type { TransactionType } from "@/lib/db/schema";

/** Decorative: the adjacent text states the amount. `fraction` is from 0 to 1. */
export function AmountBar({ type, fraction }: { type: TransactionType; fraction: number }) {
  return (
    <View aria-hidden style={styles.track}>
      {fraction > 0 && <View style={[styles.fill(type), { width: `${fraction * 100}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { height: 8, borderRadius: theme.radius.full, backgroundColor: theme.colors.surfaceMuted },
  fill: (type: TransactionType) => ({
    height: "100%",
    minWidth: 8,
    borderRadius: theme.radius.full,
    backgroundColor: type === "receipt" ? theme.colors.success : theme.colors.primary,
  }),
}));
