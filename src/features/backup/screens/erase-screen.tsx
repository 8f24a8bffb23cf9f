import { Stack, router } from "expo-router";
import { z } from "zod";

import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-field";
import { useSchemaForm } from "@/components/form/use-schema-form";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { showToast } from "@/components/ui/toast";

import { Introduction } from "../components/introduction";
import { LastBackupRow } from "../components/last-backup-row";
import { useReopenStore } from "../hooks/use-reopen-store";
import { eraseAllData } from "../repositories/erase-repository";

const CONFIRMATION_WORD = "ERASE";

const confirmationSchema = z.object({
  confirmation: z
    .string()
    .refine(
      (text) => text.trim().toUpperCase() === CONFIRMATION_WORD,
      `Type the word ${CONFIRMATION_WORD} to go ahead`,
    ),
});

export function EraseScreen() {
  const reopenStore = useReopenStore();
  const { form, submit, isSaving, saveError } = useSchemaForm({
    schema: confirmationSchema,
    savedValues: { confirmation: "" },
    async save(store) {
      await eraseAllData(store);
      reopenStore();
      showToast("All data erased");
    },
  });

  return (
    <FormScreen
      error={saveError}
      footer={
        <Button
          label="Erase all data"
          icon="trash-outline"
          variant="destructive"
          isBusy={isSaving}
          onPress={submit}
        />
      }
    >
      <Stack.Screen options={{ title: "Erase all data" }} />
      <Introduction
        title="Remove all your records"
        message="This deletes the ward’s details and every period, record, photo, worksheet and reminder from this phone. Files you have shared stay where you put them."
      />
      <Notice
        tone="warning"
        message="This can’t be undone. A court can ask about these records years later, so make a backup first, and check that it arrived somewhere off this phone."
        actions={[{ label: "Back up now", onPress: () => router.navigate("/settings/backup") }]}
      />
      <Card>
        <LastBackupRow />
      </Card>
      <TextField
        control={form.control}
        name="confirmation"
        label={`Type “${CONFIRMATION_WORD}” to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        isLast
      />
    </FormScreen>
  );
}
