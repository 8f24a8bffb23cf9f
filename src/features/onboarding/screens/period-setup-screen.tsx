import { FormScreen } from "@/components/form/form-screen";
import { useSchemaForm } from "@/components/form/use-schema-form";
import { Button } from "@/components/ui/button";
import { PeriodFields } from "@/features/periods/components/period-fields";
import { createPeriodSchema } from "@/features/periods/lib/period-schema";
import { createPeriod } from "@/features/periods/repositories/period-repository";

import { SetupHeading } from "../components/setup-heading";

export function PeriodSetupScreen() {
  const { form, submit, isSaving, saveError } = useSchemaForm({
    schema: createPeriodSchema([]),
    savedValues: { startDate: "", endDate: "", dueDate: "", beginningBalance: "" },
    save: createPeriod,
    eventName: "period_saved",
  });

  return (
    <FormScreen
      hasHeader={false}
      error={saveError}
      footer={<Button label="Start keeping records" isBusy={isSaving} onPress={submit} />}
    >
      <SetupHeading
        stepNumber={2}
        title="Your reporting period"
        message="The stretch of time that your next report covers, usually a year from your appointment or your last report."
      />
      <PeriodFields form={form} />
    </FormScreen>
  );
}
