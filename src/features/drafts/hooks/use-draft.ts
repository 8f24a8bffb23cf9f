import { useEffect, useEffectEvent, useState } from "react";

import { useQueryClient } from "@tanstack/react-query";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { useStore } from "@/services/services-context";
import { useAppStateEffect } from "@/services/use-app-state-effect";

import { type DraftIdentity, createDraftWriter } from "../lib/draft-writer";

export const LATEST_DRAFT_QUERY_KEY = ["latest-draft"];

/** Stores the form's values as they change, so that they survive the system killing the app. */
export function useDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  identity: DraftIdentity<Values>,
  hasChanges: boolean,
) {
  const store = useStore();
  const queryClient = useQueryClient();
  const [writer] = useState(() => createDraftWriter(store, identity, () => form.getValues()));

  const refreshNotice = () => queryClient.invalidateQueries({ queryKey: LATEST_DRAFT_QUERY_KEY });
  const discardDraft = () => writer.discard().then(refreshNotice);

  useAppStateEffect(() => {
    if (hasChanges) void writer.write();
  });
  // A form that unmounts with changes and no discard did so through a crash, so its draft must remain.
  const handleUnmount = useEffectEvent(() => {
    void (hasChanges ? writer.write() : writer.clear()).then(refreshNotice);
  });

  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: writer.scheduleWrite,
    });
    return () => {
      unsubscribe();
      handleUnmount();
    };
  }, [form, writer]);

  return { writeDraft: writer.write, discardDraft };
}
