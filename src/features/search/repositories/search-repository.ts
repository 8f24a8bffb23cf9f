import { eq, getTableColumns } from "drizzle-orm";

import type { RecordTable } from "@/features/periods/repositories/period-repository";
import type { Session } from "@/lib/db/database";
import { conditionEntries, decisions, transactions, visits } from "@/lib/db/schema";
import type { Store } from "@/services/store";

import {
  type RecordSummary,
  type SearchDocument,
  addSearchKey,
  toConditionDocument,
  toDecisionDocument,
  toTransactionDocument,
  toVisitDocument,
} from "../lib/search-documents";

/**
 * Reads raw values, because Drizzle's row mapping takes several times as long as the query. The
 * record tables have only text and integer columns, which need no decoding.
 */
async function selectRecords<Table extends RecordTable>(
  session: Session,
  table: Table,
  periodId: string,
): Promise<Table["$inferSelect"][]> {
  const fieldNames = Object.keys(getTableColumns(table));
  const rows = await session.select().from(table).where(eq(table.periodId, periodId)).values();
  return rows.map((values) => {
    const record: Record<string, unknown> = {};
    fieldNames.forEach((name, index) => (record[name] = values[index]));
    return record as Table["$inferSelect"];
  });
}

function compareNewestFirst(first: RecordSummary, second: RecordSummary): number {
  if (first.date === second.date) return 0;
  return first.date > second.date ? -1 : 1;
}

/**
 * Every record of the period, newest first. Matching happens in memory, because SQLite's LIKE and
 * lower() fold only ASCII letters.
 */
export function listSearchDocuments(store: Store, periodId: string): Promise<SearchDocument[]> {
  return store.database.read(async (session) =>
    [
      ...(await selectRecords(session, visits, periodId)).map(toVisitDocument),
      ...(await selectRecords(session, decisions, periodId)).map(toDecisionDocument),
      ...(await selectRecords(session, conditionEntries, periodId)).map(toConditionDocument),
      ...(await selectRecords(session, transactions, periodId)).map(toTransactionDocument),
    ]
      .sort(compareNewestFirst)
      // Allocated in the order in which each keystroke scans them, which avoids cache misses.
      .map(addSearchKey),
  );
}
