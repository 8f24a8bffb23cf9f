import type { ComponentType } from "react";

import { Stack } from "expo-router";

import { Screen } from "@/components/navigation/screen";
import { QueryState } from "@/components/ui/query-state";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { useStoreQuery } from "@/services/store-queries";

import {
  type ReconciliationData,
  getReconciliationData,
} from "../repositories/reconciliation-repository";

interface ReconciliationLoaderProps {
  title: string;
  Content: ComponentType<{ data: ReconciliationData }>;
}

/** Renders `Content` with the selected period's data, or the loading or error state. */
export function ReconciliationLoader({ title, Content }: ReconciliationLoaderProps) {
  const periodId = useSelectedPeriod().period.id;
  const query = useStoreQuery(["reconciliation", periodId], (store) =>
    getReconciliationData(store, periodId),
  );

  return (
    <>
      <Stack.Screen options={{ title }} />
      {query.data && !query.error ? (
        <Content key={periodId} data={query.data} />
      ) : (
        <Screen>
          <QueryState query={query} />
        </Screen>
      )}
    </>
  );
}
