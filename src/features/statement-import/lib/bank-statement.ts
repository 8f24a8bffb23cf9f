import type { CalendarDate, DateRange } from "@/lib/dates";

export interface BankRow {
  date: CalendarDate;
  /** Positive for a receipt, negative for a disbursement, never zero. */
  amountCents: number;
  description: string;
  /** The row's other text. It is evidence of the payee, and is not displayed. */
  memo: string;
  /** Digits without leading zeros. */
  checkNumber: string | null;
}

export const SKIP_REASON_LABELS = {
  invalidDate: "The date couldn’t be read",
  invalidAmount: "The amount couldn’t be read",
  unknownDirection: "It doesn’t say whether money was received or paid out",
  misaligned: "It doesn’t line up with the columns",
  otherColumn: "Its amount is in another column",
  foreignCurrency: "The amount is in another currency",
  investment: "It is investment activity",
  notPosted: "The bank hasn’t posted it",
  noAmount: "It has no amount",
  summary: "It is a heading, balance or total",
} as const;

export type SkipReason = keyof typeof SKIP_REASON_LABELS;

export interface SkippedRow {
  /** "Line 12" in a CSV file, "Transaction 3" in an OFX file. */
  location: string;
  text: string;
  reason: SkipReason;
}

export interface DatedBalance {
  date: CalendarDate;
  balanceCents: number;
}

/** The contents of one account in a bank file. */
export interface BankStatement {
  /** In file order. */
  rows: BankRow[];
  skippedRows: SkippedRow[];
  /** The dates that the file covers; null when it has no date. */
  dateRange: DateRange | null;
  /** The end-of-day balances that the file states. */
  balances: DatedBalance[];
  /** True when `balances` are oldest first, and `rows` explain every change between them. */
  hasRunningBalances: boolean;
}

/** True when the row may be a posted transaction, so that the totals may be incomplete. */
export function isUnreadable({ reason }: SkippedRow): boolean {
  return reason !== "notPosted" && reason !== "noAmount" && reason !== "summary";
}

export function getDateRange(dates: CalendarDate[]): DateRange | null {
  if (dates.length === 0) return null;
  return {
    startDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    endDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

export function reverseSigns<Row extends BankRow>(rows: Row[]): Row[] {
  return rows.map((row) => ({ ...row, amountCents: -row.amountCents }));
}

/** Both totals are positive. */
export function sumBankRows(rows: BankRow[]) {
  const totals = { receiptTotalCents: 0, disbursementTotalCents: 0 };
  for (const { amountCents } of rows) {
    if (amountCents > 0) totals.receiptTotalCents += amountCents;
    else totals.disbursementTotalCents -= amountCents;
  }
  return totals;
}
