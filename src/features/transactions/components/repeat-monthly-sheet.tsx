import { AmountRow } from "@/components/ui/amount-row";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/error-notice";
import { QueryState } from "@/components/ui/query-state";
import { Sheet } from "@/components/ui/sheet";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { formatDate } from "@/lib/dates";
import { formatCount } from "@/lib/text";
import { useStoreMutation, useStoreQuery } from "@/services/store-queries";

import { addMonthlyRepeats, getRepeatPlan } from "../repositories/repeat-repository";

interface RepeatMonthlySheetProps {
  receiptId: string;
  onAdded: (addedCount: number) => void;
  onClose: () => void;
}

export function RepeatMonthlySheet({ receiptId, onAdded, onClose }: RepeatMonthlySheetProps) {
  const formatCents = useAmountFormatter();
  const planQuery = useStoreQuery(
    ["repeat-plan", receiptId],
    (store) => getRepeatPlan(store, receiptId),
    {
      staleTime: "static",
      gcTime: 0,
    },
  );
  const addition = useStoreMutation(addMonthlyRepeats, "transaction_saved");
  const plan = planQuery.data;
  const newCount = plan?.repeats.filter((repeat) => !repeat.isAlreadyEntered).length ?? 0;

  async function addRepeats() {
    const outcome = await addition.run(receiptId);
    if (outcome.isSuccess) onAdded(outcome.result);
  }

  return (
    <Sheet title="Repeat monthly" onClose={onClose}>
      {!plan && <QueryState query={planQuery} />}
      {plan && (
        <AppText color="textMuted">
          {newCount > 0
            ? `From ${plan.receipt.party}, each month up to today or the period’s end. Check the list below against the bank statement.`
            : "There is nothing to add: no later month, up to today or the period’s end, lacks this receipt."}
        </AppText>
      )}
      <ErrorNotice error={addition.error} />
      {newCount > 0 && (
        <Button
          label={`Add ${formatCount(newCount, "receipt")}`}
          isBusy={addition.isPending}
          onPress={() => void addRepeats()}
        />
      )}
      {/* After the button, which a year of rows would push off a small screen. */}
      {plan && plan.repeats.length > 0 && (
        <Card>
          {plan.repeats.map(({ date, isAlreadyEntered }) => (
            <AmountRow
              key={date}
              label={formatDate(date)}
              amountText={
                isAlreadyEntered ? "Already entered" : formatCents(plan.receipt.amountCents)
              }
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
