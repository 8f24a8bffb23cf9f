import { type ComponentType, useState } from "react";

import { skipToken, useQuery } from "@tanstack/react-query";
import { Stack, useLocalSearchParams } from "expo-router";

import { Screen } from "@/components/navigation/screen";
import { QueryState } from "@/components/ui/query-state";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { getPeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import type { Period } from "@/lib/db/schema";
import { useStore } from "@/services/services-context";

import {
  type EditorState,
  type EditorTarget,
  type NewRecord,
  loadEditorState,
} from "../lib/load-editor-state";
import type { RecordDefinition } from "../lib/record-types";

export interface EditorSession<Values> extends EditorState<Values> {
  definition: RecordDefinition<Values>;
  period: Period;
  /** Replaces the form with one for a new record. */
  startNewRecord: (newRecord: NewRecord<Values>) => void;
}

interface RecordLoaderProps<Values> {
  definition: RecordDefinition<Values>;
  /** Applied when the route has no `id` parameter. */
  prefilledValues?: Partial<Values>;
  Form: ComponentType<{ session: EditorSession<Values> }>;
}

/** Loads the record that the route's `id` parameter names, or starts a new one. */
export function RecordLoader<Values>({
  definition,
  prefilledValues = {},
  Form,
}: RecordLoaderProps<Values>) {
  const store = useStore();
  const selectedPeriod = useSelectedPeriod().period;
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [target, setTarget] = useState<EditorTarget<Values>>(() =>
    id
      ? { isExisting: true, id }
      : { isExisting: false, id: store.createId(), periodId: selectedPeriod.id, prefilledValues },
  );

  // Read once and never cached: a form must not start from, or be reset to, outdated values.
  const stateQuery = useQuery({
    queryKey: ["editor", target.id],
    queryFn: () => loadEditorState(store, definition, target, selectedPeriod),
    staleTime: "static",
    gcTime: 0,
  });
  const state = stateQuery.data;
  const isInOtherPeriod = state !== undefined && state.periodId !== selectedPeriod.id;
  const periodQuery = useQuery({
    queryKey: ["editor-period", state?.periodId],
    queryFn: isInOtherPeriod ? () => getPeriodSummary(store, state.periodId) : skipToken,
  });
  const period = isInOtherPeriod ? periodQuery.data?.period : selectedPeriod;

  if (!state || !period) {
    const query = state ? periodQuery : stateQuery;
    return (
      <Screen>
        {query.error && <Stack.Screen options={{ title: "Record" }} />}
        <QueryState query={query} />
      </Screen>
    );
  }

  function startNewRecord(newRecord: NewRecord<Values>) {
    setTarget({ isExisting: false, id: store.createId(), ...newRecord });
  }

  return <Form key={state.id} session={{ ...state, definition, period, startNewRecord }} />;
}
