import type { Transaction } from "@/lib/db/schema";

/** Builds in-memory rows with the ids "t1", "t2" and so on; by default, disbursements of 45.10. */
export function buildTransactions(rows: Partial<Transaction>[]): Transaction[] {
  return rows.map((row, index) => ({
    sequence: index + 1,
    id: `t${index + 1}`,
    periodId: "period",
    date: "2026-03-05",
    updatedAt: "2026-06-15T12:00:00.000Z",
    type: "disbursement",
    amountCents: 4510,
    party: "Corner Pharmacy",
    category: "Medical",
    description: null,
    reference: null,
    ...row,
  }));
}

/** One benefit receipt of 1,200.00 on day 3 of each of `months` (1 to 12) in 2026. */
export function buildBenefitRows(
  months: number[],
  fields: Partial<Transaction> = {},
): Partial<Transaction>[] {
  return months.map((month) => ({
    type: "receipt",
    party: "Social Security",
    category: "Social Security",
    amountCents: 120_000,
    date: `2026-${String(month).padStart(2, "0")}-03`,
    ...fields,
  }));
}
