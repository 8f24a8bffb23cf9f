import { useQuery } from "@tanstack/react-query";
import { Stack, useLocalSearchParams } from "expo-router";

import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-field";
import { useSchemaForm } from "@/components/form/use-schema-form";
import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { QueryState } from "@/components/ui/query-state";
import { showToast } from "@/components/ui/toast";
import { useDraftGuard } from "@/features/drafts/hooks/use-draft-guard";
import { ClosedPeriodNotice } from "@/features/periods/components/closed-period-notice";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { getPeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { formatDateRange } from "@/lib/dates";
import type { Period } from "@/lib/db/schema";
import { useStore } from "@/services/services-context";

import { plansSchema } from "../lib/plans-schema";
import { savePlans } from "../repositories/plans-repository";

function PlansForm({ period }: { period: Period }) {
  const { form, hasChanges, isSaving, saveError, submit } = useSchemaForm({
    schema: plansSchema,
    savedValues: { summaryAndPlans: period.summaryAndPlans ?? "" },
    save: (store, values) => savePlans(store, period.id, values),
  });
  const leaveScreen = useDraftGuard(
    form,
    { id: period.id, periodId: period.id, label: "summary", href: `/edit/plans?id=${period.id}` },
    hasChanges,
  );
  const isReadOnly = period.status === "closed";

  function save() {
    submit(async () => {
      await leaveScreen();
      showToast("Summary saved");
    });
  }

  return (
    <FormScreen
      isReadOnly={isReadOnly}
      error={saveError}
      footer={!isReadOnly && <Button label="Save summary" isBusy={isSaving} onPress={save} />}
    >
      {isReadOnly && <ClosedPeriodNotice periodId={period.id} />}
      <TextField
        control={form.control}
        name="summaryAndPlans"
        label="Summary and plans for next period"
        hint={`Printed in the care report for ${formatDateRange(period)}.`}
        placeholder="How this period went, and what you plan for the ward’s care, home and money"
        multiline
      />
    </FormScreen>
  );
}

/** The route's `id` is the period's id, which also identifies the draft. */
export function PlansEditScreen() {
  const store = useStore();
  const selectedPeriodId = useSelectedPeriod().period.id;
  const { id: periodId = selectedPeriodId } = useLocalSearchParams<{ id?: string }>();
  // Never cached: the form must not start from outdated text.
  const query = useQuery({
    queryKey: ["plans", periodId],
    queryFn: () => getPeriodSummary(store, periodId),
    gcTime: 0,
  });

  return (
    <>
      <Stack.Screen options={{ title: "Summary and plans" }} />
      {query.data ? (
        <PlansForm period={query.data.period} />
      ) : (
        <Screen>
          <QueryState query={query} />
        </Screen>
      )}
    </>
  );
}
