import { ScrollView, View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { Chip, type Option } from "./chip";

interface FilterChipsProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  /** Null selects "All". */
  selectedValue: Value | null;
  onSelect: (value: Value | null) => void;
}

/** A row of chips that scrolls to the screen's edges. */
export function FilterChips<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: FilterChipsProps<Value>) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {[{ value: null, label: "All" }, ...options].map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === selectedValue}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -theme.spacing.screenEdge },
  row: { flexDirection: "row", gap: theme.spacing.sm, paddingHorizontal: theme.spacing.screenEdge },
}));
