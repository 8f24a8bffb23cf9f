import { View } from "react-native";

import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";

import { Chip, type Option } from "@/components/ui/chip";

import { FieldFrame } from "./field-frame";
import { type FieldProps, useField } from "./use-field";

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string>[];
}

/** One choice among a few, all visible as chips. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values>) {
  const field = useField(control, name);
  const visibleOptions = options.filter(({ value }) => !field.isReadOnly || value === field.value);

  return (
    <FieldFrame field={field} label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {visibleOptions.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === field.value}
            isDisabled={field.isReadOnly}
            onPress={() => field.setValue(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  options: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
}));
