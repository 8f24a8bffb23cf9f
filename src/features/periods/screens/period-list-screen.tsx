import { Stack, router } from "expo-router";

import { closeScreen } from "@/components/navigation/close-screen";
import { Screen } from "@/components/navigation/screen";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { QueryState } from "@/components/ui/query-state";
import type { Period } from "@/lib/db/schema";
import { useStoreQuery } from "@/services/store-queries";

import { PeriodListCard } from "../components/period-list-card";
import { useSelectedPeriod } from "../hooks/use-selected-period";
import { useSwitchPeriod } from "../hooks/use-switch-period";
import { listPeriods } from "../repositories/period-list-repository";

export function PeriodListScreen() {
  const selectedPeriodId = useSelectedPeriod().period.id;
  const query = useStoreQuery(["period-list"], listPeriods);
  const { switchPeriod, error } = useSwitchPeriod();

  async function switchAndClose(period: Period) {
    if (await switchPeriod(period)) closeScreen();
  }

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label="Start next period"
            icon="add"
            onPress={() => router.navigate("/edit/period")}
          />
        </>
      }
    >
      <Stack.Screen options={{ title: "Periods" }} />
      <AppText variant="secondary" color="textMuted">
        Each period is one report to the court. Choose one to see its records.
      </AppText>
      {query.data ? (
        query.data.map((entry) => (
          <PeriodListCard
            key={entry.period.id}
            entry={entry}
            isSelected={entry.period.id === selectedPeriodId}
            onSelect={() => void switchAndClose(entry.period)}
          />
        ))
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
