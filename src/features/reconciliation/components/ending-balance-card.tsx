import { AmountRow } from "@/components/ui/amount-row";
import { Card } from "@/components/ui/card";
import type { PeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { MINUS_SIGN } from "@/lib/money";

export function EndingBalanceCard({ summary }: { summary: PeriodSummary }) {
  const formatCents = useAmountFormatter();
  return (
    <Card>
      <AmountRow
        label="Beginning balance"
        amountText={formatCents(summary.beginningBalanceCents)}
      />
      <AmountRow
        label={`+ Receipts (${summary.receiptCount.toLocaleString("en-US")})`}
        amountText={formatCents(summary.receiptCents)}
      />
      <AmountRow
        label={`${MINUS_SIGN} Disbursements (${summary.disbursementCount.toLocaleString("en-US")})`}
        amountText={formatCents(summary.disbursementCents)}
      />
      <AmountRow
        label="Ending balance"
        amountText={formatCents(summary.endingBalanceCents)}
        isTotal
      />
    </Card>
  );
}
