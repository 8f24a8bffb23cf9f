import { and, desc, eq, getTableColumns } from "drizzle-orm";

import type { Session } from "@/lib/db/database";
import { PAGE_SIZE, type Page, type PageCursor, isAfterCursor, toPage } from "@/lib/db/pagination";
import { type Transaction, type TransactionType, photos, transactions } from "@/lib/db/schema";
import type { Store } from "@/services/store";

export interface LedgerRow extends Transaction {
  /** The voucher's first photo; null for a receipt. */
  voucherFileName: string | null;
}

/** Every transaction of the period, in schedule order: by date, then by order of entry. */
export function selectPeriodTransactions(
  session: Session,
  periodId: string,
): Promise<Transaction[]> {
  return session
    .select()
    .from(transactions)
    .where(eq(transactions.periodId, periodId))
    .orderBy(transactions.date, transactions.sequence);
}

/** One page of a ledger, newest first. */
export async function getLedgerPage(
  store: Store,
  { periodId, type }: { periodId: string; type: TransactionType },
  cursor: PageCursor,
): Promise<Page<LedgerRow>> {
  const rows = await store.database.read((session) =>
    session
      .select({ ...getTableColumns(transactions), voucherFileName: photos.fileName })
      .from(transactions)
      .leftJoin(photos, and(eq(photos.ownerId, transactions.id), eq(photos.position, 0)))
      .where(
        and(
          eq(transactions.periodId, periodId),
          eq(transactions.type, type),
          isAfterCursor([transactions.date, transactions.sequence], cursor),
        ),
      )
      .orderBy(desc(transactions.date), desc(transactions.sequence))
      .limit(PAGE_SIZE),
  );
  return toPage(rows, (row) => [row.date, row.sequence]);
}
