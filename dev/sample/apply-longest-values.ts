import { gte } from "drizzle-orm";

import { conditionEntries, decisions, periods, transactions, visits, wards } from "@/lib/db/schema";
import { MAX_LINE_LENGTH } from "@/lib/field-schemas";
import { MAX_AMOUNT_CENTS } from "@/lib/money";
import type { Store } from "@/services/store";

const LONGEST_LINE = "Nguyễn Thị Mẫu 示例护理中心 Образец and a very long name "
  .repeat(5)
  .slice(0, MAX_LINE_LENGTH);
const LONG_NOTES = `${LONGEST_LINE}\n`.repeat(5).trim();

/** Gives the ward, every care record and December's transactions the longest valid values. */
export function applyLongestValues(store: Store): Promise<void> {
  return store.database.write(async (session) => {
    await session
      .update(wards)
      .set({ name: LONGEST_LINE, courtName: LONGEST_LINE, guardianName: LONGEST_LINE });
    const [period] = await session
      .update(periods)
      .set({ beginningBalanceCents: MAX_AMOUNT_CENTS })
      .returning();
    await session
      .update(transactions)
      .set({ party: LONGEST_LINE, description: LONGEST_LINE, amountCents: MAX_AMOUNT_CENTS })
      .where(gte(transactions.date, `${period?.endDate.slice(0, 7)}-01`));
    await session.update(visits).set({ location: LONGEST_LINE, notes: LONG_NOTES });
    await session
      .update(decisions)
      .set({ summary: LONGEST_LINE, rationale: LONG_NOTES, consulted: LONGEST_LINE });
    await session.update(conditionEntries).set({ description: LONG_NOTES });
  });
}
