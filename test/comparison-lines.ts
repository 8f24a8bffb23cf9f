import type { BankRow } from "@/features/statement-import/lib/bank-statement";
import {
  type Pair,
  compareStatement,
} from "@/features/statement-import/lib/matching/compare-statement";
import type { DateRange } from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";

import { buildTransactions } from "./transactions";

const PERIOD = { startDate: "2026-01-01", endDate: "2026-12-31" };

/** Each line is [date, payee, signed cents, check number]. A date without a year is in 2026. */
export type Line = [string, string, number, string?];

function describeItem(item: Pair | Transaction | BankRow): string {
  return "row" in item
    ? `${describeItem(item.entry)} ${describeItem(item.row)}`
    : item.date.slice(5);
}

/** `lists` has the comparison's lists that are not empty, with each item as its month and day. */
export function compareLines(
  entryLines: Line[],
  rowLines: Line[],
  { dateRange = PERIOD, dismissalKeys }: { dateRange?: DateRange; dismissalKeys?: string[] } = {},
) {
  const toDate = (date: string) => date.padStart(10, "2026-");
  const entries = buildTransactions(
    entryLines.map(([date, party, cents, reference = null]) => ({
      date: toDate(date),
      party,
      type: cents > 0 ? "receipt" : "disbursement",
      amountCents: Math.abs(cents),
      reference,
    })),
  );
  const rows = rowLines.map(([date, description, amountCents, checkNumber = null]) => ({
    date: toDate(date),
    description,
    amountCents,
    checkNumber,
    memo: "",
  }));
  const comparison = compareStatement({
    statement: { rows, dateRange },
    entries,
    period: PERIOD,
    dismissalKeys,
  });

  const lists = Object.entries(comparison)
    .filter(([, value]) => Array.isArray(value) && value.length > 0)
    .map(([name, items]) => [name, items.map(describeItem)]);
  return { comparison, entries, rows, lists: Object.fromEntries(lists) };
}
