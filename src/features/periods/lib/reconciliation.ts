import { type TransactionAmount, sumSignedCents } from "@/lib/money";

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

/** The accounts' total, less uncleared disbursements, plus uncleared receipts. */
export function computeStatementBalanceCents(
  accountCents: number,
  unclearedEntries: readonly TransactionAmount[],
): number {
  return accountCents + sumSignedCents(unclearedEntries);
}
