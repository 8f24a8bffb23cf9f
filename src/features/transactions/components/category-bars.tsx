import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { SectionHeading } from "@/components/ui/section-heading";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";

import type { MoneySummary } from "../repositories/money-summary-repository";
import { AmountBar } from "./amount-bar";

interface CategoryBarsProps {
  title: string;
  totalCents: number;
  categories: MoneySummary["categories"];
}

export function CategoryBars({ title, totalCents, categories }: CategoryBarsProps) {
  const formatCents = useAmountFormatter();
  return (
    <View>
      <SectionHeading title={title} detail={formatCents(totalCents)} />
      {categories.length === 0 && <AppText color="textMuted">None yet</AppText>}
      {categories.map((row) => (
        <View key={row.category} accessible style={styles.row}>
          <View style={styles.labels}>
            <AppText>{row.category}</AppText>
            <AppText variant="bodyMedium" isNumeric style={styles.amount}>
              {formatCents(row.totalCents)}
            </AppText>
          </View>
          <AmountBar type={row.type} fraction={row.totalCents / totalCents} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: 6, paddingVertical: 10 },
  labels: { flexDirection: "row", flexWrap: "wrap", columnGap: theme.spacing.md },
  amount: { marginLeft: "auto" },
}));
