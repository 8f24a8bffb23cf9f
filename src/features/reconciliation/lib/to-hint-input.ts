import type { ReconciliationData } from "../repositories/reconciliation-repository";
import type { HintInput } from "./find-hints";

/** The last two parameters can come from fields that are not yet saved. */
export function toHintInput(
  data: ReconciliationData,
  differenceCents: number,
  statementDate = data.summary.period.statementDate,
): HintInput {
  return {
    differenceCents,
    transactions: data.transactions,
    period: data.summary.period,
    statementDate,
    previousEndingBalanceCents: data.previousEndingBalanceCents,
    unclearedIds: data.statement.unclearedIds,
  };
}
