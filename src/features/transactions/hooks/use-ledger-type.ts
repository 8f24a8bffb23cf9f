import { useState } from "react";

import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import type { TransactionType } from "@/lib/db/schema";

/** The ledger that Money shows. It switches to the one that gains an entry, to show that entry. */
export function useLedgerType() {
  const summary = useSelectedPeriod();
  const [type, setType] = useState<TransactionType>("disbursement");
  const [previousSummary, setPreviousSummary] = useState(summary);

  if (summary !== previousSummary) {
    setPreviousSummary(summary);
    if (summary.period.id === previousSummary.period.id) {
      if (summary.receiptCount > previousSummary.receiptCount) setType("receipt");
      if (summary.disbursementCount > previousSummary.disbursementCount) setType("disbursement");
    }
  }
  return [type, setType] as const;
}
