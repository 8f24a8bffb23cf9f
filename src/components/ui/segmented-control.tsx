import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./app-text";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; detail?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  isDisabled,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const color = isSelected ? "text" : "textMuted";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(option.value)}
            style={[styles.segment(options.length), isSelected && styles.selected]}
          >
            <AppText variant="secondaryStrong" color={color} align="center">
              {option.label}
            </AppText>
            {option.detail !== undefined && (
              <AppText variant="secondary" color={color} align="center" isNumeric>
                {option.detail}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors.surfaceMuted,
  },
  // The basis grows with the text size, so that large text stacks the segments.
  segment: (segmentCount: number) => ({
    flexGrow: 1,
    flexBasis: (240 / segmentCount) * runtime.fontScale,
    justifyContent: "center",
    padding: theme.spacing.xs + 2,
    borderRadius: theme.radius.input - 3,
  }),
  selected: { backgroundColor: theme.colors.surfaceSelected },
}));
