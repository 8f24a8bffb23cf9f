export interface Balances {
  beginningBalanceCents: number;
  receiptCents: number;
  disbursementCents: number;
  statementBalanceCents: number | null;
}

export interface Reconciliation {
  endingBalanceCents: number;
  /** Null without a statement balance. */
  differenceCents: number | null;
}

export function computeReconciliation(balances: Balances): Reconciliation {
  const { beginningBalanceCents, receiptCents, disbursementCents, statementBalanceCents } =
    balances;
  const endingBalanceCents = beginningBalanceCents + receiptCents - disbursementCents;
  return {
    endingBalanceCents,
    differenceCents:
      statementBalanceCents === null ? null : statementBalanceCents - endingBalanceCents,
  };
}

export interface StatementBreakdown {
  accountCents: number;
  unclearedReceiptCents: number;
  unclearedDisbursementCents: number;
}

export function computeStatementBalanceCents(breakdown: StatementBreakdown): number {
  return (
    breakdown.accountCents - breakdown.unclearedDisbursementCents + breakdown.unclearedReceiptCents
  );
}
