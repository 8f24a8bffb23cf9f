import { AmountRow } from "@/components/ui/amount-row";
import { Card } from "@/components/ui/card";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { MINUS_SIGN, sumAmountCents } from "@/lib/money";

import type { StoredBreakdown } from "../repositories/statement-repository";

const UNCLEARED_ROWS = [
  { type: "disbursement", label: `${MINUS_SIGN} Uncleared disbursements` },
  { type: "receipt", label: "+ Uncleared receipts" },
] as const;

interface BreakdownCardProps {
  breakdown: StoredBreakdown;
  balanceCents: number;
}

export function BreakdownCard({ breakdown, balanceCents }: BreakdownCardProps) {
  const formatCents = useAmountFormatter();
  return (
    <Card>
      {breakdown.accounts.map((account, index) => (
        <AmountRow
          key={index}
          label={account.name}
          amountText={formatCents(account.balanceCents)}
        />
      ))}
      {UNCLEARED_ROWS.map(({ type, label }) => {
        const entries = breakdown.unclearedTransactions.filter((entry) => entry.type === type);
        return (
          entries.length > 0 && (
            <AmountRow
              key={type}
              label={`${label} (${entries.length})`}
              amountText={formatCents(sumAmountCents(entries))}
            />
          )
        );
      })}
      <AmountRow label="Statement balance" amountText={formatCents(balanceCents)} isTotal />
    </Card>
  );
}
