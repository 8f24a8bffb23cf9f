import { Stack } from "expo-router";

import { FormScreen } from "@/components/form/form-screen";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/toast";
import { useDraftGuard } from "@/features/drafts/hooks/use-draft-guard";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { WardFields } from "@/features/ward/components/ward-fields";
import { useWardForm } from "@/features/ward/hooks/use-ward-form";

export function WardEditScreen() {
  const { form, submit, hasChanges, isSaving, saveError } = useWardForm();
  const periodId = useSelectedPeriod().period.id;
  const leaveScreen = useDraftGuard(
    form,
    { id: "ward", periodId, label: "change to the ward’s details", href: "/settings/ward" },
    hasChanges,
  );

  async function handleSaved() {
    await leaveScreen();
    showToast("Ward details saved");
  }

  return (
    <FormScreen
      error={saveError}
      footer={<Button label="Save changes" isBusy={isSaving} onPress={() => submit(handleSaved)} />}
    >
      <Stack.Screen options={{ title: "Ward details" }} />
      <AppText color="textMuted">These details go on the worksheet’s cover.</AppText>
      <WardFields control={form.control} />
    </FormScreen>
  );
}
