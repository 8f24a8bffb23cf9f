import { eq } from "drizzle-orm";

import { selectPeriodTransactions } from "@/features/transactions/repositories/ledger-repository";
import { conditionEntries, decisions, visits } from "@/lib/db/schema";
import type { Store } from "@/services/store";

import {
  type SearchDocument,
  toConditionDocument,
  toDecisionDocument,
  toTransactionDocument,
  toVisitDocument,
} from "../lib/search-documents";

function compareNewestFirst(first: SearchDocument, second: SearchDocument): number {
  if (first.date === second.date) return 0;
  return first.date > second.date ? -1 : 1;
}

/**
 * Every record of the period, newest first. Matching happens in memory, because SQLite's LIKE and
 * lower() fold only ASCII letters.
 */
export function listSearchDocuments(store: Store, periodId: string): Promise<SearchDocument[]> {
  return store.database.read(async (session) => {
    const visitRows = await session.select().from(visits).where(eq(visits.periodId, periodId));
    const decisionRows = await session
      .select()
      .from(decisions)
      .where(eq(decisions.periodId, periodId));
    const conditionRows = await session
      .select()
      .from(conditionEntries)
      .where(eq(conditionEntries.periodId, periodId));
    const transactionRows = await selectPeriodTransactions(session, periodId);

    return [
      ...visitRows.map(toVisitDocument),
      ...decisionRows.map(toDecisionDocument),
      ...conditionRows.map(toConditionDocument),
      ...transactionRows.map(toTransactionDocument),
    ].sort(compareNewestFirst);
  });
}
