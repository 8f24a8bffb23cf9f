import { router } from "expo-router";

import { FormScreen } from "@/components/form/form-screen";
import { Button } from "@/components/ui/button";
import { WardFields } from "@/features/ward/components/ward-fields";
import { useWardForm } from "@/features/ward/hooks/use-ward-form";

import { SetupHeading } from "../components/setup-heading";

export function WardSetupScreen() {
  const { form, submit, isSaving, saveError } = useWardForm();

  return (
    <FormScreen
      hasHeader={false}
      error={saveError}
      footer={<Button label="Continue" isBusy={isSaving} onPress={submit} />}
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
