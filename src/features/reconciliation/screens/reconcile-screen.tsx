import { View } from "react-native";

import { type Href, router } from "expo-router";

import { FormScreen } from "@/components/form/form-screen";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { showToast } from "@/components/ui/toast";
import { ClosedPeriodNotice } from "@/features/periods/components/closed-period-notice";
import { useClosePeriod } from "@/features/periods/hooks/use-close-period";
import { computeReconciliation } from "@/features/periods/lib/reconciliation";
import { markPeriodReconciled } from "@/features/periods/repositories/period-status-repository";
import { formatDate } from "@/lib/dates";
import { useServices } from "@/services/services-context";
import { useStoreMutation } from "@/services/store-queries";

import { BreakdownCard } from "../components/breakdown-card";
import { DifferenceCard } from "../components/difference-card";
import { EndingBalanceCard } from "../components/ending-balance-card";
import { HintSection } from "../components/hint-section";
import { ReconciliationLoader } from "../components/reconciliation-loader";
import { StatementFields } from "../components/statement-fields";
import { StatementLinks } from "../components/statement-links";
import { useStatementForm } from "../hooks/use-statement-form";
import type { ReconciliationData } from "../repositories/reconciliation-repository";

function ReconcileForm({ data }: { data: ReconciliationData }) {
  const { summary, statement, breakdown } = data;
  const { period } = summary;
  const { playSaveHaptic } = useServices();
  const { control, balanceCents, date, saveError, runAfterSave } = useStatementForm(data);
  const marking = useStoreMutation(markPeriodReconciled, "period_reconciled");
  const closing = useClosePeriod();

  const { differenceCents } = computeReconciliation({
    ...summary,
    statementBalanceCents: balanceCents,
  });
  const hasAccounts = breakdown.accounts.length > 0;
  const isClosed = period.status === "closed";
  const isReconciled = period.status !== "open" && differenceCents === 0;
  const openScreen = (href: Href) => runAfterSave(() => router.navigate(href));

  async function markReconciled() {
    if (!(await marking.run(period.id)).isSuccess) return;
    playSaveHaptic();
    showToast("Period reconciled");
  }

  const footer = isReconciled ? (
    <Button
      label="Go to the report"
      onPress={() => runAfterSave(() => router.dismissTo("/report"))}
    />
  ) : (
    <Button
      label="Mark reconciled"
      isDisabled={differenceCents !== 0}
      isBusy={marking.isPending}
      onPress={() => runAfterSave(markReconciled)}
    />
  );

  return (
    <FormScreen
      isReadOnly={isClosed}
      error={saveError ?? marking.error ?? closing.error}
      footer={!isClosed && footer}
    >
      {isClosed && <ClosedPeriodNotice periodId={period.id} />}
      <EndingBalanceCard summary={summary} />
      {hasAccounts && balanceCents !== null && (
        <BreakdownCard breakdown={breakdown} balanceCents={balanceCents} />
      )}
      <StatementFields control={control} period={period} hasBalanceField={!hasAccounts} />
      {differenceCents !== null && (
        <DifferenceCard
          differenceCents={differenceCents}
          isReconciled={isReconciled}
          hasHintsBelow={!isClosed && differenceCents !== 0}
        />
      )}
      {!isClosed && (
        <>
          {date !== null && date > period.endDate ? (
            <Notice
              message={`This statement runs past the period. Use the balance it shows on ${formatDate(period.endDate)}, because later entries belong to the next period.`}
            />
          ) : (
            differenceCents === null && (
              <Notice message="Enter the closing balance from the bank statement to see whether it agrees with your records." />
            )
          )}
          <View>
            {differenceCents !== null && differenceCents !== 0 && (
              <HintSection
                data={data}
                differenceCents={differenceCents}
                statementDate={date}
                onOpen={openScreen}
              />
            )}
            <StatementLinks statement={statement} onOpen={openScreen} />
          </View>
          <Button
            label="Close period"
            icon="lock-closed-outline"
            variant="plain"
            isDisabled={closing.isPending}
            onPress={() => runAfterSave(() => closing.confirmAndClose(period.id))}
          />
        </>
      )}
      {closing.confirmationSheet}
    </FormScreen>
  );
}

export function ReconcileScreen() {
  return <ReconciliationLoader title="Reconcile" Content={ReconcileForm} />;
}
