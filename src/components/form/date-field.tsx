import { useState } from "react";

import type { FieldValues } from "react-hook-form";

import { type CalendarDate, formatDate, toCalendarDate, toLocalDate } from "@/lib/dates";
import { useServices } from "@/services/services-context";

import { FieldFrame } from "./field-frame";
import { PickerBox } from "./picker-box";
import { type FieldProps, useField } from "./use-field";

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Where the picker opens while the field is empty. Defaults to today. */
  initialDate?: CalendarDate;
  isClearable?: boolean;
  onDateChange?: (date: CalendarDate) => void;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  initialDate,
  isClearable = false,
  onDateChange,
}: DateFieldProps<Values>) {
  const { DatePicker, clock } = useServices();
  const field = useField(control, name);
  const [isPicking, setIsPicking] = useState(false);

  function confirmDate(value: Date) {
    setIsPicking(false);
    field.setValue(toCalendarDate(value));
    onDateChange?.(toCalendarDate(value));
  }

  return (
    <FieldFrame field={field} label={label} hint={hint}>
      <PickerBox
        field={field}
        label={label}
        valueText={field.value && formatDate(field.value)}
        icon="calendar-outline"
        onPress={() => setIsPicking(true)}
        onClear={isClearable ? () => field.setValue("") : undefined}
      />
      {isPicking && (
        <DatePicker
          mode="date"
          title={label}
          initialValue={toLocalDate(field.value || initialDate || toCalendarDate(clock.now()))}
          onConfirm={confirmDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
