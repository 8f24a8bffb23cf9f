import type { ComponentType } from "react";

import { useQuery } from "@tanstack/react-query";

import { Screen } from "@/components/navigation/screen";
import { QueryState } from "@/components/ui/query-state";
import type { DraftIdentity } from "@/features/drafts/lib/draft-writer";
import { getDraft } from "@/features/drafts/repositories/draft-repository";
import type { Draft } from "@/lib/db/schema";
import { useStore } from "@/services/services-context";

import type { SetupStep } from "../hooks/use-setup-step";

export interface SetupFormProps {
  draftIdentity: DraftIdentity<unknown>;
  /** Empty when the step has no draft. */
  draftValues: Draft["formValues"];
}

interface SetupDraftLoaderProps {
  step: SetupStep;
  Form: ComponentType<SetupFormProps>;
}

/** Restores a step's form, since the system can kill the app while the user looks up a value. */
export function SetupDraftLoader({ step, Form }: SetupDraftLoaderProps) {
  const store = useStore();
  const query = useQuery({
    queryKey: ["setup-draft", step],
    queryFn: async () => (await getDraft(store, step))?.formValues ?? {},
    staleTime: "static",
    gcTime: 0,
  });

  if (!query.data) {
    return (
      <Screen hasHeader={false}>
        <QueryState query={query} />
      </Screen>
    );
  }
  const draftIdentity = { id: step, periodId: null, label: "setup", href: `/${step}` };
  return <Form draftIdentity={draftIdentity} draftValues={query.data} />;
}
