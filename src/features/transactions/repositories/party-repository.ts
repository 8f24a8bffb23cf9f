import { desc, eq, max } from "drizzle-orm";

import { type TransactionType, transactions } from "@/lib/db/schema";
import type { Store } from "@/services/store";

/** The payers or payees of all periods, most recent first, each with its latest category. */
export function listParties(
  store: Store,
  type: TransactionType,
): Promise<{ party: string; category: string }[]> {
  const latestDate = max(transactions.date);
  return store.database.read((session) =>
    session
      // With max(), SQLite takes the bare column `category` from the row that has the maximum.
      .select({ party: transactions.party, category: transactions.category, latestDate })
      .from(transactions)
      .where(eq(transactions.type, type))
      .groupBy(transactions.party)
      .orderBy(desc(latestDate)),
  );
}
