import { FormScreen } from "@/components/form/form-screen";
import { useSchemaForm } from "@/components/form/use-schema-form";
import { Button } from "@/components/ui/button";
import { useDraft } from "@/features/drafts/hooks/use-draft";
import { PeriodFields } from "@/features/periods/components/period-fields";
import { createPeriodSchema } from "@/features/periods/lib/period-schema";
import { createPeriod } from "@/features/periods/repositories/period-repository";

import { SetupDraftLoader, type SetupFormProps } from "../components/setup-draft-loader";
import { SetupHeading } from "../components/setup-heading";

const BLANK_VALUES = { startDate: "", endDate: "", dueDate: "", beginningBalance: "" };

function PeriodSetupForm({ draftIdentity, draftValues }: SetupFormProps) {
  const { form, hasChanges, submit, isSaving, saveError } = useSchemaForm({
    schema: createPeriodSchema([]),
    savedValues: BLANK_VALUES,
    initialValues: { ...BLANK_VALUES, ...draftValues },
    save: createPeriod,
    eventName: "period_saved",
  });
  const { discardDraft } = useDraft(form, draftIdentity, hasChanges);

  return (
    <FormScreen
      hasHeader={false}
      error={saveError}
      footer={
        <Button
          label="Start keeping records"
          isBusy={isSaving}
          onPress={() => submit(discardDraft)}
        />
      }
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

export function PeriodSetupScreen() {
  return <SetupDraftLoader step="period-setup" Form={PeriodSetupForm} />;
}
