import { useState } from "react";

import type { FieldValues } from "react-hook-form";

import { TIME_REFERENCE_DATE, formatTime, toClockTime, toLocalDate } from "@/lib/dates";
import { useServices } from "@/services/services-context";

import { FieldFrame } from "./field-frame";
import { PickerBox } from "./picker-box";
import { type FieldProps, useField } from "./use-field";

export function TimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>) {
  const { DatePicker } = useServices();
  const field = useField(control, name);
  const [isPicking, setIsPicking] = useState(false);

  function confirmTime(value: Date) {
    setIsPicking(false);
    field.setValue(toClockTime(value));
  }

  return (
    <FieldFrame field={field} label={label} hint={hint}>
      <PickerBox
        field={field}
        label={label}
        valueText={field.value && formatTime(field.value)}
        icon="time-outline"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          mode="time"
          title={label}
          initialValue={toLocalDate(TIME_REFERENCE_DATE, field.value || undefined)}
          onConfirm={confirmTime}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
