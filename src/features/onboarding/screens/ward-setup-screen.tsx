import { router } from "expo-router";

import { FormScreen } from "@/components/form/form-screen";
import { Button } from "@/components/ui/button";
import { useDraft } from "@/features/drafts/hooks/use-draft";
import { WardFields } from "@/features/ward/components/ward-fields";
import { useWardForm } from "@/features/ward/hooks/use-ward-form";

import { SetupDraftLoader, type SetupFormProps } from "../components/setup-draft-loader";
import { SetupHeading } from "../components/setup-heading";

function WardSetupForm({ draftIdentity, draftValues }: SetupFormProps) {
  const { form, hasChanges, submit, isSaving, saveError } = useWardForm(draftValues);
  const { discardDraft } = useDraft(form, draftIdentity, hasChanges);

  return (
    <FormScreen
      hasHeader={false}
      error={saveError}
      footer={<Button label="Continue" isBusy={isSaving} onPress={() => submit(discardDraft)} />}
    >
      <SetupHeading
        stepNumber={1}
        title="Who is in your care?"
        message="The court calls this person the ward. These details go on the worksheet’s cover."
      />
      <WardFields control={form.control} />
      <Button
        label="Restore from a backup"
        icon="refresh-outline"
        variant="plain"
        onPress={() => router.navigate("/restore")}
      />
    </FormScreen>
  );
}

export function WardSetupScreen() {
  return <SetupDraftLoader step="ward-setup" Form={WardSetupForm} />;
}
