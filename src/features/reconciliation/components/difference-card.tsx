import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { TONE_COLORS, type Tone } from "@/styles/themes";

interface DifferenceCardProps {
  differenceCents: number;
  isReconciled?: boolean;
  /** Points to the hints, because on a small phone this card is the last thing in view. */
  hasHintsBelow?: boolean;
}

function getExplanation({ differenceCents, isReconciled }: DifferenceCardProps): string {
  if (differenceCents < 0) return "The bank shows less than your records do.";
  if (differenceCents > 0) return "The bank shows more than your records do.";
  return `${isReconciled ? "Reconciled" : "Balanced"}. The bank and your records agree.`;
}

export function DifferenceCard(props: DifferenceCardProps) {
  const amountText = useAmountFormatter()(props.differenceCents);
  const explanation = getExplanation(props);
  const isBalanced = props.differenceCents === 0;
  const tone = isBalanced ? "success" : "warning";
  const color = TONE_COLORS[tone].foreground;

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`Difference ${amountText}. ${explanation}`}
      style={styles.card(tone)}
    >
      <View style={styles.heading}>
        <Icon name={isBalanced ? "checkmark-circle" : "alert-circle"} color={color} />
        <AppText variant="bodyStrong" color={color}>
          Difference
        </AppText>
        <AppText variant="headline" color={color} isNumeric style={styles.amount}>
          {amountText}
        </AppText>
      </View>
      <AppText variant="secondary">
        {props.hasHintsBelow ? `${explanation} See below for help.` : explanation}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (tone: Tone) => ({
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors[TONE_COLORS[tone].background],
  }),
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: theme.spacing.sm,
  },
  amount: { marginLeft: "auto" },
}));
