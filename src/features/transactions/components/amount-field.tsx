import { TextInput, View } from "react-native";

import type { Control } from "react-hook-form";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { FieldFrame } from "@/components/form/field-frame";
import { useField } from "@/components/form/use-field";
import { AppText } from "@/components/ui/app-text";
import { useSettings } from "@/features/preferences/hooks/use-settings";
import { CURRENCY_SYMBOLS } from "@/lib/money";
import { fonts } from "@/styles/tokens";

import type { TransactionFormValues } from "../lib/transaction-schema";

const PLACEHOLDER = "0.00";
const LONG_AMOUNT_LENGTH = 10;
/** The advance widths of Inter's semibold tabular digits and separators, in em. */
const DIGIT_WIDTH_EM = 0.65;
const SEPARATOR_WIDTH_EM = 0.29;

/** A text input does not size itself to its content, and the symbol must stay beside the digits. */
function estimateWidthEm(text: string): number {
  const separatorCount = text.replace(/[^.,]/g, "").length;
  return (
    (text.length - separatorCount + 0.4) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM
  );
}

export function AmountField({ control }: { control: Control<TransactionFormValues> }) {
  const field = useField(control, "amount");
  const { currency } = useSettings();
  const { theme } = useUnistyles();
  const fontSize = field.value.length > LONG_AMOUNT_LENGTH ? 30 : 42;
  const width = Math.max(2, estimateWidthEm(field.value || PLACEHOLDER)) * fontSize;

  return (
    <FieldFrame field={field} label="Amount" isCentered>
      <View style={styles.row}>
        <AppText variant="figure" color="textMuted" allowFontScaling={false} style={styles.symbol}>
          {CURRENCY_SYMBOLS[currency]}
        </AppText>
        <TextInput
          aria-label="Amount"
          value={field.value}
          onChangeText={field.setValue}
          readOnly={field.isReadOnly}
          placeholder={PLACEHOLDER}
          placeholderTextColor={theme.colors.textMuted}
          keyboardType="decimal-pad"
          returnKeyType="done"
          // At this size the amount is already larger than body text at 200%.
          allowFontScaling={false}
          style={[styles.input, { fontSize, width }]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 2 },
  symbol: { flexShrink: 0 },
  input: {
    flexShrink: 1,
    minHeight: 54,
    padding: 0,
    fontFamily: fonts.semibold,
    fontVariant: ["tabular-nums"],
    color: theme.colors.text,
  },
}));
