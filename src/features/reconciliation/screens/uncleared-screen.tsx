import { Redirect } from "expo-router";
import { useController } from "react-hook-form";

import { useSchemaForm } from "@/components/form/use-schema-form";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorNotice } from "@/components/ui/error-notice";
import { useDraftGuard } from "@/features/drafts/hooks/use-draft-guard";

import { DifferenceCard } from "../components/difference-card";
import { ListScreen } from "../components/list-screen";
import { ReconciliationLoader } from "../components/reconciliation-loader";
import { UnclearedRow } from "../components/uncleared-row";
import { computeUnclearedDifferenceCents } from "../lib/compute-uncleared-difference";
import { createStatementSchema } from "../lib/statement-schema";
import type { ReconciliationData } from "../repositories/reconciliation-repository";
import { saveStatement } from "../repositories/statement-repository";

function UnclearedForm({ data }: { data: ReconciliationData }) {
  const { period } = data.summary;
  // Recent entries are the likeliest to be uncleared, after those that were uncleared before.
  const entries = [...data.earlierTransactions, ...[...data.transactions].reverse()];
  const { form, hasChanges, isSaving, saveError, submit } = useSchemaForm({
    schema: createStatementSchema(period).pick({ unclearedIds: true }),
    // Sorted here and in toggleEntry, so that equal sets compare as unchanged.
    savedValues: { unclearedIds: [...data.statement.unclearedIds].sort() },
    // A restored draft can name an entry that has since been deleted.
    save: (store, { unclearedIds }) =>
      saveStatement(store, period.id, {
        unclearedIds: unclearedIds.filter((id) => entries.some((entry) => entry.id === id)),
      }),
  });
  const leaveScreen = useDraftGuard(
    form,
    {
      id: `uncleared-${period.id}`,
      periodId: period.id,
      label: "list of uncleared entries",
      href: "/reconcile/uncleared",
    },
    hasChanges,
  );
  const { field } = useController({ control: form.control, name: "unclearedIds" });
  const checkedIds = new Set(field.value);
  const checkedEntries = entries.filter(({ id }) => checkedIds.has(id));

  function toggleEntry(id: string) {
    field.onChange(
      checkedIds.has(id)
        ? field.value.filter((other) => other !== id)
        : [...field.value, id].sort(),
    );
  }

  return (
    <ListScreen
      introduction="Tick each entry that the statement doesn’t show yet, such as a check that nobody has cashed."
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => (
        <UnclearedRow
          transaction={item}
          isFromEarlierPeriod={item.periodId !== period.id}
          isChecked={checkedIds.has(item.id)}
          onToggle={() => toggleEntry(item.id)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="checkbox-outline"
          title="No entries yet"
          message="Receipts and disbursements that you add on the Money tab appear here."
        />
      }
      footer={
        <>
          <ErrorNotice error={saveError} />
          <DifferenceCard differenceCents={computeUnclearedDifferenceCents(data, checkedEntries)} />
          <Button label="Save" isBusy={isSaving} onPress={() => submit(() => leaveScreen())} />
        </>
      }
    />
  );
}

function UnclearedContent({ data }: { data: ReconciliationData }) {
  const isEditable = data.summary.period.status !== "closed" && data.breakdown.accounts.length > 0;
  return isEditable ? <UnclearedForm data={data} /> : <Redirect href="/reconcile" />;
}

export function UnclearedScreen() {
  return <ReconciliationLoader title="Not yet cleared" Content={UnclearedContent} />;
}
