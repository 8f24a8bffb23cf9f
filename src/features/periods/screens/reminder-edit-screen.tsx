import { useQuery } from "@tanstack/react-query";
import { Stack, useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";

import { FieldPair } from "@/components/form/field-pair";
import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-field";
import { TimeField } from "@/components/form/time-field";
import { useSchemaForm } from "@/components/form/use-schema-form";
import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { QueryState } from "@/components/ui/query-state";
import { showToast } from "@/components/ui/toast";
import { useDraftGuard } from "@/features/drafts/hooks/use-draft-guard";
import { reminderSchema, toReminderFormValues } from "@/features/reminders/lib/reminder-schema";
import { type ReminderStatus, formatFireAt } from "@/features/reminders/lib/reminder-status";
import { formatDate, formatDateRange } from "@/lib/dates";
import type { Period } from "@/lib/db/schema";
import { useStore } from "@/services/services-context";
import { useStoreMutation } from "@/services/store-queries";

import { ClosedPeriodNotice } from "../components/closed-period-notice";
import { ReminderNotice } from "../components/reminder-notice";
import { useSelectedPeriod } from "../hooks/use-selected-period";
import { deleteReminder, saveReminder } from "../repositories/period-reminder-repository";
import { getPeriodSummary } from "../repositories/period-summary-repository";

function ReminderForm({ period }: { period: Period }) {
  const savedValues = toReminderFormValues(period);
  const { form, isSaving, saveError, submit } = useSchemaForm({
    schema: reminderSchema,
    savedValues,
    save: (store, values) => saveReminder(store, period.id, values),
    eventName: "reminder_saved",
  });
  const { control } = form;
  const [daysBefore, time] = useWatch({ control, name: ["daysBefore", "time"] });
  // Compared on each render, because `savedValues` changes while the screen stays open.
  const hasChanges =
    Number(daysBefore) !== Number(savedValues.daysBefore) || time !== savedValues.time;
  const leaveScreen = useDraftGuard(
    form,
    {
      id: `reminder-${period.id}`,
      periodId: period.id,
      label: "reminder",
      href: `/edit/reminder?periodId=${period.id}`,
    },
    hasChanges,
  );
  const deletion = useStoreMutation(deleteReminder);
  const isReadOnly = period.status === "closed";
  const hasReminder = period.reminderDaysBefore !== null;

  async function handleSaved(status: ReminderStatus) {
    // The screen stays open to say why nothing is scheduled.
    if (status.kind !== "scheduled") return;
    await leaveScreen();
    showToast(`Reminder set for ${formatFireAt(status.fireAt)}`);
  }

  function save() {
    deletion.reset();
    submit(handleSaved);
  }

  async function turnOffReminder() {
    if (!(await deletion.run(period.id)).isSuccess) return;
    await leaveScreen();
    showToast("Reminder turned off");
  }

  return (
    <FormScreen
      isReadOnly={isReadOnly}
      error={deletion.error ?? saveError}
      footer={!isReadOnly && <Button label="Save reminder" isBusy={isSaving} onPress={save} />}
    >
      {isReadOnly && <ClosedPeriodNotice periodId={period.id} />}
      <Card>
        <ListRow
          title={`Report due ${formatDate(period.dueDate)}`}
          detail={`For ${formatDateRange(period)}`}
          leading={<IconTile name="document-text-outline" />}
          hasDivider={false}
        />
      </Card>
      {(hasReminder || !isReadOnly) && (
        <FieldPair>
          <TextField
            control={control}
            name="daysBefore"
            label="Days before"
            placeholder="1 to 60"
            keyboardType="number-pad"
            isLast
          />
          <TimeField control={control} name="time" label="Time of day" />
        </FieldPair>
      )}
      {!isReadOnly && (
        <ReminderNotice
          period={period}
          values={{ daysBefore, time }}
          isSaved={hasReminder && !hasChanges}
          onRequestPermission={save}
        />
      )}
      {hasReminder && !isReadOnly && (
        <Button
          label="Turn off reminder"
          icon="notifications-off-outline"
          variant="destructive"
          isDisabled={isSaving}
          isBusy={deletion.isPending}
          onPress={() => void turnOffReminder()}
        />
      )}
    </FormScreen>
  );
}

/** Edits the reminder of the period that the `periodId` parameter names, or of the selected one. */
export function ReminderEditScreen() {
  const store = useStore();
  const selectedPeriodId = useSelectedPeriod().period.id;
  const { periodId = selectedPeriodId } = useLocalSearchParams<{ periodId?: string }>();
  // Never cached, so that the form cannot start from outdated values.
  const query = useQuery({
    queryKey: ["reminder-editor", periodId],
    queryFn: () => getPeriodSummary(store, periodId),
    gcTime: 0,
  });

  return (
    <>
      <Stack.Screen options={{ title: "Reminder" }} />
      {query.data ? (
        <ReminderForm key={periodId} period={query.data.period} />
      ) : (
        <Screen>
          <QueryState query={query} />
        </Screen>
      )}
    </>
  );
}
