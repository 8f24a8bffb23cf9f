import { View } from "react-native";

import { router } from "expo-router";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";

export function BalanceSummary({ balanceText }: { balanceText: string }) {
  return (
    <View style={styles.row}>
      <View accessible style={styles.balance}>
        <AppText variant="secondary" color="textMuted">
          Balance by your records
        </AppText>
        <AppText variant="figure" isNumeric numberOfLines={1} adjustsFontSizeToFit>
          {balanceText}
        </AppText>
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="bar-chart-outline"
          label="Money summary"
          onPress={() => router.navigate("/money-summary")}
        />
        <Button
          label="Reconcile"
          variant="secondary"
          size="compact"
          onPress={() => router.navigate("/reconcile")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.spacing.sm,
  },
  balance: { maxWidth: "100%" },
  actions: { flexDirection: "row", alignItems: "center", gap: theme.spacing.sm },
}));
