import { type UseFormReturn, useWatch } from "react-hook-form";

import { BalanceField } from "@/components/form/balance-field";
import { DateField } from "@/components/form/date-field";
import { FieldPair } from "@/components/form/field-pair";
import { useSettings } from "@/features/preferences/hooks/use-settings";
import type { CalendarDate } from "@/lib/dates";
import { formatAmount } from "@/lib/money";

import type { PeriodFormValues } from "../lib/period-schema";
import { suggestEndDate } from "../lib/period-suggestions";

interface PeriodFieldsProps {
  form: UseFormReturn<PeriodFormValues>;
  /** False keeps the end date as it is when the start date changes. */
  shouldSuggestEndDate?: boolean;
  previousEndingBalanceCents?: number;
}

export function PeriodFields({
  form,
  shouldSuggestEndDate = true,
  previousEndingBalanceCents,
}: PeriodFieldsProps) {
  const { control } = form;
  const { currency } = useSettings();
  const [startDate, endDate] = useWatch({ control, name: ["startDate", "endDate"] });

  function updateSuggestedEndDate(nextStartDate: CalendarDate) {
    const isEndDateSuggested =
      endDate === "" || (startDate !== "" && endDate === suggestEndDate(startDate));
    if (isEndDateSuggested)
      form.setValue("endDate", suggestEndDate(nextStartDate), { shouldValidate: true });
  }

  return (
    <>
      <FieldPair>
        <DateField
          control={control}
          name="startDate"
          label="Start date"
          onDateChange={shouldSuggestEndDate ? updateSuggestedEndDate : undefined}
        />
        <DateField control={control} name="endDate" label="End date" initialDate={startDate} />
      </FieldPair>
      <DateField
        control={control}
        name="dueDate"
        label="Report due date"
        hint="The court’s order or notice gives this date."
        initialDate={endDate}
      />
      <BalanceField
        control={control}
        name="beginningBalance"
        label="Beginning balance"
        hint={
          previousEndingBalanceCents === undefined
            ? "The money in all of the ward’s accounts when the period begins. Enter 0 if you handle no money."
            : `The previous period ended with ${formatAmount(previousEndingBalanceCents, currency)}.`
        }
        currency={currency}
      />
    </>
  );
}
