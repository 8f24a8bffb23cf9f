import { desc, eq, sql } from "drizzle-orm";

import { type CalendarMonth, listMonths } from "@/lib/dates";
import { type Period, type TransactionType, transactions } from "@/lib/db/schema";
import type { Store } from "@/services/store";

export interface MoneySummary {
  /** Largest first. */
  categories: { type: TransactionType; category: string; totalCents: number }[];
  /** From the period's first month to the last month that has a transaction. */
  months: { month: CalendarMonth; receiptCents: number; disbursementCents: number }[];
}

export function getMoneySummary(store: Store, period: Period): Promise<MoneySummary> {
  const { type, category } = transactions;
  const month = sql<CalendarMonth>`substr(${transactions.date}, 1, 7)`;
  const totalCents = sql<number>`sum(${transactions.amountCents})`;
  const isInPeriod = eq(transactions.periodId, period.id);

  return store.database.read(async (session) => {
    const categories = await session
      .select({ type, category, totalCents })
      .from(transactions)
      .where(isInPeriod)
      .groupBy(type, category)
      .orderBy(desc(totalCents));
    const monthRows = await session
      .select({ type, month, totalCents })
      .from(transactions)
      .where(isInPeriod)
      .groupBy(month, type)
      .orderBy(month);

    const findTotalCents = (targetMonth: CalendarMonth, targetType: TransactionType) =>
      monthRows.find((row) => row.month === targetMonth && row.type === targetType)?.totalCents ??
      0;
    const lastMonth = monthRows.at(-1)?.month ?? "";
    const months = listMonths(period)
      .filter((listedMonth) => listedMonth <= lastMonth)
      .map((listedMonth) => ({
        month: listedMonth,
        receiptCents: findTotalCents(listedMonth, "receipt"),
        disbursementCents: findTotalCents(listedMonth, "disbursement"),
      }));
    return { categories, months };
  });
}
