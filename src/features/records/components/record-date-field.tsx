import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

import { DateField } from "@/components/form/date-field";
import { type DateRange, isDateInRange } from "@/lib/dates";
import { useToday } from "@/services/use-today";

interface RecordDateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  period: DateRange;
}

/** While empty, its picker opens on the day of the period that is nearest to today. */
export function RecordDateField<Values extends FieldValues>({
  control,
  name,
  period,
}: RecordDateFieldProps<Values>) {
  const today = useToday();
  const nearestBoundary = today > period.endDate ? period.endDate : period.startDate;
  const initialDate = isDateInRange(today, period) ? today : nearestBoundary;
  return <DateField control={control} name={name} label="Date" initialDate={initialDate} />;
}
