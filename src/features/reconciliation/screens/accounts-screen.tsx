import { Redirect } from "expo-router";

import { FormScreen } from "@/components/form/form-screen";
import { useSchemaForm } from "@/components/form/use-schema-form";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useDraftGuard } from "@/features/drafts/hooks/use-draft-guard";
import { formatAmountInput } from "@/lib/money";
import { useServices } from "@/services/services-context";
import { useStoreMutation } from "@/services/store-queries";

import { AccountFields } from "../components/account-fields";
import { ReconciliationLoader } from "../components/reconciliation-loader";
import { type AccountListValues, createStatementSchema } from "../lib/statement-schema";
import type { ReconciliationData } from "../repositories/reconciliation-repository";
import { saveStatement } from "../repositories/statement-repository";

/** A new list starts with the previous period's names, and with the typed balance in its first row. */
function getInitialValues({
  statement,
  previousAccountNames,
}: ReconciliationData): AccountListValues {
  if (statement.accounts.length > 0) return { accounts: statement.accounts };
  const names = previousAccountNames.length > 0 ? previousAccountNames : ["Checking"];
  return {
    accounts: names.map((name, index) => ({ name, balance: index === 0 ? statement.balance : "" })),
  };
}

function AccountsForm({ data }: { data: ReconciliationData }) {
  const { period, statementBalanceCents } = data.summary;
  const { dialogs } = useServices();
  const { form, hasChanges, isSaving, saveError, submit } = useSchemaForm({
    schema: createStatementSchema(period).pick({ accounts: true }),
    savedValues: getInitialValues(data),
    save: (store, values) => saveStatement(store, period.id, values),
  });
  const leaveScreen = useDraftGuard(
    form,
    {
      id: `accounts-${period.id}`,
      periodId: period.id,
      label: "list of accounts",
      href: "/reconcile/accounts",
    },
    hasChanges,
  );
  const removal = useStoreMutation((store) =>
    saveStatement(store, period.id, {
      accounts: [],
      balance: statementBalanceCents === null ? "" : formatAmountInput(statementBalanceCents),
    }),
  );

  async function confirmAndRemoveAccounts() {
    const isConfirmed = await dialogs.confirm({
      title: "Go back to one figure?",
      message:
        "The statement balance stays as it is. The list of accounts and the ticks on uncleared entries are removed.",
      confirmLabel: "Remove accounts",
      isDestructive: true,
    });
    if (isConfirmed && (await removal.run()).isSuccess) await leaveScreen();
  }

  return (
    <FormScreen
      error={saveError ?? removal.error}
      footer={
        <Button
          label="Save accounts"
          isBusy={isSaving}
          onPress={() => submit(() => leaveScreen())}
        />
      }
    >
      <AppText color="textMuted">
        List each account that holds the ward’s money, with the closing balance on its statement.
        After you save, you can tick the checks that haven’t cleared.
      </AppText>
      <AccountFields control={form.control} />
      {data.statement.accounts.length > 0 && (
        <Button
          label="Type one figure instead"
          variant="plain"
          isBusy={removal.isPending}
          onPress={() => void confirmAndRemoveAccounts()}
        />
      )}
    </FormScreen>
  );
}

function AccountsContent({ data }: { data: ReconciliationData }) {
  const isClosed = data.summary.period.status === "closed";
  return isClosed ? <Redirect href="/reconcile" /> : <AccountsForm data={data} />;
}

export function AccountsScreen() {
  return <ReconciliationLoader title="Accounts" Content={AccountsContent} />;
}
