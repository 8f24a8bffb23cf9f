import { useQuery } from "@tanstack/react-query";
import { Stack, router, useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";

import { FormScreen } from "@/components/form/form-screen";
import { useSchemaForm } from "@/components/form/use-schema-form";
import { closeScreen } from "@/components/navigation/close-screen";
import { Screen } from "@/components/navigation/screen";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { QueryState } from "@/components/ui/query-state";
import { showToast } from "@/components/ui/toast";
import { useDraftGuard } from "@/features/drafts/hooks/use-draft-guard";
import { useStore } from "@/services/services-context";

import { ClosedPeriodNotice } from "../components/closed-period-notice";
import { PeriodFields } from "../components/period-fields";
import { ReminderRow } from "../components/reminder-row";
import { useSelectedPeriod } from "../hooks/use-selected-period";
import { createPeriodSchema } from "../lib/period-schema";
import {
  type PeriodEditorState,
  getNextPeriodEditorState,
  getPeriodEditorState,
} from "../repositories/period-editor-repository";
import { createPeriod, updatePeriod } from "../repositories/period-repository";

function PeriodForm({ state }: { state: PeriodEditorState }) {
  const { period, values: savedValues, otherPeriods, recordDates } = state;
  const { form, hasChanges, isSaving, saveError, submit } = useSchemaForm({
    schema: createPeriodSchema(otherPeriods, recordDates),
    savedValues,
    async save(store, values) {
      if (period) await updatePeriod(store, period.id, values);
      else await createPeriod(store, values);
    },
    eventName: "period_saved",
  });
  const selectedPeriodId = useSelectedPeriod().period.id;
  const draftIdentity = period
    ? {
        id: `period-${period.id}`,
        periodId: period.id,
        label: "change to a period",
        href: `/edit/period?id=${period.id}`,
      }
    : { id: "next-period", periodId: selectedPeriodId, label: "new period", href: "/edit/period" };
  const leaveScreen = useDraftGuard(form, draftIdentity, hasChanges);
  const dueDate = useWatch({ control: form.control, name: "dueDate" });
  const isReadOnly = period?.status === "closed";

  async function closeEditor() {
    await leaveScreen(period ? closeScreen : () => router.dismissAll());
    showToast(period ? "Period saved" : "New period started");
  }

  return (
    <FormScreen
      isReadOnly={isReadOnly}
      error={saveError}
      footer={
        !isReadOnly && (
          <Button
            label={period ? "Save period" : "Start period"}
            isBusy={isSaving}
            onPress={() => submit(closeEditor)}
          />
        )
      }
    >
      {isReadOnly && <ClosedPeriodNotice periodId={period.id} />}
      {!period && (
        <AppText variant="secondary" color="textMuted">
          It starts the day after your latest period, with that period’s ending balance carried
          over. If that period has a reminder, this one gets it too.
        </AppText>
      )}
      <PeriodFields
        form={form}
        shouldSuggestEndDate={!period}
        previousEndingBalanceCents={state.previousEndingBalanceCents}
      />
      {period && !isReadOnly && (
        <Card>
          <ReminderRow period={{ ...period, dueDate }} hasDivider={false} />
        </Card>
      )}
    </FormScreen>
  );
}

/** Edits the period that the `id` parameter names, or starts the one after the latest. */
export function PeriodEditScreen() {
  const store = useStore();
  const { id } = useLocalSearchParams<{ id?: string }>();
  // Never cached, so that the form cannot start from outdated values.
  const query = useQuery({
    queryKey: ["period-editor", id],
    queryFn: () => (id ? getPeriodEditorState(store, id) : getNextPeriodEditorState(store)),
    gcTime: 0,
  });

  return (
    <>
      <Stack.Screen options={{ title: id ? "Period" : "Next period" }} />
      {query.data ? (
        <PeriodForm key={id} state={query.data} />
      ) : (
        <Screen>
          <QueryState query={query} />
        </Screen>
      )}
    </>
  );
}
