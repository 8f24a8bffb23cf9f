import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

import { DateField } from "@/components/form/date-field";
import { type CalendarDate, type DateRange, isDateInRange } from "@/lib/dates";
import { useToday } from "@/services/use-today";

interface RecordDateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  period: DateRange;
  initialDate?: CalendarDate;
}

/** While empty, its picker opens on `initialDate`, or on the period's day nearest to today. */
export function RecordDateField<Values extends FieldValues>({
  control,
  name,
  period,
  initialDate,
}: RecordDateFieldProps<Values>) {
  const today = useToday();
  const nearestBoundary = today > period.endDate ? period.endDate : period.startDate;
  const nearestDate = isDateInRange(today, period) ? today : nearestBoundary;
  return (
    <DateField
      control={control}
      name={name}
      label="Date"
      initialDate={initialDate ?? nearestDate}
    />
  );
}
