import type { ReactNode } from "react";
import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

/** Two fields side by side, which stack on a narrow screen or at a large text size. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  return (
    <View style={styles.pair}>
      <View style={styles.column}>{first}</View>
      <View style={styles.column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  pair: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: theme.spacing.md,
    rowGap: theme.spacing.lg,
  },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * runtime.fontScale },
}));
