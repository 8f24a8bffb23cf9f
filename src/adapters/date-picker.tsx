import { useEffect, useEffectEvent, useState } from "react";
import { Platform, View } from "react-native";

import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import type { DatePicker, DatePickerProps } from "@/services/date-picker";

/** Android's picker is a system dialog that the imperative API opens. */
function AndroidDatePicker({ mode, initialValue, onConfirm, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss,
      onError: onDismiss,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

/** iOS's picker is an inline view that reports every change, so it needs a sheet and a button. */
function IosDatePicker({ mode, title, initialValue, onConfirm, onDismiss }: DatePickerProps) {
  const { theme } = useUnistyles();
  const [value, setValue] = useState(initialValue);

  return (
    <Sheet title={title} hasContentGesture={false} onClose={onDismiss}>
      <View style={styles.picker}>
        <DateTimePicker
          mode={mode}
          display={mode === "date" ? "inline" : "spinner"}
          value={value}
          accentColor={theme.colors.primary}
          onValueChange={(_event, nextValue) => setValue(nextValue)}
        />
      </View>
      <Button label="Done" onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

export const SystemDatePicker: DatePicker =
  Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  picker: { alignItems: "center" },
});
