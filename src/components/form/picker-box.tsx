import { Keyboard, View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";

import { inputStyles } from "./input-styles";
import type { Field } from "./use-field";

interface PickerBoxProps {
  field: Pick<Field<unknown>, "errorMessage" | "isReadOnly">;
  label: string;
  /** Empty when nothing is chosen. */
  valueText: string;
  icon: IconName;
  onPress: () => void;
  /** Shows a button that clears the value. */
  onClear?: () => void;
}

/** A carded control that shows a value and opens its picker. */
export function PickerBox({ field, label, valueText, icon, onPress, onClear }: PickerBoxProps) {
  const { errorMessage, isReadOnly } = field;
  const displayText = valueText || (isReadOnly ? "None" : "Choose");
  const canClear = onClear !== undefined && valueText !== "" && !isReadOnly;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View
      style={[
        inputStyles.box,
        errorMessage !== undefined && inputStyles.invalid,
        isReadOnly && inputStyles.readOnly,
      ]}
    >
      <Touchable
        aria-label={`${label}: ${displayText}`}
        disabled={isReadOnly}
        onPress={openPicker}
        style={styles.value}
      >
        <AppText color={valueText ? "text" : "textMuted"}>{displayText}</AppText>
        {!isReadOnly && !canClear && <Icon name={icon} color="textMuted" />}
      </Touchable>
      {canClear && (
        <Touchable aria-label={`Clear ${label}`} onPress={onClear} style={styles.clear}>
          <Icon name="close-circle" color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  value: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.spacing.xs,
    paddingVertical: theme.spacing.md,
  },
  clear: { alignItems: "flex-end", justifyContent: "center" },
}));
