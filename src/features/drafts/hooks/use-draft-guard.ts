import { useEffect } from "react";

import { useQuery } from "@tanstack/react-query";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { useDiscardGuard } from "@/components/form/use-discard-guard";
import { useStore } from "@/services/services-context";

import type { DraftIdentity } from "../lib/draft-writer";
import { getDraft } from "../repositories/draft-repository";
import { useDraft } from "./use-draft";

/**
 * Protects a form without photos: it restores and stores the form's draft, and asks before changes
 * are discarded. Returns a function that deletes the draft and leaves without asking.
 */
export function useDraftGuard<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  identity: DraftIdentity<Values>,
  hasChanges: boolean,
) {
  const store = useStore();
  const { discardDraft } = useDraft(form, identity, hasChanges);
  const leaveScreen = useDiscardGuard(hasChanges, discardDraft);
  const { data: draftValues } = useQuery({
    queryKey: ["draft", identity.id],
    queryFn: async () => (await getDraft(store, identity.id))?.formValues ?? null,
    staleTime: "static",
    gcTime: 0,
  });

  useEffect(() => {
    if (draftValues) form.reset({ ...form.getValues(), ...draftValues });
  }, [draftValues, form]);

  return async function discardAndLeave(navigate?: () => void) {
    await discardDraft();
    leaveScreen(navigate);
  };
}
