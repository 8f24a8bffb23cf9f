import { useIsMutating } from "@tanstack/react-query";
import { type FieldValues, useWatch } from "react-hook-form";

import { useDiscardGuard } from "@/components/form/use-discard-guard";
import { useSchemaForm } from "@/components/form/use-schema-form";
import { showToast } from "@/components/ui/toast";
import { useDraft } from "@/features/drafts/hooks/use-draft";
import { useIsImportingPhotos } from "@/features/photos/hooks/use-photo-import";
import { capitalize } from "@/lib/text";
import { useServices } from "@/services/services-context";
import { useStoreMutation } from "@/services/store-queries";

import type { EditorSession } from "../components/record-loader";

export type RecordEditor<Values extends FieldValues> = ReturnType<typeof useRecordEditor<Values>>;

/** The form, draft, discard confirmation, save and delete that all record editors share. */
export function useRecordEditor<Values extends FieldValues>(session: EditorSession<Values>) {
  const { definition, id, period, savedValues, initialValues } = session;
  const { dialogs } = useServices();
  const { form, hasChanges, saveError, submit } = useSchemaForm({
    schema: definition.createSchema(period),
    savedValues,
    initialValues,
    save: (store, values) => definition.saveRecord(store, { id, periodId: period.id, values }),
    eventName: definition.savedEventName,
  });
  const noun = useWatch({ control: form.control, compute: definition.getNoun });
  const { writeDraft, discardDraft } = useDraft(
    form,
    { id, periodId: period.id, label: definition.getNoun, href: `${definition.pathname}?id=${id}` },
    hasChanges,
  );
  const isImportingPhotos = useIsImportingPhotos();
  const leaveScreen = useDiscardGuard(hasChanges || isImportingPhotos, discardDraft);
  const deletion = useStoreMutation(definition.deleteRecord, "record_deleted");
  // A photo import is a mutation too; saving during one would drop the photo.
  const isBusy = useIsMutating() > 0;

  function close(message: string) {
    leaveScreen();
    showToast(message);
  }

  /** `onSaved` defaults to closing the editor. */
  function save(onSaved: (values: Values) => void = () => close(`${capitalize(noun)} saved`)) {
    deletion.reset();
    submit(async (_, values) => {
      await discardDraft();
      onSaved(values);
    });
  }

  async function confirmAndDelete() {
    const isConfirmed = await dialogs.confirm({
      title: `Delete this ${noun}?`,
      message: `${savedValues.photos?.length ? "Its photos are deleted too. " : ""}This can’t be undone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed || !(await deletion.run(id)).isSuccess) return;
    await discardDraft();
    close(`${capitalize(noun)} deleted`);
  }

  return {
    session,
    form,
    noun,
    hasChanges,
    isReadOnly: period.status === "closed",
    isBusy,
    error: deletion.error ?? saveError,
    writeDraft,
    save,
    confirmAndDelete,
  };
}
