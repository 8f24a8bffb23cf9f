import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { CURRENCY_SYMBOLS, type Currency, MINUS_SIGN } from "@/lib/money";

import { FieldFrame } from "./field-frame";
import { TextBox } from "./text-box";
import { type FieldProps, useField } from "./use-field";

const LEADING_MINUS_PATTERN = /^\s*[-\u2212]/;

interface BalanceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  currency: Currency;
}

/** A signed amount. It has a sign control because the iOS decimal keypad has no minus key. */
export function BalanceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  currency,
}: BalanceFieldProps<Values>) {
  const field = useField(control, name);
  const isNegative = LEADING_MINUS_PATTERN.test(field.value);

  function toggleSign() {
    field.setValue(isNegative ? field.value.replace(LEADING_MINUS_PATTERN, "") : `-${field.value}`);
  }

  return (
    <FieldFrame field={field} label={label} hint={hint}>
      <TextBox
        label={label}
        value={field.value}
        onChangeText={field.setValue}
        readOnly={field.isReadOnly}
        isInvalid={field.errorMessage !== undefined}
        keyboardType="decimal-pad"
        returnKeyType="done"
        leading={<AppText color="textMuted">{CURRENCY_SYMBOLS[currency]}</AppText>}
        trailing={
          !field.isReadOnly && (
            <Touchable
              role="checkbox"
              aria-label="Below zero"
              aria-checked={isNegative}
              onPress={toggleSign}
              style={styles.sign}
            >
              <AppText variant="bodyStrong" color="primary">{`+/${MINUS_SIGN}`}</AppText>
            </Touchable>
          )
        }
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  sign: {
    alignItems: "center",
    justifyContent: "center",
    marginRight: -theme.spacing.sm,
    paddingHorizontal: theme.spacing.sm,
  },
}));
