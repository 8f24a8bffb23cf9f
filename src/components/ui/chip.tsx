import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./app-text";
import { Touchable } from "./touchable";

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button; without it the chip is a plain button. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({ label, onPress, isSelected, isDisabled }: ChipProps) {
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText
        variant="secondaryStrong"
        color={isSelected ? "onPrimary" : "text"}
        align="center"
        numberOfLines={2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: {
    minWidth: 52,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.full,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  selected: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primary },
}));
