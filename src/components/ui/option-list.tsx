import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./app-text";
import type { Option } from "./chip";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface OptionListProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function OptionList<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
          style={styles.row}
        >
          <AppText>{option.label}</AppText>
          {option.value === selectedValue && <Icon name="checkmark" color="primary" />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.spacing.md,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
  },
}));
