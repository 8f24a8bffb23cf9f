import { type Href, router } from "expo-router";

import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import type { Draft } from "@/lib/db/schema";
import { useServices } from "@/services/services-context";
import { useStoreMutation, useStoreQuery } from "@/services/store-queries";

import { LATEST_DRAFT_QUERY_KEY } from "../hooks/use-draft";
import { deleteDraft, getLatestDraft } from "../repositories/draft-repository";

/** Offers the form that was open when the app last stopped. */
export function DraftNotice() {
  const { dialogs } = useServices();
  const { data: draft } = useStoreQuery(LATEST_DRAFT_QUERY_KEY, getLatestDraft);
  const deletion = useStoreMutation(deleteDraft);
  if (!draft) return null;

  async function confirmAndDiscard({ id, label }: Draft) {
    const isConfirmed = await dialogs.confirm({
      title: `Discard the unsaved ${label}?`,
      message: "What you entered, and any new photos, will be deleted.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) await deletion.run(id);
  }

  return (
    <>
      <Notice
        icon="create"
        message={`You have an unsaved ${draft.label} from last time.`}
        actions={[
          { label: "Continue", onPress: () => router.navigate(draft.href as Href) },
          { label: "Discard draft", onPress: () => void confirmAndDiscard(draft) },
        ]}
      />
      <ErrorNotice error={deletion.error} />
    </>
  );
}
